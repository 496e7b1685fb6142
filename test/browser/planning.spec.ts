import { swipe } from '../../dev/touch';
import { CHICKEN, mealOf } from '../kitchen';
import { expect, test } from './app';

async function addChicken(app) {
  await app.tap('New plan');
  await app.sees('Sun 10 Jan, 18:00');
  await app.tap('Create plan', 'Add dish', /^Chicken/);
  await app.type('Weight', '1,5');
}

async function swipeLeft(app, name) {
  const { y } = await app.text(name).boundingBox();
  await swipe(app.page, y + 20, 300, 60);
  // Chromium swallows a tap that lands while a fling is dying down.
  await app.page.waitForTimeout(1500);
}

test('check 1: a fresh install shows the empty state and both buttons', async ({
  app,
}) => {
  await app.sees('No plans yet');
  await expect(app.control('New plan')).toBeVisible();
  await expect(app.control('Start from template')).toBeVisible();
});

test('check 2: a template makes a plan, and editing it leaves the template alone', async ({
  app,
  page,
}) => {
  await app.tap('Start from template', /^Sunday Roast/, /^Beef, 1 kg/);
  await app.type('Weight', '2');
  await app.tap('Save dish', /^Broccoli/, 'Delete dish');
  await app.sees('Beef, 2 kg', '5 dishes');
  await app.tap('Back');
  await page.reload();
  await app.sees('Sunday Roast', 'Sunday roast · 5 dishes');

  await app.tap('Start from template', /^Sunday Roast.*Broccoli/);
  await app.sees('Beef, 1 kg', '6 dishes');
});

test('check 3: a 1.5 kg chicken takes 80 minutes at 190°C', async ({ app }) => {
  await addChicken(app);
  await app.sees('80 min at 190°C', 'Feeds about 4');
  await app.seesFigures(
    'Preheat 16:10',
    'Start 16:25',
    'Remove 17:45',
    'Serve 18:00',
  );
  await app.tap('Save dish');
  await app.sees('Oven · 190°C · 80 min', '16:25');
});

test('check 4: a fan oven shows 170°C and the same start', async ({ app }) => {
  await addChicken(app);
  await app.choose('Fan oven');
  await app.sees('80 min at 170°C');
  await app.seesFigures('Start 16:25');
});

test('check 5: an air fryer takes 65 minutes with no preheat, and refuses 3 kg', async ({
  app,
}) => {
  await addChicken(app);
  await app.choose('Air fryer');
  await app.sees('65 min at 170°C', '64 min, rounded to 65');
  await app.seesNo('Preheat');
  await app.type('Weight', '3');
  await app.tap('Save dish');
  await app.sees('An air fryer takes 2.5 kg at most.', 'Not saved yet.');
});

test('check 10: a clone outlives its original', async ({ app }) => {
  await app.restorePlans(mealOf([CHICKEN, 'gravy'], { name: 'Roast' }));
  await swipeLeft(app, /^Roast$/);
  await app.tap('Clone');
  await app.seesNo(/^Clone$/);
  await swipeLeft(app, /^Roast$/);
  await app.tap('Delete');
  await app.sees('Delete Roast?');
  await app.tap('Delete');
  await app.seesNo(/^Roast$/);
  await app.tap(/^Roast \(copy\)/);
  await app.sees('Chicken, 1.5 kg', 'Gravy');
});

test('backing out of an edit leaves nothing half-made', async ({ app }) => {
  await app.tap('New plan', 'Back');
  await app.sees('No plans yet');
  await addChicken(app);
  await app.tap('Back', 'Keep editing');
  await expect(app.control('Weight', 'textbox')).toHaveValue('1,5');
  await app.tap('Back', 'Discard', 'Back');
  await app.sees("What's cooking?");
});

test('the picker opens 17:58 at 18:00, moves in fives and refuses the past', async ({
  app,
  page,
}) => {
  await app.openPlan(mealOf([CHICKEN], { servingAt: '2027-01-10T17:58:00Z' }));
  await app.tap(/^First step/);
  await expect(page.getByLabel('Hour')).toHaveValue('18');
  await expect(page.getByLabel('Minute').locator('option')).toHaveCount(12);

  await page.getByLabel('Hour').selectOption('8');
  await app.tap('Set time');
  await app.sees('That time has passed.');
  await app.tap('As soon as possible: 10:50');
  await expect(app.control(/^First step/)).toHaveText(/09:00.*10:50/);
});

test("a packet's air-fryer figures read back as they were typed", async ({
  app,
}) => {
  await app.tap('New plan', 'Create plan', 'Add dish');
  await app.type('Search dishes', 'hash browns');
  await app.tap(/^A dish of your own/);
  await app.choose('Air fryer');
  await app.type('Cooking time', '18');
  await app.tap('Save dish');
  await app.sees('Hash browns', 'Air fryer · 180°C · 18 min');
});
