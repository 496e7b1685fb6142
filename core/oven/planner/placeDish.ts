import { STEP_MIN } from '../../time';
import { SETTLE_MIN } from '../heat';
import { scoreOf } from './cost';
import {
  canUse,
  without,
  withOven,
  type Draft,
  type Oven,
  type OvenDraft,
  type Stay,
} from './draft';
import { endOnShelf, freeFor, HELD, withDish } from './shelves';
import type { Tray } from './trays';
import { earliestStartMin, earliestTurnUpMin, hasRoom } from './underway';

/** The stay closest to serving at the oven's present temperature, if there is one. */
function latestSlot(
  { index, dish, settings }: Tray,
  { oven, tempC, shelves, openTurnUp }: OvenDraft,
) {
  const cookMin = settings.get(tempC)?.cookMin;
  const freeMin = freeFor(dish, shelves);
  if (cookMin === undefined || freeMin === HELD || dish.alreadyIn) {
    return null;
  }
  const lastEndMin =
    Math.min(
      earliestStartMin(oven, dish, tempC),
      openTurnUp ? earliestTurnUpMin(oven) - SETTLE_MIN : Infinity,
    ) - cookMin;
  for (
    let endMin = endOnShelf(dish, freeMin);
    endMin <= lastEndMin;
    endMin += STEP_MIN
  ) {
    const startMin = endMin + cookMin;
    const stay: Stay = {
      index,
      dish,
      oven: oven.index,
      inC: tempC,
      outC: tempC,
      endMin,
      cookMin,
      startMin,
    };
    const filled = withDish(shelves, dish.space, endMin, startMin);
    if (hasRoom(stay, oven, filled)) {
      return { stay, shelves: filled };
    }
  }
  return null;
}

/** A meat only drops to `tempC` for a cooler meat in its oven, so one must follow it there. */
function withCoolerMeatToFollow(draft: Draft, oven: Oven, tempC: number) {
  return draft.remaining
    .filter(
      tray =>
        tray.dish.isMeat && tray.dish.tempC === tempC && canUse(tray, oven),
    )
    .map(cooler => ({
      ...draft,
      remaining: draft.remaining.map(tray =>
        tray === cooler && draft.ovens.length > 1
          ? { ...tray, onlyOven: oven.index }
          : tray,
      ),
    }));
}

/** The move that cooks a dish at the oven's present temperature. */
export function placeDish(draft: Draft, at: OvenDraft, tray: Tray): Draft[] {
  const slot = latestSlot(tray, at);
  if (!slot) {
    return [];
  }
  const { stay, shelves } = slot;
  const { dish } = tray;
  const meatTemps = dish.isMeat
    ? at.meatTemps.concat(dish.tempC).sort()
    : at.meatTemps;
  const placed: Draft = {
    ...draft,
    ovens: withOven(draft, {
      ...at,
      justSet: false,
      shelves,
      emptyMin: Math.max(at.emptyMin, stay.startMin),
      meatTemps,
    }),
    remaining: without(draft.remaining, tray),
    stays: [...draft.stays, stay],
    score: draft.score + scoreOf(stay),
  };
  return dish.isMeat && !meatTemps.includes(at.tempC)
    ? withCoolerMeatToFollow(placed, at.oven, at.tempC)
    : [placed];
}
