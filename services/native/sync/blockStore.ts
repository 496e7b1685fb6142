import NativeBlockStore, { type Spec } from '../specs/NativeBlockStoreAndroid';
import { recentPlans } from './recentPlans';
import { EMPTY_LOG, logText, parseLog, type RecordLog } from './recordLog';

// Sixteen entries of 4 KB, less room for each one's key. A plan spans several.
const KEYS = Array.from({ length: 16 }, (_, index) => `recent.${index}`);
const ENTRY_BYTES = 4000;

/** Null on any failure: without Play services, Auto Backup carries on alone. */
async function attempt<T>(task: (blockStore: Spec) => Promise<T>) {
  return NativeBlockStore ? task(NativeBlockStore).catch(() => null) : null;
}

/** Null if Block Store can't be reached. */
export const readBlockStore = () =>
  attempt(async blockStore => {
    const texts = await blockStore.retrieveAll();
    return parseLog(KEYS.map(key => texts[key] ?? '').join('')) ?? EMPTY_LOG;
  });

export const writeBlockStore = (log: RecordLog) =>
  attempt(async blockStore => {
    const text = logText(recentPlans(log, KEYS.length * ENTRY_BYTES));
    // Emptied first, so that a kill halfway can't join new pieces to old ones.
    await blockStore.deleteAll();
    for (const [index, key] of KEYS.entries()) {
      const piece = text.slice(index * ENTRY_BYTES, (index + 1) * ENTRY_BYTES);
      if (piece) {
        await blockStore.store(key, piece);
      }
    }
  });

export const emptyBlockStore = () =>
  attempt(blockStore => blockStore.deleteAll());
