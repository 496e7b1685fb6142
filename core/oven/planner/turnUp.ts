import type { TurnUp } from '../../records/plan';
import { STEP_MIN } from '../../time';
import { minutesThroughTurnUp, SETTLE_MIN } from '../heat';
import { FUSS, scoreOf } from './cost';
import {
  without,
  withOven,
  type Draft,
  type OpenTurnUp,
  type OvenDraft,
  type Rider,
  type Stay,
} from './draft';
import { endOnShelf, freeFor, HELD, occupy, withDish } from './shelves';
import type { Tray } from './trays';
import {
  earliestStartMin,
  earliestTurnUpMin,
  hasRoom,
  isPressed,
} from './underway';

// Drafting backwards meets the hot end of a turn-up first. Its two temperatures
// are chosen, then riders hold their shelves while the hot dishes are placed,
// and last the turn-up gets its minute, which gives the riders their starts.

const canRide = ({ dish, settings }: Tray, fromC: number, toC: number) =>
  !dish.isMeat &&
  toC <= dish.maxTempC &&
  (settings.get(fromC)?.cookMin ?? 0) > SETTLE_MIN;

/** The move that chooses what an oven is turned up from and to. */
export function openTurnUps(draft: Draft, at: OvenDraft, trays: Tray[]) {
  const temps = [...at.oven.readyAt.keys()];
  // Going hotter than any recipe asks only pays when time is short.
  const hottestC = isPressed(at.oven)
    ? Infinity
    : Math.max(...trays.map(tray => tray.dish.tempC));
  const drafts: Draft[] = [];
  for (const toC of temps.filter(tempC => tempC <= hottestC)) {
    for (const fromC of temps.filter(tempC => tempC < toC)) {
      const able = trays.filter(tray => canRide(tray, fromC, toC));
      if (able.length > 0) {
        const ridersInMin = Math.min(...able.map(tray => tray.shortestMin));
        drafts.push({
          ...draft,
          ovens: withOven(draft, {
            ...at,
            tempC: toC,
            justSet: true,
            openTurnUp: { fromC, riders: [], ridersInMin },
          }),
          score: draft.score + FUSS.temperatureChange,
        });
      }
    }
  }
  return drafts;
}

/** Dishes already in come first, since the others must fit around them. */
const inTimingOrder = (a: Rider, b: Rider) =>
  Number(!a.tray.dish.alreadyIn) - Number(!b.tray.dish.alreadyIn) ||
  a.tray.index - b.tray.index;

/** The move that keeps a shelf for a dish to ride the open turn-up. */
export function addRider(
  draft: Draft,
  at: OvenDraft,
  open: OpenTurnUp,
  tray: Tray,
): Draft[] {
  const { dish } = tray;
  const freeMin = freeFor(dish, at.shelves);
  if (freeMin === HELD || !canRide(tray, open.fromC, at.tempC)) {
    return [];
  }
  const endMin = endOnShelf(dish, Math.max(freeMin, tray.leastEndMin));
  const ovens = withOven(draft, {
    ...at,
    justSet: false,
    shelves: withDish(at.shelves, dish.space, endMin, HELD),
    emptyMin: Math.max(at.emptyMin, endMin),
    openTurnUp: {
      fromC: open.fromC,
      riders: [...open.riders, { tray, endMin }].sort(inTimingOrder),
      ridersInMin: Math.max(open.ridersInMin, endMin + tray.shortestMin),
    },
  });
  return [{ ...draft, ovens, remaining: without(draft.remaining, tray) }];
}

/**
 * A rider's stay, if it can be in from before the turn-up until after it. A dish
 * already in comes out as soon as it is done, and any other as late as it can.
 */
function rideStay(rider: Rider, inC: number, turnUp: TurnUp) {
  const { index, dish } = rider.tray;
  const { oven, tempC: outC, beforeServingMin: turnUpMin } = turnUp;
  let stay: Stay | null = null;
  for (let endMin = rider.endMin; endMin < turnUpMin; endMin += STEP_MIN) {
    const cookMin = minutesThroughTurnUp(dish, inC, outC, turnUpMin - endMin);
    const dueInMin = endMin + cookMin;
    const startMin = dish.alreadyIn?.startMin ?? dueInMin;
    if (dueInMin > turnUpMin && dueInMin <= startMin) {
      stay = { index, dish, oven, inC, outC, endMin, cookMin, startMin };
      if (!dish.alreadyIn) {
        break;
      }
    }
  }
  return stay;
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
  const shelves = at.shelves.map(() => minute);
  let { score } = draft;
  for (const rider of riders) {
    const stay = rideStay(rider, fromC, turnUp);
    if (!stay) {
      return [];
    }
    occupy(shelves, stay.dish.space, stay.startMin);
    const fits =
      stay.startMin <= earliestStartMin(oven, stay.dish, fromC) &&
      hasRoom(stay, oven, shelves);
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
  return [{ ...draft, ovens, stays, turnUp, score }];
}

/**
 * The move that gives the open turn-up its minute: just in time for the hot
 * dishes, or earlier, which speeds the riders up.
 */
export function timeTurnUp(draft: Draft, at: OvenDraft, open: OpenTurnUp) {
  if (open.riders.length === 0) {
    return [];
  }
  const justInTimeMin = at.emptyMin + SETTLE_MIN;
  const lastRiderInMin = Math.min(
    ...open.riders.map(({ tray, endMin }) => endMin + tray.shortestMin),
  );
  const earliestMin = Math.min(
    Math.max(justInTimeMin, lastRiderInMin - 1),
    earliestTurnUpMin(at.oven),
  );
  const drafts: Draft[] = [];
  for (let minute = justInTimeMin; minute <= earliestMin; minute += STEP_MIN) {
    drafts.push(...turnUpAt(draft, at, open, minute));
  }
  return drafts;
}
