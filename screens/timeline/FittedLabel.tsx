import AppText from '../../components/AppText';
import type { Period } from '../../core/schedule/types';
import type { Tone } from '../../theme/tones';
import { useChartScale } from './chartScale';

const CHARACTER_WIDTH = 7.5;
const PADDING = 8;

interface FittedLabelProps {
  /** The first that the period has room for is shown. */
  labels: string[];
  period: Period;
  top: number;
  tone: Tone;
}

export default function FittedLabel({
  labels,
  period,
  top,
  tone,
}: FittedLabelProps) {
  const { left, pixels } = useChartScale();
  const label = labels.find(
    ({ length }) => length * CHARACTER_WIDTH + PADDING <= pixels(period),
  );
  return label ? (
    <AppText
      variant="chart"
      tone={tone}
      style={{ left: left(period.from), top }}
      className="absolute pl-1.5"
    >
      {label}
    </AppText>
  ) : null;
}
