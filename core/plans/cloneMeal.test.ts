import { CHICKEN, KITCHEN, mealOf } from '../../test/kitchen';
import { saveItem } from '../shopping/editList';
import { shoppingList } from '../shopping/shoppingList';
import { cloneMeal } from './cloneMeal';

const clonedPlan = plan => cloneMeal(mealOf([], plan), KITCHEN).plan;

test('is a fresh draft with its own dishes, and keeps shopping edits without their ticks', () => {
  const cooked = {
    ...mealOf([CHICKEN], {
      name: 'Roast',
      status: 'finished',
      lateOffsetMin: 20,
    }),
    steps: [{ id: 'done' }],
  };
  const [line] = shoppingList(cooked, 'kg').lines;
  const copy = cloneMeal(
    saveItem(cooked, { ...line.item, quantity: 'a big one', checked: true }),
    KITCHEN,
  );

  expect(copy.plan).toMatchObject({
    name: 'Roast (copy)',
    status: 'draft',
    lateOffsetMin: 0,
    servingAt: cooked.plan.servingAt,
  });
  expect(copy.steps).toEqual([]);
  expect(copy.dishes[0].id).not.toBe(cooked.dishes[0].id);
  expect(copy.dishes[0].planId).toBe(copy.plan.id);
  expect(shoppingList(copy, 'kg').lines).toMatchObject([
    { quantity: 'a big one', item: { checked: false } },
  ]);
});

test.each([
  ['easter', '2026-04-05T12:30:00Z', '2027-03-28T12:30:00.000Z'],
  ['christmas', '2026-12-25T15:00:00Z', '2027-12-25T15:00:00.000Z'],
  ['other', '2026-07-07T18:00:00Z', '2027-01-12T19:00:00.000Z'],
])(
  'a past %s plan moves to the next one, at the same time of day',
  (occasion, servingAt, next) => {
    expect(clonedPlan({ occasion, servingAt }).servingAt).toBe(next);
  },
);

test('a long name is cut between characters', () => {
  expect(clonedPlan({ name: 'x'.repeat(60) }).name).toBe(
    `${'x'.repeat(53)} (copy)`,
  );
  expect(clonedPlan({ name: `${'x'.repeat(48)}👨‍👩‍👧` }).name).toBe(
    `${'x'.repeat(48)} (copy)`,
  );
});
