import { entries, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../services/storage';

/** IndexedDB, because `setMany` has to be one transaction. */
export const browserStorage: KeyValueStorage = {
  readAll: async () => Object.fromEntries(await entries<string, string>()),
  setMany: values => setMany(Object.entries(values)),
};
