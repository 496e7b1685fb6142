import type { Period } from '../../core/schedule/types';
import { requiredContext } from '../../hooks/requiredContext';
import type { Viewport } from './useViewport';

export interface ChartScale
  extends Pick<Viewport, 'trackStyle' | 'wasDragged'> {
  span: Period;
  /** Never more than the track's real width. It decides which labels fit. */
  roughWidth: number;
}

const [ChartScaleContext, useScale] = requiredContext<ChartScale>('Chart');

export { ChartScaleContext };

/** Places things by percentage, so that zooming resizes one track and redraws nothing. */
export function useChartScale() {
  const scale = useScale();
  const { from, to } = scale.span;
  const share = (ms: number) => ms / (to - from);
  const percent = (ms: number) =>
    `${Number((100 * share(ms)).toFixed(3))}%` as const;
  return {
    ...scale,
    left: (at: number) => percent(at - from),
    box: (period: Period) => ({
      left: percent(period.from - from),
      width: percent(period.to - period.from),
    }),
    /** The span, less this many pixels at each end. */
    inset: (pixels: number) => {
      const ms = ((to - from) * pixels) / scale.roughWidth;
      return { from: from + ms, to: to - ms };
    },
    pixels: (period: Period) =>
      share(period.to - period.from) * scale.roughWidth,
  };
}
