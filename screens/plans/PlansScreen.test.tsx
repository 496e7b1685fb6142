import { screen } from '@testing-library/react-native';
import { CHICKEN, mealOf } from '../../test/kitchen';
import { Phone } from '../../test/phone';
import { renderApp, sees, seesNo, tap } from '../../test/renderApp';

const planOn = (name, day, status = 'draft') =>
  mealOf([CHICKEN], { name, status, servingAt: `${day}T18:00:00Z` });

test('puts what is under way first, then what is soonest', async () => {
  await renderApp([
    planOn('Plan C', '2027-12-25'),

    planOn('Plan B', '2027-03-28'),
    planOn('Plan A', '2027-01-10', 'cooking'),
  ]);
  expect(
    screen.getAllByText(/^Plan [A-C]$/).map(name => name.props.children.at(-1)),
  ).toEqual([...'ABC']);
  sees('Left cooking · alerts are off');
  await tap('Resume');
  sees('Dinner at 18:00');
});

test('shares a plan, and keeps it when a delete is cancelled', async () => {
  const phone = await renderApp([planOn('Roast', '2027-01-10')]);
  await tap('More for Roast', 'Share', 'Schedule as text');
  expect(phone.services.sharer.shareText).toHaveBeenCalledWith(
    'Roast',
    expect.stringContaining('Chicken in.'),
  );
  await tap('More for Roast', 'Delete', 'Cancel');
  sees('Other · 1 dish');
});

test("reports a stored key that can't be read", async () => {
  const phone = new Phone();
  phone.disk.set('v1/plan/spoilt', '[{');
  await renderApp([], phone);
  sees("1 saved item couldn't be opened.");
  await tap('OK');
  seesNo("1 saved item couldn't be opened.");
});
