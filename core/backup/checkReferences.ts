import { groupBy } from '../collections';
import { ruleKey } from '../records/cookingRule';
import { LIMITS } from '../records/limits';
import { Refusal } from '../refusal';
import type { BackupFile } from './backupFile';

// Sync never drops a record for a count, so two full devices can make twice as many.
const MOST_PLANS = 2 * LIMITS.plans;
const MOST_DISHES = 2 * LIMITS.dishesPerPlan;

function refuseAny<Item>(
  items: Iterable<Item>,
  isWrong: (item: Item) => boolean,
  cause: (item: Item) => string,
) {
  for (const item of items) {
    if (isWrong(item)) {
      throw new Refusal(cause(item));
    }
  }
}

function checkUnique(what: string, ids: string[]) {
  refuseAny(
    groupBy(ids, id => id),
    ([, same]) => same.length > 1,
    ([id]) => `Two ${what} have the same id, "${id}".`,
  );
}

export function checkCounts({
  plans,
  dishes,
}: {
  plans: unknown[];
  dishes: { planId?: unknown }[];
}) {
  if (plans.length > MOST_PLANS) {
    throw new Refusal(
      `It holds ${plans.length} plans, and the most is ${MOST_PLANS}.`,
    );
  }
  refuseAny(
    groupBy(dishes, dish => dish.planId).values(),
    inPlan => inPlan.length > MOST_DISHES,
    inPlan =>
      `One plan has ${inPlan.length} dishes, and the most is ${MOST_DISHES}.`,
  );
}

export function checkReferences({
  plans,
  dishes,
  steps,
  shoppingItems,
  ruleOverrides,
}: BackupFile) {
  for (const [what, records] of Object.entries({
    plans,
    dishes,
    steps,
    'shopping items': shoppingItems,
  })) {
    checkUnique(
      what,
      records.map(record => record.id),
    );
  }
  checkUnique('cooking rules', ruleOverrides.map(ruleKey));

  const planIds = new Set(plans.map(plan => plan.id));
  const planOfDish = new Map(dishes.map(dish => [dish.id, dish.planId]));
  const hasNoPlan = ({ planId }: { planId: string }) => !planIds.has(planId);

  refuseAny(
    dishes,
    hasNoPlan,
    dish => `Dish "${dish.name}" belongs to a plan that isn't in the file.`,
  );
  refuseAny(
    shoppingItems,
    hasNoPlan,
    () => "A shopping item belongs to a plan that isn't in the file.",
  );
  refuseAny(
    plans,
    plan => plan.dishIds.some(id => planOfDish.get(id) !== plan.id),
    plan => `Plan "${plan.name}" lists a dish that isn't in the file.`,
  );
  refuseAny(
    steps,
    step =>
      hasNoPlan(step) ||
      (step.dishId !== null && planOfDish.get(step.dishId) !== step.planId),
    () => "A step belongs to a dish or plan that isn't in the file.",
  );
}
