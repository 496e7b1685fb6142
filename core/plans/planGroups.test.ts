import { at, mealOf } from '../../test/kitchen';
import { planGroups } from './planGroups';

test('plans to come are soonest first, and those gone by are latest first', () => {
  const meals = ['2026-12-01', '2027-12-25', '2026-12-25', '2027-03-28'].map(
    name => mealOf([], { name, servingAt: `${name}T18:00:00Z` }),
  );
  const { comingUp, past } = planGroups(meals, at('09:00'));
  expect([...comingUp, ...past].map(meal => meal.plan.name)).toEqual([
    '2027-03-28',
    '2027-12-25',
    '2026-12-25',
    '2026-12-01',
  ]);
});
