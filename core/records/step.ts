import { z } from 'zod';
import * as field from './fields';

export const stepSchema = z.object({
  id: z.string().min(1),
  planId: field.id,
  /** Null for the oven's steps and for serving, which belong to the plan. */
  dishId: field.orNull(field.id),
  kind: z.enum([
    'preheat',
    'start_cook',
    'baste',
    'foil_off',
    'remove_rest',
    'serve',
    'custom',
  ]),
  /** Where a done or skipped step stays. A pending step's time is derived. */
  at: field.instant,
  /** The figure on the dial. */
  tempC: field.orNull(z.int()),
  state: z.enum(['pending', 'due', 'done', 'skipped']),
  notificationId: field.orNull(z.string()),
  /** The cook's words, for a dish's own step. */
  text: field.orNull(z.string()),
  doneAt: field.orNull(field.instant),
  snoozedUntil: field.orNull(field.instant),
  updatedAt: field.instant,
});

export type Step = z.infer<typeof stepSchema>;
export type StepKind = Step['kind'];

/**
 * Derived, so that a step's state and alert survive recalculation. The key
 * tells apart steps of one kind: the baste's number, or oven and temperature.
 */
export function stepId(
  planId: string,
  dishId: string | null,
  kind: StepKind,
  key: string | number = 0,
) {
  return `${planId}/${dishId ?? 'plan'}/${kind}/${key}`;
}
