import type { TurnUp } from '../../records/plan';
import { roundUpTo, STEP_MIN } from '../../time';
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
}

/** What is settled about an oven before the search begins. */
export interface Oven {
  index: number;
  room: number;
  turnsUp: boolean;
  /** Nothing can go in earlier than this. */
  readyMin: number;
  /** The same for each temperature, which must wait for dishes already in at others. */
  readyAt: Map<number, number>;
  /** When dishes already in give up each half-shelf, earliest first. Infinity if none has it. */
  vacatedMin: number[];
}

/** An oven, as far back from serving as it has been filled. */
export interface OvenDraft {
  oven: Oven;
  /** `OFF` until one is chosen. */
  tempC: number;
  /** Nothing has been placed at this temperature yet. */
  justSet: boolean;
  /** From when each half-shelf is free, in ascending order. Riders' are left out. */
  shelves: number[];
  /** From when the oven is empty, riders aside. */
  emptyMin: number;
  openTurnUp: OpenTurnUp | null;
  /** The own temperatures of its meats, to which a hotter meat may drop. */
  meatTemps: number[];
}

export interface Draft {
  /** The ovens that may take more dishes. */
  ovens: OvenDraft[];
  remaining: Tray[];
  stays: Stay[];
  turnUp: TurnUp | null;
  score: number;
}

export const OFF = 0;

/** How many of the remaining dishes a step looks at, so that it stays cheap on a huge menu. */
export const LOOKAHEAD = 14;

export const isComplete = (draft: Draft) =>
  draft.remaining.length === 0 && draft.ovens.every(at => !at.openTurnUp);

export const canUse = (tray: Tray, oven: Oven) =>
  tray.dish.space <= oven.room && (tray.onlyOven ?? oven.index) === oven.index;

/** The closest to serving that a dish can come out of a shelf that is free from `freeMin`. */
export const endOnShelf = ({ restMin }: OvenDish, freeMin: number) =>
  freeMin > restMin
    ? restMin + roundUpTo(freeMin - restMin, STEP_MIN)
    : restMin;

/**
 * The shelves that a dish leaves to others. Dishes are placed in order of their
 * ends, so none of these is of any use closer to serving than `endMin`.
 */
export function shelvesBeside(
  shelves: number[],
  space: number,
  endMin: number,
) {
  const others = shelves.slice(space);
  for (let i = 0; i < others.length && others[i]! < endMin; i++) {
    others[i] = endMin;
  }
  return others;
}

/** Adds a stay's own shelves, which are free from its start. */
export function withShelvesOf({ dish, startMin }: Stay, others: number[]) {
  const shelves = others.slice();
  for (let added = 0; added < dish.space; added++) {
    let i = shelves.length;
    for (; i > 0 && shelves[i - 1]! > startMin; i--) {
      shelves[i] = shelves[i - 1]!;
    }
    shelves[i] = startMin;
  }
  return shelves;
}

export const withOven = (draft: Draft, changed: OvenDraft) =>
  draft.ovens.map(at => (at.oven === changed.oven ? changed : at));

export function without<T>(items: T[], item: T) {
  const rest = items.slice();
  rest.splice(items.indexOf(item), 1);
  return rest;
}

const NONE = 0xffff;

/** Equal for two drafts that can be finished in just the same ways. */
export function situationOf({ remaining, ovens }: Draft) {
  // One character for each number is much quicker to build than a joined list.
  const { fromCharCode: pack } = String;
  let situation = pack.apply(null, remaining.map(trayCode));
  for (let i = 0; i < ovens.length; i++) {
    const { oven, tempC, justSet, emptyMin, shelves, meatTemps, openTurnUp } =
      ovens[i]!;
    situation +=
      pack(NONE, oven.index, tempC, Number(justSet), emptyMin, shelves.length) +
      pack.apply(null, shelves) +
      pack.apply(null, meatTemps);
    if (openTurnUp) {
      situation += pack(NONE, openTurnUp.fromC);
      for (const { tray, endMin } of openTurnUp.riders) {
        situation += pack(tray.index, endMin);
      }
    }
  }
  return situation;
}
const trayCode = (tray: Tray) => tray.index * 3 + (tray.onlyOven ?? 2);
