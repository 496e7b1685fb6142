import { upsert } from '../collections';
import { changeDish } from '../plans/editDishes';
import { isMeat } from '../records/dish';
import { LIMITS } from '../records/limits';
import type { Meal } from '../records/meal';
import type { Step } from '../records/step';
import { pendingRecord } from '../schedule/progress';
import type { Schedule, ScheduledStep } from '../schedule/types';
import { MINUTE, minutesBetween, startOfMinute, toIso } from '../time';
import { runLate } from './lateness';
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

export const skip = (meal: Meal, steps: ScheduledStep[]) =>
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

/** Closes the other steps that this one leaves with nothing to ask for. */
function followThrough(
  meal: Meal,
  { kind, timed }: ScheduledStep,
  stillOpen: ScheduledStep[],
) {
  if (kind === 'serve') {
    return withStatus(meal, 'finished');
  }
  if (kind === 'start_cook') {
    const preheat = stillOpen.find(
      step =>
        step.ovenChange?.neededBy === timed && step.tempC === timed?.tempC,
    );
    return preheat ? complete(meal, preheat, preheat.at) : meal;
  }
  if (kind === 'remove_rest' && timed) {
    return skip(
      meal,
      stillOpen.filter(
        step => step.timed === timed && step.at < timed.planned.to,
      ),
    );
  }
  return meal;
}

export function markDone(
  schedule: Schedule,
  steps: ScheduledStep[],
  now: number,
  when: DoneWhen,
): Meal {
  const doneIds = new Set(steps.map(step => step.id));
  const stillOpen = schedule.steps.filter(
    step => step.state === 'pending' && !doneIds.has(step.id),
  );
  return steps.reduce((meal, step) => {
    const offMin = minutesOff(step, now);
    const isOnTime = offMin === 0 || (offMin > 0 && when === 'on_time');
    return followThrough(
      complete(meal, step, isOnTime ? step.at : startOfMinute(now)),
      step,
      stillOpen,
    );
  }, schedule.meal);
}

const callAgainAt = (meal: Meal, step: ScheduledStep, at: number) =>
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

/** Makes a done or skipped step pending again. A dish that wasn't out after all gets its steps back. */
export function reopen(
  meal: Meal,
  { id, kind, timed, at }: ScheduledStep,
): Meal {
  const wasSkippedByIt = (step: Step) =>
    kind === 'remove_rest' &&
    step.dishId === timed?.dish.id &&
    step.state === 'skipped' &&
    Date.parse(step.at) >= at;
  return {
    ...meal,
    steps: meal.steps.filter(step => step.id !== id && !wasSkippedByIt(step)),
  };
}

/** Gives a dish `moreMin` longer, counted from now if it has already had its time. */
export function needsLonger(
  meal: Meal,
  removal: ScheduledStep,
  moreMin: number,
  now: number,
): Meal {
  if (!removal.timed) {
    return meal;
  }
  const { dish, stage, readyAt, endAt } = removal.timed;
  const nextLookAt = Math.max(readyAt, startOfMinute(now)) + moreMin * MINUTE;
  const extraMin =
    dish.extraMin + Math.ceil(minutesBetween(readyAt, nextLookAt));
  const longer = changeDish(meal, dish.id, {
    extraMin: Math.min(extraMin, LIMITS.extraMin.max),
  });
  if (stage === 'in' && extraMin <= LIMITS.extraMin.max) {
    return longer;
  }
  // With no recorded start to count from, or past the most that a dish can
  // hold, lateness and a snooze do the same job.
  const lateMin = Math.max(0, Math.ceil(minutesBetween(endAt, nextLookAt)));
  return callAgainAt(runLate(longer, lateMin), removal, nextLookAt);
}
