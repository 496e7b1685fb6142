import { View } from 'react-native';
import AppText from '../../components/AppText';
import { clamp } from '../../core/collections';
import { formatTime } from '../../core/format/clock';
import { SECOND } from '../../core/time';
import { useDisplay } from '../../hooks/useDisplay';
import { useNow } from '../../hooks/useNow';
import { useChartScale } from './chartScale';

const HALF_THE_PILL = 52;

interface NowMarkerProps {
  as: 'pill' | 'line';
}

export default function NowMarker({ as }: NowMarkerProps) {
  // Short enough that the line moves by about a pixel at a time.
  const now = useNow(5 * SECOND);
  const { span, left, inset } = useChartScale();
  const { uses24Hour } = useDisplay();
  if (now < span.from || now > span.to) {
    return null;
  }
  if (as === 'line') {
    return (
      <View
        style={{ left: left(now) }}
        className="absolute inset-y-0 w-0.5 bg-ink opacity-60"
      />
    );
  }
  const room = inset(HALF_THE_PILL);
  return (
    <View
      style={{ left: left(clamp(now, { min: room.from, max: room.to })) }}
      className="absolute top-3 -ml-16 w-[128px] items-center"
    >
      <View className="rounded-full bg-ink px-2 py-1">
        <AppText variant="chart" tone="on-strong">
          Now {formatTime(now, uses24Hour)}
        </AppText>
      </View>
    </View>
  );
}
