import { View } from 'react-native';
import AppText from '../../components/AppText';
import { formatTick } from '../../core/format/clock';
import { usePlan } from '../../hooks/usePlan';
import Pin from './Pin';
import Track from './Track';
import { useTicks } from './useTicks';

export default function Axis() {
  const { schedule, words } = usePlan();
  const ticks = useTicks();
  return (
    <View className="overflow-hidden rounded-t-card bg-card pt-2">
      <Track part="axis">
        <View className="h-7">
          <Pin at={schedule.serveAt}>
            <AppText variant="chart" tone="good">
              Serve
            </AppText>
          </Pin>
        </View>
        <View className="h-6">
          {ticks.map(at => (
            <Pin key={at} at={at}>
              <AppText variant="chart" tone="muted">
                {formatTick(at, words.display.uses24Hour)}
              </AppText>
            </Pin>
          ))}
        </View>
      </Track>
    </View>
  );
}
