import { agenda, overduePrompt } from '../../core/cooking/agenda';
import { catchUp } from '../../core/cooking/lateness';
import { startOver } from '../../core/cooking/status';
import { reopen } from '../../core/cooking/stepActions';
import { DEFAULT_RULES } from '../../core/data/cookingRules';
import { changeDish } from '../../core/plans/editDishes';
import { setServingTime } from '../../core/plans/planDetails';
import { earliestServingAt } from '../../core/schedule/startTimes';
import { at, CHICKEN, hhmm, mealOf, side, timetable } from '../../test/kitchen';
import { cooking } from '../../test/phone';
import { changeMeal, undoLastChange } from './changeMeal';
import {
  giveLonger,
  leaveCooking,
  noteAsked,
  shiftSchedule,
  skipSteps,
  snoozeSteps,
  startCooking,
} from './cookingActions';
import { overrideRule } from './settingsActions';

const CHICKEN_RULE = DEFAULT_RULES.find(rule => rule.meatType === 'chicken');

async function chickenIn(fields = {}, ...others) {
  const phone = await cooking([{ ...CHICKEN, ...fields }, ...others]);
  await phone.done(phone.step('Chicken in').at, 'Chicken in');
  return phone;
}

const editFirstDish = (phone, change) =>
  phone.edit(meal => changeDish(meal, meal.dishes[0].id, change));

describe('never short', () => {
  test('a heavier chicken makes dinner later, and says so', async () => {
    const phone = await chickenIn();
    await editFirstDish(phone, { weightKg: 2 });
    expect(timetable(phone.schedule).slice(1)).toEqual([
      '16:25 Chicken in',
      '18:05 Chicken out',
      '18:20 Serve dinner',
    ]);
    expect(phone.schedule.meal.plan.lateOffsetMin).toBe(20);
    expect(phone.state.feedback.notice.text).toBe(
      'Dinner moves 20 min later, to 18:20, so that the chicken gets its full time.',
    );
  });

  test.each([
    ['a longer rest', phone => editFirstDish(phone, { restMin: 30 }), '18:15'],
    [
      'an earlier dinner',
      phone => phone.edit(meal => setServingTime(meal, at('17:30'))),
      '18:00',
    ],
  ])("%s can't cut its time", async (_, change, dinner) => {
    const phone = await chickenIn();
    await change(phone);
    expect(phone.alerts).toEqual([
      '17:45 Chicken out',
      `${dinner} Serve dinner`,
    ]);
  });

  test.each([
    ['a heavier bird', phone => editFirstDish(phone, { weightKg: 2.5 })],
    [
      'a slower rule',
      phone =>
        phone.run(
          overrideRule(CHICKEN_RULE, { ...CHICKEN_RULE, extraMin: 60 }),
        ),
    ],
  ])(
    "%s can't move a start that is still to come into the past",
    async (_, change) => {
      const phone = await cooking([CHICKEN], { now: at('16:00') });
      await change(phone);
      expect(timetable(phone.schedule)).toEqual([
        '16:00 Preheat the oven to 190°C',
        '16:15 Chicken in',
        '18:15 Chicken out',
        '18:30 Serve dinner',
      ]);
      expect(phone.state.feedback.notice.text).toContain(
        'Dinner moves 30 min later',
      );
    },
  );

  test('"As soon as possible" allows for what is already in', async () => {
    const phone = await chickenIn();
    expect(hhmm(earliestServingAt(phone.schedule, at('16:30')))).toBe('18:00');
  });

  test('a slower rule is recorded as lateness too', async () => {
    const phone = await chickenIn();
    await phone.run(
      overrideRule(CHICKEN_RULE, { ...CHICKEN_RULE, extraMin: 30 }),
    );
    expect(phone.schedule.meal.plan.lateOffsetMin).toBe(10);
  });
});

describe('Done on a start step', () => {
  test.each([
    ['16:27', 'just_now', ['17:45 Chicken out', '18:00 Serve dinner']],
    ['16:32', 'on_time', ['17:45 Chicken out', '18:00 Serve dinner']],
    ['16:32:20', 'just_now', ['17:52 Chicken out', '18:07 Serve dinner']],
    [
      '16:15',
      'on_time',
      ['17:35 Check the chicken', '17:45 Chicken out', '18:00 Serve dinner'],
    ],
  ])('at %s, %s', async (time, when, alerts) => {
    const phone = await cooking([CHICKEN]);
    await phone.done(time, 'Chicken in', when);
    expect(phone.alerts).toEqual(alerts);
  });

  test.each([
    ['17:35', '18:00'],
    ['17:36', '18:06'],
  ])('of a side at %s serves at %s', async (time, dinner) => {
    const phone = await cooking([side('Pie', 30, 200)]);
    await phone.done(time, 'Pie in');
    expect(hhmm(phone.schedule.serveAt)).toBe(dinner);
  });
});

describe('never overcooked unawares', () => {
  test('running late brings a ready check and a foil reminder at their true times', async () => {
    const phone = await chickenIn({ foilOffBeforeEndMin: 20 });
    await phone.run(shiftSchedule(phone.planId, 30));
    expect(phone.alerts).toEqual([
      '17:25 Foil off the chicken',
      '17:45 Check the chicken',
      '17:55 Foil off the chicken',
      '18:15 Chicken out',
      '18:30 Serve dinner',
    ]);
    expect(phone.centre.scheduled[1].text).toMatchObject({
      body: 'It has had its 80 min. Check for 75°C in the middle, then cover and rest for 45 min.',
      buttons: 'ready_check',
    });
  });

  test('a ready check never shares its card with another step', async () => {
    const phone = await chickenIn({}, side('Rolls', 25, 190));
    await phone.run(shiftSchedule(phone.planId, 10));
    const cards = agenda(phone.schedule, at('17:45')).map(call =>
      timetable(phone.schedule, call.steps),
    );
    expect(cards.slice(0, 2)).toEqual([
      ['17:45 Check the chicken'],
      ['17:45 Rolls in'],
    ]);
  });

  test('under five minutes over needs no check', async () => {
    const phone = await chickenIn();
    await phone.run(shiftSchedule(phone.planId, 4));
    expect(phone.schedule.checks).toEqual([]);
  });

  test('"It\'s out" skips what is left in the oven, and can be taken back', async () => {
    const carve = {
      id: 'carve',
      text: 'Carve',
      from: 'serving',
      offsetMin: -5,
    };
    const phone = await chickenIn({ basteEveryMin: 60, ownSteps: [carve] });
    await phone.run(shiftSchedule(phone.planId, 30));
    await phone.done('17:45', 'Check the chicken');
    expect(timetable(phone.schedule)).toContain('17:45 Chicken out');
    expect(phone.alerts).toEqual(['18:25 Carve', '18:30 Serve dinner']);

    await phone.edit(meal =>
      reopen(
        meal,
        phone.schedule.steps.find(step => step.kind === 'remove_rest'),
      ),
    );
    expect(phone.alerts.slice(0, 2)).toEqual([
      '17:55 Baste the chicken',
      '18:15 Chicken out',
    ]);
  });

  test('a side with no take-out step is checked too', async () => {
    const phone = await cooking([side('Bread', 30, 200)]);
    await phone.done('17:30', 'Bread in');
    await phone.run(shiftSchedule(phone.planId, 10));
    await phone.done('18:00', 'Check the bread');
    expect(timetable(phone.schedule).slice(-2)).toEqual([
      '18:00 Bread out',
      '18:10 Serve dinner',
    ]);
  });

  test('meat that is due out comes before a baste that was never ticked', async () => {
    const phone = await chickenIn({ basteEveryMin: 30 });
    expect(
      timetable(phone.schedule, agenda(phone.schedule, at('17:45'))[0].steps),
    ).toEqual(['17:45 Chicken out']);
  });
});

describe('Needs longer', () => {
  test.each([
    ['17:45', 10, '17:55'],
    ['17:52', 17, '18:02'],
  ])('at %s gives ten more minutes from then', async (time, extraMin, out) => {
    const phone = await chickenIn();
    await phone.moveTo(time);
    await phone.run(giveLonger(phone.step('Chicken out').id, 10));
    expect(phone.schedule.meal.dishes[0].extraMin).toBe(extraMin);
    expect(phone.alerts[0]).toBe(`${out} Chicken out`);
  });

  test('ends with the cook, and leaves the planned extra minutes', async () => {
    const phone = await chickenIn({ extraMin: 20 });
    await phone.run(giveLonger(phone.step('Chicken out').id, 15));
    expect(startOver(phone.schedule.meal).dishes[0].extraMin).toBe(20);
  });

  test('still calls again once the extra minutes are at their limit', async () => {
    const phone = await chickenIn({ extraMin: 120 });
    await phone.moveTo('17:45');
    await phone.run(giveLonger(phone.step('Chicken out').id, 10));
    expect(phone.alerts).toEqual(['17:55 Chicken out', '18:10 Serve dinner']);
  });

  test("comes out of a dish's wait before it delays dinner", async () => {
    const phone = await chickenIn({ waitMin: 10 });
    await phone.run(giveLonger(phone.step('Chicken out').id, 15));
    expect(phone.schedule.meal.dishes[0].waitMin).toBe(0);
    expect(phone.alerts).toEqual(['17:50 Chicken out', '18:05 Serve dinner']);
  });

  test('keeps a wait that the next dish needs', async () => {
    const phone = await chickenIn({ waitMin: 10 }, side('Bread', 20, 220));
    await phone.run(giveLonger(phone.step('Chicken out').id, 10));
    expect(phone.schedule.meal.dishes[0].waitMin).toBe(10);
    expect(hhmm(phone.schedule.serveAt)).toBe('18:10');
  });
});

test('Snooze alerts again in five minutes and moves nothing', async () => {
  const phone = await cooking([CHICKEN]);
  const before = timetable(phone.schedule);
  await phone.moveTo('16:11');
  await phone.run(snoozeSteps([phone.schedule.steps[0].id]));
  expect(phone.alerts[0]).toBe('16:16 Preheat the oven to 190°C');
  expect(timetable(phone.schedule)).toEqual(before);
});

test.each([
  ['Done', phone => phone.done('16:32', 'Chicken in')],
  ['Skip', phone => phone.run(skipSteps([phone.step('Chicken out').id]))],
  ['Running late', phone => phone.run(shiftSchedule(phone.planId, 10))],
  ['Done on Serve', phone => phone.done('16:32', 'Serve dinner')],
])('%s can be undone', async (_, act) => {
  const phone = await cooking([CHICKEN]);
  await phone.moveTo('16:32');
  const before = phone.alerts;
  await act(phone);
  expect(phone.alerts).not.toEqual(before);
  await phone.run(undoLastChange());
  expect(phone.alerts).toEqual(before);
  expect(phone.schedule.meal.steps).toEqual([]);
});

test('Undo never takes a later edit with it', async () => {
  const phone = await chickenIn();
  await editFirstDish(phone, { name: 'Capon' });
  await phone.run(undoLastChange());
  expect(phone.schedule.dishes[0]).toMatchObject({
    stage: 'in',
    dish: { name: 'Capon' },
  });
});

test('catching up goes back only as far as the food allows', async () => {
  const phone = await cooking([CHICKEN]);
  await phone.done('16:32', 'Chicken in');
  await phone.run(shiftSchedule(phone.planId, 15));
  await phone.edit(catchUp);
  expect(hhmm(phone.schedule.serveAt)).toBe('18:07');
});

test('the overdue prompt comes after ten minutes, once for a step, even across a restart', async () => {
  const phone = await cooking([CHICKEN]);
  const promptAt = time =>
    overduePrompt(
      phone.schedule,
      phone.state.ledger.device.cook.askedStepIds,
      at(time),
    );
  expect(promptAt('16:19')).toBeNull();
  expect(promptAt('16:20')).toMatchObject({
    delayMin: 10,
    offersWholeDelay: false,
  });
  expect(promptAt('16:40')).toMatchObject({
    delayMin: 30,
    offersWholeDelay: true,
    step: { kind: 'preheat' },
  });

  await phone.run(noteAsked(promptAt('16:40').stepIds));
  await phone.restart();
  expect(promptAt('16:40')).toMatchObject({
    delayMin: 15,
    step: { kind: 'start_cook' },
  });
});

test('leaving cancels the alerts and keeps progress, until the plan is started over', async () => {
  const phone = await chickenIn();
  const { planId } = phone;
  await phone.run(leaveCooking());
  expect([phone.alerts, phone.services.screen.state.isAwake]).toEqual([
    [],
    false,
  ]);

  await phone.run(startCooking(planId));
  expect(phone.schedule.dishes[0].stage).toBe('in');
  expect([phone.alerts.length, phone.services.screen.state.isAwake]).toEqual([
    2,
    true,
  ]);

  await phone.run(changeMeal(planId, startOver));
  expect(phone.meals).toMatchObject([{ plan: { status: 'draft' }, steps: [] }]);
  expect(phone.alerts).toEqual([]);
});

test('one plan cooks at a time', async () => {
  const phone = await cooking([CHICKEN]);
  await phone.run(
    startCooking(await phone.add(mealOf([side('Pie', 30, 200)]))),
  );
  expect(phone.alerts).toEqual([
    '17:15 Preheat the oven to 200°C',
    '17:30 Pie in',
    '18:00 Serve dinner',
  ]);
});

test('Needs longer calls again for a dish that was never ticked in', async () => {
  const phone = await cooking([CHICKEN]);
  await phone.moveTo('17:45');
  await phone.run(giveLonger(phone.step('Chicken out').id, 10));
  expect(phone.alerts).toEqual(['17:55 Chicken out', '18:10 Serve dinner']);
});
