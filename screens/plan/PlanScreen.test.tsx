import { CHICKEN, mealOf } from '../../test/kitchen';
import { renderPlan, sees, seesNo, tap, type } from '../../test/renderApp';

test('a new serving time moves every dish', async () => {
  await renderPlan(mealOf([CHICKEN]));
  await tap('18:00');
  type('Date and time', '2027-01-11T01:00:00Z');
  await tap('Set time');
  sees('Serve · Mon 11 Jan', 'Sun 23:10', 'Sun 23:25');
});

test('dishes can be reordered and deleted, and a delete undone', async () => {
  const phone = await renderPlan(mealOf([CHICKEN, 'peas', 'gravy']));
  const names = () => phone.meals[0].dishes.map(dish => dish.name);
  await tap('Reorder', 'Move Gravy up', 'Delete Chicken');
  expect(names()).toEqual(['Gravy', 'Peas']);
  await tap('Undo');
  expect(names()).toEqual(['Chicken', 'Gravy', 'Peas']);
});

test('says plainly when the time to thaw has passed', async () => {
  await renderPlan(mealOf([{ ...CHICKEN, frozen: true }]));
  sees('The time to start thawing has passed.');
  await tap('It went in on time');
  seesNo('The time to start thawing has passed.');
});

test('a cooked plan can be started over', async () => {
  await renderPlan(
    mealOf([CHICKEN], { status: 'finished', lateOffsetMin: 20 }),
  );
  sees('18:20');
  await tap('Start over', 'Start over');
  sees('18:00', 'Start cooking');
});

test('says so when sharing fails', async () => {
  const phone = await renderPlan(mealOf([CHICKEN]));
  phone.services.sharer.shareFile.mockRejectedValue(new Error('No room'));
  await tap('Export', 'Menu as CSV');
  sees(/That couldn't be shared/);
});
