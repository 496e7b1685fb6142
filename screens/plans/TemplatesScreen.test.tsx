import { renderApp, sees, tap } from '../../test/renderApp';

test('lists the four templates with their dishes, and opens a copy', async () => {
  await renderApp();
  await tap('Start from template');
  sees(
    'Christmas Dinner',
    'Sunday Roast',
    'Thanksgiving',
    /^Lamb · Dauphinoise · Roast carrots/,
  );
  await tap('Easter Lunch');
  sees('Serve · Sun 28 Mar', 'Lamb, 2.25 kg', 'Your oven is sorted.');
});
