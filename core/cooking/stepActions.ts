import { upsert } from '../collections';
import { isMeat } from '../records/dish';
import type { Meal } from '../records/meal';
import type { Step } from '../records/step';
import { pendingRecord } from '../schedule/progress';
import type { Schedule, ScheduledStep } from '../schedule/types';
import { MINUTE, minutesBetween, startOfMinute, toIso } from '../time';
import { isReadyCheck } from './agenda';
import { doneBefore, endedBy, skippedWith } from './followThrough';
import { withStatus } from './status';

export const SNOOZE_MIN = 5;
const ON_TIME_WITHIN_MIN = { meat: 2, other: 5 };

export type DoneWhen = 'on_time' | 'just_now';

const record = (
  meal: Meal,
  step: ScheduledStep,
  outcome: Partial<Step>,
): Meal => ({
  ...meal,
  steps: upsert(meal.steps, { ...pendingRecord(step, meal.plan), ...outcome }),
});

/** How late (or, if negative, early) the cook is for a step. Near enough is 0. */
export function minutesOff({ at, timed }: ScheduledStep, now: number) {
  const offMin = Math.round(minutesBetween(at, startOfMinute(now)));
  const leewayMin =
    ON_TIME_WITHIN_MIN[timed && isMeat(timed.dish) ? 'meat' : 'other'];
  return Math.abs(offMin) <= leewayMin ? 0 : offMin;
}

const markSkipped = (meal: Meal, steps: ScheduledStep[]) =>
  steps.reduce(
    (soFar, step) => record(soFar, step, { state: 'skipped' }),
    meal,
  );

function complete(meal: Meal, step: ScheduledStep, doneAt: number) {
  // A dish's bar is drawn from these two, so they show when they really happened.
  const showsRealTime =
    step.kind === 'start_cook' || step.kind === 'remove_rest';
  return record(meal, step, {
    state: 'done',
    doneAt: toIso(doneAt),
    at: toIso(showsRealTime ? doneAt : step.at),
  });
}

const othersOpen = (schedule: Schedule, steps: ScheduledStep[]) =>
  schedule.steps.filter(
    ({ id, state }) =>
      state === 'pending' && !steps.some(step => step.id === id),
  );

/** Only Done will do where skipping would leave meat untimed, a dish short or the cook unfinished. */
export const canSkip = (step: ScheduledStep) =>
  !(
    step.kind === 'serve' ||
    isReadyCheck(step) ||
    step.ovenChange?.isTurnUp ||
    (step.kind === 'start_cook' && step.timed && isMeat(step.timed.dish))
  );

export function skip(schedule: Schedule, steps: ScheduledStep[]) {
  const skipped = steps.filter(canSkip);
  return markSkipped(schedule.meal, [
    ...skipped,
    ...skippedWith(skipped, othersOpen(schedule, steps)),
  ]);
}

export function markDone(
  schedule: Schedule,
  steps: ScheduledStep[],
  now: number,
  when: DoneWhen,
): Meal {
  const others = othersOpen(schedule, steps);
  const tidied = doneBefore(steps, others, now).reduce(
    (meal, step) => complete(meal, step, Math.min(step.at, startOfMinute(now))),
    markSkipped(schedule.meal, endedBy(steps, others)),
  );
  const done = steps.reduce((meal, step) => {
    const offMin = minutesOff(step, now);
    const isOnTime = offMin === 0 || (offMin > 0 && when === 'on_time');
    return complete(meal, step, isOnTime ? step.at : startOfMinute(now));
  }, tidied);
  return steps.some(step => step.kind === 'serve')
    ? withStatus(done, 'finished')
    : done;
}

export const callAgainAt = (meal: Meal, step: ScheduledStep, at: number) =>
  record(meal, step, { snoozedUntil: toIso(at) });

/** A step that isn't due yet is still called at its time, and then again. */
export const snooze = (meal: Meal, steps: ScheduledStep[], now: number) =>
  steps.reduce(
    (soFar, step) =>
      callAgainAt(
        soFar,
        step,
        Math.max(step.at, startOfMinute(now)) + SNOOZE_MIN * MINUTE,
      ),
    meal,
  );

/** Makes a done or skipped step pending again. A dish that wasn't out, or left out, after all gets its steps back. */
export function reopen(
  meal: Meal,
  { id, kind, timed, at }: ScheduledStep,
): Meal {
  const wasSkippedByIt = (step: Step) =>
    (kind === 'remove_rest' || kind === 'start_cook') &&
    step.dishId === timed?.dish.id &&
    step.state === 'skipped' &&
    Date.parse(step.at) >= at;
  return {
    ...meal,
    steps: meal.steps.filter(step => step.id !== id && !wasSkippedByIt(step)),
  };
}
