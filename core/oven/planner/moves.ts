import { canUse, without, type Draft, type OvenDraft } from './draft';
import { placeDish } from './placeDish';
import { setTemperature } from './setTemperature';
import { addRider, timeTurnUp } from './turnUp';

const filledToMin = (at: OvenDraft) => Math.min(at.shelves[0]!, at.emptyMin);

/** Only one oven moves at a time, or the same plan would be drafted in many orders. */
function ovenToFill({ ovens, remaining }: Draft) {
  const unfinished = ovens.find(at =>
    remaining.length > 0 ? at.justSet : at.openTurnUp,
  );
  return (
    unfinished ??
    ovens.reduce((a, b) => (filledToMin(b) < filledToMin(a) ? b : a))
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
    .slice(0, draft.lookahead);
  const placed = trays.flatMap(tray => placeDish(draft, at, tray));
  const open = at.openTurnUp;
  if (open) {
    return placed.concat(
      trays.flatMap(tray => addRider(draft, at, open, tray)),
      timeTurnUp(draft, at, open),
    );
  }
  return at.justSet
    ? placed
    : placed.concat(setTemperature(draft, at, trays), retireOven(draft, at));
}
