import type { Meal } from '../records/meal';
import { toIso } from '../time';
import {
  kindOf,
  mealContents,
  preferenceContents,
  recordKey,
  type Contents,
  type Preferences,
} from './contents';
import type { Entry } from './folder';
import { addEntries, folderOf, type Ledger } from './ledger';

export type Change = Pick<Entry, 'key' | 'planId' | 'value'>;

/** Later than anything seen, so that a slow clock can't lose this device's change. */
const nextStamp = (ledger: Ledger, now: number) =>
  Math.max(now, ledger.newestStamp + 1);

/** Records changes made on this device, all under one stamp. */
export function commit(ledger: Ledger, changes: Change[], now: number): Ledger {
  const version = {
    stamp: nextStamp(ledger, now),
    deviceId: ledger.device.id,
    unsent: true,
  };
  return addEntries(
    ledger,
    changes.map(change => ({ ...change, ...version })),
  );
}

export const allOf = ({ planId, values }: Contents) =>
  [...values].map(([key, value]) => ({ key, planId, value }));

/** A deletion for each record that the folder holds and the contents don't. */
export const leftOutOf = (
  ledger: Ledger,
  { planId, values }: Contents,
): Change[] =>
  Object.values(folderOf(ledger, planId))
    .filter(
      ({ key, value }) =>
        value !== null && kindOf(key) !== 'life' && !values.has(key),
    )
    .map(({ key }) => ({ key, planId, value: null }));

export const deletionOf = (planId: string): Change => ({
  key: recordKey('life', planId),
  planId,
  value: null,
});

/** A plan exactly as given, in place of whatever became of it. */
export const restorationOf = (meal: Meal): Change[] => [
  { ...deletionOf(meal.plan.id), value: 'restored' },
  ...allOf(mealContents(meal)),
];

const withoutStamp = (value: unknown) =>
  JSON.stringify({
    ...(value as object),
    updatedAt: null,
    deviceUpdatedBy: null,
  });

function edit(ledger: Ledger, contents: Contents, now: number): Ledger {
  const folder = folderOf(ledger, contents.planId);
  const updatedAt = toIso(nextStamp(ledger, now));
  const changed = allOf(contents)
    .filter(
      ({ key, value }) =>
        value !== folder[key]?.value &&
        withoutStamp(value) !== withoutStamp(folder[key]?.value),
    )
    .map(change => ({
      ...change,
      value: {
        ...change.value,
        updatedAt,
        ...(kindOf(change.key) === 'plan' && {
          deviceUpdatedBy: ledger.device.id,
        }),
      },
    }));
  return commit(ledger, [...changed, ...leftOutOf(ledger, contents)], now);
}

/** Stamps only the records that differ, so that other devices' edits to the rest stand. */
export const writeMeal = (ledger: Ledger, meal: Meal, now: number) =>
  edit(ledger, mealContents(meal), now);

export const writePreferences = (
  ledger: Ledger,
  preferences: Preferences,
  now: number,
) => edit(ledger, preferenceContents(preferences), now);
