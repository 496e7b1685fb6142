import { useCallback, useLayoutEffect, useRef } from 'react';
import type { ScheduledStep } from '../../core/schedule/types';
import { stepNear, type Bar } from '../../core/timeline/segments';
import { useChartScale } from './chartScale';

const FINGER_REACH = 12;

/** Picks the step under the finger. The handler never changes, so rows needn't redraw for it. */
export function useRowPress(
  bars: Bar[],
  onPick: (step: ScheduledStep) => void,
) {
  const { span, msPerPixel, motion } = useChartScale();

  function press(row: number) {
    const bar = bars[row];
    const touch = motion.touch.get();
    motion.touch.set(null);
    // A mouse clicks even after a drag, and a screen reader presses with no touch.
    if (bar && touch !== 'dragged') {
      onPick(
        touch === null
          ? bar.start
          : stepNear(
              bar,
              span.from + touch * (span.to - span.from),
              FINGER_REACH * msPerPixel,
            ),
      );
    }
  }

  const latest = useRef(press);
  useLayoutEffect(() => {
    latest.current = press;
  });
  return useCallback((row: number) => latest.current(row), []);
}
