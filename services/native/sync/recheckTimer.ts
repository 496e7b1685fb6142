import { MINUTE, SECOND } from '../../../core/time';
import type { Unsubscribe } from '../../device';

const FIRST_WAIT = SECOND;
const LONGEST_WAIT = 5 * MINUTE;

/** Says when to look again for something, less often the longer it takes. */
export function createRecheckTimer() {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastAwaited = '';
  let wait = FIRST_WAIT;

  return {
    /** Names what is still missing. Anything new is looked for soon. */
    waitFor(missing: string[]) {
      clearTimeout(timer);
      const awaited = [...missing].sort().join();
      wait =
        awaited === lastAwaited ? Math.min(wait * 2, LONGEST_WAIT) : FIRST_WAIT;
      lastAwaited = awaited;
      if (missing.length > 0) {
        timer = setTimeout(() => listeners.forEach(listen => listen()), wait);
      }
    },
    onDue(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
