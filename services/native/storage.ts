import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

// Each key is a variable in one query, and SQLite allows 999 before Android 12.
const KEYS_PER_READ = 900;

const database = createAsyncStorage('trimmings');

export const storage: KeyValueStorage = {
  async readAll() {
    const keys = await database.getAllKeys();
    const values = {};
    for (let from = 0; from < keys.length; from += KEYS_PER_READ) {
      const batch = keys.slice(from, from + KEYS_PER_READ);
      Object.assign(values, await database.getMany(batch));
    }
    return values;
  },
  setMany: entries => database.setMany(entries),
};

/** What the adapters note about this install, apart from the cook's data. */
export const installNotes = createAsyncStorage('install');
