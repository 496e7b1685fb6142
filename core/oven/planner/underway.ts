import { STEP_MIN } from '../../time';
import { minutesAt } from '../heat';
import type { Oven, Stay } from './draft';
import type { OvenDish } from './types';

// What cooking that has already begun asks of the rest of the plan.

/**
 * The stay of a dish that is already in, if its oven is left as it is. One that
 * can't be done and rested by serving ends short of its `restMin`.
 */
export function stayUnderway(dish: OvenDish, index: number): Stay | null {
  if (!dish.alreadyIn) {
    return null;
  }
  const { oven, tempC, startMin } = dish.alreadyIn;
  const cookMin = minutesAt(dish, tempC);
  const spareMin = startMin - cookMin - dish.restMin;
  const endMin = dish.restMin + Math.floor(spareMin / STEP_MIN) * STEP_MIN;
  return {
    index,
    dish,
    oven,
    inC: tempC,
    outC: tempC,
    endMin,
    cookMin,
    startMin,
  };
}

/** Whether there is a limit on how early things can go in. */
export const isPressed = (oven: Oven) => oven.vacatedMin[0] !== Infinity;

/** When the oven can first be at `tempC`, with enough shelves vacated for a dish. */
export const earliestStartMin = (oven: Oven, dish: OvenDish, tempC: number) =>
  Math.min(oven.readyAt.get(tempC)!, oven.vacatedMin[dish.space - 1]!);

/** Dishes already in must be out by the turn-up, unless they are to ride it. */
export const earliestTurnUpMin = (oven: Oven) =>
  oven.vacatedMin[oven.room - 1]!;

/** Whether `shelves`, which include the stay's own, keep clear of dishes already in while it lasts. */
export function hasRoom(
  { endMin, startMin }: Stay,
  { vacatedMin }: Oven,
  shelves: number[],
) {
  const last = shelves.length - 1;
  for (let i = 0; i <= last && vacatedMin[last - i]! < startMin; i++) {
    if (shelves[i]! > Math.max(endMin, vacatedMin[last - i]!)) {
      return false;
    }
  }
  return true;
}
