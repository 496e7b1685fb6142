import BlobUtil from 'react-native-blob-util';
import Share, { type ShareOptions } from 'react-native-share';
import type { Sharer } from '../files';

async function openSheet(title: string, content: ShareOptions) {
  await Share.open({ ...content, title, subject: title, failOnCancel: false });
}

export const sharer: Sharer = {
  shareText: (title, text) => openSheet(title, { message: text }),
  async shareFile({ name, mimeType, content }) {
    // The file is left for the system to clear: the app that takes it may read it later.
    const folder = BlobUtil.fs.dirs.CacheDir;
    await BlobUtil.fs.writeFile(`${folder}/${name}`, content, 'utf8');
    await openSheet(name, {
      url: `file://${folder}/${encodeURIComponent(name)}`,
      type: mimeType,
    });
  },
};
