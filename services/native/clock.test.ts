import { clock } from './clock';

beforeEach(() => jest.useFakeTimers({ now: 10_400 }));
afterEach(() => jest.useRealTimers());

test('ticks on each whole second until it is stopped', () => {
  const ticks = [];
  const stop = clock.onTick(() => ticks.push(clock.now()));

  jest.advanceTimersByTime(2000);
  stop();
  jest.advanceTimersByTime(2000);

  expect(ticks).toEqual([11_000, 12_000]);
});

test('a listener can stop its own ticks', () => {
  const stop = clock.onTick(() => stop());

  jest.advanceTimersByTime(1000);

  expect(jest.getTimerCount()).toBe(0);
});
