import { backupOf, CHICKEN, hhmm, mealOf } from '../../test/kitchen';
import { cooking } from '../../test/phone';
import { range } from '../collections';
import { buildSchedule } from '../schedule/buildSchedule';
import { checkBackupSize, readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

const STAMP = '2027-01-05T12:00:00Z';

/** A file with only the fields that every backup must have. */
const plainFile = () => ({
  schemaVersion: 1,
  exportedAt: '2027-01-10T09:00:00Z',
  plans: [
    {
      id: 'p',
      name: 'Roast',
      occasion: 'other',
      servingAt: '2027-01-10T19:00:00+01:00',
      lateOffsetMin: 0,
      status: 'cooking',
      dishIds: ['d'],
      createdAt: STAMP,
      updatedAt: STAMP,
      deviceUpdatedBy: 'phone',
    },
  ],
  dishes: [
    {
      ...CHICKEN,
      id: 'd',
      planId: 'p',
      name: 'Poulet rôti',
      doneness: null,
      manualCookMin: null,
      appliance: 'conventional',
      foilOffBeforeEndMin: null,
      basteEveryMin: 30,
      order: 0,
    },
  ],
  steps: [],
  shoppingItems: [
    { id: 'i', planId: 'p', text: 'Foil', quantity: '1', checked: true },
  ],
  settings: {
    voiceOn: true,
    voiceRate: 1,
    defaultAppliance: 'fan',
    tempUnit: 'C',
    weightUnit: 'kg',
    syncOn: true,
  },
  ruleOverrides: [],
});

function changed(change) {
  const file = plainFile();
  change(file);
  return JSON.stringify(file);
}

test('a backup comes back exactly, progress and all', async () => {
  const phone = await cooking([
    'chicken',
    { name: 'Crème brûlée 🍮', manualCookMin: 40 },
  ]);
  await phone.done('16:32', 'Chicken in');
  const backup = backupOf(phone.meals);
  const text = writeBackup(backup, false);
  expect(readBackup(text)).toEqual(backup);
  expect(text).toMatch(/^[ -~]+$/);
});

test('the file lists every step at its time', () => {
  const { steps } = JSON.parse(
    writeBackup(backupOf([mealOf([CHICKEN])]), false),
  );
  expect(steps.map(step => `${step.at.slice(11, 16)} ${step.kind}`)).toEqual([
    '16:10 preheat',
    '16:25 start_cook',
    '17:45 remove_rest',
    '18:00 serve',
  ]);
});

test('added fields take their defaults', () => {
  const { meals, settings } = readBackup(JSON.stringify(plainFile()));
  expect(meals[0].plan).toMatchObject({
    guests: 4,
    ovens: [4],
    turnUp: null,
    remind: false,
  });
  expect(meals[0].dishes[0]).toMatchObject({
    extraMin: 0,
    waitMin: 0,
    ownSteps: [],
    oven: 0,
    updatedAt: STAMP,
  });
  expect(settings).toMatchObject({ ovens: [4], showGasMark: false });
  expect(settings).not.toHaveProperty('syncOn');
});

test('steps with other ids are matched by dish, kind and time', () => {
  const step = (kind, time, state) => ({
    id: `${kind} ${time}`,
    dishId: 'd',
    kind,
    at: `2027-01-10T${time}:00Z`,
    tempC: null,
    state,
    notificationId: null,
  });
  const steps = [
    step('preheat', '16:10', 'done'),
    step('start_cook', '16:25', 'done'),
    step('baste', '16:55', 'due'),
    step('baste', '17:25', 'skipped'),
  ];
  const [meal] = readBackup(changed(file => (file.steps = steps))).meals;
  expect(
    buildSchedule(meal, []).steps.map(
      ({ at, state }) => `${hhmm(at)} ${state}`,
    ),
  ).toEqual([
    '16:10 done',
    '16:25 done',
    '16:55 pending',
    '17:25 skipped',
    '17:45 pending',
    '18:00 pending',
  ]);
});

test.each([
  ['a byte order mark', `\uFEFF${JSON.stringify(plainFile())}`],
  ['CRLF', JSON.stringify(plainFile(), null, '\t').replace(/\n/g, '\r\n')],
  [
    'key order',
    JSON.stringify(Object.fromEntries(Object.entries(plainFile()).reverse())),
  ],
  [
    'a date as other programs write it',
    changed(file => (file.plans[0].servingAt = '2027-01-10 19:00:00+0100')),
  ],
  [
    'odd spacing in a name',
    changed(file => (file.dishes[0].name = 'Poulet\u00a0\trôti\0')),
  ],
  ['an unknown key', changed(file => (file.dishes[0].colour = 'golden'))],
])('%s makes no difference', (_, text) => {
  expect(readBackup(text)).toEqual(readBackup(JSON.stringify(plainFile())));
});

test.each([
  ['', 'It is cut off or empty.'],
  [JSON.stringify(plainFile()).slice(0, 300), 'It is cut off or empty.'],
  ['{"plans": [],}', "It isn't valid JSON"],
  [
    Buffer.from(JSON.stringify(plainFile()), 'latin1').toString(),
    "It isn't UTF-8 text.",
  ],
  ['[1, 2]', "It has no schemaVersion number, so it isn't a Trimmings backup."],
  [
    changed(file => (file.schemaVersion = 2)),
    'A newer Trimmings made it (schemaVersion 2).',
  ],
  [changed(file => delete file.dishes), 'It has no dishes.'],
  [
    changed(file => (file.plans[0].servingAt = '2027-02-31T18:00:00Z')),
    'Plan "Roast" has servingAt "2027-02-31T18:00:00Z". It needs a real date',
  ],
  [
    changed(file => (file.dishes[0].planId = 'q')),
    'Dish "Poulet rôti" belongs to a plan that isn\'t in the file.',
  ],
  [
    changed(file => (file.dishes = [])),
    'Plan "Roast" lists a dish that isn\'t in the file.',
  ],
  [
    changed(file => (file.dishes[0].weightKg = 40)),
    'Dish "Poulet rôti" has weightKg 40. Enter a weight from 0.3 to 12 kg.',
  ],
  [
    changed(file =>
      Object.assign(file.dishes[0], { weightKg: 3, appliance: 'air_fryer' }),
    ),
    'An air fryer takes 2.5 kg at most.',
  ],
  [
    changed(file => (file.dishes[0].appliance = 'aga')),
    'has appliance "aga", which isn\'t allowed there.',
  ],
  [
    changed(file => file.dishes.push(file.dishes[0])),
    'Two dishes have the same id, "d".',
  ],
  [
    changed(file => (file.plans = range(1, 2001).map(() => ({})))),
    'It holds 2001 plans, and the most is 2000.',
  ],
])('a faulty file is refused with its cause (%#)', (text, cause) => {
  expect(() => readBackup(text)).toThrow(cause);
});

test('a file over 50 MB is refused by its size alone', () => {
  expect(() => checkBackupSize(51 * 1024 * 1024)).toThrow('It is over 50 MB');
});
