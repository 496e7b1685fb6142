import {
  kindOf,
  mealContents,
  preferenceContents,
  type Contents,
} from '../ledger/contents';
import {
  folderOf,
  mealOf,
  mealsOf,
  withDevice,
  type Ledger,
} from '../ledger/ledger';
import { keepOwnCook } from '../ledger/ownCook';
import {
  allOf,
  commit,
  deletionOf,
  leftOutOf,
  restorationOf,
} from '../ledger/write';
import { isUpdatedAfter, type Dated, type Meal } from '../records/meal';
import { Refusal } from '../refusal';
import type { Backup } from './backupFile';

export function plansNotIn(backup: Backup, ledger: Ledger) {
  const keptIds = new Set(backup.meals.map(meal => meal.plan.id));
  return mealsOf(ledger)
    .map(meal => meal.plan)
    .filter(plan => !keptIds.has(plan.id));
}

export function replaceAll(
  ledger: Ledger,
  backup: Backup,
  now: number,
): Ledger {
  const preferences = preferenceContents(backup);
  const changes = [
    ...plansNotIn(backup, ledger).map(plan => deletionOf(plan.id)),
    ...backup.meals.flatMap(restorationOf),
    ...allOf(preferences),
    ...leftOutOf(ledger, preferences),
  ];
  return withDevice(commit(ledger, changes, now), { cook: null });
}

/** Only live records are compared, so what was deleted here comes back. */
function newerRecords(ledger: Ledger, contents: Contents) {
  const folder = folderOf(ledger, contents.planId);
  return allOf(contents).filter(({ key, value }) => {
    const held = folder[key]?.value as Dated | null | undefined;
    return !held || isUpdatedAfter(value, held);
  });
}

function mergedChanges(ledger: Ledger, theirs: Meal) {
  const ours = mealOf(ledger, theirs.plan.id);
  if (!ours) {
    return restorationOf(theirs);
  }
  // Steps that were ticked before the plan was started over belong to another cook.
  const isOldProgress = (key: string) =>
    kindOf(key) === 'step' && isUpdatedAfter(ours.plan, theirs.plan);
  return newerRecords(ledger, mealContents(theirs)).filter(
    ({ key }) => !isOldProgress(key),
  );
}

/** Two records with one id would make the next backup unreadable. */
function checkIdsAreFree(ours: Meal[], theirs: Meal[]) {
  const children = (meals: Meal[]) =>
    meals.flatMap(meal => [...meal.dishes, ...meal.shoppingItems]);
  const planOf = new Map(children(ours).map(({ id, planId }) => [id, planId]));
  const taken = children(theirs).find(
    ({ id, planId }) => (planOf.get(id) ?? planId) !== planId,
  );
  if (taken) {
    throw new Refusal(
      `Another plan here uses the id "${taken.id}", so this backup can't be merged.`,
    );
  }
}

export function merge(ledger: Ledger, backup: Backup, now: number): Ledger {
  checkIdsAreFree(mealsOf(ledger), backup.meals);
  const changes = [
    ...backup.meals.flatMap(meal => mergedChanges(ledger, meal)),
    ...newerRecords(ledger, preferenceContents(backup)),
  ];
  return keepOwnCook(ledger, commit(ledger, changes, now), now);
}
