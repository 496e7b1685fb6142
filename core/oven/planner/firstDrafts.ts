import { PREHEAT_MIN, SETTLE_MIN } from '../heat';
import { scoreOf } from './cost';
import { OFF, type Draft, type Oven, type OvenDraft, type Stay } from './draft';
import { temperaturesWorthTrying, toTrays, type Tray } from './trays';
import type { OvenMenu } from './types';
import { earliestStartMin, stayUnderway } from './underway';

interface Kitchen {
  menu: OvenMenu;
  temps: number[];
  trays: Tray[];
}

/** Which oven is turned up, if either, and which dishes already in are inside for it. */
interface Opening {
  turnUpOven: number | null;
  riders: Stay[];
}

/** A turn-up can catch none of an oven's dishes inside, its last one out, its last two, and so on. */
function turnUpOpenings(turnUpOven: number, inside: Stay[]): Opening[] {
  const groups = [...new Set(inside.map(stay => stay.endMin))]
    .map(endMin => inside.filter(stay => stay.endMin <= endMin))
    .filter(group =>
      group.every(stay => !stay.dish.isMeat && stay.inC === group[0]?.inC),
    );
  return [[], ...groups].map(riders => ({ turnUpOven, riders }));
}

function describeOven(
  { menu, temps, trays }: Kitchen,
  index: number,
  inside: Stay[],
  { turnUpOven, riders }: Opening,
): Oven {
  const room = menu.ovens[index]!;
  const readyMin =
    (menu.timeLeftMin ?? Infinity) - (inside.length === 0 ? PREHEAT_MIN : 0);
  // A rider is in nobody's way until it is placed, and nothing happens in the past.
  const outOfTheWayMin = (stay: Stay) =>
    riders.includes(stay) ? readyMin : Math.min(readyMin, stay.endMin);
  const lastOutFirst = [...inside].sort(
    (a, b) => outOfTheWayMin(a) - outOfTheWayMin(b),
  );
  const readyFor = (tempC: number) => {
    const clashing = lastOutFirst.find(stay => stay.inC !== tempC);
    return clashing ? outOfTheWayMin(clashing) - SETTLE_MIN : readyMin;
  };
  const taken = lastOutFirst.flatMap(stay =>
    Array<number>(stay.dish.space).fill(outOfTheWayMin(stay)),
  );
  const oven: Oven = {
    index,
    room,
    turnsUp: index === turnUpOven,
    readyAt: new Map(temps.map(tempC => [tempC, readyFor(tempC)])),
    vacatedMin: Array.from(
      { length: room },
      (_, shelf) => taken[shelf] ?? readyMin,
    ).reverse(),
    firstDoneMin: menu.dishes.map(() => -Infinity),
  };
  for (const tray of trays) {
    const starts = Array.from(tray.settings.keys(), tempC =>
      earliestStartMin(oven, tray.dish, tempC),
    );
    oven.firstDoneMin[tray.index] = Math.max(...starts) - tray.shortestMin;
  }
  return oven;
}

/** All of a family menu, but so little of a huge one that it still gets a plan quickly. */
const lookaheadFor = (dishCount: number) => (dishCount <= 30 ? 14 : 6);

const unfilled = (oven: Oven, inside: Stay[]): OvenDraft => ({
  oven,
  tempC: OFF,
  justSet: false,
  shelves: oven.vacatedMin.map(() => 0),
  emptyMin: 0,
  openTurnUp: null,
  meatTemps: inside
    .filter(stay => stay.dish.isMeat)
    .map(stay => stay.dish.tempC),
});

/**
 * Where the search starts: a draft with no turn-up, then one for each way to
 * have one. A dish already in has its times settled, unless it is to ride.
 */
export function firstDrafts(menu: OvenMenu): Draft[] {
  const temps = temperaturesWorthTrying(menu.dishes);
  const trays = toTrays(menu.dishes, temps);
  const underway = menu.dishes.flatMap(
    (dish, index) => stayUnderway(dish, index) ?? [],
  );
  const insides = menu.ovens.map((_, index) =>
    underway.filter(stay => stay.oven === index),
  );
  const openings: Opening[] = [
    { turnUpOven: null, riders: [] },
    ...insides.flatMap((inside, index) => turnUpOpenings(index, inside)),
  ];
  return openings.flatMap(opening => {
    const stays = underway.filter(stay => !opening.riders.includes(stay));
    if (stays.some(stay => stay.endMin < stay.dish.restMin)) {
      return [];
    }
    return {
      ovens: insides.map((inside, index) =>
        unfilled(
          describeOven({ menu, temps, trays }, index, inside, opening),
          inside,
        ),
      ),
      remaining: trays.filter(tray =>
        stays.every(stay => stay.index !== tray.index),
      ),
      lookahead: lookaheadFor(trays.length),
      stays,
      turnUp: null,
      score: stays.reduce((sum, stay) => sum + scoreOf(stay), 0),
    };
  });
}
