import { useState } from 'react';
import FormSheet from '../../components/FormSheet';
import type { Closable } from '../../components/Sheet';
import TextField from '../../components/TextField';
import { readLateness } from '../../core/cooking/lateness';
import { MINUTE } from '../../core/time';
import { useCooking } from '../../hooks/useCooking';
import { usePlan } from '../../hooks/usePlan';

export default function LatenessSheet({ onClose }: Closable) {
  const { plan, schedule, words } = usePlan();
  const { runLate, catchUp } = useCooking();
  const [typed, setTyped] = useState('');
  const { data: lateMin = 0, error } = readLateness(typed);

  return (
    <FormSheet
      title="Running late"
      errors={{ minutes: error?.issues[0]?.message }}
      save={{ label: 'Shift the schedule', onPress: () => runLate(lateMin) }}
      other={
        plan.lateOffsetMin > 0 && { label: "I've caught up", onPress: catchUp }
      }
      onClose={onClose}
    >
      {(errors, submit) => (
        <TextField
          autoFocus
          label="Minutes behind"
          unit="min"
          inputMode="numeric"
          value={typed}
          error={errors.minutes}
          hint={`Dinner will be at ${words.time(schedule.serveAt + lateMin * MINUTE)}.`}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}
