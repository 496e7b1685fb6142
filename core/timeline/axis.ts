import { range } from '../collections';
import { firstStepAt } from '../schedule/startTimes';
import type { Period, Schedule } from '../schedule/types';
import { MINUTE, roundUpTo } from '../time';

/** The whole schedule, with a margin at each end. */
export function spanOf(schedule: Schedule): Period {
  const { steps, dishes, serveAt } = schedule;
  const from = Math.min(
    serveAt - 30 * MINUTE,
    firstStepAt(schedule),
    ...dishes.map(timed => timed.startAt),
  );
  const to = Math.max(serveAt, steps.at(-1)?.at ?? serveAt);
  const margin = (to - from) * 0.05;
  return { from: from - margin, to: to + 1.6 * margin };
}

/** Times that are round on the kitchen clock. */
export function ticksOf({ from, to }: Period, everyMin: number) {
  const zoneOffset = new Date(from).getTimezoneOffset() * MINUTE;
  return range(
    roundUpTo(from - zoneOffset, everyMin * MINUTE) + zoneOffset,
    to,
    everyMin * MINUTE,
  );
}
