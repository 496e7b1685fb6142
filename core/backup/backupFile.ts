import { z } from 'zod';
import { ruleOverrideSchema, type RuleOverride } from '../records/cookingRule';
import { dishSchema } from '../records/dish';
import * as field from '../records/fields';
import type { Meal } from '../records/meal';
import { planSchema } from '../records/plan';
import { settingsSchema, type Settings } from '../records/settings';
import { shoppingItemSchema } from '../records/shoppingItem';
import { stepSchema } from '../records/step';

export const SCHEMA_VERSION = 1 as const;

export const backupFileSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: field.instant,
  plans: z.array(planSchema.extend({ dishIds: z.array(field.id) })),
  dishes: z.array(dishSchema),
  steps: z.array(stepSchema),
  shoppingItems: z.array(shoppingItemSchema),
  settings: settingsSchema,
  ruleOverrides: z.array(ruleOverrideSchema),
});

export type BackupFile = z.infer<typeof backupFileSchema>;

/** What a backup file holds, with each plan's records gathered together. */
export interface Backup {
  exportedAt: string;
  meals: Meal[];
  settings: Settings;
  ruleOverrides: RuleOverride[];
}
