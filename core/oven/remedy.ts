import { changeDish, removeDish } from '../plans/editDishes';
import type { CookingRule } from '../records/cookingRule';
import { dishSchema, isMeat, type Dish } from '../records/dish';
import type { Meal } from '../records/meal';
import type { Schedule, TimedDish } from '../schedule/types';
import { QUICK_STEPS } from './planner/planOvens';
import { sortOven } from './sortOven';

/** The one dish whose leaving the oven helps most. */
export interface Remedy {
  dish: Dish;
  /** Otherwise it has to be cooked ahead, or left out. */
  fitsAirFryer: boolean;
}

/** Each try plans the whole menu again, so a long menu gets fewer of them. */
const MOST_DISHES_TO_REPLAN = 200;

const IN_AIR_FRYER = {
  appliance: 'air_fryer',
  oven: 0,
  waitMin: 0,
  sharedTempC: null,
} as const;

export const moveToAirFryer = (meal: Meal, dishId: string) =>
  changeDish(meal, dishId, IN_AIR_FRYER);

export const waitingTooLong = ({ dishes }: Schedule) =>
  dishes.filter(
    timed =>
      timed.oven !== null &&
      timed.stage !== 'out' &&
      timed.dish.waitMin > timed.needs.maxWaitMin,
  );

const ovenShare = ({ needs, recipe }: TimedDish) =>
  needs.space * recipe.cookMin;

/** Tries the menu without each dish but its main meat. It yields between tries, so that a screen can draw. */
export function* findRemedy(
  { meal, dishes }: Schedule,
  overrides: CookingRule[],
  cookingAt: number | null,
): Generator<void, Remedy | null> {
  const biggestFirst = dishes
    .filter(timed => timed.oven !== null)
    .sort((a, b) => ovenShare(b) - ovenShare(a));
  const mainMeat = biggestFirst.find(timed => isMeat(timed.dish));
  const movable = biggestFirst
    .filter(timed => timed !== mainMeat && timed.stage === 'to_cook')
    .slice(0, Math.ceil(MOST_DISHES_TO_REPLAN / biggestFirst.length));
  const isAirFryerFree = meal.dishes.every(
    dish => dish.appliance !== 'air_fryer',
  );

  const tries = [];
  for (const { dish } of movable) {
    yield;
    const without = sortOven(
      removeDish(meal, dish.id),
      overrides,
      cookingAt,
      QUICK_STEPS,
    );
    if (without) {
      const fitsAirFryer =
        isAirFryerFree &&
        dishSchema.safeParse({ ...dish, ...IN_AIR_FRYER }).success;
      tries.push({
        dish,
        fitsAirFryer,
        works: without.verdict === 'works',
        cost: without.cost,
      });
    }
  }
  tries.sort(
    (a, b) =>
      Number(b.works) - Number(a.works) ||
      Number(b.fitsAirFryer) - Number(a.fitsAirFryer) ||
      a.cost - b.cost,
  );
  return tries[0] ?? null;
}
