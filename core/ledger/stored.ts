import { z } from 'zod';
import { deviceSchema } from '../records/device';
import { syncRecordSchema } from '../sync/syncRecord';
import { checkRecord } from './contents';
import type { Entry } from './folder';
import { addEntries, emptyLedger, type Ledger } from './ledger';
import { endCookIfOver } from './ownCook';

const VERSION = 'v1';
const DEVICE = 'device';

const entriesSchema = z.compile(
  z.array(syncRecordSchema.extend({ unsent: z.boolean() })),
);

function readEntries(json: string): Entry[] {
  return entriesSchema.parse(JSON.parse(json)).map(entry => {
    const checked = checkRecord(entry);
    if (!checked) {
      throw new Error(`${entry.key} is not a valid record.`);
    }
    return checked;
  });
}

/** One key that can't be read doesn't keep the rest from opening. */
export function readStored(
  stored: Record<string, string>,
  newDeviceId: string,
) {
  let ledger = emptyLedger(newDeviceId);
  const folders: Entry[][] = [];
  const unreadableKeys: string[] = [];
  let isFirstLaunch = true;

  for (const [key, json] of Object.entries(stored)) {
    try {
      if (key.startsWith(`${VERSION}/${DEVICE}`)) {
        ledger = {
          ...ledger,
          device: deviceSchema.parse(JSON.parse(json)),
        };
        isFirstLaunch = false;
      } else {
        folders.push(readEntries(json));
      }
    } catch {
      unreadableKeys.push(key);
    }
  }
  return {
    ledger: endCookIfOver(addEntries(ledger, folders.flat())),
    unreadableKeys,
    isFirstLaunch,
  };
}

/** What is known to be in storage. A new device's record is not there yet. */
export type Saved = Pick<Ledger, 'folders'> & Partial<Pick<Ledger, 'device'>>;

/** The one write that takes storage from `saved` to `ledger`. */
export function changesToStore(
  saved: Saved,
  ledger: Ledger,
  unreadableKeys: string[],
) {
  // An unreadable key is kept for a later version to rescue, so write beside it.
  const freeKey = (key: string): string =>
    unreadableKeys.includes(key) ? freeKey(`${key}+`) : key;
  const changed: [string, unknown][] = Object.entries(ledger.folders)
    .filter(([name, folder]) => folder !== saved.folders[name])
    .map(([name, folder]) => [name, Object.values(folder)]);
  if (ledger.device !== saved.device) {
    changed.push([DEVICE, ledger.device]);
  }
  return Object.fromEntries(
    changed.map(([name, value]) => [
      freeKey(`${VERSION}/${name}`),
      JSON.stringify(value),
    ]),
  );
}
