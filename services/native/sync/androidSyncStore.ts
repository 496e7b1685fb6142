import type { SyncStore } from '../../syncStore';
import { rememberSuccess } from '../rememberSuccess';
import { emptyBlockStore, readBlockStore, writeBlockStore } from './blockStore';
import { EMPTY_LOG, recordsAfter, withRecords } from './recordLog';
import { deleteSnapshot, readSnapshot, writeSnapshot } from './snapshotFile';
import { createTaskQueue } from './taskQueue';

async function openBackup() {
  const snapshot = (await readSnapshot()) ?? EMPTY_LOG;
  const recent = await readBlockStore();
  return {
    log: withRecords(snapshot, recordsAfter(recent ?? EMPTY_LOG, 0)),
    blockStoreRead: recent !== null,
  };
}

type Backup = Awaited<ReturnType<typeof openBackup>>;

/**
 * Auto Backup takes the snapshot file about once a day, and Block Store holds
 * the latest plans, which it may have missed. Both arrive only at install.
 */
export function createAndroidSyncStore(): SyncStore {
  const inTurn = createTaskQueue();
  const openOnce = rememberSuccess(openBackup);
  const withBackup = <T>(task: (backup: Backup) => T | Promise<T>) =>
    inTurn(() => openOnce().then(task));

  return {
    reach: 'new_phone',
    push: records =>
      withBackup(async backup => {
        const log = withRecords(backup.log, records);
        await writeSnapshot(log);
        backup.log = log;
        // Unread, it may hold the only copy of the old phone's last changes.
        if (backup.blockStoreRead) {
          await writeBlockStore(log);
        }
      }),
    pull: since =>
      withBackup(({ log }) => ({
        records: recordsAfter(log, Number(since ?? 0)),
        cursor: String(log.revision),
      })),
    onChange: () => () => {},
    cameWithPlans: () =>
      withBackup(({ log }) =>
        log.entries.some(
          ({ record }) => record.planId !== null && record.value !== null,
        ),
      ),
    withdraw: () =>
      withBackup(async backup => {
        await deleteSnapshot();
        await emptyBlockStore();
        backup.log = { ...backup.log, entries: [] };
      }),
  };
}
