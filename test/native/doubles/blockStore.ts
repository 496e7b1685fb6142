import { nativeError } from './nativeError';

const MAX_ENTRIES = 16;
const MAX_ENTRY_BYTES = 4096;

/** Our Kotlin module, with Block Store's limits. */
export function createBlockStoreModule(initialEntries = {}) {
  const reachable = call =>
    jest.fn(async (...args) => {
      if (!module.playServices) {
        throw nativeError('unavailable');
      }
      return call(...args);
    });

  const module = {
    playServices: true,
    entries: { ...initialEntries },
    retrieveAll: reachable(() => ({ ...module.entries })),
    deleteAll: reachable(() => {
      module.entries = {};
    }),
    store: reachable((key, text) => {
      // Through UTF-8 and back, which ruins a character that was cut in two.
      const entries = { ...module.entries, [key]: String(Buffer.from(text)) };
      if (
        Buffer.byteLength(key + text) > MAX_ENTRY_BYTES ||
        Object.keys(entries).length > MAX_ENTRIES
      ) {
        throw nativeError('failed');
      }
      module.entries = entries;
    }),
  };
  return module;
}
