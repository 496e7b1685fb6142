import { minutesAt, SETTLE_MIN } from '../heat';
import { tempCost, waitCost } from './cost';
import { canUse, OFF, type Draft, type OvenDraft } from './draft';
import { freeFor, HELD } from './shelves';
import type { Tray } from './trays';
import { isPressed } from './underway';

// The least that unplaced dishes can cost, each as if it were the only one
// left. Infinity means that a dish no longer fits at all.

function floorAt(tempC: number, tray: Tray, freeMin: number, readyMin: number) {
  const setting = tray.settings.get(tempC);
  return setting && freeMin !== HELD && freeMin + setting.cookMin <= readyMin
    ? setting.cost + waitCost(tray.dish, freeMin)
    : Infinity;
}

/** At a temperature of its choosing, before all that the oven holds so far. */
function floorBeforeAll({ dish, index }: Tray, at: OvenDraft) {
  const firstInMin = at.openTurnUp
    ? Math.max(at.openTurnUp.ridersInMin, at.emptyMin + SETTLE_MIN)
    : at.emptyMin;
  const freeMin = at.tempC === OFF ? 0 : firstInMin + SETTLE_MIN;
  return freeMin <= at.oven.firstDoneMin[index]!
    ? waitCost(dish, freeMin)
    : Infinity;
}

function floorIn(at: OvenDraft, tray: Tray) {
  const { dish } = tray;
  const open = at.openTurnUp;
  const freeMin = freeFor(dish, at.shelves);
  if (dish.alreadyIn) {
    const { tempC, startMin } = dish.alreadyIn;
    const mayRide =
      at.tempC === OFF ||
      (open?.fromC === tempC &&
        freeMin + minutesAt(dish, at.tempC) <= startMin);
    return mayRide ? waitCost(dish, tray.leastEndMin) : Infinity;
  }
  // A rider goes in as soon as the oven is ready at the lower temperature.
  const readyMin = at.oven.readyAt.get(open ? open.fromC : at.tempC)!;
  return Math.min(
    floorBeforeAll(tray, at),
    floorAt(at.tempC, tray, freeMin, readyMin),
    open
      ? floorAt(open.fromC, tray, at.emptyMin + SETTLE_MIN, readyMin)
      : Infinity,
  );
}

export function trayFloor(tray: Tray, ovens: OvenDraft[]) {
  let least = Infinity;
  for (let i = 0; i < ovens.length && least > 0; i++) {
    const at = ovens[i]!;
    if (canUse(tray, at.oven)) {
      least = Math.min(least, floorIn(at, tray));
    }
  }
  return least;
}

/** For the riders of an open turn-up, which aren't in the draft's score yet. */
export function ridersFloor({ openTurnUp: open, tempC, emptyMin }: OvenDraft) {
  if (!open) {
    return 0;
  }
  return open.riders.reduce((sum, { tray: { dish, settings }, endMin }) => {
    const { cost, cookMin } = settings.get(open.fromC)!;
    return (
      sum +
      Math.max(cost, tempCost(dish, tempC)) +
      waitCost(dish, Math.max(endMin, emptyMin - cookMin))
    );
  }, 0);
}

/** Whether the ovens have as many half-shelf minutes left as the dishes need. */
export function hasShelfTime({ ovens, remaining }: Draft) {
  if (!isPressed(ovens[0]!.oven)) {
    return true;
  }
  let spareMin = 0;
  for (const { oven, shelves, emptyMin } of ovens) {
    shelves.forEach((freeMin, i) => {
      spareMin += Math.max(
        0,
        oven.vacatedMin[i]! - Math.min(freeMin, emptyMin),
      );
    });
  }
  return remaining.every(({ dish, shortestMin }) => {
    spareMin -= dish.alreadyIn ? 0 : dish.space * shortestMin;
    return spareMin >= 0;
  });
}
