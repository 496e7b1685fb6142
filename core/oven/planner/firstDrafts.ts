import { PREHEAT_MIN, SETTLE_MIN } from '../heat';
import { scoreOf } from './cost';
import { OFF, type Draft, type Oven, type OvenDraft, type Stay } from './draft';
import { temperaturesWorthTrying, toTrays } from './trays';
import type { OvenMenu } from './types';
import { stayUnderway } from './underway';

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
  menu: OvenMenu,
  index: number,
  inside: Stay[],
  { turnUpOven, riders }: Opening,
): Oven {
  const room = menu.ovens[index]!;
  const readyMin =
    (menu.timeLeftMin ?? Infinity) - (inside.length === 0 ? PREHEAT_MIN : 0);
  // The dial can't move until a dish is out or riding, nor in the past.
  const clearOf = (stay: Stay) =>
    Math.min(readyMin, riders.includes(stay) ? Infinity : stay.endMin) -
    SETTLE_MIN;
  const readyFor = (tempC: number) =>
    Math.min(
      readyMin,
      ...inside.filter(stay => stay.inC !== tempC).map(clearOf),
    );
  const taken = inside
    .filter(stay => !riders.includes(stay))
    .flatMap(stay => Array<number>(stay.dish.space).fill(stay.endMin))
    .sort((a, b) => a - b);
  return {
    index,
    room,
    turnsUp: index === turnUpOven,
    readyMin,
    readyAt: new Map(
      temperaturesWorthTrying(menu.dishes).map(tempC => [
        tempC,
        readyFor(tempC),
      ]),
    ),
    vacatedMin: Array.from(
      { length: room },
      (_, shelf) => taken[shelf] ?? Infinity,
    ).reverse(),
  };
}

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
  const trays = toTrays(menu.dishes);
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
        unfilled(describeOven(menu, index, inside, opening), inside),
      ),
      remaining: trays.filter(tray =>
        stays.every(stay => stay.index !== tray.index),
      ),
      stays,
      turnUp: null,
      score: stays.reduce((sum, stay) => sum + scoreOf(stay), 0),
    };
  });
}
