import { useState } from 'react';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { agenda } from '../../core/cooking/agenda';
import type { ScheduledStep } from '../../core/schedule/types';
import { MINUTE } from '../../core/time';
import { useNow } from '../../hooks/useNow';
import { usePlan } from '../../hooks/usePlan';
import { useStack } from '../../navigation/routes';
import CallCard from './CallCard';
import StepRow from './StepRow';
import StepSheet from './StepSheet';

const NEXT_SHOWN = 2;

/** The steps to do now, and the next few. */
export default function Agenda() {
  const navigation = useStack();
  const { plan, schedule } = usePlan();
  const now = useNow(MINUTE);
  const [picked, setPicked] = useState<ScheduledStep | null>(null);
  const [call, ...later] = agenda(schedule, now);
  const next = later.flatMap(({ steps }) => steps).slice(0, NEXT_SHOWN);

  return (
    <>
      {call && <CallCard call={call} now={now} onPick={setPicked} />}
      {next.length > 0 && (
        <Section
          title="Next"
          action={{
            label: 'Timeline',
            onPress: () =>
              navigation.navigate('Timeline', {
                planId: plan.id,
              }),
          }}
        >
          <RowGroup>
            {next.map(step => (
              <StepRow
                key={step.id}
                step={step}
                size="far"
                isDue={step.at <= now}
                onPress={setPicked}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {picked && <StepSheet step={picked} onClose={() => setPicked(null)} />}
    </>
  );
}
