import { z } from 'zod';
import { DONENESSES, MEAT_TYPES, type Doneness, type MeatType } from './dish';
import * as field from './fields';
import { LIMITS } from './limits';

export const cookingRuleSchema = z.object({
  meatType: z.enum(MEAT_TYPES),
  doneness: field.orNull(z.enum(DONENESSES)),
  minPer500g: field.minutes({ min: 1, max: 120 }),
  extraMin: field.minutes({ min: 0, max: 240 }),
  convTempC: field.tempC,
  restMin: field.minutes(LIMITS.restMin),
});

export const ruleOverrideSchema = cookingRuleSchema.extend({
  updatedAt: field.instant,
});

export type CookingRule = z.infer<typeof cookingRuleSchema>;
export type RuleOverride = z.infer<typeof ruleOverrideSchema>;

export interface Cut {
  meatType: MeatType;
  doneness: Doneness | null;
}

export const hasDoneness = (meatType: MeatType | null) =>
  meatType === 'beef' || meatType === 'lamb';

/** A rule's identity. Doneness counts for beef and lamb only. */
export const ruleKey = ({ meatType, doneness }: Cut) =>
  hasDoneness(meatType) ? `${meatType}-${doneness ?? 'medium'}` : meatType;
