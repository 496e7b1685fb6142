import { View } from 'react-native';
import { usePlan } from '../../hooks/usePlan';
import { useChartScale } from './chartScale';
import { useTicks } from './useTicks';

export default function Grid() {
  const { schedule } = usePlan();
  const { left } = useChartScale();
  return (
    <>
      {useTicks().map(at => (
        <View
          key={at}
          style={{ left: left(at) }}
          className="absolute inset-y-0 w-[1px] bg-divider"
        />
      ))}
      <View
        style={{ left: left(schedule.serveAt) }}
        className="absolute inset-y-0 w-0.5 bg-good"
      />
    </>
  );
}
