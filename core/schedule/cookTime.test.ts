import cases from '../../test/cases/cook-times.json';
import { CHICKEN, mealOf, METRIC, scheduleOf, side } from '../../test/kitchen';
import { range } from '../collections';
import { dishSchema } from '../records/dish';
import { applianceMinutes, conventionalMinutes } from './appliances';
import { recipeOf } from './cookTime';
import { describeWorking } from './describeDish';
import { wordingFor } from './wording';

const dishOf = fields => mealOf([{ ...CHICKEN, ...fields }]).dishes[0];
const minutesOf = (fields, overrides = []) =>
  recipeOf(dishOf(fields), overrides).cookMin;

test.each(cases)(
  '$weightKg kg of $meatType ($doneness) takes $ovenMin min',
  ({ ovenMin, airFryerMin, ...joint }) => {
    const airFried = { ...joint, appliance: 'air_fryer' };
    expect(minutesOf(joint)).toBe(ovenMin);
    expect(minutesOf({ ...joint, appliance: 'fan' })).toBe(ovenMin);
    expect(
      dishSchema.safeParse(dishOf(airFried)).success
        ? minutesOf(airFried)
        : null,
    ).toBe(airFryerMin);
  },
);

test('the formula works in whole grams', () => {
  expect(minutesOf({ meatType: 'lamb', weightKg: 1.1 })).toBe(80);
});

test('an air fryer takes 80% of the rounded time, rounded again', () => {
  expect(minutesOf({ weightKg: 1.2 })).toBe(70);
  expect(minutesOf({ weightKg: 1.2, appliance: 'air_fryer' })).toBe(60);
});

test('80% of a manual time is rounded only to the minute', () => {
  expect(
    scheduleOf([side('Chips', 22, 200, { appliance: 'air_fryer' })]).dishes[0],
  ).toMatchObject({ cookMin: 18, tempC: 180 });
});

test('every time typed for an air fryer reads back as itself', () => {
  const typed = range(1, 480);
  expect(
    typed.map(minutes =>
      applianceMinutes(conventionalMinutes(minutes, 'air_fryer'), 'air_fryer'),
    ),
  ).toEqual(typed);
});

test('extra minutes are added last', () => {
  expect(minutesOf({ appliance: 'air_fryer', extraMin: 12 })).toBe(77);
});

test("the cook's rule replaces the built-in one for its cut alone", () => {
  const rareBeef = { meatType: 'beef', doneness: 'rare' };
  const overrides = [
    { ...rareBeef, minPer500g: 10, extraMin: 0, convTempC: 220, restMin: 30 },
  ];
  expect(recipeOf(dishOf(rareBeef), overrides)).toEqual({
    cookMin: 30,
    tempC: 220,
  });
  expect(minutesOf({ meatType: 'beef', doneness: 'well' }, overrides)).toBe(95);
});

test.each([
  [{}, '20 min per 500 g, plus 20.'],
  [{ weightKg: 1.6 }, '20 min per 500 g, plus 20: 84 min, rounded to 85.'],
  [
    { appliance: 'air_fryer' },
    '20 min per 500 g, plus 20. An air fryer takes 80% of that: 64 min, rounded to 65.',
  ],
  [
    { sharedTempC: 180 },
    '20 min per 500 g, plus 20. Adjusted from 80 min at 190°C to share the oven.',
  ],
])('the working for a chicken with %j', (fields, working) => {
  const schedule = scheduleOf([{ ...CHICKEN, ...fields }]);
  expect(
    describeWorking(schedule.dishes[0], [], wordingFor(schedule, METRIC)),
  ).toBe(working);
});
