import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';

/**
 * The cook's addition to, or change of, the list that the dishes give. For an
 * ingredient, an empty text or quantity goes on following the dishes.
 */
export const shoppingItemSchema = z
  .object({
    id: z.string().min(1),
    planId: field.id,
    text: field.text(LIMITS.textLength),
    quantity: field.text(LIMITS.nameLength),
    checked: z.boolean(),
    /** The gathered line that it stands for, or null for an addition. */
    ingredient: field.orNull(z.string()),
    removed: z.boolean().default(false),
    updatedAt: field.instant,
  })
  .refine(item => item.ingredient !== null || item.text !== '', {
    path: ['text'],
    error: 'Say what to buy.',
  });

export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
