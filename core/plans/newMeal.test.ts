import dayjs from 'dayjs';
import { KITCHEN, mealOf } from '../../test/kitchen';
import { LIBRARY_KEYS } from '../data/dishLibrary';
import { TEMPLATES } from '../data/templates';
import { ovenTrouble } from '../oven/problems';
import { waitingTooLong } from '../oven/remedy';
import { dishSchema } from '../records/dish';
import { buildSchedule } from '../schedule/buildSchedule';
import { templateMeal } from './newMeal';
import { searchLibrary } from './searchLibrary';

const withAppliance = defaultAppliance => ({
  ...KITCHEN,
  settings: { ...KITCHEN.settings, defaultAppliance },
});

test.each(LIBRARY_KEYS)(
  '%s from the library is a sound dish with steps of its own',
  key => {
    const [dish] = mealOf([key]).dishes;
    expect(dishSchema.parse(dish)).toEqual(dish);
    expect(dish.ownSteps).not.toHaveLength(0);
  },
);

test('the library is searched by name, then by ingredient', () => {
  expect(searchLibrary(' YORK ')).toEqual(['yorkshires']);
  expect(searchLibrary('potato roast')).toEqual(['roastPotatoes']);
  expect(searchLibrary('brussels')).toEqual(['sprouts']);
  expect(searchLibrary('trifle')).toEqual([]);
});

describe.each(Object.values(TEMPLATES))('$name', template => {
  test.each([
    ['conventional', 'conventional'],
    ['fan', 'fan'],
    ['air_fryer', 'conventional'],
  ])(
    'can be cooked on two shelves when the default appliance is %s',
    (usual, oven) => {
      const meal = templateMeal(template, withAppliance(usual));
      const schedule = buildSchedule(meal, []);
      expect(new Set(meal.dishes.map(dish => dish.appliance))).toEqual(
        new Set([oven, 'hob']),
      );
      expect(ovenTrouble(schedule)).toEqual([]);
      expect(waitingTooLong(schedule)).toEqual([]);
    },
  );
});

test("a template's turkey starts with its extra minutes", () => {
  expect(templateMeal(TEMPLATES.christmas, KITCHEN).dishes[0]).toMatchObject({
    weightKg: 5,
    extraMin: 20,
  });
});

test.each([
  ['christmas', '2027-01-10 09:00', '2027-12-25 14:00'],
  ['christmas', '2027-12-25 08:00', '2027-12-25 14:00'],
  ['christmas', '2027-12-25 11:00', '2027-12-25 15:20'],
  ['christmas', '2027-12-25 15:00', '2028-12-25 14:00'],
  ['sundayRoast', '2027-01-10 09:00', '2027-01-10 18:00'],
  ['sundayRoast', '2027-03-22 09:00', '2027-03-28 18:00'],
  ['thanksgiving', '2027-01-10 09:00', '2027-11-25 17:00'],
  ['thanksgiving', '2029-01-10 09:00', '2029-11-22 17:00'],
  ['easter', '2027-01-10 09:00', '2027-03-28 13:00'],
  ['easter', '2027-04-01 09:00', '2028-04-16 13:00'],
  ['easter', '2038-01-01 09:00', '2038-04-25 13:00'],
])('%s, chosen on %s, is set for %s', (key, today, servingAt) => {
  const { plan } = templateMeal(TEMPLATES[key], {
    ...KITCHEN,
    now: dayjs(today).valueOf(),
  });
  expect(dayjs(plan.servingAt).format('YYYY-MM-DD HH:mm')).toBe(servingAt);
});
