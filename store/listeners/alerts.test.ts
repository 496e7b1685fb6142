import { range } from '../../core/collections';
import { formatDayAndTime } from '../../core/format/clock';
import { changeDish } from '../../core/plans/editDishes';
import { at, CHICKEN, mealOf } from '../../test/kitchen';
import { cooking, Phone, settled } from '../../test/phone';
import { undoLastChange } from '../actions/changeMeal';
import {
  giveLonger,
  leaveCooking,
  shiftSchedule,
  startCooking,
} from '../actions/cookingActions';

const BIG_TURKEY = {
  ...CHICKEN,
  name: 'Turkey',
  meatType: 'turkey',
  weightKg: 12,
  basteEveryMin: 5,
};

const alertIds = phone => phone.centre.scheduled.map(alert => alert.id);

async function comeForward(phone) {
  phone.services.foreground.setActive(true);
  await settled();
}

test('permission is asked for when cooking first starts', async () => {
  const phone = await new Phone().open();
  const planId = await phone.add(mealOf([CHICKEN]));
  expect([phone.centre.permission, phone.alerts]).toEqual(['unasked', []]);
  await phone.run(startCooking(planId));
  expect([phone.centre.permission, phone.alerts.length]).toEqual([
    'granted',
    4,
  ]);
});

test('alerts keep their ids through a recalculation', async () => {
  const phone = await cooking([CHICKEN]);
  const before = alertIds(phone);
  await phone.edit(meal =>
    changeDish(meal, meal.dishes[0].id, { weightKg: 2 }),
  );
  expect(phone.alerts[1]).toBe('16:05 Chicken in');
  expect(alertIds(phone)).toEqual(before);
});

test("a step already past doesn't stop later alerts", async () => {
  const phone = await cooking([CHICKEN], { now: at('16:12') });
  expect(phone.alerts).toEqual([
    '16:25 Chicken in',
    '17:45 Chicken out',
    '18:00 Serve dinner',
  ]);
  expect(phone.state.status.alertsFailed).toBe(false);
});

test('permission and exact alarms are read again when the app comes forward', async () => {
  const phone = await cooking([CHICKEN]);
  Object.assign(phone.centre, { permission: 'denied', exactAlarms: false });
  await comeForward(phone);
  expect(phone.state.status).toMatchObject({
    alertPermission: 'denied',
    exactAlarms: false,
  });
  expect(phone.alerts).toHaveLength(4);
});

describe('a 12 kg turkey basted every 5 minutes', () => {
  test('fills the 60 places, and the last says to open the app', async () => {
    const { centre } = await cooking([BIG_TURKEY]);
    expect(
      centre.scheduled.map(alert => alert.text.body.includes('Open Trimmings')),
    ).toEqual(range(1, 60).map(place => place === 60));
  });

  test.each([
    ['the app comes forward', comeForward],
    [
      'an alert is answered',
      phone =>
        phone.services.notifier.respond({
          alertId: phone.centre.fired[0].id,
          action: 'done',
        }),
    ],
  ])('gets its removal alert once %s', async (_, refill) => {
    const phone = await cooking([BIG_TURKEY]);
    await phone.moveTo('13:00');
    await refill(phone);
    expect(phone.alerts).toContain('17:45 Turkey out');
  });
});

describe('a rebuild', () => {
  test('goes on past one failed alert, and shows that until one succeeds', async () => {
    const phone = await cooking([CHICKEN]);
    jest
      .spyOn(phone.services.notifier, 'schedule')
      .mockRejectedValueOnce(new Error('No'));
    await phone.run(shiftSchedule(phone.planId, 5));
    expect(phone.alerts.slice(1)).toEqual([
      '16:30 Chicken in',
      '17:50 Chicken out',
      '18:05 Serve dinner',
    ]);
    expect(phone.state.status.alertsFailed).toBe(true);

    await phone.run(shiftSchedule(phone.planId, 5));
    expect(phone.alerts[0]).toBe('16:20 Preheat the oven to 190°C');
    expect(phone.state.status.alertsFailed).toBe(false);
  });

  test('that is killed halfway loses no alert', async () => {
    const phone = await cooking([CHICKEN]);
    const { notifier } = phone.services;
    const { schedule } = notifier;
    notifier.schedule = (...alert) => phone.kill() && schedule(...alert);
    await phone.run(shiftSchedule(phone.planId, 5));
    expect(phone.alerts).toEqual([
      '16:15 Preheat the oven to 190°C',
      '16:25 Chicken in',
      '17:45 Chicken out',
      '18:00 Serve dinner',
    ]);
  });

  test('leaves an inexact alarm that is due but has yet to fire', async () => {
    const phone = await cooking([CHICKEN]);
    await phone.moveTo('16:11');
    const [preheat] = phone.centre.fired;
    phone.centre.scheduled.push({ ...preheat, at: at('16:14') });
    await comeForward(phone);
    expect(alertIds(phone)).toContain(preheat.id);
  });

  test('cancels an alert whose step has moved back into the past', async () => {
    const phone = await cooking([CHICKEN], { now: at('16:15') });
    await phone.run(shiftSchedule(phone.planId, 10));
    await phone.run(undoLastChange());
    expect(phone.alerts).toEqual([
      '16:25 Chicken in',
      '17:45 Chicken out',
      '18:00 Serve dinner',
    ]);
  });

  test('ends on the last of several quick changes', async () => {
    const phone = await cooking([CHICKEN]);
    for (const lateMin of [5, 10, 15]) {
      await phone.store.dispatch(shiftSchedule(phone.planId, lateMin));
    }
    await settled();
    expect(phone.alerts).toEqual([
      '16:40 Preheat the oven to 190°C',
      '16:55 Chicken in',
      '18:15 Chicken out',
      '18:30 Serve dinner',
    ]);
  });
});

describe('with the app closed', () => {
  async function answerChickenIn(action) {
    const phone = await cooking([CHICKEN]);
    await phone.moveTo('16:32');
    const response = { alertId: phone.centre.fired[1].id, action };
    await phone.kill().launch().services.notifier.respond(response);
    return { phone: phone.kill(), response };
  }

  test('Done is "just now", and is saved and alerted before the handler returns', async () => {
    const { phone } = await answerChickenIn('done');
    expect(phone.alerts).toEqual(['17:52 Chicken out', '18:07 Serve dinner']);
    await phone.open();
    expect(phone.schedule.dishes[0]).toMatchObject({
      stage: 'in',
      startAt: at('16:32'),
    });
  });

  test('the same Done arriving twice counts once', async () => {
    const { phone, response } = await answerChickenIn('done');
    await phone.open();
    await phone.moveTo('16:40');
    await phone.services.notifier.respond(response);
    expect(phone.alerts).toEqual(['17:52 Chicken out', '18:07 Serve dinner']);
  });

  test('Snooze calls again', async () => {
    const { phone } = await answerChickenIn('snooze');
    expect(phone.alerts[0]).toBe('16:37 Chicken in');
  });
});

test.each(['Chicken out', 'Serve dinner'])(
  'Done on an outdated "%s" alert changes nothing',
  async title => {
    const phone = await cooking([CHICKEN]);
    await phone.done('16:25', 'Chicken in');
    await phone.moveTo('18:01');
    await phone.run(giveLonger(phone.step('Chicken out').id, 15));
    await phone.services.notifier.respond({
      alertId: phone.step(title).id,
      action: 'done',
    });
    expect(phone.alerts).toEqual(['18:16 Chicken out', '18:31 Serve dinner']);
    expect(phone.state.feedback.notice.text).toContain(
      'That alert was out of date.',
    );
  },
);

describe('reminders', () => {
  const remindersOf = phone =>
    phone.centre.scheduled
      .filter(alert => alert.text.buttons === 'none')
      .map(alert => `${formatDayAndTime(alert.at, true)} ${alert.text.title}`);
  const christmas = (weightKg, remind) =>
    mealOf([{ ...BIG_TURKEY, weightKg, frozen: true }], {
      name: 'Christmas',
      servingAt: '2027-12-25T14:00:00Z',
      remind,
    });

  test('are off until asked for', async () => {
    const phone = await new Phone().open();
    await phone.add(christmas(5, false));
    expect(phone.alerts).toEqual([]);
  });

  test('allow 14 hours a kilogram to thaw, and 15 minutes to start', async () => {
    const phone = await new Phone().open();
    await phone.add(christmas(5, true));
    expect(remindersOf(phone)).toEqual([
      'Wed 22 Dec, 12:55 Thaw the turkey for Christmas',
      'Sat 25 Dec, 10:25 Time to start Christmas',
    ]);
  });

  test("don't ask the cook to start what is already cooking", async () => {
    expect(
      remindersOf(await cooking(mealOf([CHICKEN], { remind: true }))),
    ).toEqual([]);
  });

  test('call an overnight thaw the evening before', async () => {
    const phone = await new Phone().open();
    await phone.add(christmas(4, true));
    expect(remindersOf(phone)[0]).toContain('Wed 22 Dec, 22:00');
    expect(phone.centre.scheduled[0].text.body).toContain(
      'by Thu 23 Dec, 03:15',
    );
  });

  test("don't call that thaw again in the night", async () => {
    const phone = await new Phone().open();
    await phone.add(christmas(4, true));
    await phone.moveTo(Date.parse('2027-12-22T22:01:00Z'));
    await comeForward(phone);
    expect(remindersOf(phone)).toEqual([
      'Sat 25 Dec, 10:45 Time to start Christmas',
    ]);
  });

  test('call it in the night if they were asked for after that evening', async () => {
    const phone = await new Phone({
      now: Date.parse('2027-12-22T23:00:00Z'),
    }).open();
    await phone.add(christmas(4, true));
    expect(remindersOf(phone)[0]).toContain('Thu 23 Dec, 03:15');
  });

  test('take the four places that 60 alerts leave, and outlive leaving cooking mode', async () => {
    const phone = await cooking([BIG_TURKEY]);
    for (const weightKg of [5, 6, 7]) {
      await phone.add(christmas(weightKg, true));
    }
    expect([phone.alerts.length, remindersOf(phone).length]).toEqual([64, 4]);
    await phone.run(leaveCooking());
    expect([phone.alerts.length, remindersOf(phone).length]).toEqual([4, 4]);
  });
});
