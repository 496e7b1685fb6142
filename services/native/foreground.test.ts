import { AppState } from 'react-native';
import { foreground } from './foreground';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('%s is in the foreground: %s', (state, active) => {
  const listener = jest.fn();
  foreground.onChange(listener);
  const [event, report] = AppState.addEventListener.mock.lastCall;

  AppState.currentState = state;
  report(state);

  expect(event).toBe('change');
  expect(listener).toHaveBeenCalledWith(active);
  expect(foreground.isActive()).toBe(active);
});

test('unsubscribes', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  foreground.onChange(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
