import { act } from '@testing-library/react-native';
import { deletePlan } from './store/actions/planActions';
import { CHICKEN, mealOf } from './test/kitchen';
import { cooking, Phone } from './test/phone';
import { renderApp, renderPlan, sees, tap } from './test/renderApp';

test('reopens in cooking mode, and takes the splash down', async () => {
  const phone = await cooking([CHICKEN]);
  await renderApp([], phone.kill());
  sees('Dinner at 18:00');
  expect(phone.services.screen.state.showsSplash).toBe(false);
});

test('offers another try when storage fails to open', async () => {
  await renderApp([], new Phone(), ({ storage }) =>
    jest.spyOn(storage, 'readAll').mockRejectedValueOnce(new Error('Locked')),
  );
  await tap('Try again');
  sees('No plans yet');
});

test('says when a change is not saved', async () => {
  const phone = await renderPlan(mealOf([CHICKEN]));
  jest
    .spyOn(phone.services.storage, 'setMany')
    .mockRejectedValue(new Error('Disk full'));
  await tap('Remind me');
  sees("Your changes aren't saved yet.");
});

test('a tap on a reminder opens its plan', async () => {
  const phone = await renderApp([mealOf([CHICKEN], { remind: true })]);
  await act(() =>
    phone.services.notifier.respond({
      alertId: phone.centre.scheduled[0].id,
      action: 'open',
    }),
  );
  sees('Chicken, 1.5 kg');
});

test('a plan that is deleted while it is open leaves a way back', async () => {
  const meal = mealOf([CHICKEN]);
  const phone = await renderPlan(meal);
  await act(() => phone.run(deletePlan(meal.plan.id)));
  await tap('Back to your plans');
  sees('No plans yet');
});
