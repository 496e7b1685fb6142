import { AppState } from 'react-native';
import { foreground } from './foreground';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('%s is in the foreground: %s', (state, active) => {
  AppState.currentState = state;

  expect(foreground.isActive()).toBe(active);
});

test('reports leaving once and coming back once', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  foreground.onChange(listener);
  const [event, report] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'inactive', 'active'].forEach(report);

  expect(event).toBe('change');
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('unsubscribes', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  foreground.onChange(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
