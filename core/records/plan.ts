import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';

export const OCCASIONS = [
  'christmas',
  'sunday_roast',
  'thanksgiving',
  'easter',
  'other',
] as const;

const turnUpSchema = z.object({
  oven: field.ovenIndex,
  tempC: field.tempC,
  beforeServingMin: z.int().min(1),
});

/** A backup adds `dishIds`, which derives from the plan's dishes. */
export const planSchema = z.object({
  id: field.id,
  name: field.name,
  occasion: z.enum(OCCASIONS),
  servingAt: field.instant,
  lateOffsetMin: z.int32().min(0),
  status: z.enum(['draft', 'cooking', 'finished']),
  guests: field.wholeNumber(LIMITS.guests, 'guests').default(4),
  ovens: field.ovens,
  turnUp: field.orNull(turnUpSchema),
  remind: z.boolean().default(false),
  createdAt: field.instant,
  updatedAt: field.instant,
  deviceUpdatedBy: z.string(),
});

export type Plan = z.infer<typeof planSchema>;
export type Occasion = Plan['occasion'];
export type TurnUp = z.infer<typeof turnUpSchema>;
