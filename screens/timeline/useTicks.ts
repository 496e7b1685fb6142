import { MINUTE, roundUpTo } from '../../core/time';
import { ticksOf } from '../../core/timeline/axis';
import { useChartScale } from './chartScale';

const INTERVALS_MIN = [5, 10, 15, 30, 60, 120, 180, 360];
const LEAST_GAP = 54;
const HALF_A_LABEL = 19;

export function useTicks() {
  const { inset, pixels } = useChartScale();
  const leastMin = LEAST_GAP / pixels({ from: 0, to: MINUTE });
  return ticksOf(
    inset(HALF_A_LABEL),
    INTERVALS_MIN.find(minutes => minutes >= leastMin) ??
      roundUpTo(leastMin, 720),
  );
}
