import { fileName } from '../../core/exports/fileName';
import type { FilePicker, Sharer, TextFile } from '../../services/files';

async function download({ name, mimeType, content }: TextFile) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export const browserSharer: Sharer = {
  shareFile: download,
  shareText: (title, content) =>
    download({ name: fileName(title, 'txt'), mimeType: 'text/plain', content }),
};

export const browserFilePicker: FilePicker = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
      });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { sizeBytes: file.size, readText: () => file.text() } : null,
        );
      };
      input.click();
    }),
};
