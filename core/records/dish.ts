import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';

export const CATEGORIES = [
  'meat',
  'potatoes',
  'vegetables',
  'sauce',
  'other',
] as const;
export const MEAT_TYPES = [
  'turkey',
  'beef',
  'lamb',
  'gammon',
  'chicken',
  'duck',
  'goose',
  'pork',
] as const;
export const DONENESSES = ['rare', 'medium', 'well'] as const;
export const APPLIANCES = ['conventional', 'fan', 'air_fryer', 'hob'] as const;

const weightRange = `Enter a weight from ${LIMITS.weightKg.min} to ${LIMITS.weightKg.max} kg.`;

export const ownStepSchema = z.object({
  id: field.id,
  text: field.text(LIMITS.textLength).min(1, { error: 'Say what to do.' }),
  from: z.enum(['start', 'serving']),
  /** Negative is before. */
  offsetMin: z.int().min(-LIMITS.ownStepMin).max(LIMITS.ownStepMin),
  /** Worth doing when there is time, but dinner never waits for it. */
  optional: z.boolean().default(false),
});

const ingredientSchema = z.object({
  name: field.name,
  perPerson: z.number().positive().max(10000),
  unit: z.enum(['g', 'ml', 'item']),
});

const dishFields = z.object({
  id: field.id,
  planId: field.id,
  name: field.name,
  category: z.enum(CATEGORIES),
  meatType: field.orNull(z.enum(MEAT_TYPES)),
  doneness: field.orNull(z.enum(DONENESSES)),
  weightKg: field.orNull(
    z
      .number({ error: weightRange })
      .min(LIMITS.weightKg.min, { error: weightRange })
      .max(LIMITS.weightKg.max, { error: weightRange }),
  ),
  manualCookMin: field.orNull(field.minutes(LIMITS.manualCookMin)),
  appliance: z.enum(APPLIANCES),
  /** Null is the meat's rule, or 200 for other dishes. */
  convTempC: field.orNull(field.tempC),
  extraMin: field.minutes(LIMITS.extraMin).default(0),
  /** The part of `extraMin` that was added during this cook, and ends with it. */
  neededLongerMin: z.int().min(0).default(0),
  foilOffBeforeEndMin: field.orNull(field.minutes(LIMITS.manualCookMin)),
  basteEveryMin: field.orNull(field.minutes(LIMITS.basteEveryMin)),
  restMin: field.minutes(LIMITS.restMin),
  order: z.int(),
  ownSteps: z
    .array(ownStepSchema)
    .max(LIMITS.ownStepsPerDish)
    .default(() => []),
  ingredients: z
    .array(ingredientSchema)
    .max(30)
    .default(() => []),
  frozen: z.boolean().default(false),

  // What sorting the oven sets.
  oven: field.ovenIndex.default(0),
  waitMin: field.minutes(LIMITS.waitMin).default(0),
  sharedTempC: field.orNull(field.tempC),

  // What sorting the oven reads. Null is the usual figure for such a dish.
  space: field.orNull(field.wholeNumber(LIMITS.space, 'half-shelves')),
  minTempC: field.orNull(field.tempC),
  maxTempC: field.orNull(field.tempC),
  maxWaitMin: field.orNull(field.minutes(LIMITS.waitMin)),

  updatedAt: field.instant,
});

export type Dish = z.infer<typeof dishFields>;
export type Category = Dish['category'];
export type Appliance = Dish['appliance'];
export type MeatType = (typeof MEAT_TYPES)[number];
export type Doneness = (typeof DONENESSES)[number];
export type OwnStep = z.infer<typeof ownStepSchema>;
export type Ingredient = z.infer<typeof ingredientSchema>;
type OvenType = 'conventional' | 'fan';

/** A meat that is timed by its weight. */
export type Joint = Dish & { meatType: MeatType; weightKg: number };

export const isMeat = (dish: Pick<Dish, 'category'>) =>
  dish.category === 'meat';

export const isJoint = (dish: Dish): dish is Joint =>
  isMeat(dish) && dish.meatType !== null && dish.weightKg !== null;

export const isOven = (appliance: Appliance): appliance is OvenType =>
  appliance === 'conventional' || appliance === 'fan';

export const airFryerLimitMessage = (limit: string) =>
  `An air fryer takes ${limit} at most. Use an oven or a smaller joint.`;

const soundDish = dishFields
  .refine(dish => dish.manualCookMin !== null || isJoint(dish), {
    path: ['manualCookMin'],
    error: 'Enter a cooking time, or a meat and its weight.',
  })
  .refine(dish => !(isJoint(dish) && dish.appliance === 'hob'), {
    path: ['appliance'],
    error: "A joint can't go on the hob. Choose an oven or the air fryer.",
  })
  .refine(
    dish =>
      !(
        isJoint(dish) &&
        dish.appliance === 'air_fryer' &&
        dish.weightKg > LIMITS.airFryerKg
      ),
    {
      path: ['weightKg'],
      error: airFryerLimitMessage(`${LIMITS.airFryerKg} kg`),
    },
  )
  .refine(
    dish =>
      new Set(dish.ownSteps.map(step => step.id)).size === dish.ownSteps.length,
    {
      path: ['ownSteps'],
      error: 'Two of its own steps have the same id.',
    },
  );

// Compiled, because start-up, sync and restore each check thousands of dishes.
export const dishSchema = z.compile(soundDish);
