import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import TextButton from '../../components/TextButton';
import type { Call } from '../../core/cooking/agenda';
import { describeCall } from '../../core/cooking/describeCall';
import { canSkip } from '../../core/cooking/stepActions';
import { describeStep } from '../../core/schedule/describeStep';
import type { ScheduledStep } from '../../core/schedule/types';
import { useCooking } from '../../hooks/useCooking';
import { usePlan } from '../../hooks/usePlan';
import Countdown from './Countdown';
import NeedsLonger from './NeedsLonger';
import { useSecondTapGuard } from './useSecondTapGuard';

interface CallCardProps extends PropsWithChildren {
  call: Call;
  now: number;
  onPick: (step: ScheduledStep) => void;
}

export default function CallCard({
  call,
  now,
  onPick,
  children,
}: CallCardProps) {
  const { words } = usePlan();
  const { skip } = useCooking();

  const guarded = useSecondTapGuard(call);
  const { steps } = call;
  // A busy minute is set smaller, so that Done stays within reach.
  const isBusy = steps.length > 1;

  return (
    <Card testID="current-step" className="gap-2 px-4 pb-4">
      <View className="min-h-12 flex-row items-center justify-between gap-3">
        <AppText variant="label" tone="muted" className="flex-1">
          {describeCall(call, words, now)}
        </AppText>
        {steps.every(canSkip) && (
          <TextButton label="Skip" onPress={guarded(() => skip(steps))} />
        )}
      </View>
      <Countdown to={call.at} />
      {steps.map(step => {
        const { title, body } = describeStep(step, words);
        return (
          <Pressable
            key={step.id}
            role="button"
            onPress={() => onPick(step)}
            className="min-h-12 active:opacity-60"
          >
            <AppText
              variant={steps.length > 2 ? 'heading' : 'step'}
              className="text-center"
            >
              {title}
            </AppText>
            <AppText
              variant={isBusy ? 'body' : 'large'}
              tone="muted"
              className="text-center"
            >
              {body}
            </AppText>
          </Pressable>
        );
      })}
      {children && <View className="py-1">{children}</View>}
      {steps.map(step => (
        <NeedsLonger key={step.id} step={step} namesDish={isBusy} />
      ))}
    </Card>
  );
}
