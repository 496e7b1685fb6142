import { getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../services/storage';

/** IndexedDB, because `setMany` has to be one transaction. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async getMany(wanted) {
    const values = await getMany<string>(wanted);
    return Object.fromEntries(
      wanted.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => setMany(Object.entries(entries)),
};
