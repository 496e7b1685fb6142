import { roundUpTo, STEP_MIN } from '../time';

export const PREHEAT_MIN = 15;

/** How long a warm oven takes to reach a new temperature. */
export const SETTLE_MIN = 5;

/** A dish's own time at its own conventional temperature. */
export interface Recipe {
  cookMin: number;
  tempC: number;
}

// The rule of thumb: a dish is cooked once its minutes times their
// temperatures add up to its own time times its own temperature.
const heatNeeded = (recipe: Recipe) => recipe.cookMin * recipe.tempC;

/** How long a dish takes at one steady temperature. */
export function minutesAt(recipe: Recipe, tempC: number) {
  return tempC === recipe.tempC
    ? recipe.cookMin
    : roundUpTo(heatNeeded(recipe) / tempC, STEP_MIN);
}

/** The exact time, given up to `firstMin` at one temperature and the rest at another. */
function minutesAtTwo(
  recipe: Recipe,
  firstMin: number,
  firstC: number,
  otherC: number,
) {
  const heat = heatNeeded(recipe);
  const atFirst = Math.min(heat, Math.max(0, firstMin) * firstC);
  return atFirst / firstC + (heat - atFirst) / otherC;
}

/** How long a dish takes if it comes out `afterTurnUpMin` after a turn-up. */
export function minutesThroughTurnUp(
  recipe: Recipe,
  lowC: number,
  highC: number,
  afterTurnUpMin: number,
) {
  return roundUpTo(
    minutesAtTwo(recipe, afterTurnUpMin - SETTLE_MIN, highC, lowC),
    STEP_MIN,
  );
}

/** The least time for a dish that went in `beforeTurnUpMin` before a turn-up. */
export function minutesOnceIn(
  recipe: Recipe,
  lowC: number,
  highC: number,
  beforeTurnUpMin: number,
) {
  return Math.ceil(
    minutesAtTwo(recipe, beforeTurnUpMin + SETTLE_MIN, lowC, highC),
  );
}
