import { groupBy } from '../collections';
import { AISLES, INGREDIENTS, type Aisle } from '../data/ingredients';
import { formatWeight } from '../format/weight';
import { isJoint, isMeat } from '../records/dish';
import { UNSTAMPED, type Meal } from '../records/meal';
import type { WeightUnit } from '../records/settings';
import type { ShoppingItem } from '../records/shoppingItem';
import { amountToBuy } from './amounts';
import { dishLineKey, ingredientLineKey, lineItemId } from './lineKeys';

interface Gathered {
  key: string;
  aisle: Aisle;
  text: string;
  quantity: string;
}

export interface ShoppingLine extends Omit<Gathered, 'key'> {
  /** Its record, which is stored only once the cook changes it. */
  item: ShoppingItem;
  /** What the dishes alone would say. Null for the cook's addition. */
  gathered: Gathered | null;
}

const AISLE_BY_NAME = new Map(
  Object.entries(INGREDIENTS).map(([name, { aisle }]) => [name, aisle]),
);

export const blankItem = (id: string, planId: string): ShoppingItem => ({
  id,
  planId,
  text: '',
  quantity: '',
  checked: false,
  ingredient: null,
  removed: false,
  updatedAt: UNSTAMPED,
});

function gather({ plan, dishes }: Meal, unit: WeightUnit): Gathered[] {
  const wholeDishes = dishes
    .filter(dish => isJoint(dish) || dish.ingredients.length === 0)
    .map((dish): Gathered => ({
      key: dishLineKey(dish),
      aisle: isMeat(dish) ? 'Meat' : 'Everything else',
      text: dish.name,
      quantity: isJoint(dish)
        ? formatWeight(dish.weightKg, unit)
        : `for ${plan.guests}`,
    }));
  const uses = groupBy(
    dishes.flatMap(dish => dish.ingredients),
    ingredientLineKey,
  );
  const ingredients = [...uses].map(([key, amounts]): Gathered => {
    const [first] = amounts;
    const perPerson = amounts.reduce(
      (sum, amount) => sum + amount.perPerson,
      0,
    );
    return {
      key,
      aisle: AISLE_BY_NAME.get(first.name) ?? 'Everything else',
      text: first.name,
      quantity: amountToBuy(perPerson * plan.guests, first.unit, unit),
    };
  });
  return [...wholeDishes, ...ingredients];
}

/** What the dishes need for the guests, with the cook's changes laid over it. */
export function shoppingList(meal: Meal, unit: WeightUnit) {
  const { plan, shoppingItems } = meal;
  const changes = new Map(shoppingItems.map(item => [item.ingredient, item]));

  const fromDishes = gather(meal, unit).map((gathered): ShoppingLine => {
    const { key, aisle, text, quantity } = gathered;
    const item = changes.get(key) ?? {
      ...blankItem(lineItemId(plan.id, key), plan.id),
      ingredient: key,
    };
    return {
      aisle,
      text: item.text || text,
      quantity: item.quantity || quantity,
      item,
      gathered,
    };
  });
  const additions = shoppingItems
    .filter(item => item.ingredient === null)
    .map((item): ShoppingLine => ({
      aisle: 'Everything else',
      text: item.text,
      quantity: item.quantity,
      item,
      gathered: null,
    }))
    .sort((a, b) => a.text.localeCompare(b.text));

  const lines = [...fromDishes, ...additions].filter(
    line => !line.item.removed,
  );
  return {
    lines,
    aisles: AISLES.map(aisle => ({
      aisle,
      lines: lines.filter(line => line.aisle === aisle),
    })).filter(group => group.lines.length > 0),
    removedCount: fromDishes.filter(line => line.item.removed).length,
  };
}
