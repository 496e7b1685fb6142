import { Pressable, View } from 'react-native';
import { isJoint } from '../../core/records/dish';
import type { ScheduledStep } from '../../core/schedule/types';
import type { Bar } from '../../core/timeline/segments';
import { usePlan } from '../../hooks/usePlan';
import { useChartScale } from './chartScale';
import Mark from './Mark';
import RowLabel from './RowLabel';
import SegmentShape, { segmentLabel } from './SegmentShape';
import Track from './Track';

interface DishBarProps {
  bar: Bar;
  onPick: (step: ScheduledStep) => void;
}

// The row is one control. Its parts are short cuts for a finger, and the list has each of them too.
const FOR_TOUCH_ONLY = { accessible: false, tabIndex: -1 } as const;

export default function DishBar({
  bar: { timed, start, segments, marks },
  onPick,
}: DishBarProps) {
  const { words } = usePlan();
  const { left, box, pixels, wasDragged } = useChartScale();
  // A mouse that has dragged the chart still clicks when it lets go.
  const pick = (step: ScheduledStep) => () => !wasDragged.get() && onPick(step);

  return (
    <Pressable
      role="button"
      accessibilityHint={isJoint(timed.dish) ? 'Changes its weight' : undefined}
      onPress={pick(start)}
      className="py-1.5 active:opacity-70"
    >
      <RowLabel
        name={words.dish(timed.dish)}
        detail={words.period({ from: timed.startAt, to: timed.endAt })}
      />
      <Track part="row">
        <View aria-hidden className="h-8">
          {segments.map(segment => (
            <Pressable
              key={segment.step.id}
              {...FOR_TOUCH_ONLY}
              testID={segment.kind}
              onPress={pick(segment.step)}
              style={box(segment)}
              className="absolute inset-y-0"
            >
              <SegmentShape
                kind={segment.kind}
                isInOven={timed.oven !== null}
                label={segmentLabel(segment, words, pixels(segment))}
              />
            </Pressable>
          ))}
          {marks.map((step, index) => (
            <Pressable
              key={step.id}
              {...FOR_TOUCH_ONLY}
              testID={step.kind}
              onPress={pick(step)}
              style={{ left: left(step.at) }}
              className="absolute inset-y-0 -ml-3 w-6 items-center justify-end"
            >
              <Mark
                kind={step.kind}
                isOnBar={step.at < timed.endAt}
                hasRoom={
                  pixels({ from: timed.startAt, to: step.at }) > 56 &&
                  pixels({ from: marks[index - 1]?.at ?? 0, to: step.at }) > 16
                }
              />
            </Pressable>
          ))}
        </View>
      </Track>
    </Pressable>
  );
}
