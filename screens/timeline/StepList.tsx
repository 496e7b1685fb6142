import clsx from 'clsx';
import { FlatList, View } from 'react-native';
import { stepsAndChecks } from '../../core/schedule/buildSchedule';
import type { ScheduledStep } from '../../core/schedule/types';
import { usePlan } from '../../hooks/usePlan';
import StepRow from '../cooking/StepRow';

interface StepListProps {
  onPick: (step: ScheduledStep) => void;
}

export default function StepList({ onPick }: StepListProps) {
  const steps = stepsAndChecks(usePlan().schedule);
  return (
    <FlatList
      data={steps}
      keyExtractor={step => `${step.id} ${step.isCheck}`}
      contentContainerClassName="px-5 pb-4 pt-1"
      renderItem={({ item, index }) => (
        <View
          className={clsx(
            'bg-card px-4',
            index === 0 && 'rounded-t-card',
            index === steps.length - 1 && 'rounded-b-card',
          )}
        >
          <View className={clsx('border-divider', index > 0 && 'border-t')}>
            <StepRow step={item} size="close" onPress={onPick} />
          </View>
        </View>
      )}
    />
  );
}
