import fc from 'fast-check';
import { at, CHICKEN, mealOf, timetable } from '../../test/kitchen';
import { cooking } from '../../test/phone';
import { agenda, openSteps } from '../cooking/agenda';
import { needsLonger } from '../cooking/needsLonger';
import { markDone } from '../cooking/stepActions';
import { JOINTS } from '../data/joints';
import { OVEN_SIDES } from '../data/ovenSides';
import { ovenProblems } from '../oven/problems';
import { sortOven } from '../oven/sortOven';
import { buildSchedule } from './buildSchedule';

const dialSteps = ({ schedule }) =>
  timetable(
    schedule,
    openSteps(schedule).filter(step => step.kind === 'preheat'),
  );

test('sorting a clash halfway through turns the oven back up for the chicken', async () => {
  const phone = await cooking([CHICKEN, 'dauphinoise']);
  await phone.done('16:25', 'Chicken in');
  expect(phone.centre.scheduled[0].text.body).toContain(
    'wrong temperature for the chicken',
  );
  await phone.done('16:30', 'Preheat the oven to 160°C');
  await phone.edit(meal => sortOven(meal, [], at('16:30')).meal);
  expect(dialSteps(phone)).toEqual(['16:30 Turn the oven up to 190°C']);
  await phone.done('16:31', 'Turn the oven up to 190°C');
  expect(dialSteps(phone)).toEqual([]);
});

test('beef that needs longer after the turn-up gets its own temperature back', async () => {
  const phone = await cooking(
    sortOven(mealOf(['beef', 'roastPotatoes', 'yorkshires']), [], null).meal,
  );
  await phone.done('16:35', 'Beef in');
  await phone.done('17:35', 'Turn the oven up to 220°C');
  await phone.edit(meal =>
    needsLonger(meal, phone.step('Beef out'), 15, at('17:35')),
  );
  expect(dialSteps(phone)).toEqual([
    '17:35 Turn the oven down to 180°C',
    '17:50 Turn the oven up to 220°C',
  ]);
});

test('whenever a menu is sorted, each dish still goes in at the temperature last set', () => {
  const cooks = fc.record({
    meat: fc.constantFrom(...Object.keys(JOINTS)),
    sides: fc.subarray(Object.keys(OVEN_SIDES), { minLength: 1, maxLength: 4 }),
    callsBeforeSorting: fc.nat(10),
  });
  const property = fc.property(cooks, ({ meat, sides, callsBeforeSorting }) => {
    let schedule = buildSchedule(
      mealOf([meat, ...sides], { status: 'cooking' }),
      [],
    );
    let [now, dialC, isSorted] = [at('09:00'), null, false];

    for (
      let answered = 0;
      schedule.meal.plan.status === 'cooking';
      answered++
    ) {
      if (answered === callsBeforeSorting) {
        schedule = sortOven(schedule.meal, [], now).schedule;
        isSorted = ovenProblems(schedule).length === 0;
      }
      const [call] = agenda(schedule, now);
      for (const { kind, tempC } of call.steps) {
        dialC = kind === 'preheat' ? tempC : dialC;
        expect(isSorted && kind === 'start_cook' ? tempC : dialC).toBe(dialC);
      }
      now = Math.max(now, call.at);
      schedule = buildSchedule(
        markDone(schedule, call.steps, now, 'just_now'),
        [],
      );
      expect(answered).toBeLessThan(60);
    }
  });
  fc.assert(property, { seed: 2027, numRuns: Number(process.env.MENUS ?? 60) });
});
