import { ovenTypeOf } from '../plans/ovenType';
import type { CookingRule } from '../records/cookingRule';
import { isMeat, isOven, type Dish } from '../records/dish';
import { LIMITS } from '../records/limits';
import type { Meal } from '../records/meal';
import { conventionalTemp } from '../schedule/appliances';
import { buildSchedule } from '../schedule/buildSchedule';
import { restMinOf } from '../schedule/cookTime';
import type { Schedule, TimedDish } from '../schedule/types';
import { minutesBetween, startOfMinute } from '../time';
import { meatsOutTooLong } from './outTooLong';
import { planOvens } from './planner/planOvens';
import type { OvenDish } from './planner/types';

export interface SortedMeal {
  meal: Meal;
  schedule: Schedule;
  /** `unsafe` leaves meat out too long; `too_long` has a wait that no plan can hold. */
  verdict: 'works' | 'unsafe' | 'too_long';
  cost: number;
}

function toOvenDish(
  { dish, recipe, needs, stage, oven, tempC, startAt }: TimedDish,
  serveAt: number,
): OvenDish {
  const isIn = stage === 'in' && oven !== null && tempC !== null;
  return {
    ...recipe,
    ...needs,
    isMeat: isMeat(dish),
    restMin: restMinOf(dish),
    ...(isIn && {
      alreadyIn: {
        oven,
        tempC: conventionalTemp(tempC, dish.appliance),
        startMin: Math.floor(minutesBetween(startAt, serveAt)),
      },
    }),
  };
}

/** A dish takes the type of the oven that it moves to. */
const inOven = (meal: Meal, dish: Dish, oven: number): Dish => ({
  ...dish,
  oven,
  appliance:
    ovenTypeOf(meal, oven) ?? ovenTypeOf(meal, 1 - oven) ?? dish.appliance,
});

function verdictOn(schedule: Schedule) {
  if (schedule.meal.dishes.some(dish => dish.waitMin > LIMITS.waitMin.max)) {
    return 'too_long';
  }
  return meatsOutTooLong(schedule).length > 0 ? 'unsafe' : 'works';
}

/**
 * Fits a meal's dishes into its ovens, or gives null if that can't be done.
 * `cookingAt` is the time now, for a cook that is under way.
 */
export function sortOven(
  meal: Meal,
  overrides: CookingRule[],
  cookingAt: number | null,
  maxSteps?: number,
): SortedMeal | null {
  const { serveAt, shortfall, dishes, turnUp } = buildSchedule(meal, overrides);
  // The planner takes an oven to be at the temperature that its dishes went in at.
  if (turnUp?.isDone) {
    return null;
  }
  const toPlace = dishes.filter(
    timed => timed.oven !== null && timed.stage !== 'out',
  );
  const ovenPlan = planOvens(
    {
      ovens: meal.plan.ovens,
      dishes: toPlace.map(timed => toOvenDish(timed, serveAt)),
      timeLeftMin:
        cookingAt === null
          ? undefined
          : Math.floor(minutesBetween(startOfMinute(cookingAt), serveAt)),
    },
    maxSteps,
  );
  if (!ovenPlan) {
    return null;
  }

  const placed = new Map<string, Dish>();
  for (const [
    index,
    { oven, waitMin, tempC },
  ] of ovenPlan.placements.entries()) {
    const { dish, recipe } = toPlace[index] as TimedDish;
    placed.set(dish.id, {
      ...inOven(meal, dish, oven),
      waitMin,
      sharedTempC: tempC === recipe.tempC ? null : tempC,
    });
  }
  const lateOffsetMin =
    meal.plan.lateOffsetMin + (shortfall?.minutes ?? 0) + ovenPlan.delayMin;
  const sorted = {
    ...meal,
    plan: { ...meal.plan, turnUp: ovenPlan.turnUp, lateOffsetMin },
    dishes: meal.dishes.map(dish => placed.get(dish.id) ?? dish),
  };
  const schedule = buildSchedule(sorted, overrides);
  return {
    meal: sorted,
    schedule,
    verdict: verdictOn(schedule),
    cost: ovenPlan.cost,
  };
}

export const isSorted = ({ meal, turnUp }: Schedule) =>
  turnUp !== null ||
  meal.dishes.some(
    dish =>
      isOven(dish.appliance) &&
      (dish.waitMin > 0 || dish.sharedTempC !== null || dish.oven > 0),
  );

/** Back to the plain rule: one oven, own temperatures, and everything ending at serving. */
export const resetOven = (meal: Meal): Meal => ({
  ...meal,
  plan: { ...meal.plan, turnUp: null },
  dishes: meal.dishes.map(dish =>
    isOven(dish.appliance)
      ? { ...inOven(meal, dish, 0), waitMin: 0, sharedTempC: null }
      : dish,
  ),
});
