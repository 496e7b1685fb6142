import { roundUpTo, STEP_MIN } from '../../time';
import type { OvenDish } from './types';

/** From when, going back from serving, each half-shelf is free. In ascending order. */
export type Shelves = number[];

/** A shelf kept for a dish whose start isn't known yet. */
export const HELD = 1e9;

export const freeFor = (dish: OvenDish, shelves: Shelves) =>
  shelves[dish.space - 1]!;

/** The closest to serving that a dish can come out of a shelf that is free from `freeMin`. */
export const endOnShelf = ({ restMin }: OvenDish, freeMin: number) =>
  freeMin > restMin
    ? restMin + roundUpTo(freeMin - restMin, STEP_MIN)
    : restMin;

/** Takes the first free shelves until `startMin`, in place. */
export function occupy(shelves: Shelves, space: number, startMin: number) {
  let i = space;
  for (; i < shelves.length && shelves[i]! < startMin; i++) {
    shelves[i - space] = shelves[i]!;
  }
  for (let taken = i - space; taken < i; taken++) {
    shelves[taken] = startMin;
  }
}

/**
 * The shelves once a dish is on them. Dishes are placed in order of their ends,
 * so no shelf is of any more use closer to serving than `endMin`.
 */
export function withDish(
  shelves: Shelves,
  space: number,
  endMin: number,
  startMin: number,
) {
  const filled = shelves.slice();
  for (let i = space; i < filled.length && filled[i]! < endMin; i++) {
    filled[i] = endMin;
  }
  occupy(filled, space, startMin);
  return filled;
}
