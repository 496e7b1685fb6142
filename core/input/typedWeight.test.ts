import { range } from '../collections';
import { readWeight, showWeight } from './typedWeight';

const kg = (typed, appliance = 'fan') =>
  readWeight({ unit: 'kg', kg: typed }, appliance);
const lb = (pounds, ounces, appliance = 'fan') =>
  readWeight({ unit: 'lb', lb: pounds, oz: ounces }, appliance);

test.each([
  '1.5',
  '1,5',
  ' 1.50 ',
  '1.5 kg',
  '1,5KG',
  '1.5\u00a0kilos',
  '１．５',
  '1500 g',
  '1,500',
])('"%s" is 1.5 kg', typed => {
  expect(kg(typed)).toEqual({ weightKg: 1.5 });
});

test.each([
  ['1500', 'Enter the weight in kilograms: 1500 g is 1.5.'],
  ['', 'Enter the weight in kilograms, such as 1.5.'],
  ['1.5.2', 'Enter the weight in kilograms, such as 1.5.'],
  ['3 lb', 'Enter the weight in kilograms, such as 1.5.'],
  ['-2', 'Enter the weight in kilograms, such as 1.5.'],
  ['0.29', 'Enter a weight from 0.3 to 12 kg.'],
  ['12.01', 'Enter a weight from 0.3 to 12 kg.'],
])('"%s" gets a message', (typed, error) => {
  expect(kg(typed)).toEqual({ error });
});

test("the air fryer's limit is given in the cook's unit", () => {
  expect(kg('2.5', 'air_fryer')).toEqual({ weightKg: 2.5 });
  expect(kg('3', 'air_fryer').error).toContain('2.5 kg at most');
  expect(lb('6', '', 'air_fryer').error).toContain('5 lb 8 oz at most');
});

test('every weight in pounds and ounces reads back as itself', () => {
  const typed = range(11, 423).map(ounces => ({
    unit: 'lb',
    lb: String(Math.floor(ounces / 16)),
    oz: String(ounces % 16),
  }));
  expect(
    typed.map(weight => showWeight(readWeight(weight, 'fan').weightKg, 'lb')),
  ).toEqual(typed);
});

test('decimal pounds work alone, and are questioned beside ounces', () => {
  expect(lb('16.25', '0')).toEqual(lb('16', '4'));
  expect(lb('16.25', '5').error).toBe(
    'Enter whole pounds, or clear the ounces to use 16.25 lb.',
  );
  expect(lb('3', '20').error).toBe('Enter 0 to 15 ounces: 16 make a pound.');
});
