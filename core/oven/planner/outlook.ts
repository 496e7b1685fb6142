import { SETTLE_MIN } from '../heat';
import { leastWaitCost } from './cost';
import { LOOKAHEAD, type Draft, type OvenDraft } from './draft';
import { ridersFloor, trayFloor } from './floor';

export interface Outlook {
  draft: Draft;
  /** No way of finishing the draft scores less. */
  floor: number;
  /** What finishing it is likely to score, once dishes queue for shelves. */
  guess: number;
}

/** From when each half-shelf of the kitchen is free, roughly, in ascending order. */
function allShelves(ovens: OvenDraft[]) {
  let shelves: number[] = [];
  for (const at of ovens) {
    shelves = shelves.concat(at.shelves);
    at.openTurnUp?.riders.forEach(({ tray, endMin }) => {
      const startMin = Math.max(
        at.emptyMin + 2 * SETTLE_MIN,
        endMin + tray.dish.cookMin,
      );
      for (let k = 0; k < tray.dish.space; k++) {
        shelves.push(startMin);
      }
    });
  }
  return shelves.sort((a, b) => a - b);
}

/** Null for a draft that can't be finished for less than `toBeat`. */
export function outlookOf(draft: Draft, toBeat: number): Outlook | null {
  const { ovens, remaining } = draft;
  const count = Math.min(LOOKAHEAD, remaining.length);
  const floors: number[] = [];
  let floor = ovens.reduce((sum, at) => sum + ridersFloor(at), draft.score);
  for (let i = 0; i < count && floor < toBeat; i++) {
    floors[i] = trayFloor(remaining[i]!, ovens);
    floor += floors[i]!;
  }
  if (floor >= toBeat) {
    return null;
  }
  const shelves = allShelves(ovens);
  let guess = floor;
  let used = 1;
  let total = shelves[0]!;
  for (let i = 0; i < count; i++) {
    const { dish, shortestMin } = remaining[i]!;
    const half = (dish.space * shortestMin) / 2;
    total += half;
    while (used < shelves.length && shelves[used]! * used < total) {
      total += shelves[used++]!;
    }
    const queued = leastWaitCost(dish, total / used - shortestMin / 2);
    guess += Math.max(0, queued - floors[i]!);
    total += half;
  }
  return { draft, floor, guess };
}
