import BlobUtil from 'react-native-blob-util';
import Share, { type ShareOptions } from 'react-native-share';
import type { Sharer } from '../files';

// A file is named after its plan, which the cook can call anything.
const safeFileName = (name: string) => name.replace(/[\\/:*?"<>|]/g, '-');

async function openSheet(title: string, content: ShareOptions) {
  await Share.open({ ...content, title, subject: title, failOnCancel: false });
}

export const sharer: Sharer = {
  shareText: (title, text) => openSheet(title, { message: text }),
  async shareFile({ name, mimeType, content }) {
    // The file is left for the system to clear: the app that takes it may read it later.
    const folder = BlobUtil.fs.dirs.CacheDir;
    const fileName = safeFileName(name);
    await BlobUtil.fs.writeFile(`${folder}/${fileName}`, content, 'utf8');
    await openSheet(fileName, {
      url: `file://${folder}/${encodeURIComponent(fileName)}`,
      type: mimeType,
    });
  },
};
