import { useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import {
  doneQuestion,
  type DoneQuestion,
} from '../../core/cooking/doneQuestion';
import type { DoneWhen } from '../../core/cooking/stepActions';
import type { ScheduledStep } from '../../core/schedule/types';
import { useCooking } from '../../hooks/useCooking';
import { usePlan } from '../../hooks/usePlan';
import { useServices } from '../../hooks/useServices';
import { useStack } from '../../navigation/routes';

/** Done, with whatever has to be asked first. Render `question`. */
export function useDone(afterwards?: () => void) {
  const navigation = useStack();
  const { plan, words } = usePlan();
  const { clock } = useServices();
  const { done } = useCooking();
  const [asking, setAsking] = useState<
    (DoneQuestion & { steps: ScheduledStep[] }) | null
  >(null);

  function finish(steps: ScheduledStep[], when: DoneWhen) {
    done(steps, when);
    afterwards?.();
    if (steps.some(step => step.kind === 'serve')) {
      navigation.navigate('Cooking', { planId: plan.id }, { pop: true });
    }
  }

  function press(steps: ScheduledStep[]) {
    const question = doneQuestion(steps, words, clock.now());
    return question
      ? setAsking({ ...question, steps })
      : finish(steps, 'just_now');
  }

  const isLate = asking?.kind === 'late';
  return {
    press,
    question: asking && (
      <ConfirmSheet
        title={asking.title}
        message={asking.message}
        confirm={{
          label: isLate ? 'Just now' : 'Yes, just now',
          onPress: () => finish(asking.steps, 'just_now'),
        }}
        otherwise={
          isLate
            ? {
                label: 'On time',
                onPress: () => finish(asking.steps, 'on_time'),
              }
            : { label: 'Not yet' }
        }
        onClose={() => setAsking(null)}
      />
    ),
  };
}
