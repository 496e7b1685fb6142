import { fireEvent, screen } from '@testing-library/react-native';
import { mealOf } from '../../test/kitchen';
import { renderPlan, sees, seesNo, tap } from '../../test/renderApp';

test('shows that it is working, and Cancel changes nothing', async () => {
  const phone = await renderPlan(
    mealOf(['turkey', 'roastPotatoes'], { ovens: [4, 2] }),
  );
  const before = phone.meals;
  fireEvent.press(screen.getByText('Sort out my oven'));
  sees('Fitting it all in…');
  await screen.findByText('Roast potatoes go in the second oven.');
  await tap('Cancel');
  expect(phone.meals).toEqual(before);
});

test('never offers to leave meat out for over two hours', async () => {
  await renderPlan(mealOf(['turkey', 'goose'], { guests: 8 }));
  await tap('Sort out my oven');
  await screen.findByText(/^It would help most to take the/);
  sees('The oven is too small for this menu.');
  seesNo('Apply');
});
