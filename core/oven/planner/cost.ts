import { LIMITS } from '../../records/limits';
import type { Stay } from './draft';
import type { OvenDish } from './types';

const COST_PER_STALE_MIN = 5;
const COST_PER_TEN_C = 5;

/** What the search will pay to keep a wait within what a dish can record. */
const OVERLONG_WAIT = 200;

// Too small to outweigh any real cost, so these only settle ties. They are
// powers of two so that they add up exactly, in any order.
export const FUSS = {
  oddTemperature: 2 ** -10,
  temperatureChange: 2 ** -15,
  secondOven: 2 ** -22,
};

/** What a dish pays for coming out at `endMin`. Its rest is free. */
export function waitCost({ restMin, maxWaitMin }: OvenDish, endMin: number) {
  const waitMin = endMin > restMin ? endMin - restMin : 0;
  return waitMin <= maxWaitMin
    ? waitMin
    : maxWaitMin + (waitMin - maxWaitMin) * COST_PER_STALE_MIN;
}

export const tempCost = (dish: OvenDish, tempC: number) =>
  (Math.abs(tempC - dish.tempC) * COST_PER_TEN_C) / 10;

export const costOf = ({ dish, endMin, inC, outC }: Stay) =>
  waitCost(dish, endMin) + Math.max(tempCost(dish, inC), tempCost(dish, outC));

/** What the search minimises: the cost, plus a cook's preferences. */
export const scoreOf = (stay: Stay) =>
  costOf(stay) +
  (stay.endMin - stay.dish.restMin > LIMITS.waitMin.max ? OVERLONG_WAIT : 0) +
  (stay.inC % 10 || stay.outC % 10 ? FUSS.oddTemperature : 0) +
  stay.oven * FUSS.secondOven;
