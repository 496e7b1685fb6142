import { costOf } from './cost';
import { searchAtLeastDelay } from './delay';
import type { Draft } from './draft';
import type { OvenMenu, OvenPlan } from './types';

// Steps and never the clock end the search, so a menu always gets the same plan.
export const FULL_STEPS = 6000;

/** For a rough cost, when many variations of a menu are being compared. */
export const QUICK_STEPS = 600;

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

/**
 * The cheapest plan found that fits the menu into its ovens. Null if a dish is
 * too big for them, or if dishes already in leave no way to be on time and
 * there is no `timeLeftMin` to delay. `search.ts` is the place to start reading.
 */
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
