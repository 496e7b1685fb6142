import { upsert } from '../collections';
import type { Meal } from '../records/meal';
import type { ShoppingItem } from '../records/shoppingItem';
import type { ShoppingLine } from './shoppingList';

type ItemWords = Pick<ShoppingItem, 'text' | 'quantity'>;

export const saveItem = (meal: Meal, item: ShoppingItem): Meal => ({
  ...meal,
  shoppingItems: upsert(meal.shoppingItems, item),
});

/** Whatever the cook leaves as the dishes had it goes on following them. */
export function reworded(
  { item, gathered }: Pick<ShoppingLine, 'item' | 'gathered'>,
  typed: ItemWords,
): ShoppingItem {
  const ownWords = (field: keyof ItemWords) =>
    typed[field].trim() === gathered?.[field] ? '' : typed[field].trim();
  return { ...item, text: ownWords('text'), quantity: ownWords('quantity') };
}

export const removeItem = (meal: Meal, item: ShoppingItem): Meal =>
  item.ingredient === null
    ? {
        ...meal,
        shoppingItems: meal.shoppingItems.filter(other => other.id !== item.id),
      }
    : saveItem(meal, { ...item, removed: true });

export const putBackRemoved = (meal: Meal): Meal => ({
  ...meal,
  shoppingItems: meal.shoppingItems.map(item => ({ ...item, removed: false })),
});
