import { upsert } from '../collections';
import type { Dish } from '../records/dish';
import { isUpdatedAfter, type Meal } from '../records/meal';
import { mealOf, withDevice, type Ledger } from './ledger';
import { commit, restorationOf, writeMeal } from './write';

function withOwnProgress(theirs: Meal, ours: Meal): Meal {
  // Lateness counts from the serving time, so the two can't come from different devices.
  const { status, lateOffsetMin, servingAt, turnUp } = ours.plan;
  const isBegun = ({ id }: Dish) => ours.steps.some(step => step.dishId === id);
  // Not so if it was deleted there, or an old backup took it back to an earlier weight.
  const wasEditedThere = (dish: Dish) =>
    theirs.dishes.some(
      other => other.id === dish.id && isUpdatedAfter(other, dish),
    );
  return {
    ...theirs,
    plan: { ...theirs.plan, status, lateOffsetMin, servingAt, turnUp },
    dishes: ours.dishes
      .filter(dish => isBegun(dish) && !wasEditedThere(dish))
      .reduce(upsert, theirs.dishes),
    steps: ours.steps,
  };
}

/** Whatever came in from elsewhere, the cook under way here goes on as it was. */
export function keepOwnCook(
  before: Ledger,
  after: Ledger,
  now: number,
): Ledger {
  const ours = before.device.cook && mealOf(before, before.device.cook.planId);
  if (!ours) {
    return after;
  }
  const theirs = mealOf(after, ours.plan.id);
  return theirs
    ? writeMeal(after, withOwnProgress(theirs, ours), now)
    : commit(after, restorationOf(ours), now);
}

/** The cook ends once this device finishes, restarts or deletes its plan. */
export function endCookIfOver(ledger: Ledger): Ledger {
  const { cook } = ledger.device;
  return cook && mealOf(ledger, cook.planId)?.plan.status !== 'cooking'
    ? withDevice(ledger, { cook: null })
    : ledger;
}
