import { merge, replaceAll } from '../../core/backup/restore';
import { range } from '../../core/collections';
import { changeDish } from '../../core/plans/editDishes';
import { backupOf, CHICKEN, mealOf } from '../../test/kitchen';
import { Phone, settled } from '../../test/phone';
import { changeLedger } from '../actions/changeLedger';
import { changeMeal } from '../actions/changeMeal';
import { deletePlan } from '../actions/planActions';
import { selectSettings } from '../selectors';
import { statusChanged } from '../slices/statusSlice';

const [FIRST, SECOND, THIRD] = ['First', 'Second', 'Third'].map(name =>
  mealOf([CHICKEN, 'gravy'], { name }),
);
const FIRST_KEY = `v1/plan/${FIRST.plan.id}`;

const restore = (how, meals) =>
  changeLedger((ledger, { now }) =>
    how(ledger, backupOf(meals, { tempUnit: 'F' }), now),
  );

const CHANGES = {
  'an edit': changeMeal(FIRST.plan.id, meal =>
    changeDish(meal, meal.dishes[0].id, { weightKg: 2 }),
  ),
  'a delete': deletePlan(FIRST.plan.id),
  'a restore': restore(replaceAll, [SECOND, THIRD]),
  'a merge': restore(merge, [SECOND, THIRD]),
};

async function withTwoPlans() {
  const phone = await new Phone().open();
  await phone.add(FIRST);
  await phone.add(SECOND);
  return phone.restart();
}

const everything = phone => ({
  meals: phone.meals,
  settings: selectSettings(phone.state),
});
const names = phone => phone.meals.map(meal => meal.plan.name);

test('an edit writes one plan', async () => {
  const phone = await withTwoPlans();
  await phone.run(CHANGES['an edit']);
  expect(phone.services.storage.writes).toEqual([[FIRST_KEY]]);
});

test("a deleted plan's key holds only its deletion", async () => {
  const phone = await withTwoPlans();
  await phone.run(CHANGES['a delete']);
  expect(JSON.parse(phone.disk.get(FIRST_KEY))).toMatchObject([
    { value: null },
  ]);
});

describe.each(Object.entries(CHANGES))('%s', (_, change) => {
  test('is a single write, and reopens whole', async () => {
    const phone = await withTwoPlans();
    await phone.run(change);
    const after = everything(phone);
    expect(phone.services.storage.writes).toHaveLength(1);
    expect(everything(await phone.restart())).toEqual(after);
  });

  test('reopens on the whole old state if that write fails', async () => {
    const phone = await withTwoPlans();
    const before = everything(phone);
    jest
      .spyOn(phone.services.storage, 'setMany')
      .mockRejectedValue(new Error('Disk full'));
    await phone.run(change);
    expect(everything(phone)).not.toEqual(before);
    expect(everything(await phone.restart())).toEqual(before);
  });

  test('is reported and tried again after a failed write', async () => {
    const phone = await withTwoPlans();
    jest
      .spyOn(phone.services.storage, 'setMany')
      .mockRejectedValueOnce(new Error('Disk full'));
    await phone.run(change);
    const after = everything(phone);
    expect(phone.state.status.saveFailed).toBe(true);
    await phone.moveTo('09:00:05');
    expect(phone.state.status.saveFailed).toBe(false);
    expect(everything(await phone.restart())).toEqual(after);
  });
});

test.each([
  ['cut off', json => json.slice(0, 200)],
  ['out of range', json => json.replace('"weightKg":1.5', '"weightKg":40')],
])(
  'a key that is %s is reported and kept untouched, even by a restore',
  async (_, spoil) => {
    const phone = await withTwoPlans();
    const spoilt = spoil(phone.disk.get(FIRST_KEY));
    phone.disk.set(FIRST_KEY, spoilt);
    await phone.restart();
    expect([names(phone), phone.state.status.unreadableCount]).toEqual([
      ['Second'],
      1,
    ]);

    await phone.run(restore(merge, [FIRST]));
    expect(names(await phone.restart())).toEqual(['Second', 'First']);
    expect(phone.disk.get(FIRST_KEY)).toBe(spoilt);
  },
);

test('nothing is written until a failed load has been tried again', async () => {
  const phone = await withTwoPlans();
  await phone.restart(({ storage }) =>
    jest.spyOn(storage, 'readAll').mockRejectedValueOnce(new Error('Locked')),
  );
  phone.services.foreground.setActive(false);
  await settled();
  expect([phone.state.status.load, phone.services.storage.writes]).toEqual([
    'failed',
    [],
  ]);

  await phone.run(statusChanged({ load: 'loading' }));
  expect(names(phone)).toEqual(['First', 'Second']);
});

test("a first launch takes the phone's units", async () => {
  const phone = new Phone();
  Object.assign(phone.locale, { tempUnit: 'F', weightUnit: 'lb' });
  await phone.open();
  expect(selectSettings(phone.state)).toMatchObject({
    tempUnit: 'F',
    weightUnit: 'lb',
  });
});

test('the 1,001st plan is refused with a message', async () => {
  const phone = await new Phone().open();
  await phone.run(
    restore(
      replaceAll,
      range(1, 1000).map(() => mealOf([])),
    ),
  );
  expect(await phone.add(FIRST)).toBeNull();
  expect(phone.state.feedback.notice.text).toBe(
    'Trimmings holds 1000 plans at most. Delete one to add another.',
  );
});
