import { CHICKEN, mealOf, side } from '../../test/kitchen';
import { range } from '../collections';
import { moveDish, saveDish } from './editDishes';

test('an oven is fan or conventional as a whole', () => {
  const meal = mealOf(
    [CHICKEN, 'stuffing', 'gravy', side('Pie', 30, 200, { oven: 1 })],
    { ovens: [4, 2] },
  );
  const { dishes } = saveDish(meal, { ...meal.dishes[0], appliance: 'fan' });
  expect(dishes.map(dish => dish.appliance)).toEqual([
    'fan',
    'fan',
    'hob',
    'conventional',
  ]);
});

test('a full plan refuses another dish, but not an edit', () => {
  const meal = mealOf(range(1, 100).map(() => CHICKEN));
  expect(() => saveDish(meal, { ...meal.dishes[0], id: 'one more' })).toThrow(
    '100 dishes at most',
  );
  expect(
    saveDish(meal, { ...meal.dishes[0], name: 'Capon' }).dishes[0].name,
  ).toBe('Capon');
});

test('moving a dish renumbers them all', () => {
  const { dishes } = moveDish(mealOf(['beef', 'peas', 'gravy']), 2, 0);
  expect(dishes.map(dish => `${dish.order} ${dish.name}`)).toEqual([
    '0 Gravy',
    '1 Beef',
    '2 Peas',
  ]);
});
