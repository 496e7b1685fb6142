import type { Clock } from '../../services/device';
import { createSignal } from './signal';

/** Runs with `baseNow`, which a test holds still, and can be moved. It ticks only when told to. */
export function createFakeClock(baseNow: () => number) {
  const ticks = createSignal();
  let offset = 0;
  const clock: Clock = {
    now: () => baseNow() + offset,
    onTick: ticks.subscribe,
  };

  function moveBy(ms: number) {
    offset += ms;
    ticks.emit();
  }
  return {
    ...clock,
    tick: ticks.emit,
    moveBy,
    moveTo: (at: number) => moveBy(at - clock.now()),
    offset: () => offset,
  };
}
