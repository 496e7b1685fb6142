import { roundUpTo, STEP_MIN } from '../../time';
import { SETTLE_MIN } from '../heat';
import type { OvenMenu, OvenPlan } from './types';

export const FULL_STEPS = 20000;
export const QUICK_STEPS = 1000;

/** Cooks the dishes one after another in the largest oven. */
export function planOvens(
  menu: OvenMenu,
  _maxSteps = FULL_STEPS,
): OvenPlan | null {
  const room = Math.max(...menu.ovens);
  if (menu.dishes.some(dish => dish.space > room)) {
    return null;
  }
  let freeMin = 0;
  let cost = 0;
  const placements = menu.dishes.map(
    ({ restMin, maxWaitMin, cookMin, tempC }) => {
      const waitMin = roundUpTo(Math.max(0, freeMin - restMin), STEP_MIN);
      freeMin = restMin + waitMin + cookMin + SETTLE_MIN;
      cost += waitMin + 4 * Math.max(0, waitMin - maxWaitMin);
      return { oven: menu.ovens.indexOf(room), waitMin, tempC, cookMin };
    },
  );
  return { placements, turnUp: null, delayMin: 0, cost };
}
