import { View } from 'react-native';
import { usePlan } from '../../hooks/usePlan';
import type { BarProps } from './BarShape';
import { barTop, ROW, useChartScale } from './chartScale';
import FittedLabel from './FittedLabel';
import Mark from './Mark';
import { labelsOf, lookOf } from './segmentLooks';

const ROOM_FOR = { label: 56, mark: 8 };

/** The words and marks on a dish's bar. */
export default function BarDetail({
  bar: { timed, segments, marks },
  row,
}: BarProps) {
  const { words } = usePlan();
  const { left, pixels } = useChartScale();
  const top = barTop(row);
  return (
    <>
      {segments.map(segment => (
        <FittedLabel
          key={segment.step.id}
          labels={labelsOf(segment, words)}
          period={segment}
          top={top + 8}
          tone={lookOf(segment).tone}
        />
      ))}
      {marks.map(({ id, kind, at }, index) => (
        <View
          key={id}
          style={{ left: left(at), top, height: ROW.barHeight }}
          className="absolute -ml-2 w-4 items-center justify-end"
        >
          <Mark
            kind={kind}
            isOnBar={at < timed.endAt}
            hasRoom={
              pixels({ from: timed.startAt, to: at }) > ROOM_FOR.label &&
              pixels({ from: marks[index - 1]?.at ?? 0, to: at }) >
                ROOM_FOR.mark
            }
          />
        </View>
      ))}
    </>
  );
}
