import type { Meal } from '../records/meal';
import { mealOf, withDevice, type Ledger } from './ledger';
import { commit, restorationOf, writeMeal } from './write';

function withOwnProgress(theirs: Meal, ours: Meal): Meal {
  const { status, lateOffsetMin } = ours.plan;
  const begunButDeleted = ours.dishes.filter(
    ({ id }) =>
      ours.steps.some(step => step.dishId === id) &&
      !theirs.dishes.some(dish => dish.id === id),
  );
  return {
    ...theirs,
    plan: { ...theirs.plan, status, lateOffsetMin },
    dishes: [...theirs.dishes, ...begunButDeleted],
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
