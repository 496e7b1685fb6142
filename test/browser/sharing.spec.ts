import { CHICKEN, mealOf } from '../kitchen';
import { App, expect, test } from './app';

async function backUp(app) {
  const { text } = await app.download(/^Backup/);
  const { exportedAt, ...contents } = JSON.parse(text);
  return { text, contents };
}

test('check 11: a backup brings deleted plans back exactly, here and on another device', async ({
  app,
  browser,
}) => {
  await app.tap('Start from template', /^Easter Lunch/, 'Shopping list');
  await app.control(/^Lamb/, 'checkbox').tap();
  await app.tap(
    'Back',
    'Back',
    'Start from template',
    /^Thanksgiving/,
    'Back',
    'Settings',
  );
  await app.choose('°F');
  const original = await backUp(app);

  await app.tap(
    'Back',
    'More for Easter Lunch',
    'Delete',
    'Delete',
    'More for Thanksgiving',
    'Delete',
    'Delete',
  );
  await app.sees('No plans yet');

  const otherDevice = await new App(await browser.newPage()).open();
  for (const device of [app, otherDevice]) {
    await device.tap('Settings');
    await device.pickBackup(original.text);
    await device.seesFigures('Plans 2', 'Dishes 15');
    await device.tap(/^Replace all/);
    expect((await backUp(device)).contents).toEqual(original.contents);
    await device.tap('Back');
    await device.sees('Easter Lunch', 'Thanksgiving');
  }
  await otherDevice.page.close();
});

test('a file that is cut off gets the message and its cause, and changes nothing', async ({
  app,
}) => {
  await app.tap('Start from template', /^Easter Lunch/, 'Back', 'Settings');
  const original = await backUp(app);
  await app.pickBackup(original.text.slice(0, 2000));
  await app.sees("This backup file can't be read", 'It is cut off');
  await app.tap('OK');
  expect((await backUp(app)).contents).toEqual(original.contents);
});

test('check 12: the CSV has a header and one row for each dish', async ({
  app,
}) => {
  await app.openPlan(
    mealOf([
      CHICKEN,
      { name: 'Crème brûlée', manualCookMin: 10, appliance: 'hob' },
    ]),
  );
  await app.tap('Export');
  const { name, text } = await app.download(/^Menu as CSV/);
  expect(name).toBe('Sunday dinner.csv');
  expect(text.trim().split('\r\n')).toEqual([
    'dish,category,appliance,temp,weight_kg,start,end',
    'Chicken,meat,conventional,190°C,1.5,2027-01-10 16:25,2027-01-10 17:45',
    'Crème brûlée,other,hob,,,2027-01-10 17:50,2027-01-10 18:00',
  ]);
});
