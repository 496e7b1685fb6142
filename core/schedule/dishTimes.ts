import { minutesAt, minutesOnceIn, minutesThroughTurnUp } from '../oven/heat';
import { ovenNeeds, ovenOf } from '../oven/needs';
import type { CookingRule } from '../records/cookingRule';
import { isMeat, type Dish } from '../records/dish';
import type { Meal } from '../records/meal';
import type { Plan } from '../records/plan';
import { stepId, type StepKind } from '../records/step';
import { MINUTE, minutesBetween } from '../time';
import { conventionalTemp, dialTemp } from './appliances';
import { recipeOf, restMinOf } from './cookTime';
import { ovenStepId } from './ovenSteps';
import { doneAt, type Progress } from './progress';
import type { ScheduledTurnUp, TimedDish } from './types';

export const dishStepId = (dish: Dish, kind: StepKind, key?: string | number) =>
  stepId(dish.planId, dish.id, kind, key);

interface Setting {
  plan: Plan;
  overrides: CookingRule[];
  progress: Progress;
  serveAt: number;
}

function placeInTime(
  dish: Dish,
  cookMin: number,
  { progress, serveAt }: Setting,
) {
  const to = serveAt - (restMinOf(dish) + dish.waitMin) * MINUTE;
  const from = to - cookMin * MINUTE;
  const inAt = doneAt(progress, dishStepId(dish, 'start_cook'));
  const outAt = doneAt(progress, dishStepId(dish, 'remove_rest'));
  const startAt = inAt ?? Math.min(from, outAt ?? from);
  const stageBeforeOut = inAt === null ? 'to_cook' : 'in';
  return {
    cookMin,
    planned: { from, to },
    stage: outAt === null ? stageBeforeOut : 'out',
    startAt,
    endAt: outAt ?? to,
    readyAt: startAt + cookMin * MINUTE,
  } as const;
}

function atOneTemperature(dish: Dish, setting: Setting): TimedDish {
  const recipe = recipeOf(dish, setting.overrides);
  const oven = ovenOf(dish, setting.plan);
  const sharedC = (oven === null ? null : dish.sharedTempC) ?? recipe.tempC;
  // A hotter oven would cut its time, which meat is never given.
  const convC = isMeat(dish) ? Math.min(sharedC, recipe.tempC) : sharedC;
  return {
    dish,
    recipe,
    needs: ovenNeeds(dish, recipe.tempC),
    oven,
    tempC: dish.appliance === 'hob' ? null : dialTemp(convC, dish.appliance),
    ridesTurnUp: false,
    ...placeInTime(dish, minutesAt(recipe, convC), setting),
  };
}

/** The plan's turn-up, held back until any meat in that oven has come out. */
function scheduleTurnUp(
  dishes: TimedDish[],
  { plan, progress, serveAt }: Setting,
): ScheduledTurnUp | null {
  const inOven = dishes.filter(timed => timed.oven === plan.turnUp?.oven);
  if (!plan.turnUp || !inOven[0]) {
    return null;
  }
  const { oven, beforeServingMin } = plan.turnUp;
  const plannedAt = inOven
    .filter(timed => isMeat(timed.dish))
    .sort((a, b) => a.startAt - b.startAt)
    .reduce(
      (at, meat) =>
        meat.stage !== 'to_cook' || meat.startAt < at
          ? Math.max(at, meat.planned.to)
          : at,
      serveAt - beforeServingMin * MINUTE,
    );
  const tempC = dialTemp(plan.turnUp.tempC, inOven[0].dish.appliance);
  const id = ovenStepId(plan.id, oven, tempC, 'up');
  const turnedAt = doneAt(progress, id);
  return {
    stepId: id,
    oven,
    tempC,
    plannedAt,
    isDone: turnedAt !== null,
    at: turnedAt ?? plannedAt,
  };
}

function throughTurnUp(
  timed: TimedDish,
  turnUp: ScheduledTurnUp,
  setting: Setting,
): TimedDish {
  const { dish, recipe, tempC } = timed;
  const afterMin = minutesBetween(turnUp.plannedAt, timed.planned.to);
  if (
    timed.oven !== turnUp.oven ||
    tempC === null ||
    isMeat(dish) ||
    afterMin <= 0
  ) {
    return timed;
  }
  const lowC = conventionalTemp(tempC, dish.appliance);
  const highC = conventionalTemp(turnUp.tempC, dish.appliance);
  const cookMin = minutesThroughTurnUp(recipe, lowC, highC, afterMin);
  const canTakeIt = lowC < highC && highC <= timed.needs.maxTempC;
  if (!canTakeIt || cookMin <= afterMin) {
    return timed;
  }
  const placed = placeInTime(dish, cookMin, setting);
  // A turn-up that came late leaves the dish needing longer than planned.
  const leastMin = minutesOnceIn(
    recipe,
    lowC,
    highC,
    minutesBetween(placed.startAt, turnUp.at),
  );
  const readyAt = Math.max(placed.readyAt, placed.startAt + leastMin * MINUTE);
  return { ...timed, ...placed, readyAt, ridesTurnUp: true };
}

export function timeDishes(
  meal: Meal,
  overrides: CookingRule[],
  progress: Progress,
  serveAt: number,
) {
  const setting = { plan: meal.plan, overrides, progress, serveAt };
  const steady = meal.dishes.map(dish => atOneTemperature(dish, setting));
  const turnUp = scheduleTurnUp(steady, setting);
  const dishes = turnUp
    ? steady.map(timed => throughTurnUp(timed, turnUp, setting))
    : steady;
  return {
    dishes,
    turnUp: dishes.some(timed => timed.ridesTurnUp) ? turnUp : null,
  };
}
