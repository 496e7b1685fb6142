import { CHICKEN, mealOf, side } from '../../test/kitchen';
import { renderApp, renderPlan, sees, tap, type } from '../../test/renderApp';

test('a new plan needs a name of up to 60 characters', async () => {
  const phone = await renderApp();
  await tap('New plan');
  for (const [name, message] of [
    [' ', 'Enter a name.'],
    ['x'.repeat(61), 'Keep it to 60 characters.'],
  ]) {
    type('Name', name);
    await tap('Create plan');
    sees(message);
  }
  type('Name', ' Boxing Day ');
  await tap('Other', 'Christmas', 'Create plan');
  expect(phone.meals).toMatchObject([
    { plan: { name: 'Boxing Day', occasion: 'christmas' } },
  ]);
});

test("a draft can't be saved with a serving time that has passed", async () => {
  await renderPlan(mealOf([CHICKEN], { servingAt: '2027-01-03T18:00:00Z' }));
  await tap('Edit plan details', 'Save plan');
  sees('That time has passed. Pick a serving time in the future.');
});

test('more guests can keep the joint as it is', async () => {
  await renderPlan(mealOf([CHICKEN]));
  await tap(
    'Edit plan details',
    'Guests: more',
    'Save plan',
    'Keep the weight',
  );
  sees(/5 guests/, 'Chicken, 1.5 kg');
});

test('giving up the second oven moves its dishes to the main one', async () => {
  await renderPlan(
    mealOf([CHICKEN, side('Pie', 30, 190, { oven: 1, appliance: 'fan' })], {
      ovens: [4, 2],
    }),
  );
  sees('Second oven, fan · 170°C · 30 min');
  await tap('Edit plan details', 'One oven', 'Save plan');
  sees('Oven · 190°C · 30 min');
});
