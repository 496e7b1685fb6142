import { at, hhmm, scheduleOf, titleOf } from '../../test/kitchen';
import { MINUTE } from '../time';
import { barsOf, stepNear } from './segments';

const schedule = scheduleOf(['chicken']);
const [bar] = barsOf(schedule);

test("a joint's bar runs from the fridge to the table", () => {
  expect(
    bar.segments.map(
      ({ kind, from, to }) => `${kind} ${hhmm(from)}–${hhmm(to)}`,
    ),
  ).toEqual([
    'prepare 15:55–16:10',
    'preheat 16:10–16:25',
    'cook 16:25–17:45',
    'rest 17:45–18:00',
  ]);
});

test.each([
  ['16:15', 'Preheat the oven to 190°C'],
  ['16:40', 'Chicken in'],
  ['16:57', 'Baste the chicken'],
  ['17:48', 'Chicken out'],
  ['12:00', 'Chicken in'],
])('a tap at %s means "%s"', (time, title) => {
  expect(titleOf(stepNear(bar, at(time), 3 * MINUTE), schedule)).toBe(title);
});
