import { CHICKEN, mealOf } from '../kitchen';
import { expect, test } from './app';
import { cookToTheEnd, ON_A_DESK } from './panel';

async function startChicken(app, time) {
  await app.openPlan(mealOf([{ ...CHICKEN, basteEveryMin: 40 }]));
  await app.moveTo(time);
  await app.tap('Start cooking');
}

test('check 7: +10 moves every pending step and leaves done steps', async ({
  app,
}) => {
  await startChicken(app, '16:10');
  await app.tap('Done', '+10');
  await app.sees('Dinner at 18:10');
  await app.tap('All steps');
  for (const step of [
    /^16:10 Preheat.*Done$/,
    /^16:35 Chicken in/,
    /^17:15 Baste/,
    /^17:55 Chicken out/,
    /^18:10 Serve/,
  ]) {
    await expect(app.control(step)).toBeVisible();
  }
});

test('a late start is asked about, then prompted for, and an early removal is questioned', async ({
  app,
}) => {
  await startChicken(app, '16:12');
  await app.sees('The first step has passed', 'Serve at 18:05');
  await app.tap("I've already started", 'Done');

  await app.moveTo('16:35');
  await app.sees('Shift the schedule by 10 min?');
  await app.tap('No', 'Done', 'Just now');
  await app.sees('Dinner at 18:10', 'so that the chicken gets its full time');

  await app.moveTo('16:35:10');
  await app.tap('Skip', 'Done');
  await app.sees('The chicken still needs 80 min.');
  await app.tap('Not yet', 'Undo Skip');
  expect(await app.alerts()).toEqual([
    '17:15 Baste the chicken',
    '17:55 Chicken out',
    '18:10 Serve dinner',
  ]);
});

test('the screen stays awake through the timeline, and leaving asks first', async ({
  app,
  page,
}) => {
  const isAwake = () =>
    page.evaluate(() => window.standIns.screen.state.isAwake);
  await startChicken(app, '16:00');
  await app.tap(
    'Timeline',
    'Back to cooking',
    'Plan',
    'Back to cooking',
    'Stop cooking',
    'Keep cooking',
  );
  expect([await isAwake(), (await app.alerts()).length]).toEqual([true, 5]);

  await app.tap('Stop cooking', 'Leave');
  await app.sees('Left cooking, so alerts are off.', 'Resume', 'Start over');
  expect([await isAwake(), await app.alerts()]).toEqual([false, []]);
});

test('a step that falls due is announced to a screen reader', async ({
  app,
  page,
}) => {
  await startChicken(app, '16:00');
  await app.tap('Turn voice off');
  await app.moveTo('16:10');
  await expect(page.locator('[aria-live=assertive]')).toContainText(
    'Preheat the oven to 190 degrees.',
  );
});

test.describe('with the panel', () => {
  test.use(ON_A_DESK);

  test('check 8: an alert arrives on time in the background', async ({
    app,
    page,
  }) => {
    await startChicken(app, '16:09');
    await app.tap('Timeline');
    await page.getByLabel('App in background').check();
    expect(await app.alerts('fired')).toEqual([]);
    await app.tap('1 min');
    await expect(page.getByLabel('Fired alerts')).toContainText(
      '16:10 Preheat the oven to 190°C',
    );
    await expect(page.getByLabel('Spoken lines')).toHaveText(
      'Spoken lines (0)',
    );

    await app.tap('Tap on the alert');
    await expect(page.getByRole('timer')).toHaveText('Now');
  });

  test('check 9: with notifications refused, the alerts-off banner shows', async ({
    app,
    page,
  }) => {
    await page.getByLabel('Deny notifications').check();
    await startChicken(app, '16:00');
    await app.sees('Alerts are off.');
    await app.tap('Open settings');
    await app.seesNo('Alerts are off.');
  });

  test('with exact alarms denied, alerts are still set and a banner offers the fix', async ({
    app,
    page,
  }) => {
    await page.getByLabel('Deny exact alarms').check();
    await startChicken(app, '16:00');
    await app.sees('Alerts may come late.');
    expect(await app.alerts()).toHaveLength(5);
    await app.tap('Allow alarms');
    await app.seesNo('Alerts may come late.');
  });

  test('a whole cook can be answered from the alerts alone', async ({
    app,
    page,
  }) => {
    await startChicken(app, '16:00');
    await page.getByLabel('App in background').check();
    await app.tap('Jump to next alert', ...Array(5).fill('Answer it and jump'));
    await app.seesFigures('Served 18:00');
  });

  test('a Christmas dinner cooks from preheat to serve, with a reload in the middle', async ({
    app,
    page,
  }) => {
    await app.tap('Start from template', /^Christmas Dinner/, 'Start cooking');
    const planned = await app.alerts();
    await cookToTheEnd(app, {
      'Foil off the turkey': async () => {
        await page.reload();
        await app.sees('Dinner at 14:00', 'In the oven', '40 min left');
      },
    });
    await app.seesFigures('Served 14:00', 'Dishes 8');
    expect(await app.alerts('fired')).toEqual(planned);
    await app.tap('Back to your plans');
    await app.sees('Cooked');
  });
});
