import { mealOf } from '../kitchen';
import { expect, test } from './app';
import { cookToTheEnd, ON_A_DESK } from './panel';

test.use(ON_A_DESK);

test("a weeknight air-fryer chicken, with no request beyond the preview's own files", async ({
  app,
  page,
}) => {
  const requestTypes = new Set();
  page.on('request', request => requestTypes.add(request.resourceType()));

  await app.moveTo('2027-01-12T17:42:00Z');
  await app.tap('New plan', 'Create plan', 'Add dish', /^Chicken/);
  await app.choose('Air fryer');
  await app.tap(
    'Save dish',
    /^First step/,
    'As soon as possible: 19:05',
    'Export',
  );
  expect((await app.download(/^Schedule as text/)).text).toContain(
    '17:45\n• Chicken in. Air fryer, 170°C for 65 min.',
  );
  await app.tap('Start cooking');
  await cookToTheEnd(app, { 'Chicken out': () => app.tap('Needs longer +5') });
  await app.seesFigures('Served 19:10');

  expect([...requestTypes].filter(type => type !== 'font')).toEqual([]);
});

test('Christmas for ten in one fan oven, 25 minutes behind', async ({
  app,
}) => {
  await app.tap('Settings');
  await app.choose('Fan oven');
  await app.tap('Back', 'Start from template', /^Christmas Dinner/);
  await app.sees('10 guests', 'Fan oven · 170°C · 3 h 10 min');
  await app.tap('Start cooking');
  await cookToTheEnd(app, {
    'Parboil the potatoes': async () => {
      await app.tap('Custom');
      await app.type('Minutes behind', '25');
      await app.tap('Shift the schedule');
    },
    'Check the turkey': () =>
      app.sees('At 13:05', 'Check for 75°C in the middle'),
  });
  await app.seesFigures('Served 14:25');
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('Thanksgiving in °F, with a frozen 16 lb 4 oz turkey', async ({
    app,
    page,
  }) => {
    await page.getByLabel('12-hour clock').check();
    await app.tap('Settings');
    await app.choose('°F');
    await app.choose('lb');
    await app.tap('Back', 'Start from template', /^Thanksgiving/, /^Turkey/);
    await app.type('Pounds', '16');
    await app.type('Ounces', '4');
    await app.toggle(/^Frozen/);
    await app.tap('Save dish');
    await app.sees(
      'Serve · Thu 25 Nov',
      '5:00pm',
      'Turkey, 16 lb 4 oz',
      'Oven · 375°F · 4 h',
      'to the fridge by Sun 21 Nov',
    );

    await app.toggle(/^Remind me/);
    await expect(page.getByLabel('Scheduled alerts')).toContainText(
      'Thaw the turkey for Thanksgiving',
    );
    await app.tap('Shopping list');
    await expect(app.control('Sweet potatoes 4 lb', 'checkbox')).toBeVisible();
  });
});

test("Easter lamb, cloned from last year's plan for more guests", async ({
  app,
}) => {
  await app.restorePlans(
    mealOf(['lamb', 'mintSauce'], {
      name: 'Easter',
      occasion: 'easter',
      status: 'finished',
      servingAt: '2026-04-05T12:30:00Z',
    }),
  );
  await app.tap(
    'More for Easter',
    'Clone',
    /^Easter \(copy\)/,
    'Edit plan details',
    'Guests: more',
    'Guests: more',
    'Save plan',
  );
  await app.sees('the lamb from 1.5 kg to 2.25 kg');
  await app.tap('Resize');
  await app.sees('Serve · Sun 28 Mar', '13:30', 'Lamb, 2.25 kg');
});
