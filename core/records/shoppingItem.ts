import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';

/** The cook's addition to, or change of, the list that the dishes give. */
export const shoppingItemSchema = z.object({
  id: z.string().min(1),
  planId: field.id,
  text: field.shortText(LIMITS.textLength, 'Say what to buy.'),
  /** For an ingredient, empty follows the dishes and the guests. */
  quantity: z
    .string()
    .trim()
    .max(LIMITS.nameLength, {
      error: `Keep it to ${LIMITS.nameLength} characters.`,
    }),
  checked: z.boolean(),
  /** The gathered line that it stands for, or null for an addition. */
  ingredient: field.orNull(z.string()),
  removed: z.boolean().default(false),
  updatedAt: field.instant,
});

export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
