import { roundUpTo, STEP_MIN } from '../../time';
import { minutesAt, PREHEAT_MIN, SETTLE_MIN } from '../heat';
import { firstDrafts } from './firstDrafts';
import { Search } from './search';
import type { OvenMenu } from './types';

const delayed = (
  menu: OvenMenu,
  timeLeftMin: number,
  delayMin: number,
): OvenMenu => ({
  ovens: menu.ovens,
  timeLeftMin: timeLeftMin + delayMin,
  dishes: menu.dishes.map(dish =>
    dish.alreadyIn
      ? {
          ...dish,
          alreadyIn: {
            ...dish.alreadyIn,
            startMin: dish.alreadyIn.startMin + delayMin,
          },
        }
      : dish,
  ),
});

/** Enough for the dishes to cook one after another, each at its slowest. */
function ampleDelayMin({ dishes }: OvenMenu, timeLeftMin: number) {
  const nowMin = Math.min(
    timeLeftMin,
    ...dishes.flatMap(dish => dish.alreadyIn?.startMin ?? []),
  );
  const neededMin = dishes.reduce((sum, dish) => {
    const coolestC =
      dish.alreadyIn?.tempC ?? Math.min(dish.minTempC, dish.tempC);
    return (
      sum + minutesAt(dish, coolestC) + dish.restMin + SETTLE_MIN + 2 * STEP_MIN
    );
  }, PREHEAT_MIN);
  return roundUpTo(Math.max(0, neededMin - nowMin), STEP_MIN);
}

/** The least delay at which a plan turns up, found by halving, and the search that found it. */
export function searchAtLeastDelay(menu: OvenMenu, stepsPerTry: number) {
  const { timeLeftMin } = menu;
  if (timeLeftMin === undefined) {
    return { search: new Search(firstDrafts(menu)), delayMin: 0 };
  }
  const searchAt = (delayMin: number) => ({
    search: new Search(firstDrafts(delayed(menu, timeLeftMin, delayMin))),
    delayMin,
  });
  let enough = searchAt(ampleDelayMin(menu, timeLeftMin));
  let tooLittleMin = -STEP_MIN;
  while (enough.delayMin - tooLittleMin > STEP_MIN) {
    const middle = searchAt(
      roundUpTo((tooLittleMin + enough.delayMin) / 2, STEP_MIN),
    );
    if (middle.search.findAny(stepsPerTry)) {
      enough = middle;
    } else {
      tooLittleMin = middle.delayMin;
    }
  }
  return enough;
}
