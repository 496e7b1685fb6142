import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import type { ScheduledStep } from '../../core/schedule/types';
import { usePlan } from '../../hooks/usePlan';
import { useStack } from '../../navigation/routes';
import StepRow from './StepRow';

const MOST_SHOWN = 2;

interface NextStepsProps {
  steps: ScheduledStep[];
  now: number;
  onPick: (step: ScheduledStep) => void;
}

export default function NextSteps({ steps, now, onPick }: NextStepsProps) {
  const navigation = useStack();
  const { plan } = usePlan();
  return (
    steps.length > 0 && (
      <Section
        title="Next"
        action={{
          label: 'Timeline',
          onPress: () => navigation.navigate('Timeline', { planId: plan.id }),
        }}
      >
        <RowGroup>
          {steps.slice(0, MOST_SHOWN).map(step => (
            <StepRow
              key={step.id}
              step={step}
              size="far"
              isDue={step.at <= now}
              onPress={onPick}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
