import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { FilePicker } from '../files';
import { rememberSuccess } from './rememberSuccess';

async function chooseFile() {
  try {
    // Providers mislabel JSON, so a narrower type would grey out real backups.
    const [file] = await pick({ type: [types.allFiles] });
    return file;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri: string) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
}

async function readText(path: string) {
  const text: unknown = await BlobUtil.fs.readFile(path, 'utf8');
  // iOS resolves with nothing when the bytes aren't UTF-8.
  if (typeof text !== 'string') {
    throw new Error("The file isn't UTF-8 text");
  }
  return text;
}

export const filePicker: FilePicker = {
  async pick() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    // Copied only when needed, so a video picked by mistake is refused at once.
    const localPath = rememberSuccess(() => copyToCache(file.uri));
    return {
      sizeBytes: file.size ?? (await BlobUtil.fs.stat(await localPath())).size,
      readText: async () => readText(await localPath()),
    };
  },
};
