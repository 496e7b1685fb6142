import {
  at,
  CHICKEN,
  hhmm,
  METRIC,
  scheduleOf,
  side,
  timetable,
} from '../../test/kitchen';
import { earliestServingAt, startsInThePast } from './startTimes';
import { wordingFor } from './wording';

const ovenSteps = schedule =>
  timetable(
    schedule,
    schedule.steps.filter(step => step.kind === 'preheat'),
  );

test('works every kind of step back from serving', () => {
  const ownSteps = [
    { id: 'a', text: 'Stuff it', from: 'start', offsetMin: -10 },
    { id: 'b', text: 'Carve', from: 'serving', offsetMin: -5 },
  ];
  expect(
    timetable(
      scheduleOf([
        { ...CHICKEN, basteEveryMin: 30, foilOffBeforeEndMin: 25, ownSteps },
      ]),
    ),
  ).toEqual([
    '16:10 Preheat the oven to 190°C',
    '16:15 Stuff it',
    '16:25 Chicken in',
    '16:55 Baste the chicken',
    '17:20 Foil off the chicken',
    '17:25 Baste the chicken',
    '17:45 Chicken out',
    '17:55 Carve',
    '18:00 Serve dinner',
  ]);
});

test('a fan oven is 20°C cooler for the same time', () => {
  expect(
    timetable(scheduleOf([{ ...CHICKEN, appliance: 'fan' }])).slice(0, 2),
  ).toEqual(['16:10 Preheat the oven to 170°C', '16:25 Chicken in']);
});

test('the air fryer and the hob have no preheat', () => {
  const schedule = scheduleOf([
    { ...CHICKEN, appliance: 'air_fryer' },
    side('Gravy', 10, null, { appliance: 'hob' }),
  ]);
  expect(timetable(schedule)).toEqual([
    '16:40 Chicken in',
    '17:45 Chicken out',
    '17:50 Gravy on',
    '18:00 Serve dinner',
  ]);
  expect(schedule.dishes.map(timed => timed.tempC)).toEqual([170, null]);
});

test('only meat rests, and another dish is taken out only if it waits', () => {
  expect(
    timetable(
      scheduleOf([
        side('Rolls', 20, 200, { restMin: 10 }),
        side('Stuffing', 25, 200, { waitMin: 30 }),
      ]),
    ),
  ).toEqual([
    '16:50 Preheat the oven to 200°C',
    '17:05 Stuffing in',
    '17:30 Stuffing out',
    '17:40 Rolls in',
    '18:00 Serve dinner',
  ]);
});

test('nothing is basted as it comes out, and foil comes off only while it cooks', () => {
  const { steps } = scheduleOf([
    { ...CHICKEN, basteEveryMin: 40, foilOffBeforeEndMin: 80 },
  ]);
  expect(steps.map(step => step.kind)).toEqual([
    'preheat',
    'start_cook',
    'baste',
    'remove_rest',
    'serve',
  ]);
});

describe("the oven's steps", () => {
  test('are one preheat for each oven and temperature', () => {
    const dishes = [
      CHICKEN,
      side('Potatoes', 50, 200),
      side('Stuffing', 25, 190),
      side('Pie', 30, 190, { oven: 1 }),
    ];
    expect(ovenSteps(scheduleOf(dishes, { ovens: [4, 2] }))).toEqual([
      '16:10 Preheat the main oven to 190°C',
      '16:55 Preheat the main oven to 200°C',
      '17:15 Preheat the second oven to 190°C',
    ]);
  });

  test('wait for a busy oven to be free', () => {
    expect(ovenSteps(scheduleOf([CHICKEN, side('Rolls', 10, 220)]))).toEqual([
      '16:10 Preheat the oven to 190°C',
      '17:45 Turn the oven up to 220°C',
    ]);
  });

  test('go back to an earlier temperature', () => {
    const dishes = [
      side('Pie', 30, 180, { waitMin: 80 }),
      side('Bread', 30, 220, { waitMin: 25 }),
      side('Rolls', 20, 180),
    ];
    expect(ovenSteps(scheduleOf(dishes))).toEqual([
      '15:55 Preheat the oven to 180°C',
      '16:50 Preheat the oven to 220°C',
      '17:35 Turn the oven down to 180°C',
    ]);
  });
});

describe('sharing an oven', () => {
  const turnUp = { oven: 0, tempC: 220, beforeServingMin: 25 };

  test('a cooler oven takes longer', () => {
    expect(
      scheduleOf([side('Potatoes', 50, 200, { sharedTempC: 190 })]).dishes[0]
        .cookMin,
    ).toBe(55);
  });

  test('meat is never given a hotter oven and less time', () => {
    expect(
      scheduleOf([{ ...CHICKEN, sharedTempC: 220 }]).dishes[0],
    ).toMatchObject({ cookMin: 80, tempC: 190 });
  });

  test('the turn-up waits for meat that is still in', () => {
    const schedule = scheduleOf(
      [CHICKEN, side('Potatoes', 50, 200, { sharedTempC: 190 })],
      { turnUp },
    );
    expect(timetable(schedule).slice(-3)).toEqual([
      '17:45 Chicken out',
      '17:45 Turn the oven up to 220°C',
      '18:00 Serve dinner',
    ]);
  });

  test("a dish that can't take the heat is not turned up", () => {
    const schedule = scheduleOf([side('Custard', 60, 150)], { turnUp });
    expect([schedule.turnUp, schedule.dishes[0].cookMin]).toEqual([null, 60]);
  });
});

test.each([
  ['2027-03-28T10:00:00+01:00', 'Sat 23:00'],
  ['2027-10-31T10:00:00Z', '01:00'],
])('600 minutes before %s is %s, as the clocks change', (servingAt, start) => {
  const schedule = scheduleOf([side('Brisket', 600, 120)], { servingAt });
  expect(wordingFor(schedule, METRIC).time(schedule.dishes[0].startAt)).toBe(
    start,
  );
});

test('standing meat out of the fridge never holds dinner up', () => {
  const schedule = scheduleOf(['chicken']);
  expect(timetable(schedule)[0]).toBe(
    '15:55 Take the chicken out of the fridge',
  );
  expect(startsInThePast(schedule, at('16:10:40'))).toBe(false);
  expect(startsInThePast(schedule, at('16:11'))).toBe(true);
  expect(hhmm(earliestServingAt(schedule, at('17:02')))).toBe('18:55');
});

test('an own step that a shorter time would leave until after dinner comes halfway', () => {
  const ownSteps = [
    { id: 'a', text: 'Turn them', from: 'start', offsetMin: 25 },
  ];
  expect(
    timetable(scheduleOf([side('Potatoes', 20, 200, { ownSteps })])),
  ).toContain('17:50 Turn them');
});
