import { SETTLE_MIN } from '../heat';
import { FUSS } from './cost';
import {
  canUse,
  LOOKAHEAD,
  OFF,
  without,
  withOven,
  type Draft,
  type OpenTurnUp,
  type OvenDraft,
} from './draft';
import { placeDish } from './placeDish';
import type { Tray } from './trays';
import { addRider, canRide, timeTurnUp } from './turnUp';

const firstFreeMin = (at: OvenDraft) => at.shelves[0] ?? 0;

/** Filling one oven at a time, in a set order, keeps a plan from being drafted in many. */
function ovenToFill({ ovens, remaining }: Draft) {
  const unfinished = ovens.find(at =>
    remaining.length > 0 ? at.justSet : at.openTurnUp,
  );
  return (
    unfinished ??
    ovens.reduce((a, b) => (firstFreeMin(b) < firstFreeMin(a) ? b : a))
  );
}

function withTemperature(
  draft: Draft,
  at: OvenDraft,
  tempC: number,
  openTurnUp: OpenTurnUp | null,
): Draft {
  const isChange = at.tempC !== OFF;
  const emptyMin = isChange ? at.emptyMin + SETTLE_MIN : 0;
  return {
    ...draft,
    ovens: withOven(draft, {
      ...at,
      tempC,
      justSet: true,
      shelves: at.shelves.map(() => emptyMin),
      emptyMin,
      openTurnUp,
    }),
    score: draft.score + (isChange || openTurnUp ? FUSS.temperatureChange : 0),
  };
}

/**
 * The move that sets an empty oven for the dishes that cook before those placed
 * so far. An oven's last temperature may also be reached by the one turn-up.
 */
function setTemperature(draft: Draft, at: OvenDraft, trays: Tray[]) {
  const temps = new Set<number>();
  trays.forEach(tray => tray.settings.forEach(({ tempC }) => temps.add(tempC)));
  temps.delete(at.tempC);
  if (at.tempC !== OFF || !at.oven.turnsUp) {
    return [...temps].map(tempC => withTemperature(draft, at, tempC, null));
  }
  return [...at.oven.readyAt.keys()].flatMap(toC =>
    [...temps]
      .filter(fromC => trays.some(tray => canRide(tray, fromC, toC)))
      .map(fromC => withTemperature(draft, at, toC, { fromC, riders: [] })),
  );
}

/** The move that leaves all the remaining dishes to the other oven. */
function retireOven(draft: Draft, at: OvenDraft): Draft[] {
  const ovens = without(draft.ovens, at);
  const canSpare = draft.remaining.every(tray =>
    ovens.some(other => canUse(tray, other.oven)),
  );
  return canSpare ? [{ ...draft, ovens }] : [];
}

/** Every draft that is one move further back from serving. */
export function nextDrafts(draft: Draft) {
  const at = ovenToFill(draft);
  const trays = draft.remaining
    .filter(tray => canUse(tray, at.oven))
    .slice(0, LOOKAHEAD);
  const drafts: Draft[] = [];
  trays.forEach(tray => drafts.push(...placeDish(draft, at, tray)));
  const open = at.openTurnUp;
  if (open) {
    trays.forEach(tray => drafts.push(...addRider(draft, at, open, tray)));
    if (open.riders.length > 0) {
      drafts.push(...timeTurnUp(draft, at, open));
    }
  } else if (!at.justSet) {
    drafts.push(...setTemperature(draft, at, trays), ...retireOven(draft, at));
  }
  return drafts;
}
