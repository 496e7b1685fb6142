import { readMinutes } from './numbers';

test.each([
  '90',
  ' 90 ',
  '90 min',
  '90mins',
  '1h30',
  '1 h 30 min',
  '1.5 hours',
  '1,5 h',
])('"%s" is 90 minutes', typed => {
  expect(readMinutes(typed)).toBe(90);
});

test.each(['', 'soon', '1:30', '1.00', '1,000', '20-25', '1e2', '-5'])(
  '"%s" is not guessed at',
  typed => {
    expect(readMinutes(typed)).toBeNaN();
  },
);
