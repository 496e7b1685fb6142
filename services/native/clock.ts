import { SECOND } from '../../core/time';
import type { Clock } from '../device';

// An interval drifts, and the countdown would skip a second now and then.
const untilNextSecond = () => SECOND - (Date.now() % SECOND);

export const clock: Clock = {
  now: () => Date.now(),
  onTick(listener) {
    let timer = setTimeout(function tick() {
      timer = setTimeout(tick, untilNextSecond());
      listener();
    }, untilNextSecond());
    return () => clearTimeout(timer);
  },
};
