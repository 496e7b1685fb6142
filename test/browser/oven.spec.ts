import { mealOf } from '../kitchen';
import { expect, test } from './app';
import { cookToTheEnd, ON_A_DESK } from './panel';

test.use(ON_A_DESK);

const SUNDAY = mealOf(['beef', 'roastPotatoes', 'yorkshires']);

test('Undo and Reset each restore the clashing plan exactly', async ({
  app,
  page,
}) => {
  await app.openPlan(SUNDAY);
  await app.sees('Oven clash, 17:10–18:00.');
  const shown = () => page.locator('main').innerText();
  const original = await shown();

  await app.tap('Sort out my oven');
  await app.sees('Roast potatoes go in 5 min earlier, at 180°C.');
  await app.seesFigures('First step (was 16:10) 16:05');
  await app.tap('Apply');
  await app.seesNo('Oven clash');
  await app.tap('Undo');
  expect(await shown()).toBe(original);

  await app.tap('Sort out my oven', 'Apply');
  await app.toggle(/^Remind me/);
  await app.toggle(/^Remind me/);
  await app.tap('Reset', 'Dismiss');
  expect(await shown()).toBe(original);
});

test('a sorted roast waits five minutes in all, and cooks through a +10', async ({
  app,
}) => {
  await app.openPlan(SUNDAY);
  await app.tap('Sort out my oven', 'Apply');
  await app.sees('Rests 5 min longer', '180°C, then 220°C');
  await app.seesNo('Kept warm');

  await app.tap('Start cooking');
  await cookToTheEnd(app, {
    'Parboil the potatoes': () => app.tap('+10'),
    'Check the beef': () => app.sees('It has had its 60 min.'),
    'Turn the oven up to 220°C': () =>
      app.sees(/^Leave the roast potatoes in\.$/),
  });
  await app.seesFigures('Served 18:10');
});

test('an edit that breaks a sorted plan brings the warning back', async ({
  app,
}) => {
  await app.tap('Start from template', /^Christmas Dinner/);
  for (const dish of [/^Yorkshire puddings/, /^Roast carrots/]) {
    await app.tap('Add dish', dish, 'Save dish');
  }
  await app.sees('Oven clash', 'Too many trays');

  await app.tap('Sort out my oven');
  await app.sees(
    "It fits, but it's a squeeze.",
    /It would help most to move .* to the air fryer/,
  );
  await app.tap('Use the air fryer', 'Apply');
  await app.sees('Your oven is sorted.', 'Air fryer ·');
});
