import { groupBy } from '../../../core/collections';
import { entryText, logText, type LogEntry, type RecordLog } from './recordLog';

const lastChanged = (entries: LogEntry[]) =>
  Math.max(...entries.map(entry => entry.record.stamp));

/** One group a plan, and one for settings and rules, last changed first. */
const groupsByRecency = (entries: LogEntry[]) =>
  [...groupBy(entries, entry => entry.record.planId).values()]
    .map(group => ({ group, stamp: lastChanged(group) }))
    .sort((a, b) => b.stamp - a.stamp)
    .map(({ group }) => group);

const bytesWithCommas = (entries: LogEntry[]) =>
  entries.reduce((bytes, entry) => bytes + entryText(entry).length + 1, 0);

/** The most recently changed plans: as many whole ones as fit in `maxBytes`. */
export function recentPlans(log: RecordLog, maxBytes: number): RecordLog {
  const recent: RecordLog = { revision: log.revision, entries: [] };
  let room = maxBytes - logText(recent).length;
  for (const entries of groupsByRecency(log.entries)) {
    const bytes = bytesWithCommas(entries);
    if (bytes <= room) {
      recent.entries.push(...entries);
      room -= bytes;
    }
  }
  return recent;
}
