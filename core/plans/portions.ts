import { clamp } from '../collections';
import { BIG_TURKEY, MEATS } from '../data/meats';
import { toGrams } from '../format/weight';
import { isJoint, type Dish, type Joint, type MeatType } from '../records/dish';
import { LIMITS } from '../records/limits';
import type { Meal } from '../records/meal';
import { roundUpTo } from '../time';

export const feeds = (joint: Joint) =>
  Math.max(
    1,
    Math.floor(toGrams(joint.weightKg) / MEATS[joint.meatType].gramsPerPerson),
  );

/** A weight that a shop would have, and that the appliance takes. */
export function weightFor(
  meatType: MeatType,
  guests: number,
  appliance: Dish['appliance'],
) {
  const { gramsPerPerson, smallestKg } = MEATS[meatType];
  const max =
    appliance === 'air_fryer' ? LIMITS.airFryerKg : LIMITS.weightKg.max;
  return clamp(roundUpTo(guests * gramsPerPerson, 250) / 1000, {
    min: smallestKg,
    max,
  });
}

/** The minutes that a big turkey is still short of British Turkey's advice. */
export function turkeyAdviceMin(dish: Dish) {
  const isBigTurkey =
    isJoint(dish) &&
    dish.meatType === 'turkey' &&
    dish.weightKg >= BIG_TURKEY.fromKg;
  return isBigTurkey ? Math.max(0, BIG_TURKEY.extraMin - dish.extraMin) : 0;
}

export const withTurkeyAdvice = <Meat extends Dish>(dish: Meat): Meat => ({
  ...dish,
  extraMin: dish.extraMin + turkeyAdviceMin(dish),
});

/** The joints whose weight no longer suits the guests. Several keep their shares. */
export function resizedJoints({ plan, dishes }: Meal) {
  const joints = dishes.filter(isJoint);
  const fed = joints.reduce((sum, joint) => sum + feeds(joint), 0);
  return joints
    .map(joint => {
      const share = (plan.guests * feeds(joint)) / fed;
      const weightKg = weightFor(joint.meatType, share, joint.appliance);
      return {
        fromKg: joint.weightKg,
        joint: withTurkeyAdvice({ ...joint, weightKg }),
      };
    })
    .filter(
      ({ fromKg, joint }) => fed !== plan.guests && fromKg !== joint.weightKg,
    );
}
