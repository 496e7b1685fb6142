import clsx from 'clsx';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { clamp } from '../../core/collections';
import { formatTime } from '../../core/format/clock';
import { SECOND } from '../../core/time';
import { useNow } from '../../hooks/useNow';
import { useDisplay } from '../../hooks/useSettings';
import { useChartScale } from './chartScale';
import Pin from './Pin';

const HALF_THE_PILL = 52;

export interface ChartPart {
  part: 'axis' | 'grid' | 'row';
}

/** A pill on the axis, and a line that is firm across the bars and faint behind the names. */
export default function NowMarker({ part }: ChartPart) {
  // Short enough that the line moves by about a pixel at a time.
  const now = useNow(5 * SECOND);
  const { span, left, inset } = useChartScale();
  const { uses24Hour } = useDisplay();
  if (now < span.from || now > span.to) {
    return null;
  }
  const room = inset(HALF_THE_PILL);
  return part === 'axis' ? (
    <Pin at={clamp(now, { min: room.from, max: room.to })}>
      <View className="mb-6 rounded-full bg-ink px-2 py-1">
        <AppText variant="chart" tone="on-strong">
          Now {formatTime(now, uses24Hour)}
        </AppText>
      </View>
    </Pin>
  ) : (
    <View
      style={{ left: left(now) }}
      className={clsx(
        'absolute inset-y-0 w-0.5 bg-ink',
        part === 'grid' && 'opacity-25',
      )}
    />
  );
}
