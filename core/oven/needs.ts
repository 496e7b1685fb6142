import { clamp } from '../collections';
import { MEATS } from '../data/meats';
import { isMeat, isOven, type Dish } from '../records/dish';
import { LIMITS } from '../records/limits';
import type { Plan } from '../records/plan';

const USUAL = { sideSpace: 1, meatSpace: 2, leewayC: 20, maxWaitMin: 20 };

/** What a dish asks of an oven, with the usual figures where the cook gave none. */
export function ovenNeeds(dish: Dish, ownTempC: number) {
  const meat = isMeat(dish);
  const facts = meat && dish.meatType ? MEATS[dish.meatType] : null;
  const coolest =
    dish.minTempC ?? clamp(ownTempC - USUAL.leewayC, LIMITS.tempC);
  const hottest =
    dish.maxTempC ?? clamp(ownTempC + USUAL.leewayC, LIMITS.tempC);
  return {
    space:
      dish.space ?? facts?.space ?? (meat ? USUAL.meatSpace : USUAL.sideSpace),
    minTempC: Math.min(ownTempC, coolest),
    maxTempC: meat ? ownTempC : Math.max(ownTempC, hottest),
    maxWaitMin: dish.maxWaitMin ?? facts?.maxWaitMin ?? USUAL.maxWaitMin,
  };
}

export type OvenNeeds = ReturnType<typeof ovenNeeds>;

/** Sync can leave a dish in a second oven that another device took away. */
export const ovenOf = (dish: Dish, plan: Plan) =>
  isOven(dish.appliance) ? Math.min(dish.oven, plan.ovens.length - 1) : null;
