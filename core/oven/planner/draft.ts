import type { TurnUp } from '../../records/plan';
import type { Shelves } from './shelves';
import type { Tray } from './trays';
import type { OvenDish } from './types';

// A plan is drafted backwards from serving. Times are minutes before serving,
// so a larger number is earlier in the day, and a start is larger than its end.

/** One dish's time in an oven. */
export interface Stay {
  index: number;
  dish: OvenDish;
  oven: number;
  inC: number;
  /** Above `inC` for a dish that rides the turn-up. */
  outC: number;
  endMin: number;
  cookMin: number;
  /** `endMin + cookMin`, or a little more for a dish that is already in. */
  startMin: number;
}

/** A dish that will stay in through the turn-up, and the latest it can come out. */
export interface Rider {
  tray: Tray;
  endMin: number;
}

/** A turn-up whose minute is still open, and with it the riders' starts. */
export interface OpenTurnUp {
  fromC: number;
  riders: Rider[];
  /** The first rider goes in no later than this, however the turn-up falls. */
  ridersInMin: number;
}

/** What is settled about an oven before the search. Until cooking begins, its times are Infinity. */
export interface Oven {
  index: number;
  room: number;
  turnsUp: boolean;
  /** When it can first be at each temperature worth trying. */
  readyAt: Map<number, number>;
  /** When each half-shelf can first be used, earliest first. */
  vacatedMin: number[];
  /** The earliest that each dish on the menu could be done in it, given all that. */
  firstDoneMin: number[];
}

/** An oven, as far back from serving as it has been filled. */
export interface OvenDraft {
  oven: Oven;
  /** `OFF` until one is chosen. */
  tempC: number;
  /** Nothing has been placed at this temperature yet, so a dish must come next. */
  justSet: boolean;
  shelves: Shelves;
  /** From when the oven can be empty, riders aside. */
  emptyMin: number;
  openTurnUp: OpenTurnUp | null;
  /** The own temperatures of its meats, to which a hotter meat may drop. */
  meatTemps: number[];
}

export interface Draft {
  /** The ovens that may take more dishes. */
  ovens: OvenDraft[];
  /** Least patient first. */
  remaining: Tray[];
  /** How many of the remaining dishes a step looks at. */
  lookahead: number;
  stays: Stay[];
  turnUp: TurnUp | null;
  score: number;
}

export const OFF = 0;

export const isComplete = (draft: Draft) =>
  draft.remaining.length === 0 && draft.ovens.every(at => !at.openTurnUp);

export const canUse = (tray: Tray, oven: Oven) =>
  tray.dish.space <= oven.room && (tray.onlyOven ?? oven.index) === oven.index;

export const withOven = (draft: Draft, changed: OvenDraft) =>
  draft.ovens.map(at => (at.oven === changed.oven ? changed : at));

export function without<T>(items: T[], item: T) {
  const rest = items.slice();
  rest.splice(items.indexOf(item), 1);
  return rest;
}
