import { roundUpTo } from '../../time';
import { minutesAt } from '../heat';
import { tempCost } from './cost';
import type { OvenDish } from './types';
import { stayUnderway } from './underway';

/** How a dish fares at one steady temperature. */
export interface Setting {
  tempC: number;
  cookMin: number;
  cost: number;
}

/** A dish that has yet to be placed, with its figures worked out once. */
export interface Tray {
  /** Its place on the menu. */
  index: number;
  dish: OvenDish;
  /** Every temperature that it may go in at. */
  settings: Map<number, Setting>;
  shortestMin: number;
  /** It can't come out closer to serving than this. */
  leastEndMin: number;
  onlyOven: number | null;
}

const ROUND_C = 10;
const DIAL_STEP_C = 5;

/** Round tens, each dish's own figure, and the ends of each range. */
export function temperaturesWorthTrying(dishes: OvenDish[]) {
  const temps = new Set<number>();
  for (const { tempC, minTempC, maxTempC, alreadyIn } of dishes) {
    temps.add(tempC).add(alreadyIn?.tempC ?? tempC);
    temps.add(roundUpTo(minTempC, DIAL_STEP_C));
    temps.add(maxTempC - (maxTempC % DIAL_STEP_C));
    for (let c = roundUpTo(minTempC, ROUND_C); c < maxTempC; c += ROUND_C) {
      temps.add(c);
    }
  }
  return [...temps].sort((a, b) => a - b);
}

function mayGoInAt(dish: OvenDish, tempC: number, menu: OvenDish[]) {
  if (dish.alreadyIn) {
    return tempC === dish.alreadyIn.tempC;
  }
  if (tempC === dish.tempC) {
    return true;
  }
  if (tempC < dish.minTempC) {
    return false;
  }
  return dish.isMeat
    ? tempC < dish.tempC &&
        menu.some(other => other.isMeat && other.tempC === tempC)
    : tempC <= dish.maxTempC;
}

/** Low for a dish that deserves to finish near serving: small, quick, and soon spoilt. */
const patience = ({ dish, shortestMin }: Tray) =>
  dish.space * shortestMin + 2 * (dish.restMin + dish.maxWaitMin);

/** The menu's dishes, least patient first. */
export function toTrays(dishes: OvenDish[], temps: number[]): Tray[] {
  return dishes
    .map((dish, index) => {
      const settings = temps
        .filter(tempC => mayGoInAt(dish, tempC, dishes))
        .map(tempC => ({
          tempC,
          cookMin: minutesAt(dish, tempC),
          cost: tempCost(dish, tempC),
        }));
      return {
        index,
        dish,
        settings: new Map(settings.map(setting => [setting.tempC, setting])),
        shortestMin: Math.min(...settings.map(setting => setting.cookMin)),
        leastEndMin: Math.max(
          dish.restMin,
          stayUnderway(dish, index)?.endMin ?? 0,
        ),
        onlyOven: dish.alreadyIn?.oven ?? null,
      };
    })
    .sort((a, b) => patience(a) - patience(b) || a.index - b.index);
}
