import { z } from 'zod';
import { toAsciiJson } from '../../../core/asciiJson';
import { standsAmong } from '../../../core/ledger/covering';
import {
  isNewer,
  syncRecordSchema,
  type SyncRecord,
} from '../../../core/sync/syncRecord';

const entrySchema = z.object({
  revision: z.number(),
  record: syncRecordSchema,
});
const logSchema = z.object({
  revision: z.number(),
  entries: z.array(entrySchema),
});

export type LogEntry = z.infer<typeof entrySchema>;

/** The newest record for each key, with the revision that brought it. */
export type RecordLog = z.infer<typeof logSchema>;

export const EMPTY_LOG: RecordLog = { revision: 0, entries: [] };

/** A deleted plan's contents leave the log. The same log comes back if nothing is news to it. */
export function withRecords(log: RecordLog, records: SyncRecord[]): RecordLog {
  const revision = log.revision + 1;
  const byKey = new Map(log.entries.map(entry => [entry.record.key, entry]));
  let changed = false;
  for (const record of records) {
    const held = byKey.get(record.key);
    if (!held || isNewer(record, held.record)) {
      byKey.set(record.key, { revision, record });
      changed = true;
    }
  }
  const newest = [...byKey.values()];
  const stands = standsAmong(newest.map(entry => entry.record));
  return changed
    ? { revision, entries: newest.filter(entry => stands(entry.record)) }
    : log;
}

export const recordsAfter = (log: RecordLog, revision: number) =>
  log.entries
    .filter(entry => entry.revision > revision)
    .map(entry => entry.record);

export const newestOf = (records: SyncRecord[]) =>
  recordsAfter(withRecords(EMPTY_LOG, records), EMPTY_LOG.revision);

// Every push writes the whole log, though an edit changes a few of its entries.
const entryTexts = new WeakMap<LogEntry, string>();

/** In ASCII, so that Block Store's entries can cut it anywhere. */
export function entryText(entry: LogEntry) {
  let text = entryTexts.get(entry);
  if (text === undefined) {
    text = toAsciiJson(entry);
    entryTexts.set(entry, text);
  }
  return text;
}

export const logText = ({ revision, entries }: RecordLog) =>
  `{"revision":${revision},"entries":[${entries.map(entryText).join(',')}]}`;

/** Null for text that was cut off or isn't a log. */
export function parseLog(text: string): RecordLog | null {
  try {
    return logSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
