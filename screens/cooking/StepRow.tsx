import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import { capitalise } from '../../core/format/words';
import { describeStep } from '../../core/schedule/describeStep';
import type { ScheduledStep } from '../../core/schedule/types';
import { usePlan } from '../../hooks/usePlan';

const SIZES = {
  /** Read from across the kitchen. */
  far: { time: 'largeTime', title: 'large' },
  close: { time: 'time', title: 'strong' },
} as const;

interface StepRowProps {
  step: ScheduledStep;
  size: keyof typeof SIZES;
  isDue?: boolean;
  onPress: (step: ScheduledStep) => void;
}

export default function StepRow({ step, size, isDue, onPress }: StepRowProps) {
  const { words } = usePlan();
  const { title, body } = describeStep(step, words);
  const isOpen = step.state === 'pending';
  const tone = isOpen ? 'ink' : 'muted';
  return (
    <Pressable
      role="button"
      onPress={() => onPress(step)}
      className="min-h-12 flex-row flex-wrap gap-x-3 py-3 active:opacity-60"
    >
      <AppText variant={SIZES[size].time} tone={isDue ? 'accent' : tone}>
        {words.time(step.at)}
      </AppText>
      <View className="shrink grow basis-field">
        <AppText
          variant={SIZES[size].title}
          tone={tone}
          className={clsx(!isOpen && 'line-through')}
        >
          {title}
        </AppText>
        {size === 'close' && (
          <AppText
            variant="small"
            tone={step.state === 'done' ? 'good' : 'muted'}
          >
            {isOpen ? body : capitalise(step.state)}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
