import { SETTLE_MIN } from '../heat';
import { leastWaitCost, tempCost } from './cost';
import { canUse, OFF, type OvenDraft } from './draft';
import type { Tray } from './trays';

// The least that unplaced dishes can cost, each as if it had the rest of the
// oven to itself. Infinity means that it no longer fits the time left.

function costFrom(freeMin: number, tempC: number, tray: Tray, at: OvenDraft) {
  const setting = tray.settings.get(tempC);
  return setting && freeMin + setting.cookMin <= at.oven.readyAt.get(tempC)!
    ? setting.cost + leastWaitCost(tray.dish, freeMin)
    : Infinity;
}

function floorIn(at: OvenDraft, tray: Tray) {
  const { dish } = tray;
  const { oven, openTurnUp: open } = at;
  if (dish.alreadyIn) {
    const mayRide =
      at.tempC === OFF ||
      (open?.fromC === dish.alreadyIn.tempC && dish.space <= at.shelves.length);
    return mayRide ? leastWaitCost(dish, tray.leastEndMin) : Infinity;
  }
  const changeMin = at.tempC === OFF ? 0 : at.emptyMin + SETTLE_MIN;
  let least =
    changeMin + tray.shortestMin <= oven.readyMin
      ? leastWaitCost(dish, open ? changeMin + SETTLE_MIN : changeMin)
      : Infinity;
  const freeMin = at.shelves[dish.space - 1];
  if (freeMin !== undefined) {
    least = Math.min(least, costFrom(freeMin, at.tempC, tray, at));
  }
  return open
    ? Math.min(least, costFrom(changeMin, open.fromC, tray, at))
    : least;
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

export function ridersFloor({ openTurnUp: open, tempC, emptyMin }: OvenDraft) {
  return open
    ? open.riders.reduce((sum, { tray, endMin }) => {
        const { cost, cookMin } = tray.settings.get(open.fromC)!;
        return (
          sum +
          Math.max(cost, tempCost(tray.dish, tempC)) +
          leastWaitCost(tray.dish, Math.max(endMin, emptyMin - cookMin))
        );
      }, 0)
    : 0;
}
