import { CHICKEN, KITCHEN, mealOf, side } from '../../test/kitchen';
import { chooseAppliance, chooseCategory, chooseMeat } from './dishChoices';
import { openDishForm, readDishForm, showMinutes } from './dishForm';

const formOf = dish => openDishForm(mealOf([dish]).dishes[0]);
const read = (form, unit = 'kg') => readDishForm(form, [], unit);

test('an untouched weight is never converted again', () => {
  const form = formOf(CHICKEN);
  expect(read(form, 'lb')).toEqual({ dish: form.dish, errors: {} });
});

test('a typed time is for the appliance on show', () => {
  const typed = {
    ...formOf(side('Chips', null, 200, { appliance: 'air_fryer' })),
    minutes: { manualCookMin: '18' },
  };
  const { dish } = read(typed);
  expect(dish.manualCookMin).toBe(22);
  expect(showMinutes(openDishForm(dish), 'manualCookMin')).toBe('18');
  expect(
    showMinutes(
      chooseAppliance(typed, 'conventional', KITCHEN),
      'manualCookMin',
    ),
  ).toBe('22');
});

test.each([
  ['restMin', '91', 'Enter a whole number from 0 to 90 minutes.'],
  ['restMin', 'ten', 'Enter a whole number from 0 to 90 minutes.'],
  ['basteEveryMin', '4', 'Enter a whole number from 5 to 600 minutes.'],
  [
    'foilOffBeforeEndMin',
    '80',
    'Foil comes off while it cooks. Enter less than 80 minutes.',
  ],
  ['extraMin', '121', 'Enter a whole number from 0 to 120 minutes.'],
])(
  '%s of "%s" gets a message, and keeps its old value',
  (field, typed, message) => {
    const form = formOf(CHICKEN);
    expect(read({ ...form, minutes: { [field]: typed } })).toEqual({
      dish: form.dish,
      errors: { [field]: message },
    });
  },
);

test.each(['', '0', '601', '2.5'])(
  'a cooking time of "%s" is refused',
  manualCookMin => {
    expect(
      read({ ...formOf(side('Pie', 30, 200)), minutes: { manualCookMin } })
        .errors,
    ).toEqual({
      manualCookMin: 'Enter a whole number from 1 to 600 minutes.',
    });
  },
);

test('switching appliance holds a joint to its limits', () => {
  const form = formOf({ ...CHICKEN, weightKg: 3 });
  expect(
    read(chooseAppliance(form, 'air_fryer', KITCHEN)).errors.weightKg,
  ).toContain('2.5 kg at most');
  expect(
    read(chooseAppliance(form, 'hob', KITCHEN)).errors.appliance,
  ).toContain("can't go on the hob");
});

test('another meat brings its own name, rest and steps', () => {
  const { dish } = chooseMeat(formOf('chicken'), 'beef', mealOf([]), KITCHEN);
  expect(dish).toMatchObject({
    name: 'Beef',
    doneness: 'medium',
    restMin: 20,
    weightKg: 1.5,
  });
  expect(dish.ownSteps.at(-1).text).toBe('Carve the beef');
});

test('a dish that becomes meat takes the meat in its name', () => {
  const form = chooseCategory(
    formOf({ name: 'Leg of lamb' }),
    'meat',
    mealOf([]),
    KITCHEN,
  );
  expect(read(form)).toMatchObject({
    dish: { name: 'Leg of lamb', meatType: 'lamb', weightKg: 1.5 },
  });
});

test("a big turkey's extra minutes don't pass to the next meat", () => {
  const turkey = formOf({ ...CHICKEN, meatType: 'turkey', extraMin: 20 });
  expect(chooseMeat(turkey, 'beef', mealOf([]), KITCHEN).dish.extraMin).toBe(0);
});

test('a meat with no rule keeps its typed time', () => {
  const typed = {
    ...formOf({ name: 'Sausages' }),
    minutes: { manualCookMin: '25' },
  };
  expect(
    read(chooseCategory(typed, 'meat', mealOf([]), KITCHEN)).dish,
  ).toMatchObject({ category: 'meat', meatType: null, manualCookMin: 25 });
});
