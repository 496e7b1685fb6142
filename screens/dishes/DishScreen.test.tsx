import { CHICKEN, mealOf } from '../../test/kitchen';
import { renderPlan, sees, seesNo, tap, type } from '../../test/renderApp';

test("one tap takes British Turkey's advice", async () => {
  await renderPlan(mealOf(['turkey']));
  await tap('Turkey, 3 kg');
  seesNo('A big bird.');
  type('Weight', '4');
  sees('2 h 30 min at 190°C');
  await tap('Add 20 min');
  sees('2 h 50 min at 190°C');
});

test('doneness, temperature and rest show in the times at once', async () => {
  await renderPlan(mealOf(['beef']));
  await tap('Beef, 1 kg', 'Rare', 'Temperature: more');
  type('Rest', '30');
  sees('50 min at 185°C', '16:40', '17:30');
});

test('switching one dish to fan switches the oven, and says so', async () => {
  await renderPlan(mealOf([CHICKEN, 'stuffing']));
  await tap('Chicken, 1.5 kg', 'Fan oven', 'Save dish');
  sees(
    'It is one oven, so this makes it fan for the stuffing too.',
    'Fan oven · 170°C · 25 min',
  );
});

test("a dish's own step joins the schedule, and its words aren't lost unasked", async () => {
  await renderPlan(mealOf([CHICKEN]));
  await tap('Chicken, 1.5 kg', 'Add a step', 'Save step');
  sees('Say what to do.');
  type('What to do', 'Warm the plates');
  await tap(
    'Close',
    'Keep editing',
    'Before serving',
    'Save step',
    'Save dish',
    'Timeline',
    'Show as a list',
  );
  sees('17:50', 'Warm the plates');
});

test('room, range and keeping time are folded away until asked for', async () => {
  const phone = await renderPlan(mealOf(['stuffing']));
  await tap('Stuffing');
  seesNo('Room it takes');
  await tap(
    'Sharing the oven',
    'Room it takes: more',
    'Hottest it can cook at: more',
  );
  type('Keeps warm for', '1 h');
  await tap('Save dish');
  expect(phone.meals[0].dishes[0]).toMatchObject({
    space: 2,
    maxTempC: 205,
    maxWaitMin: 60,
  });
});
