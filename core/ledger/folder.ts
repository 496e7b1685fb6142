import { byId } from '../collections';
import type { Meal } from '../records/meal';
import { isNewer, type SyncRecord } from '../sync/syncRecord';
import { kindOf, type Kind, type Preferences, type ValueOf } from './contents';
import { standsAmong } from './covering';

export interface Entry extends SyncRecord {
  unsent: boolean;
}

/** The newest entry for each record of one plan, or of the preferences. */
export type Folder = Readonly<Record<string, Entry>>;

export const toFolder = (entries: Entry[]): Folder =>
  Object.fromEntries(entries.map(entry => [entry.key, entry]));

/** Last writer wins, in whatever order the entries arrive. */
export function mergeEntries(folder: Folder, entries: Entry[]): Folder {
  const merged = { ...folder };
  for (const entry of entries) {
    const held = merged[entry.key];
    if (!held || isNewer(entry, held)) {
      merged[entry.key] = entry;
    }
  }
  const newest = Object.values(merged);
  const kept = newest.filter(standsAmong(newest));
  return kept.every(entry => folder[entry.key] === entry)
    ? folder
    : toFolder(kept);
}

// Values were checked against their kind's schema on the way in.
const valuesOf = <K extends Kind>(folder: Folder, kind: K) =>
  Object.values(folder)
    .filter(entry => entry.value !== null && kindOf(entry.key) === kind)
    .map(entry => entry.value as ValueOf<K>);

function assembleMeal(folder: Folder): Meal | null {
  const [plan] = valuesOf(folder, 'plan');
  const isDeleted = Object.values(folder).some(
    entry => entry.value === null && kindOf(entry.key) === 'life',
  );
  if (!plan || isDeleted) {
    return null;
  }
  const dishes = valuesOf(folder, 'dish').sort(
    (a, b) => a.order - b.order || byId(a, b),
  );
  const steps = valuesOf(folder, 'step')
    .filter(
      ({ dishId }) =>
        dishId === null || dishes.some(dish => dish.id === dishId),
    )
    .sort(byId);
  return {
    plan,
    dishes,
    steps,
    shoppingItems: valuesOf(folder, 'item').sort(byId),
  };
}

const assembled = new WeakMap<Folder, Meal | null>();

/** The same folder always gives the same object, so selectors can memoise on it. */
export function mealIn(folder: Folder): Meal | null {
  if (!assembled.has(folder)) {
    assembled.set(folder, assembleMeal(folder));
  }
  return assembled.get(folder) ?? null;
}

export const preferencesIn = (folder: Folder): Preferences => ({
  settings: valuesOf(folder, 'settings')[0] ?? null,
  ruleOverrides: valuesOf(folder, 'rule'),
});
