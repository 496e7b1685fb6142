import { CHICKEN, METRIC, scheduleOf, side } from '../../test/kitchen';
import { describeStep } from './describeStep';
import { wordingFor } from './wording';

function textOf(kind, dish, display = {}) {
  const schedule = scheduleOf([dish]);
  const { title, body } = describeStep(
    schedule.steps.find(step => step.kind === kind),
    wordingFor(schedule, { ...METRIC, ...display }),
  );
  return `${title} / ${body}`;
}

test.each([
  [CHICKEN, {}, 'Chicken in / 190°C for 80 min. Out at 17:45.'],
  [
    CHICKEN,
    { tempUnit: 'F', uses24Hour: false },
    'Chicken in / 375°F for 80 min. Out at 5:45pm.',
  ],
  [
    CHICKEN,
    { showGasMark: true },
    'Chicken in / 190°C (gas 5) for 80 min. Out at 17:45.',
  ],
  [
    { ...CHICKEN, appliance: 'air_fryer' },
    { showGasMark: true },
    'Chicken in / Air fryer, 170°C for 65 min. Out at 17:45.',
  ],
  [
    { ...CHICKEN, foilOffBeforeEndMin: 20 },
    {},
    'Chicken in / 190°C for 80 min. Cover with foil. Out at 17:45.',
  ],
])('a start step makes sense alone (%#)', (dish, display, text) => {
  expect(textOf('start_cook', dish, display)).toBe(text);
});

test.each([
  ['chicken', null, '75°C', '165°F'],
  ['gammon', null, '75°C', 'at least 145°F'],
  ['beef', 'rare', '60°C', 'at least 145°F'],
  ['beef', 'medium', '70°C', '160°F'],
  ['lamb', 'well', '80°C', '170°F'],
])(
  'taking out %s (%s) gives its core temperature',
  (meatType, doneness, celsius, fahrenheit) => {
    const joint = { ...CHICKEN, meatType, doneness };
    expect(textOf('remove_rest', joint)).toContain(
      `Check for ${celsius} in the middle`,
    );
    expect(textOf('remove_rest', joint, { tempUnit: 'F' })).toContain(
      `Check for ${fahrenheit} in the middle`,
    );
  },
);

test('145°F always comes with a rest', () => {
  expect(
    textOf(
      'remove_rest',
      { ...CHICKEN, meatType: 'pork', restMin: 0 },
      { tempUnit: 'F' },
    ),
  ).toContain('rest for 3 min');
});

test('a dish that waits is kept warm', () => {
  expect(
    textOf('remove_rest', side('Stuffing', 25, 190, { waitMin: 20 })),
  ).toBe('Stuffing out / Take out and keep warm.');
});

test.each([
  ['Roast potatoes', 'Baste the roast potatoes'],
  ['Norfolk goose', 'Baste the Norfolk goose'],
  ["Mum's ham", "Baste Mum's ham"],
])('%s keeps only the capitals that it needs', (name, title) => {
  expect(textOf('baste', side(name, 60, 190, { basteEveryMin: 30 }))).toContain(
    `${title} /`,
  );
});

test.each([
  [
    'roastPotatoes',
    'Parboil the potatoes / For the roast potatoes. In at 17:10.',
  ],
  ['parsnips', 'Turn the parsnips / Out at 18:00.'],
])(
  'an own step of %s names its dish once, and says what is next',
  (dish, text) => {
    expect(textOf('custom', dish)).toBe(text);
  },
);
