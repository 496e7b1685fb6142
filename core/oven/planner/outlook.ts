import type { Draft } from './draft';
import { dryRun } from './dryRun';
import { hasShelfTime, ridersFloor, trayFloor } from './floor';

export interface Outlook {
  draft: Draft;
  /** What finishing the draft is likely to score. The lowest is tried first. */
  guess: number;
  /** The best that can be hoped for. The draft is dropped once a plan does as well. */
  hope: number;
}

// The floor ignores that dishes queue for shelves, so it is seldom reached. Hope
// sits this far from it towards the dry run's cost, which halves the steps on a
// family menu and now and then loses a slightly cheaper plan.
const DOUBT = 0.2;

/** Steers the search towards drafts that fit the time left. */
const GUESS_PER_LATE_MIN = 200;

/** Null for a draft with no hope of scoring less than `toBeat`. */
export function outlookOf(draft: Draft, toBeat: number): Outlook | null {
  const { ovens } = draft;
  const trays = draft.remaining.slice(0, draft.lookahead);
  const committed = ovens.reduce(
    (sum, at) => sum + ridersFloor(at),
    draft.score,
  );
  let floor = committed;
  for (let i = 0; i < trays.length && floor < toBeat; i++) {
    floor += trayFloor(trays[i]!, ovens);
  }
  if (floor >= toBeat || !hasShelfTime(draft)) {
    return null;
  }
  const { cost, lateMin } = dryRun(ovens, trays);
  const hope = floor + DOUBT * Math.max(0, committed + cost - floor);
  const guess = committed + cost + lateMin * GUESS_PER_LATE_MIN;
  return hope < toBeat ? { draft, guess, hope } : null;
}
