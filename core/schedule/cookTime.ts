import { toGrams } from '../format/weight';
import type { Recipe } from '../oven/heat';
import type { CookingRule } from '../records/cookingRule';
import { isJoint, isMeat, type Dish, type Joint } from '../records/dish';
import { roundUpTo, STEP_MIN } from '../time';
import { applianceMinutes } from './appliances';
import { ruleFor } from './rules';

const USUAL_TEMP_C = 200;

/** Each stage of a joint's sum, before its extra minutes. */
export function jointMinutes(joint: Joint, overrides: CookingRule[]) {
  const rule = ruleFor(joint, overrides);
  // Whole grams: in floats, 1.1 kg of lamb comes out 5 minutes too long.
  const byWeight =
    Math.ceil((toGrams(joint.weightKg) * rule.minPer500g) / 500) +
    rule.extraMin;
  const inOven = roundUpTo(byWeight, STEP_MIN);
  const inAppliance = applianceMinutes(inOven, joint.appliance);
  return {
    rule,
    byWeight,
    inOven,
    inAppliance,
    rounded: roundUpTo(inAppliance, STEP_MIN),
  };
}

export function ownTempC(dish: Dish, overrides: CookingRule[]) {
  const { convTempC, meatType, doneness } = dish;
  return (
    convTempC ??
    (isMeat(dish) && meatType
      ? ruleFor({ meatType, doneness }, overrides).convTempC
      : USUAL_TEMP_C)
  );
}

/** A dish's time in its appliance and its conventional temperature, were it cooked alone. */
export function recipeOf(dish: Dish, overrides: CookingRule[]): Recipe {
  const baseMin = isJoint(dish)
    ? jointMinutes(dish, overrides).rounded
    : applianceMinutes(dish.manualCookMin ?? 0, dish.appliance);
  return { cookMin: baseMin + dish.extraMin, tempC: ownTempC(dish, overrides) };
}

export const restMinOf = (dish: Dish) => (isMeat(dish) ? dish.restMin : 0);
