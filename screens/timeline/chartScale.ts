import type { Period } from '../../core/schedule/types';
import { requiredContext } from '../../hooks/requiredContext';
import type { Viewport } from './useViewport';

/** Each dish and oven has a row: its name, and its bar under that. */
export const ROW = { height: 68, barTop: 32, barHeight: 32 };

export const barTop = (row: number) => row * ROW.height + ROW.barTop;

const percent = (share: number) =>
  `${Number((100 * share).toFixed(3))}%` as const;

/** Where one period lies within another. In percentages, so that zooming needs no redraw. */
export const boxWithin = (whole: Period, { from, to }: Period) => ({
  left: percent((from - whole.from) / (whole.to - whole.from)),
  width: percent((to - from) / (whole.to - whole.from)),
});

export function chartScale(
  span: Period,
  trackWidth: number,
  motion: Viewport['motion'],
) {
  const msPerPixel = (span.to - span.from) / trackWidth;
  return {
    span,
    motion,
    msPerPixel,
    box: (period: Period) => boxWithin(span, period),
    left: (at: number) => boxWithin(span, { from: at, to: at }).left,
    pixels: ({ from, to }: Period) => (to - from) / msPerPixel,
    /** The span, less this many pixels at each end. */
    inset: (pixels: number) => ({
      from: span.from + pixels * msPerPixel,
      to: span.to - pixels * msPerPixel,
    }),
  };
}

export const [ChartScaleContext, useChartScale] =
  requiredContext<ReturnType<typeof chartScale>>('Chart');
