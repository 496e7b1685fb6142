import { changeDish } from '../plans/editDishes';
import { LIMITS } from '../records/limits';
import type { Meal } from '../records/meal';
import type { ScheduledStep } from '../schedule/types';
import { MINUTE, minutesBetween, startOfMinute } from '../time';
import { runLate } from './lateness';
import { callAgainAt } from './stepActions';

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
  const wantedMin = Math.ceil(minutesBetween(readyAt, nextLookAt));
  const addedMin = Math.min(wantedMin, LIMITS.extraMin.max - dish.extraMin);
  const longer = changeDish(meal, dish.id, {
    extraMin: dish.extraMin + addedMin,
    neededLongerMin: dish.neededLongerMin + addedMin,
  });
  if (stage === 'in' && addedMin === wantedMin) {
    return longer;
  }
  // With no recorded start to count from, or past the most that a dish can
  // hold, lateness and a snooze do the same job.
  const lateMin = Math.max(0, Math.ceil(minutesBetween(endAt, nextLookAt)));
  return callAgainAt(runLate(longer, lateMin), removal, nextLookAt);
}
