import { CHICKEN, METRIC, scheduleOf, side } from '../../test/kitchen';
import { wordingFor } from '../schedule/wording';
import { findClashes } from './clashes';
import { describeProblem } from './describeProblem';
import { ovenProblems } from './problems';

function warnings(dishes, plan = {}) {
  const schedule = scheduleOf(dishes, plan);
  return ovenProblems(schedule).map(problem =>
    Object.values(describeProblem(problem, wordingFor(schedule, METRIC))).join(
      ' ',
    ),
  );
}

test('two temperatures at once clash, and the mean is suggested', () => {
  const dishes = [CHICKEN, 'roastPotatoes'];
  expect(findClashes(scheduleOf(dishes))).toMatchObject([
    { suggestedTempC: 195 },
  ]);
  expect(warnings(dishes)).toEqual([
    'Oven clash, 17:10–17:45. The chicken wants 190°C and the roast potatoes 200°C. Try 195°C.',
  ]);
});

test('the odd one out is named against the rest', () => {
  expect(warnings([CHICKEN, 'parsnips', 'yorkshires'], { ovens: [6] })).toEqual(
    [
      'Oven clash, 17:40–18:00. The Yorkshire puddings want 220°C and the rest 190°C. Try 205°C.',
    ],
  );
});

test.each([
  ['touching ends', side('Rolls', 15, 220)],
  ['a rest', side('Rolls', 10, 220)],
  ['the air fryer', side('Chips', 60, 220, { appliance: 'air_fryer' })],
  ['the hob', side('Stock', 60, 220, { appliance: 'hob' })],
  ['another oven', side('Pie', 60, 220, { oven: 1 })],
])("%s doesn't clash", (_, dish) => {
  expect(findClashes(scheduleOf([CHICKEN, dish], { ovens: [4, 2] }))).toEqual(
    [],
  );
});

test('too many trays are flagged', () => {
  expect(warnings([CHICKEN, 'parsnips', 'stuffing', 'pigsInBlankets'])).toEqual(
    [
      'Too many trays, 17:35–17:45. They need 2½ shelves, and the oven has 2 shelves.',
    ],
  );
});

test('an oven needs five minutes to change', () => {
  expect(warnings([CHICKEN, side('Bread', 15, 220)])).toEqual([
    'A tight change at 17:45. The oven has no time to reach 220°C for the bread.',
  ]);
  expect(warnings([CHICKEN, side('Bread', 10, 220)])).toEqual([]);
});
