import type { Dish, Ingredient } from '../records/dish';

// A gathered line's key outlives changes to the dishes, and the cook's edits hang on it.

export const dishLineKey = (dish: Dish) => `dish:${dish.id}`;

export const ingredientLineKey = ({ name, unit }: Ingredient) =>
  `${unit}:${name.toLowerCase()}`;

/** Derived, so that two devices that tick one line write one record. */
export const lineItemId = (planId: string, lineKey: string) =>
  `${planId}/${lineKey}`;
