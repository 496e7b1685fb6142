import { formatMinutes, planClock } from '../format/clock';
import { dotted } from '../format/words';
import type { ScheduledStep } from '../schedule/types';
import type { Wording } from '../schedule/wording';
import { minutesBetween } from '../time';
import { isReadyCheck, type Call } from './agenda';

export const doneLabel = (steps: ScheduledStep[]) =>
  steps.every(isReadyCheck) ? "It's out" : 'Done';

/** "At 17:05 · step 5 of 13" */
export function describeCall(
  { at, steps: [first] }: Call,
  { schedule, display }: Wording,
  now: number,
) {
  const time = planClock(now, display.uses24Hour);
  const lateMin = Math.floor(minutesBetween(first.at, now));
  const position = schedule.steps.findIndex(step => step.id === first.id) + 1;
  return dotted(
    first.snoozedUntil === at && at > now
      ? `Snoozed until ${time(at)}`
      : `At ${time(first.at)}`,
    lateMin > 0 && at <= now && `${formatMinutes(lateMin)} ago`,
    !first.isCheck && `step ${position} of ${schedule.steps.length}`,
  );
}
