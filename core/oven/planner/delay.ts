import { roundUpTo, STEP_MIN } from '../../time';
import { minutesAt, PREHEAT_MIN, SETTLE_MIN } from '../heat';
import { firstDrafts } from './firstDrafts';
import { Search } from './search';
import type { OvenMenu } from './types';

// How much of the step cap a try may use before its delay is ruled too short.
const ON_TIME_SHARE = 1 / 2;
const DELAYED_SHARE = 1 / 4;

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

/**
 * The least delay at which a plan is found, and the search that found it. What
 * fits one delay fits any longer one, so the range can be halved.
 */
export function searchAtLeastDelay(menu: OvenMenu, maxSteps: number) {
  const { timeLeftMin } = menu;
  const onTime = { search: new Search(firstDrafts(menu)), delayMin: 0 };
  if (
    timeLeftMin === undefined ||
    onTime.search.findAny(maxSteps * ON_TIME_SHARE)
  ) {
    return onTime;
  }
  const searchAt = (delayMin: number) => ({
    search: new Search(firstDrafts(delayed(menu, timeLeftMin, delayMin))),
    delayMin,
  });
  let enough = searchAt(ampleDelayMin(menu, timeLeftMin));
  let tooLittleMin = 0;
  while (enough.delayMin - tooLittleMin > STEP_MIN) {
    const middle = searchAt(
      roundUpTo((tooLittleMin + enough.delayMin) / 2, STEP_MIN),
    );
    if (middle.search.findAny(maxSteps * DELAYED_SHARE)) {
      enough = middle;
    } else {
      tooLittleMin = middle.delayMin;
    }
  }
  return enough;
}
