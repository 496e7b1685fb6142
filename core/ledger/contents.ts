import { z } from 'zod';
import {
  ruleKey,
  ruleOverrideSchema,
  type RuleOverride,
} from '../records/cookingRule';
import { dishSchema } from '../records/dish';
import type { Dated, Meal } from '../records/meal';
import { planSchema } from '../records/plan';
import { settingsSchema, type Settings } from '../records/settings';
import { shoppingItemSchema } from '../records/shoppingItem';
import { stepSchema } from '../records/step';
import type { SyncRecord } from '../sync/syncRecord';

const SCHEMAS = {
  /** Null once the plan is deleted, and 'restored' if a backup brought it back. */
  life: z.literal('restored'),
  plan: planSchema,
  dish: dishSchema,
  step: stepSchema,
  item: shoppingItemSchema,
  settings: settingsSchema,
  rule: ruleOverrideSchema,
};

export type Kind = keyof typeof SCHEMAS;
export type ValueOf<K extends Kind> = z.infer<(typeof SCHEMAS)[K]>;

export const recordKey = (kind: Kind, id = '') => `${kind}:${id}`;

export const kindOf = (key: string) => key.slice(0, key.indexOf(':'));

const isKind = (kind: string): kind is Kind => Object.hasOwn(SCHEMAS, kind);

/** The record with its value checked and its defaults filled in, or null if it is unsound. */
export function checkRecord<Item extends SyncRecord>(
  record: Item,
): Item | null {
  const kind = kindOf(record.key);
  if (!isKind(kind)) {
    return null;
  }
  if (record.value === null) {
    return record;
  }
  const { success, data } = SCHEMAS[kind].safeParse(record.value);
  return success ? { ...record, value: data } : null;
}

/** What belongs to no plan. Settings are null until the cook first changes one. */
export interface Preferences {
  settings: Settings | null;
  ruleOverrides: RuleOverride[];
}

/** Everything that one folder should hold, by record key. */
export interface Contents {
  planId: string | null;
  values: Map<string, Dated>;
}

type Keyed = [string, Dated];

const keyed = (kind: Kind, records: { id: string; updatedAt: string }[]) =>
  records.map((record): Keyed => [recordKey(kind, record.id), record]);

export const mealContents = ({
  plan,
  dishes,
  steps,
  shoppingItems,
}: Meal): Contents => ({
  planId: plan.id,
  values: new Map([
    ...keyed('plan', [plan]),
    ...keyed('dish', dishes),
    ...keyed('step', steps),
    ...keyed('item', shoppingItems),
  ]),
});

export function preferenceContents({
  settings,
  ruleOverrides,
}: Preferences): Contents {
  const values = new Map(
    ruleOverrides.map((rule): Keyed => [
      recordKey('rule', ruleKey(rule)),
      rule,
    ]),
  );
  return {
    planId: null,
    values: settings ? values.set(recordKey('settings'), settings) : values,
  };
}
