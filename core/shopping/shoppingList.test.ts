import { mealOf, side } from '../../test/kitchen';
import { changeDish, removeDish } from '../plans/editDishes';
import { amountToBuy } from './amounts';
import { putBackRemoved, removeItem, reworded, saveItem } from './editList';
import { shoppingList } from './shoppingList';

const listOf = (meal, unit = 'kg') =>
  Object.fromEntries(
    shoppingList(meal, unit).lines.map(line => [line.text, line.quantity]),
  );
const lineOf = (meal, text) =>
  shoppingList(meal, 'kg').lines.find(line => line.text === text);
const forGuests = (meal, guests) => ({
  ...meal,
  plan: { ...meal.plan, guests },
});

test("gathers a meat at its weight, one line an ingredient, and the cook's own dish by name", () => {
  const meal = mealOf(
    ['beef', 'roastPotatoes', 'mash', side('Trifle', 5, 200)],
    { guests: 6 },
  );
  expect(listOf(meal)).toEqual({
    Beef: '1.5 kg',
    Potatoes: '3 kg',
    'Oil or goose fat': '150 ml',
    Butter: '100 g',
    Milk: '200 ml',
    Trifle: 'for 6',
  });
  expect(listOf(meal, 'lb')).toMatchObject({
    Beef: '3 lb 5 oz',
    Potatoes: '7 lb',
    Butter: '4 oz',
    Milk: '8 fl oz',
  });
});

test.each([
  [(0.1 + 0.2) * 10, 'item', '3'],
  [0.2, 'item', '1'],
  [640, 'g', '700 g'],
  [1080, 'g', '1.25 kg'],
  [1250, 'ml', '1.25 L'],
])('%f %s is bought as %s', (amount, unit, shown) => {
  expect(amountToBuy(amount, unit, 'kg')).toBe(shown);
});

test('edits, ticks and removals survive changes to the dishes', () => {
  let meal = mealOf(['beef', 'roastPotatoes', 'mash']);
  meal = saveItem(
    meal,
    reworded(lineOf(meal, 'Potatoes'), {
      text: 'Maris Pipers',
      quantity: 'a sack',
    }),
  );
  meal = saveItem(meal, { ...lineOf(meal, 'Beef').item, checked: true });
  meal = saveItem(
    meal,
    reworded(lineOf(meal, 'Milk'), { text: 'Oat milk', quantity: '150 ml' }),
  );
  meal = removeItem(meal, lineOf(meal, 'Butter').item);

  meal = forGuests(
    removeDish(
      changeDish(meal, meal.dishes[0].id, { weightKg: 3 }),
      meal.dishes[1].id,
    ),
    12,
  );
  expect(listOf(meal)).toEqual({
    Beef: '3 kg',
    'Maris Pipers': 'a sack',
    'Oat milk': '400 ml',
  });
  expect(lineOf(meal, 'Beef').item.checked).toBe(true);
  expect(listOf(putBackRemoved(meal)).Butter).toBe('200 g');
});
