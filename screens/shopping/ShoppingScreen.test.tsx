import { CHICKEN, mealOf } from '../../test/kitchen';
import { renderPlan, sees, tap, type } from '../../test/renderApp';

test('items can be added, edited, ticked, removed and shared', async () => {
  const phone = await renderPlan(mealOf([CHICKEN, 'gravy']));
  await tap(
    'Shopping list',
    'Chicken',
    'Edit Plain flour',
    'Remove',
    'Edit Stock',
  );
  type('Quantity', '2 cubes');
  await tap('Save item', 'Add item', 'Save item');
  sees('Say what to buy.');
  type('Item', 'Crackers');
  await tap('Save item', 'Share');

  sees('For 4 guests · 1 of 3 in the basket');
  expect(
    phone.services.sharer.shareText.mock.lastCall[1].match(/[☐☑].*/g),
  ).toEqual(['☑ Chicken: 1.5 kg', '☐ Stock: 2 cubes', '☐ Crackers']);
  await tap('Put back 1 removed item');
  sees('Plain flour');
});
