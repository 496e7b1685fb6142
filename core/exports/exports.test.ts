import Papa from 'papaparse';
import { CHICKEN, mealOf, METRIC, scheduleOf, side } from '../../test/kitchen';
import { wordingFor } from '../schedule/wording';
import { fileName } from './fileName';
import { menuCsv } from './menuCsv';
import { scheduleText, shoppingText } from './texts';

test("the menu has a row a dish, with temperatures in the cook's unit", () => {
  expect(menuCsv(scheduleOf([CHICKEN, 'gravy']), 'F').split('\r\n')).toEqual([
    '\uFEFFdish,category,appliance,temp,weight_kg,start,end',
    'Chicken,meat,conventional,375°F,1.5,2027-01-10 16:25,2027-01-10 17:45',
    'Gravy,sauce,hob,,,2027-01-10 17:50,2027-01-10 18:00',
    '',
  ]);
});

test.each([
  ['Mum\'s "best", gravy', 'Mum\'s "best", gravy'],
  ['Crème brûlée', 'Crème brûlée'],
  ...['=1+1', '+1', '-1', '@A1', '=1\n+1'].map(name => [name, `'${name}`]),
])('a dish named %j stays text in a spreadsheet', (name, cell) => {
  expect(
    Papa.parse(menuCsv(scheduleOf([side(name, 10, 200)]), 'C'), {
      newline: '\r\n',
    }).data[1][0],
  ).toBe(cell);
});

test('the schedule can be cooked from', () => {
  expect(
    scheduleText(
      wordingFor(scheduleOf([{ ...CHICKEN, frozen: true }]), METRIC),
    ).split('\n\n'),
  ).toEqual([
    'Sunday dinner\nServing Sun 10 Jan, 18:00, for 4 guests',
    'Chicken, 1.5 kg: Oven · 190°C · 80 min',
    'Move the chicken to the fridge by Sat 9 Jan, 19:25. It needs 21 hours to thaw.',
    '16:10\n• Preheat the oven to 190°C. For the chicken at 16:25.',
    '16:25\n• Chicken in. 190°C for 80 min. Out at 17:45.',
    '17:45\n• Chicken out. Check for 75°C in the middle, then cover and rest for 15 min.',
    '18:00\n• Serve dinner. Sunday dinner is ready.',
  ]);
});

test('the shopping list goes by aisle', () => {
  expect(shoppingText(mealOf([CHICKEN, 'peas']), 'kg').split('\n\n')).toEqual([
    'Shopping for Sunday dinner (4 guests)',
    'Meat\n☐ Chicken: 1.5 kg',
    'Chilled and frozen\n☐ Frozen peas: 350 g',
  ]);
});

test("a plan's name makes a plain file name", () => {
  expect(
    ['25/12: "Noël"?', '../..'].map(name => fileName(name, 'csv')),
  ).toEqual(['25 12 Noël.csv', 'Trimmings.csv']);
});
