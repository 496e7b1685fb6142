import { checkRecord } from '../ledger/contents';
import { toFolder, type Entry } from '../ledger/folder';
import { addEntries, withDevice, type Ledger } from '../ledger/ledger';
import { keepOwnCook } from '../ledger/ownCook';
import type { SyncRecord } from './syncRecord';

/** The queue is just the entries that are marked unsent, oldest first. */
export const unsentRecords = ({
  folders,
}: Pick<Ledger, 'folders'>): SyncRecord[] =>
  Object.values(folders)
    .flatMap(folder => Object.values(folder).filter(entry => entry.unsent))
    .map(({ unsent, ...record }) => record)
    .sort((a, b) => a.stamp - b.stamp);

function mark(ledger: Ledger, isUnsent: (entry: Entry) => boolean): Ledger {
  const folders = Object.entries(ledger.folders).map(([name, folder]) => {
    const entries = Object.values(folder);
    return entries.every(entry => entry.unsent === isUnsent(entry))
      ? [name, folder]
      : [
          name,
          toFolder(
            entries.map(entry => ({ ...entry, unsent: isUnsent(entry) })),
          ),
        ];
  });
  return { ...ledger, folders: Object.fromEntries(folders) };
}

/** A record that was edited again while it travelled stays in the queue. */
export function markSent(ledger: Ledger, sent: SyncRecord[]) {
  const sentStamps = new Map(sent.map(record => [record.key, record.stamp]));
  return mark(
    ledger,
    entry => entry.unsent && sentStamps.get(entry.key) !== entry.stamp,
  );
}

/** Switching on starts afresh both ways: the cloud may be empty, or another account's. */
export const switchSync = (ledger: Ledger, syncOn: boolean) =>
  withDevice(syncOn ? mark(ledger, () => true) : ledger, {
    syncOn,
    cursor: null,
  });

export function receive(
  ledger: Ledger,
  records: SyncRecord[],
  cursor: string,
  now: number,
): Ledger {
  const entries = records.flatMap(
    record => checkRecord({ ...record, unsent: false }) ?? [],
  );
  const merged = keepOwnCook(ledger, addEntries(ledger, entries), now);
  return cursor === ledger.device.cursor
    ? merged
    : withDevice(merged, { cursor });
}
