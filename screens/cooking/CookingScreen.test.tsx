import { act, screen } from '@testing-library/react-native';
import { at, CHICKEN, mealOf, side } from '../../test/kitchen';
import { cooking } from '../../test/phone';
import { renderApp, sees, seesNo, tap, type } from '../../test/renderApp';

async function cookingAt(time, dishes = [CHICKEN]) {
  const phone = await cooking(dishes, { now: at(time) });
  return renderApp([], phone.kill());
}

test('the countdown is right after ten minutes locked, when no tick arrives', async () => {
  const { services } = await cookingAt('15:56:18');
  sees('13:42');
  await act(async () => {
    services.foreground.setActive(false);
    services.clock.now = () => at('16:06:18');
    services.foreground.setActive(true);
  });
  sees('3:42');
});

test('steps in the same minute share a card and one Done', async () => {
  await cookingAt('17:55', [
    side('Peas', 5, null, { appliance: 'hob' }),
    side('Gravy', 5, null, { appliance: 'hob' }),
  ]);
  expect(screen.getByTestId('current-step')).toHaveTextContent(
    /Peas on.*Gravy on/,
  );
  await tap('Done');
  sees('On the hob', 'At 18:00 · step 3 of 3');
});

test('a step 15 minutes overdue offers the whole delay', async () => {
  const phone = await cookingAt('16:00');
  await act(() => phone.moveTo('16:28'));
  sees('Shift the schedule by 10 min?');
  await tap('Shift 18 min');
  sees('Dinner at 18:18');
  seesNo('Shift the schedule by 10 min?');
});

test('custom lateness is checked, and can be caught up', async () => {
  await cookingAt('16:00');
  await tap('Custom');
  type('Minutes behind', 'ages');
  await tap('Shift the schedule');
  sees('Enter a whole number from 1 to 600 minutes.');
  type('Minutes behind', '25');
  await tap('Shift the schedule');
  sees('Dinner at 18:25');
  await tap('Custom', "I've caught up");
  sees('Dinner at 18:00');
});

test('Snooze counts down to the next call', async () => {
  await cookingAt('16:10');
  await tap('Snooze');
  sees('5:00', 'Snoozed until 16:15 · step 1 of 4');
});

test('serving early is asked about, and finishes the cook', async () => {
  const phone = await cookingAt('17:30', [
    side('Stock', 30, null, { appliance: 'hob' }),
  ]);
  await tap('Done');
  await act(() => phone.moveTo('17:31'));
  await tap('Done');
  sees('Serving already?');
  await tap('Yes, just now');
  sees('Dinner is served');
  expect([phone.alerts, phone.services.screen.state.isAwake]).toEqual([
    [],
    false,
  ]);
});

test('an iPhone is told once about the watch', async () => {
  const phone = await cookingAt('16:00');
  await tap('Got it');
  screen.unmount();
  await renderApp([], phone.kill());
  seesNo('Wearing an Apple Watch?');
});

test('starting another plan asks before it ends this cook', async () => {
  const phone = await cookingAt('12:00');
  const supper = mealOf([CHICKEN], {
    name: 'Supper',
    servingAt: '2027-01-10T21:00:00Z',
    remind: true,
  });
  await act(() => phone.add(supper));
  await act(() =>
    phone.services.notifier.respond({
      alertId: phone.centre.scheduled.at(-1).id,
      action: 'open',
    }),
  );
  await tap('Start cooking');
  sees('Leave Sunday dinner?');
  await tap('Cook this instead');
  sees('Dinner at 21:00');
});

test("a double tap doesn't answer the next step before it is due", async () => {
  const phone = await cookingAt('15:55', ['chicken']);
  await tap('Done', 'Done');
  expect(phone.alerts[0]).toBe('16:10 Preheat the oven to 190°C');
});

test('a dinner on another day says so, and can be cooked now', async () => {
  await cookingAt(
    '17:00',
    mealOf([CHICKEN], { servingAt: '2027-01-11T18:00:00Z' }),
  );
  sees('This dinner is on Mon 11 Jan.');
  await tap('Cook it now, for 18:50');
  sees('Dinner at 18:50', 'Now');
});
