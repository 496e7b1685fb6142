import { STEP_MIN } from '../../time';
import { minutesThroughTurnUp, SETTLE_MIN } from '../heat';
import type { TurnUp } from '../../records/plan';
import { scoreOf } from './cost';
import {
  endOnShelf,
  shelvesBeside,
  without,
  withOven,
  withShelvesOf,
  type Draft,
  type OpenTurnUp,
  type OvenDraft,
  type Rider,
  type Stay,
} from './draft';
import type { Tray } from './trays';
import { hasRoom, startsInTime } from './underway';

// Drafting backwards meets the hot end of a turn-up first. Riders hold their
// shelves while the hot dishes are placed, and learn their starts once the
// turn-up is given its minute.

export const canRide = ({ dish, settings }: Tray, fromC: number, toC: number) =>
  !dish.isMeat &&
  fromC < toC &&
  toC <= dish.maxTempC &&
  (settings.get(fromC)?.cookMin ?? 0) > SETTLE_MIN;

/** Dishes already in come first, since the others must fit around them. */
const inTimingOrder = (a: Rider, b: Rider) =>
  Number(!a.tray.dish.alreadyIn) - Number(!b.tray.dish.alreadyIn) ||
  a.tray.index - b.tray.index;

/** The move that keeps a shelf for a dish to ride the open turn-up. */
export function addRider(
  draft: Draft,
  at: OvenDraft,
  { fromC, riders }: OpenTurnUp,
  tray: Tray,
): Draft[] {
  const freeMin = at.shelves[tray.dish.space - 1];
  if (freeMin === undefined || !canRide(tray, fromC, at.tempC)) {
    return [];
  }
  const endMin = endOnShelf(tray.dish, Math.max(freeMin, tray.leastEndMin));
  return [
    {
      ...draft,
      ovens: withOven(draft, {
        ...at,
        justSet: false,
        shelves: shelvesBeside(at.shelves, tray.dish.space, endMin),
        emptyMin: Math.max(at.emptyMin, endMin),
        openTurnUp: {
          fromC,
          riders: [...riders, { tray, endMin }].sort(inTimingOrder),
        },
      }),
      remaining: without(draft.remaining, tray),
    },
  ];
}

/**
 * A rider's stay, if it can be in from before the turn-up until after it. A dish
 * already in comes out as soon as it is done, and any other as late as it can.
 */
function rideStay(rider: Rider, inC: number, turnUp: TurnUp) {
  const { index, dish, shortestMin } = rider.tray;
  const { oven, tempC: outC, beforeServingMin: turnUpMin } = turnUp;
  let stay: Stay | null = null;
  let endMin = rider.endMin;
  for (; endMin < turnUpMin; endMin += STEP_MIN) {
    const cookMin = minutesThroughTurnUp(dish, inC, outC, turnUpMin - endMin);
    const startMin = dish.alreadyIn?.startMin ?? endMin + cookMin;
    if (endMin + cookMin > startMin) {
      return stay;
    }
    if (endMin + cookMin > turnUpMin) {
      stay = { index, dish, oven, inC, outC, endMin, cookMin, startMin };
      if (!dish.alreadyIn) {
        return stay;
      }
    }
  }
  const isDoneBeforeTurnUp = stay && endMin + shortestMin <= stay.startMin;
  return isDoneBeforeTurnUp ? null : stay;
}

function turnUpAt(
  draft: Draft,
  at: OvenDraft,
  { fromC, riders }: OpenTurnUp,
  minute: number,
): Draft[] {
  const { oven } = at;
  const turnUp = {
    oven: oven.index,
    tempC: at.tempC,
    beforeServingMin: minute,
  };
  const stays = [...draft.stays];
  let shelves = at.shelves.map(() => minute);
  let { score } = draft;
  for (const rider of riders) {
    const stay = rideStay(rider, fromC, turnUp);
    if (!stay) {
      return [];
    }
    shelves = withShelvesOf(stay, shelves);
    const fits = startsInTime(stay, oven) && hasRoom(stay, oven, shelves);
    if (!fits && !stay.dish.alreadyIn) {
      return [];
    }
    stays.push(stay);
    score += scoreOf(stay);
  }
  const ovens = withOven(draft, {
    ...at,
    tempC: fromC,
    shelves,
    emptyMin: Math.max(...shelves),
    openTurnUp: null,
  });
  return [{ ovens, remaining: draft.remaining, stays, turnUp, score }];
}

/**
 * The move that gives the open turn-up its minute: just in time for the hot
 * dishes, or earlier, which speeds the riders up.
 */
export function timeTurnUp(draft: Draft, at: OvenDraft, open: OpenTurnUp) {
  const latestMin = at.emptyMin + SETTLE_MIN;
  const earliestMin = Math.min(at.oven.readyMin, ...at.oven.vacatedMin);
  const lastRiderInMin = Math.min(
    ...open.riders.map(
      ({ tray, endMin }) =>
        tray.dish.alreadyIn?.startMin ?? endMin + tray.shortestMin,
    ),
  );
  const minutes = [latestMin];
  for (
    let minute = latestMin + STEP_MIN;
    minute < lastRiderInMin;
    minute += STEP_MIN
  ) {
    minutes.push(minute);
  }
  return minutes
    .filter(minute => minute <= earliestMin)
    .flatMap(minute => turnUpAt(draft, at, open, minute));
}
