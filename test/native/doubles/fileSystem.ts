import { nativeError } from './nativeError';

/** blob-util's native module, over a map from path to text. */
export function createFileSystemModule(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));

  return {
    files,
    getConstants: () => ({ DocumentDir: '/files', CacheDir: '/cache' }),
    // The library takes these two as its sign of being linked.
    fetchBlob() {},
    fetchBlobForm() {},
    addListener() {},
    removeListeners() {},
    exists: (path, done) => done(files.has(path), false),
    stat: (path, done) =>
      done(null, { size: String(Buffer.byteLength(files.get(path))) }),
    readFile: jest.fn(async path => {
      if (!files.has(path)) {
        throw nativeError('ENOENT');
      }
      return files.get(path);
    }),
    writeFile: jest.fn(async (path, _encoding, text) => {
      files.set(path, text);
    }),
    mv: jest.fn((from, to, done) => {
      files.set(to, files.get(from));
      files.delete(from);
      done();
    }),
    unlink: (path, done) => done(files.delete(path) ? null : 'No such file'),
  };
}
