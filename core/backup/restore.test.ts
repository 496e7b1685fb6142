import { at, backupOf, CHICKEN, mealOf } from '../../test/kitchen';
import { cooking } from '../../test/phone';
import { startOver } from '../cooking/status';
import { emptyLedger, mealsOf } from '../ledger/ledger';
import { writeMeal } from '../ledger/write';
import { changeDish } from '../plans/editDishes';
import { switchSync, unsentRecords } from '../sync/queue';
import { describeLosses } from './describeLosses';
import { merge, replaceAll } from './restore';

const BASE = writeMeal(
  emptyLedger('phone'),
  mealOf([CHICKEN, 'gravy']),
  at('09:00'),
);

function renamed(ledger, index, name, time) {
  const [meal] = mealsOf(ledger);
  return writeMeal(
    ledger,
    changeDish(meal, meal.dishes[index].id, { name }),
    at(time),
  );
}

test('Merge keeps the newer of each record', () => {
  const ours = renamed(
    renamed(BASE, 1, 'Old gravy', '10:00'),
    0,
    'New chicken',
    '13:00',
  );
  const theirs = renamed(
    renamed(BASE, 0, 'Old chicken', '11:00'),
    1,
    'New gravy',
    '12:00',
  );
  const [merged] = mealsOf(merge(ours, backupOf(mealsOf(theirs)), at('14:00')));
  expect(merged.dishes.map(dish => dish.name)).toEqual([
    'New chicken',
    'New gravy',
  ]);
});

test('Merge refuses a dish whose id another plan uses', () => {
  const other = mealOf([CHICKEN]);
  other.dishes[0].id = mealsOf(BASE)[0].dishes[0].id;
  expect(() => merge(BASE, backupOf([other]), at('10:00'))).toThrow(
    "can't be merged",
  );
});

test("Merge doesn't put old ticks on a plan that was started over", async () => {
  const phone = await cooking([CHICKEN]);
  await phone.done('16:25', 'Chicken in');
  const backup = backupOf(phone.meals);
  await phone.edit(startOver);
  expect(
    mealsOf(merge(phone.state.ledger, backup, at('17:00')))[0].steps,
  ).toEqual([]);
});

test('Replace all records a deletion for what it removes', () => {
  const replaced = replaceAll(BASE, backupOf([]), at('10:00'));
  expect(mealsOf(replaced)).toEqual([]);
  expect(unsentRecords(replaced)).toContainEqual(
    expect.objectContaining({ planId: mealsOf(BASE)[0].plan.id, value: null }),
  );
});

test('a restored plan that was being cooked starts no cook', async () => {
  const phone = await cooking([CHICKEN]);
  const restored = replaceAll(
    phone.state.ledger,
    backupOf(phone.meals),
    at('10:00'),
  );
  expect([mealsOf(restored), restored.device.cook]).toEqual([
    phone.meals,
    null,
  ]);
});

test('Replace all says which plans it would delete, and where', () => {
  expect(describeLosses(BASE, backupOf(mealsOf(BASE)))).toBe('');
  expect(describeLosses(switchSync(BASE, true), backupOf([]))).toContain(
    'It deletes Sunday dinner, on your other devices too.',
  );
});
