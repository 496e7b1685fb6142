/**
 * @jest-environment ./test/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { TEMPLATES } from '../../core/data/templates';
import { menuCsv } from '../../core/exports/menuCsv';
import { formatDayAndTime } from '../../core/format/clock';
import { templateMeal } from '../../core/plans/newMeal';
import { buildSchedule } from '../../core/schedule/buildSchedule';
import { KITCHEN } from '../kitchen';

test('17:00 on 25 November stays on the 25th, though it is the 26th in UTC', () => {
  const schedule = buildSchedule(
    templateMeal(TEMPLATES.thanksgiving, KITCHEN),
    [],
  );
  expect(schedule.meal.plan.servingAt).toBe('2027-11-26T01:00:00.000Z');
  expect(formatDayAndTime(schedule.serveAt, false)).toBe('Thu 25 Nov, 5:00pm');
  expect(menuCsv(schedule, 'F')).toContain(
    'Gravy,sauce,hob,,,2027-11-25 16:50,2027-11-25 17:00',
  );
});
