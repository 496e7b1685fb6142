import { merge, replaceAll } from '../../core/backup/restore';
import { startOver } from '../../core/cooking/status';
import { changeDish, removeDish } from '../../core/plans/editDishes';
import { setServingTime } from '../../core/plans/planDetails';
import { createFakeCloud } from '../../dev/standIns/fakeCloud';
import { at, backupOf, CHICKEN, mealOf } from '../../test/kitchen';
import { Phone, settled } from '../../test/phone';
import { changeLedger } from '../actions/changeLedger';
import { changeMeal } from '../actions/changeMeal';
import { shiftSchedule, startCooking } from '../actions/cookingActions';
import { deletePlan } from '../actions/planActions';
import { setSync } from '../actions/syncActions';
import { selectUnsentCount } from '../selectors';

const MEAL = mealOf([CHICKEN, 'gravy']);
const PLAN_ID = MEAL.plan.id;

const editDish = (index, change) =>
  changeMeal(PLAN_ID, meal => changeDish(meal, meal.dishes[index].id, change));

async function twoDevices(tabletTime = '09:00') {
  const cloud = createFakeCloud();
  const phone = await new Phone({ cloud }).open();
  const tablet = await new Phone({ cloud, now: at(tabletTime) }).open();
  await phone.run(setSync(true));
  await tablet.run(setSync(true));
  await phone.add(MEAL);
  return { phone, tablet };
}

async function setCloud(device, conditions) {
  device.services.syncStore.setConditions(conditions);
  await settled();
}

test('starts off, and sends nothing until it is switched on', async () => {
  const phone = await new Phone().open();
  const inCloud = async () => (await phone.cloud.connect().pull(null)).records;
  await phone.add(MEAL);
  expect(await inCloud()).toHaveLength(0);
  await phone.run(setSync(true));
  expect(await inCloud()).toHaveLength(3);
});

test('switching off withdraws from the backup', async () => {
  const { phone } = await twoDevices();
  const withdraw = jest.spyOn(phone.services.syncStore, 'withdraw');
  await phone.run(setSync(false));
  expect(withdraw).toHaveBeenCalledTimes(1);
});

test('a new phone that came with plans opens them and turns sync on', async () => {
  const { phone } = await twoDevices();
  const replacement = await new Phone({ cloud: phone.cloud }).open(
    ({ syncStore }) => {
      syncStore.cameWithPlans = async () => true;
    },
  );
  expect(replacement.meals).toEqual(phone.meals);
  expect(replacement.state.ledger.device.syncOn).toBe(true);
});

test('offline edits to different records both stand', async () => {
  const { phone, tablet } = await twoDevices();
  await setCloud(tablet, { offline: true });
  await tablet.run(editDish(1, { name: 'Onion gravy' }));
  await phone.run(editDish(0, { weightKg: 2 }));
  expect(tablet.state.status.sync).toBe('offline');
  await setCloud(tablet, { offline: false });
  expect(phone.meals[0].dishes).toMatchObject([
    { weightKg: 2 },
    { name: 'Onion gravy' },
  ]);
  expect(tablet.meals).toEqual(phone.meals);
});

test("a slow clock doesn't lose the later edit", async () => {
  const { phone, tablet } = await twoDevices('01:00');
  await tablet.run(editDish(0, { weightKg: 2 }));
  expect(phone.meals[0].dishes[0].weightKg).toBe(2);
});

test('a refusal pauses sync, and the queue survives a restart and flushes in order', async () => {
  const { phone, tablet } = await twoDevices();
  await setCloud(phone, { refuse: true });
  await phone.run(editDish(1, { name: 'Onion gravy' }));
  await phone.run(editDish(0, { name: 'Capon' }));
  expect([phone.state.status.sync, selectUnsentCount(phone.state)]).toEqual([
    'paused',
    2,
  ]);

  await phone.restart(({ syncStore }) => jest.spyOn(syncStore, 'push'));
  expect(
    phone.services.syncStore.push.mock.calls
      .flat(2)
      .map(record => record.value.name),
  ).toEqual(['Onion gravy', 'Capon']);
  expect([phone.state.status.sync, selectUnsentCount(phone.state)]).toEqual([
    'idle',
    0,
  ]);
  expect(tablet.meals).toEqual(phone.meals);
});

test('a cloud that never answers holds up neither an edit nor its save', async () => {
  const { phone } = await twoDevices();
  phone.services.syncStore.push = () => new Promise(() => {});
  await phone.run(editDish(0, { weightKg: 2 }));
  await phone.run(editDish(0, { weightKg: 3 }));
  expect((await phone.restart()).meals[0].dishes[0].weightKg).toBe(3);
});

test("a later edit elsewhere doesn't bring a deleted plan back", async () => {
  const { phone, tablet } = await twoDevices('23:00');
  await setCloud(tablet, { offline: true });
  await phone.run(deletePlan(PLAN_ID));
  await tablet.run(shiftSchedule(PLAN_ID, 5));
  await setCloud(tablet, { offline: false });
  expect([phone.meals, tablet.meals]).toEqual([[], []]);
});

test.each([replaceAll, merge])(
  'a deleted plan that is restored survives sync exactly (%p)',
  async restore => {
    const { phone, tablet } = await twoDevices('23:00');
    const original = phone.meals;
    await tablet.run(deletePlan(PLAN_ID));
    await phone.run(
      changeLedger((ledger, { now }) =>
        restore(ledger, backupOf(original), now),
      ),
    );
    expect([phone.meals, tablet.meals]).toEqual([original, original]);
  },
);

describe('a cook under way', () => {
  async function cookingOnPhone() {
    const devices = await twoDevices();
    await devices.phone.run(startCooking(PLAN_ID));
    await devices.phone.done('16:32', 'Chicken in');
    return devices;
  }

  test('shows on the other device, which has no alerts', async () => {
    const { tablet } = await cookingOnPhone();
    expect(tablet.meals[0].plan).toMatchObject({
      status: 'cooking',
      lateOffsetMin: 7,
    });
    expect(tablet.alerts).toEqual([]);
  });

  test.each([
    ['deleted', deletePlan(PLAN_ID)],
    [
      'given another serving time',
      changeMeal(PLAN_ID, meal => setServingTime(meal, at('18:45'))),
    ],
    [
      'replaced by an old backup',
      changeLedger((ledger, { now }) =>
        replaceAll(
          ledger,
          backupOf([changeDish(MEAL, MEAL.dishes[0].id, { weightKg: 1 })]),
          now,
        ),
      ),
    ],
    ['started over', changeMeal(PLAN_ID, startOver)],
    [
      'left without its chicken',
      changeMeal(PLAN_ID, meal => removeDish(meal, meal.dishes[0].id)),
    ],
  ])('goes on when its plan is %s elsewhere', async (_, change) => {
    const { phone, tablet } = await cookingOnPhone();
    const alerts = phone.alerts;
    await tablet.run(change);
    await phone.moveTo('16:33');
    expect(phone.alerts).toEqual(alerts);
    expect(phone.schedule.dishes[0]).toMatchObject({
      stage: 'in',
      startAt: at('16:32'),
    });
    expect(tablet.meals).toEqual(phone.meals);
  });

  test('takes a new weight from the other device, and says so', async () => {
    const { phone, tablet } = await cookingOnPhone();
    await tablet.run(editDish(0, { weightKg: 2 }));
    expect(phone.alerts).toContain('18:12 Chicken out');
    expect(phone.state.feedback.notice.text).toMatch(
      /^Another device.* to 18:27/,
    );
  });

  test('on both devices at once keeps its own times on each, and falls quiet', async () => {
    const { phone, tablet } = await cookingOnPhone();
    await tablet.run(startCooking(PLAN_ID));
    await tablet.run(shiftSchedule(PLAN_ID, 10));
    await phone.run(shiftSchedule(PLAN_ID, 1));
    expect(
      [phone, tablet].map(device => device.meals[0].plan.lateOffsetMin),
    ).toEqual([8, 17]);
  });
});
