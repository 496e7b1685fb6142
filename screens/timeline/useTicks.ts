import { ticksOf } from '../../core/timeline/axis';
import { MINUTE, roundUpTo } from '../../core/time';
import { useChartScale } from './chartScale';

const INTERVALS_MIN = [5, 10, 15, 30, 60, 120, 180, 360];
const LEAST_GAP = 54;

export function useTicks() {
  const { span, pixels } = useChartScale();
  const leastMin = LEAST_GAP / pixels({ from: 0, to: MINUTE });
  return ticksOf(
    span,
    INTERVALS_MIN.find(minutes => minutes >= leastMin) ??
      roundUpTo(leastMin, 720),
  );
}
