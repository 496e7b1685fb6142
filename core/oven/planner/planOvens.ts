import { costOf } from './cost';
import type { Draft } from './draft';
import { searchAtLeastDelay } from './delay';
import type { OvenMenu, OvenPlan } from './types';

export const FULL_STEPS = 20000;
export const QUICK_STEPS = 1000;

function toPlan({ stays, turnUp }: Draft, delayMin: number): OvenPlan {
  return {
    placements: [...stays]
      .sort((a, b) => a.index - b.index)
      .map(({ dish, oven, endMin, inC, cookMin }) => ({
        oven,
        waitMin: endMin - dish.restMin,
        tempC: inC,
        cookMin,
      })),
    turnUp,
    delayMin,
    cost: stays.reduce((sum, stay) => sum + costOf(stay), 0),
  };
}

export function planOvens(
  menu: OvenMenu,
  maxSteps = FULL_STEPS,
): OvenPlan | null {
  const largestRoom = Math.max(...menu.ovens);
  if (menu.dishes.some(dish => !dish.alreadyIn && dish.space > largestRoom)) {
    return null;
  }
  const { search, delayMin } = searchAtLeastDelay(menu, maxSteps / 4);
  const best = search.findCheapest(maxSteps);
  return best && toPlan(best, delayMin);
}
