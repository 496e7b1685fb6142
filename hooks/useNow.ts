import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** The time, rounded down to `stepMs`. The component redraws only when that changes. */
export function useNow(stepMs: number) {
  const { clock, foreground } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [clock.onTick(onChange), foreground.onChange(onChange)];
      return () => stops.forEach(stop => stop());
    },
    [clock, foreground],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.now() / stepMs) * stepMs,
  );
}
