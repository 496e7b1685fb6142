import { pinch, swipe } from '../../dev/touch';
import { CHICKEN, mealOf } from '../kitchen';
import { expect, test } from './app';

const firstBar = app => app.page.getByTestId('cook').first();

async function tapOn(shape) {
  const { x, y, width, height } = await shape.boundingBox();
  await shape.page().touchscreen.tap(x + width / 2, y + height / 2);
}

test('three taps reach the Christmas timeline, and a heavier turkey moves it', async ({
  app,
}) => {
  await app.tap('Start from template', /^Christmas Dinner/, 'Timeline');
  await app.sees('Turkey, 5 kg', '09:55–13:05');
  await tapOn(firstBar(app));
  await app.type('Weight', '7');
  await app.tap('Save weight');
  await app.sees('Turkey, 7 kg', '09:15–13:05');
});

test('check 6: changing the weight on the timeline updates bars and times', async ({
  app,
}) => {
  await app.openPlan(mealOf([CHICKEN]));
  await app.tap('Timeline');
  const before = await firstBar(app).boundingBox();
  await tapOn(firstBar(app));
  await app.type('Weight', '2');
  await app.seesFigures('Preheat 15:50', 'Start 16:05');
  await app.tap('Save weight');
  await app.sees('Chicken, 2 kg', '16:05–17:45');
  expect((await firstBar(app).boundingBox()).width).toBeGreaterThan(
    before.width,
  );
});

test('a pinch zooms, a drag scrolls, and the buttons do the same', async ({
  app,
  page,
}) => {
  await app.openPlan(mealOf([CHICKEN, 'gravy']));
  await app.tap('Timeline');
  const bar = () => firstBar(app).boundingBox();
  const { y, width } = await bar();

  await pinch(page, y, 50, 290);
  await expect.poll(async () => (await bar()).width).toBeGreaterThan(2 * width);
  const zoomed = await bar();
  await swipe(page, y, 300, 180);
  await expect.poll(async () => (await bar()).x).toBeLessThan(zoomed.x - 80);
  await app.seesNo('Save weight');

  await app.tap('Zoom out', 'Zoom out', 'Zoom out');
  await expect.poll(async () => (await bar()).width).toBeCloseTo(width);
  await app.tap('Zoom in');
  await expect.poll(async () => (await bar()).width / width).toBeCloseTo(2, 1);
});

test('the now line moves, and a step shows its details', async ({
  app,
  page,
}) => {
  await app.openPlan(mealOf([CHICKEN]));
  await app.tap('Timeline');
  await app.moveTo('16:30');
  const { x } = await app.text('Now 16:30').boundingBox();
  await app.moveTo('17:30');
  expect((await app.text('Now 17:30').boundingBox()).x).toBeGreaterThan(
    x + 100,
  );

  await tapOn(page.getByTestId('preheat'));
  await app.sees('Preheat the oven to 190°C', 'For the chicken at 16:25.');
});
