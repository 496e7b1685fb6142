import { entryText, logText, type LogEntry, type RecordLog } from './recordLog';

/** One group a plan, and one for settings and rules, last changed first. */
function groupsByRecency(entries: LogEntry[]) {
  const groups = new Map<
    string | null,
    { stamp: number; entries: LogEntry[] }
  >();
  for (const entry of entries) {
    const { planId, stamp } = entry.record;
    const group = groups.get(planId) ?? { stamp, entries: [] };
    group.stamp = Math.max(group.stamp, stamp);
    group.entries.push(entry);
    groups.set(planId, group);
  }
  return [...groups.values()]
    .sort((a, b) => b.stamp - a.stamp)
    .map(group => group.entries);
}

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
