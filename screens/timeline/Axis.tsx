import { View } from 'react-native';
import AppText from '../../components/AppText';
import { formatTick } from '../../core/format/clock';
import { usePlan } from '../../hooks/usePlan';
import { useChartScale } from './chartScale';
import NowMarker from './NowMarker';
import Track from './Track';
import { useTicks } from './useTicks';

export default function Axis() {
  const { schedule, words } = usePlan();
  const { left } = useChartScale();
  return (
    <View className="h-16 overflow-hidden rounded-t-card bg-card">
      <Track underPinch="lay_out">
        <AppText
          variant="chart"
          tone="good"
          style={{ left: left(schedule.serveAt) }}
          className="absolute top-4 -ml-8 w-16 text-center"
        >
          Serve
        </AppText>
        {useTicks().map(at => (
          <AppText
            key={at}
            variant="chart"
            tone="muted"
            style={{ left: left(at) }}
            className="absolute bottom-1 -ml-8 w-16 text-center"
          >
            {formatTick(at, words.display.uses24Hour)}
          </AppText>
        ))}
        <NowMarker as="pill" />
      </Track>
    </View>
  );
}
