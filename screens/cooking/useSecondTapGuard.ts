import { useRef } from 'react';
import type { Call } from '../../core/cooking/agenda';
import { useServices } from '../../hooks/useServices';

const DOUBLE_TAP_MS = 350;

/** A knuckle bounces. Its second tap must not answer the next call before that is due. */
export function useSecondTapGuard({ at }: Call) {
  const { clock } = useServices();
  const lastTapAt = useRef(-Infinity);
  return (answer: () => void) => () => {
    const now = clock.now();
    if (at <= now || Math.abs(now - lastTapAt.current) > DOUBLE_TAP_MS) {
      lastTapAt.current = now;
      answer();
    }
  };
}
