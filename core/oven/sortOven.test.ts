import fc from 'fast-check';
import {
  at,
  CHICKEN,
  hhmm,
  mealOf,
  METRIC,
  timetable,
} from '../../test/kitchen';
import { cooking } from '../../test/phone';
import { JOINTS } from '../data/joints';
import { OVEN_SIDES } from '../data/ovenSides';
import { buildSchedule } from '../schedule/buildSchedule';
import { wordingFor } from '../schedule/wording';
import { MINUTE } from '../time';
import {
  describeChanges,
  describeLongWaits,
  describeNoFit,
  describeTooSmall,
} from './describeProposal';
import { ovenProblems, ovenTrouble } from './problems';
import { findRemedy, moveToAirFryer } from './remedy';
import { resetOven, sortOven } from './sortOven';

const SUNDAY = mealOf(['beef', 'roastPotatoes', 'yorkshires']);
const FEAST = [
  'turkey',
  'roastPotatoes',
  'yorkshires',
  'parsnips',
  'stuffing',
  'pigsInBlankets',
  'roastCarrots',
];

const sortedSchedule = meal => sortOven(meal, [], null).schedule;

function remedyFor(meal) {
  const search = findRemedy(buildSchedule(meal, []), [], null);
  let result = search.next();
  while (!result.done) {
    result = search.next();
  }
  return result.value;
}

test('the beef comes out, the oven goes up and the potatoes stay in', () => {
  const schedule = sortedSchedule(SUNDAY);
  expect(
    timetable(
      schedule,
      schedule.steps.filter(step => !['custom', 'baste'].includes(step.kind)),
    ),
  ).toEqual([
    '16:20 Preheat the oven to 180°C',
    '16:35 Beef in',
    '17:05 Roast potatoes in',
    '17:35 Beef out',
    '17:35 Turn the oven up to 220°C',
    '17:40 Yorkshire puddings in',
    '18:00 Serve dinner',
  ]);
  expect(
    describeChanges(
      buildSchedule(SUNDAY, []),
      wordingFor(schedule, METRIC),
    ).map(change => change.text),
  ).toEqual([
    'Beef goes in 5 min earlier, and rests 5 min longer.',
    'Roast potatoes go in 5 min earlier, at 180°C.',
    'Turn the oven up to 220°C. Take out the beef first. Leave the roast potatoes in.',
  ]);
});

test('Reset puts back everything that sorting set', () => {
  expect(resetOven(sortOven(SUNDAY, [], null).meal)).toEqual(SUNDAY);
});

test("following a sorted plan's steps puts every dish in at its temperature", () => {
  const menus = fc.record({
    meats: fc.subarray(Object.keys(JOINTS), { maxLength: 2 }),
    sides: fc.subarray(Object.keys(OVEN_SIDES), { maxLength: 6 }),
    ovens: fc.constantFrom([4], [6], [4, 2], [3, 3]),
    appliance: fc.constantFrom('conventional', 'fan'),
  });
  const property = fc.property(menus, ({ meats, sides, ovens, appliance }) => {
    const meal = mealOf([...meats, ...sides], { ovens });
    const schedule = sortedSchedule({
      ...meal,
      dishes: meal.dishes.map(dish => ({ ...dish, appliance })),
    });
    expect(ovenTrouble(schedule)).toEqual([]);

    for (const {
      oven,
      tempC,
      startAt,
      endAt,
      ridesTurnUp,
    } of schedule.dishes) {
      const changes = schedule.steps.filter(
        step => step.ovenChange?.neededBy.oven === oven && step.at < endAt,
      );
      const settled = changes.filter(step => step.at <= startAt - 5 * MINUTE);
      expect(settled.at(-1).tempC).toBe(tempC);
      expect(changes.length - settled.length).toBe(ridesTurnUp ? 1 : 0);
    }
  });
  fc.assert(property, { seed: 2027, numRuns: Number(process.env.MENUS ?? 60) });
});

test('while cooking, a dish that is in stays put and nothing else starts in the past', async () => {
  const phone = await cooking(SUNDAY);
  await phone.done('16:40', 'Beef in');
  await phone.moveTo('17:20');
  await phone.edit(meal => sortOven(meal, [], at('17:20')).meal);

  const [beef, ...sides] = phone.schedule.dishes;
  expect([hhmm(beef.startAt), hhmm(beef.endAt), beef.tempC]).toEqual([
    '16:40',
    '17:40',
    180,
  ]);
  expect(Math.min(...sides.map(timed => timed.startAt))).toBeGreaterThanOrEqual(
    at('17:20'),
  );
  expect(ovenProblems(phone.schedule)).toEqual([]);
});

test('a dish that waits too long is named, with the change that helps most', () => {
  const meal = mealOf(FEAST);
  expect(describeLongWaits(sortedSchedule(meal))[0]).toMatch(
    /waits? \d+ min.*keeps? for \d+ min/,
  );

  const remedy = remedyFor(meal);
  const costWithout = dish =>
    sortOven(moveToAirFryer(meal, dish.id), [], null).cost;
  expect(remedy.fitsAirFryer).toBe(true);
  expect(costWithout(remedy.dish)).toBe(
    Math.min(...meal.dishes.slice(1).map(costWithout)),
  );
  expect(remedyFor(moveToAirFryer(meal, remedy.dish.id)).fitsAirFryer).toBe(
    false,
  );
});

test('meat that would be out for over two hours is never fine', () => {
  const meal = mealOf(['turkey', 'goose'], { guests: 8 });
  expect(sortOven(meal, [], null).verdict).toBe('unsafe');
  expect(describeTooSmall(sortedSchedule(meal))).toMatch(
    /would be out for over two hours/,
  );
});

test('a dish that fits no oven is named', () => {
  const meal = mealOf(['turkey', CHICKEN], { ovens: [2] });
  expect(sortOven(meal, [], null)).toBeNull();
  expect(describeNoFit(buildSchedule(meal, []))).toContain(
    'no room for the turkey on 1 shelf',
  );
});

test('once the oven has been turned up, it is too late to sort again', async () => {
  const phone = await cooking(sortOven(SUNDAY, [], null).meal);
  await phone.done('17:35', 'Turn the oven up to 220°C');
  expect(sortOven(phone.schedule.meal, [], at('17:36'))).toBeNull();
});
