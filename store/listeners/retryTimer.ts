import type { Clock, Unsubscribe } from '../../services/device';

/** Gives a function that arms or disarms one retry, `delayMs` from then. */
export function retryTimer(clock: Clock, delayMs: number, retry: () => void) {
  let disarm: Unsubscribe | undefined;
  return (isNeeded: boolean) => {
    disarm?.();
    const dueAt = clock.now() + delayMs;
    disarm = isNeeded
      ? clock.onTick(() => {
          if (clock.now() >= dueAt) {
            disarm?.();
            retry();
          }
        })
      : undefined;
  };
}
