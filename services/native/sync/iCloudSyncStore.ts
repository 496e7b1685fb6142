import { z } from 'zod';
import type { NewId } from '../../../core/records/meal';
import type { SyncRecord } from '../../../core/sync/syncRecord';
import type { SyncStore } from '../../syncStore';
import { rememberSuccess } from '../rememberSuccess';
import { installNotes } from '../storage';
import {
  announcedRevisions,
  onOutsideChange,
  publishDocument,
  readDocument,
  withAccount,
} from './iCloud';
import { createRecheckTimer } from './recheckTimer';
import { EMPTY_LOG, newestOf, recordsAfter, withRecords } from './recordLog';
import { createTaskQueue } from './taskQueue';

const WRITER_NOTE = 'iCloudWriterId';

/** The revision last read from each writer's document. */
const cursorSchema = z.record(z.string(), z.number());

// iOS may have evicted this phone's document. Writing over it unread would
// drop its records, so the phone starts another and leaves that one to be read.
async function openOwnDocument(newId: NewId) {
  const knownId = await installNotes.getItem(WRITER_NOTE);
  const log = knownId && (await readDocument(knownId));
  if (knownId && log) {
    return { writerId: knownId, log };
  }
  const writerId = newId();
  await installNotes.setItem(WRITER_NOTE, writerId);
  return { writerId, log: EMPTY_LOG };
}

/**
 * iCloud's documents have room but no conflict handling, so each device writes
 * only its own. Its key-value store is small but tells of changes, so each
 * device announces its document's revision there.
 */
export function createICloudSyncStore(newId: NewId): SyncStore {
  const inTurn = createTaskQueue();
  const ownDocument = rememberSuccess(() => openOwnDocument(newId));
  // A revision can arrive before its document, whose arrival nothing reports.
  const lateDocuments = createRecheckTimer();

  async function push(records: SyncRecord[]) {
    const own = await ownDocument();
    // Kept even if publishing fails halfway, so no revision is ever used twice.
    own.log = withRecords(own.log, records);
    await publishDocument(own.writerId, own.log);
  }

  async function pull(since: string | null) {
    const own = await ownDocument();
    const seen = since === null ? {} : cursorSchema.parse(JSON.parse(since));
    const news: SyncRecord[][] = [];
    const late: string[] = [];

    for (const { writerId, revision } of await announcedRevisions()) {
      const seenRevision = seen[writerId] ?? 0;
      if (revision <= seenRevision) {
        continue;
      }
      const log =
        writerId === own.writerId ? own.log : await readDocument(writerId);
      if (log && log.revision >= revision) {
        news.push(recordsAfter(log, seenRevision));
        seen[writerId] = log.revision;
      } else {
        late.push(`${writerId}@${revision}`);
      }
    }

    lateDocuments.waitFor(late);
    return { records: newestOf(news.flat()), cursor: JSON.stringify(seen) };
  }

  return {
    reach: 'live',
    push: records => inTurn(() => withAccount(() => push(records))),
    pull: since => inTurn(() => withAccount(() => pull(since))),
    onChange(listener) {
      const stops = [onOutsideChange(listener), lateDocuments.onDue(listener)];
      return () => stops.forEach(stop => stop());
    },
    // Plans reach a new iPhone when the cook switches sync on there.
    cameWithPlans: async () => false,
    // The cook's other devices may not have read this one's document yet.
    withdraw: async () => {},
  };
}
