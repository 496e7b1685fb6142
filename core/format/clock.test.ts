import { at } from '../../test/kitchen';
import { HOUR, nextPickerStep, startOfMinute } from '../time';
import { formatCountdown, formatMinutes, formatTime } from './clock';

test('follows a phone set to 12 hours', () => {
  expect(
    ['00:05', '12:00', '17:45'].map(time => formatTime(at(time), false)),
  ).toEqual(['12:05am', '12:00pm', '5:45pm']);
});

test('the picker opens 17:58 at 18:00', () => {
  expect(nextPickerStep(at('17:58'))).toBe(at('18:00'));
});

test('the minute stays in the second 01:30 when the clocks go back', () => {
  expect(startOfMinute(Date.parse('2027-10-31T01:30:40Z'))).toBe(
    Date.parse('2027-10-31T01:30:00Z'),
  );
});

test('long times read in hours', () => {
  expect([80, 120, 180, 190].map(formatMinutes)).toEqual([
    '80 min',
    '120 min',
    '3 h',
    '3 h 10 min',
  ]);
});

test('a countdown shows as much as matters', () => {
  expect([400, 222000, HOUR + 5000, 100 * HOUR].map(formatCountdown)).toEqual([
    '0:01',
    '3:42',
    '1h 00',
    '4 d',
  ]);
});
