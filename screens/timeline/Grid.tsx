import { View } from 'react-native';
import type { Period } from '../../core/schedule/types';
import { usePlan } from '../../hooks/usePlan';
import { useChartScale } from './chartScale';
import Track from './Track';
import { useTicks } from './useTicks';

interface GridProps {
  /** When an oven has a clash or too many trays. */
  trouble: Period[];
}

export default function Grid({ trouble }: GridProps) {
  const { schedule } = usePlan();
  const { left, box } = useChartScale();
  return (
    <Track part="grid">
      {trouble.map((period, index) => (
        <View
          key={index}
          style={box(period)}
          className="absolute inset-y-0 bg-warning-tint"
        />
      ))}
      {useTicks().map(at => (
        <View
          key={at}
          style={{ left: left(at) }}
          className="absolute inset-y-0 border-l border-divider"
        />
      ))}
      <View
        style={{ left: left(schedule.serveAt) }}
        className="absolute inset-y-0 w-0.5 bg-good"
      />
    </Track>
  );
}
