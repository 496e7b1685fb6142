import type { Dish } from './dish';
import type { Plan } from './plan';
import type { ShoppingItem } from './shoppingItem';
import type { Step } from './step';

/** A plan with everything that belongs to it. An edit returns a new meal. */
export interface Meal {
  plan: Plan;
  /** In the cook's order. */
  dishes: Dish[];
  /** Only what happened: steps that were done, skipped or snoozed. */
  steps: Step[];
  shoppingItems: ShoppingItem[];
}

/** The `updatedAt` of a new record, until the store stamps it. */
export const UNSTAMPED = '1970-01-01T00:00:00.000Z';

export interface Dated {
  updatedAt: string;
}

export const isUpdatedAfter = (a: Dated, b: Dated) =>
  Date.parse(a.updatedAt) > Date.parse(b.updatedAt);

export type NewId = () => string;

const recordsOf = ({ plan, dishes, steps, shoppingItems }: Meal) => [
  plan,
  ...dishes,
  ...steps,
  ...shoppingItems,
];

/** Whether no record has been touched between two readings of a meal. */
export function isSameMeal(a: Meal, b: Meal) {
  const [first, second] = [recordsOf(a), recordsOf(b)];
  return (
    first.length === second.length &&
    first.every((record, index) => record === second[index])
  );
}
