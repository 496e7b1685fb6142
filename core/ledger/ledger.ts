import { groupBy } from '../collections';
import { newDevice, type Device } from '../records/device';
import { mealIn, mergeEntries, type Entry, type Folder } from './folder';

/** All that a device knows. Edits, restores and sync each only add entries to it. */
export interface Ledger {
  folders: Readonly<Record<string, Folder>>;
  device: Device;
  newestStamp: number;
}

const EMPTY_FOLDER: Folder = {};

export const emptyLedger = (deviceId: string): Ledger => ({
  folders: {},
  device: newDevice(deviceId),
  newestStamp: 0,
});

const folderName = (planId: string | null) =>
  planId === null ? 'preferences' : `plan/${planId}`;

export const folderOf = (ledger: Ledger, planId: string | null) =>
  ledger.folders[folderName(planId)] ?? EMPTY_FOLDER;

export const mealOf = (ledger: Ledger, planId: string) =>
  mealIn(folderOf(ledger, planId));

export const mealsOf = ({ folders }: Pick<Ledger, 'folders'>) =>
  Object.values(folders)
    .map(mealIn)
    .filter(meal => meal !== null);

export function addEntries(ledger: Ledger, entries: Entry[]): Ledger {
  if (entries.length === 0) {
    return ledger;
  }
  const folders = { ...ledger.folders };
  for (const [planId, group] of groupBy(entries, entry => entry.planId)) {
    folders[folderName(planId)] = mergeEntries(folderOf(ledger, planId), group);
  }
  const newestStamp = entries.reduce(
    (newest, { stamp }) => Math.max(newest, stamp),
    ledger.newestStamp,
  );
  return { ...ledger, folders, newestStamp };
}

export const withDevice = (
  ledger: Ledger,
  change: Partial<Device>,
): Ledger => ({
  ...ledger,
  device: { ...ledger.device, ...change },
});
