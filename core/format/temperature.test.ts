import { formatTemp } from './temperature';

test.each([
  [190, '375°F'],
  [195, '390°F'],
  [165, '335°F'],
  [100, '210°F'],
  [250, '500°F'],
  [80, '175°F'],
])('the dial marks %i°C as %s', (tempC, shown) => {
  expect(formatTemp(tempC, { tempUnit: 'F' })).toBe(shown);
});

test.each([
  [190, 'conventional', '190°C (gas 5)'],
  [170, 'conventional', '170°C (gas 3–4)'],
  [195, 'conventional', '195°C (gas 5–6)'],
  [205, 'conventional', '205°C (gas 6–7)'],
  [250, 'conventional', '250°C'],
  [170, 'fan', '170°C'],
])('with gas marks, %i°C in a %s oven is %s', (tempC, appliance, shown) => {
  expect(
    formatTemp(tempC, { tempUnit: 'C', showGasMark: true }, appliance),
  ).toBe(shown);
});
