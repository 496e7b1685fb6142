import { formatMinutes } from '../format/clock';
import { APPLIANCE_LABELS } from '../format/labels';
import { capitalise, dotted, sentences } from '../format/words';
import type { CookingRule } from '../records/cookingRule';
import { isJoint, isMeat, type Dish } from '../records/dish';
import type { WeightUnit } from '../records/settings';
import { dialTemp } from './appliances';
import { jointMinutes } from './cookTime';
import { ruleFor } from './rules';
import type { TimedDish } from './types';
import type { Wording } from './wording';

/** "Oven · 190°C · 80 min" */
export function describeDish(
  { dish, oven, tempC, cookMin, ridesTurnUp }: TimedDish,
  words: Wording,
) {
  const { turnUp, meal } = words.schedule;
  const hasTwoOvens = meal.plan.ovens.length > 1;
  const thenHotter =
    ridesTurnUp && turnUp
      ? `, then ${words.temp(turnUp.tempC, dish.appliance)}`
      : '';
  return dotted(
    oven !== null && hasTwoOvens
      ? `${capitalise(words.oven(oven))}${dish.appliance === 'fan' ? ', fan' : ''}`
      : APPLIANCE_LABELS[dish.appliance],
    tempC !== null && `${words.temp(tempC, dish.appliance)}${thenHotter}`,
    formatMinutes(cookMin),
  );
}

export function describeWait(dish: Dish) {
  const wait = formatMinutes(dish.waitMin);
  return (
    dish.waitMin > 0 &&
    (isMeat(dish) ? `Rests ${wait} longer` : `Kept warm for ${wait}`)
  );
}

export const RULE_WEIGHT: Record<WeightUnit, string> = {
  kg: '500 g',
  lb: '1.1 lb',
};

export const describeRule = (
  { minPer500g, extraMin }: CookingRule,
  unit: WeightUnit,
) =>
  `${minPer500g} min per ${RULE_WEIGHT[unit]}${extraMin ? `, plus ${extraMin}` : ''}`;

const rounding = (exact: number, rounded: number) =>
  exact === rounded ? `${exact} min` : `${exact} min, rounded to ${rounded}`;

function baseWorking(dish: Dish, overrides: CookingRule[], unit: WeightUnit) {
  const isAirFried = dish.appliance === 'air_fryer';
  if (!isJoint(dish)) {
    return isAirFried && `An oven would take ${dish.manualCookMin} min.`;
  }
  const { rule, byWeight, inOven, inAppliance, rounded } = jointMinutes(
    dish,
    overrides,
  );
  return isAirFried
    ? `${describeRule(rule, unit)}. An air fryer takes 80% of that: ${rounding(inAppliance, rounded)}.`
    : `${describeRule(rule, unit)}${byWeight === inOven ? '' : `: ${rounding(byWeight, inOven)}`}.`;
}

/** How a dish's time was worked out. */
export function describeWorking(
  { dish, recipe, tempC, ridesTurnUp }: TimedDish,
  overrides: CookingRule[],
  words: Wording,
) {
  const ownDialC = dialTemp(recipe.tempC, dish.appliance);
  const { turnUp } = words.schedule;
  return sentences(
    baseWorking(dish, overrides, words.display.weightUnit),
    isJoint(dish) &&
      recipe.tempC < ruleFor(dish, overrides).convTempC &&
      'That rule is for a hotter oven, so add extra time.',
    dish.extraMin > 0 && `Includes ${dish.extraMin} min extra.`,
    tempC !== null &&
      (tempC !== ownDialC || ridesTurnUp) &&
      `Adjusted from ${recipe.cookMin} min at ${words.temp(ownDialC)} to share the oven.`,
    ridesTurnUp &&
      turnUp &&
      `Up to ${words.temp(turnUp.tempC)} at ${words.time(turnUp.at)}.`,
  );
}
