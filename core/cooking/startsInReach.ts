import { PREHEAT_MIN } from '../oven/heat';
import type { Schedule, TimedDish } from '../schedule/types';
import { MINUTE, minutesBetween, startOfMinute } from '../time';

/**
 * A longer dish starts earlier, but the cook can't go back in time. This is how
 * far a change has moved a pending start beyond both where it was and now.
 */
export function startOutOfReach(
  before: Schedule,
  after: Schedule,
  now: number,
): Schedule['shortfall'] {
  const isCold = ({ oven }: TimedDish) =>
    oven !== null &&
    !before.steps.some(
      step => step.state === 'done' && step.ovenChange?.neededBy.oven === oven,
    );

  const shortfalls = after.steps.flatMap(({ kind, state, timed, at }) => {
    if (kind !== 'start_cook' || state !== 'pending' || !timed) {
      return [];
    }
    const wasAt =
      before.dishes.find(other => other.dish.id === timed.dish.id)?.planned
        .from ?? Infinity;
    const soonestAt =
      startOfMinute(now) + (isCold(timed) ? PREHEAT_MIN * MINUTE : 0);
    return {
      dish: timed.dish,
      minutes: Math.ceil(minutesBetween(at, Math.min(wasAt, soonestAt))),
    };
  });
  return (
    shortfalls
      .filter(({ minutes }) => minutes > 0)
      .sort((a, b) => b.minutes - a.minutes)[0] ?? null
  );
}
