import { useState } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Section from '../../components/Section';
import { QUICK_MINUTES } from '../../core/cooking/lateness';
import { formatMinutes } from '../../core/format/clock';
import { dotted } from '../../core/format/words';
import { useCooking } from '../../hooks/useCooking';
import { usePlan } from '../../hooks/usePlan';
import { useUndo } from '../../hooks/useUndo';
import LatenessSheet from './LatenessSheet';

export default function RunningLate() {
  const { plan } = usePlan();
  const { runLate } = useCooking();
  const [isAsking, setAsking] = useState(false);
  return (
    <Section
      title={dotted(
        'Running late',
        plan.lateOffsetMin > 0 && formatMinutes(plan.lateOffsetMin),
      )}
      action={useUndo(plan.id)}
    >
      <ButtonRow>
        {QUICK_MINUTES.map(lateMin => (
          <Button
            key={lateMin}
            variant="outline"
            label={`+${lateMin}`}
            onPress={() => runLate(lateMin)}
            className="grow"
          />
        ))}
        <Button
          variant="outline"
          label="Custom"
          onPress={() => setAsking(true)}
          className="grow"
        />
      </ButtonRow>
      {isAsking && <LatenessSheet onClose={() => setAsking(false)} />}
    </Section>
  );
}
