import { useState } from 'react';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Sheet, { type Closable } from '../../components/Sheet';
import { planClock } from '../../core/format/clock';
import { servingTimeError } from '../../core/plans/planDetails';
import { earliestServingAt } from '../../core/schedule/startTimes';
import type { Schedule } from '../../core/schedule/types';
import { MINUTE, nextPickerStep } from '../../core/time';
import { useDisplay } from '../../hooks/useDisplay';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';

interface ServingTimeSheetProps extends Closable {
  value: number;
  schedule: Schedule | null;
  onPick: (at: number) => void;
}

export default function ServingTimeSheet({
  value,
  schedule,
  onPick,
  onClose,
}: ServingTimeSheetProps) {
  const { DateTimePicker } = useServices();
  const { uses24Hour } = useDisplay();
  const now = useNow(MINUTE);
  const [picked, setPicked] = useState(nextPickerStep(value));
  const error = servingTimeError(picked, now);
  const earliest = schedule?.dishes.length
    ? earliestServingAt(schedule, now)
    : null;

  function pick(at: number) {
    onClose();
    onPick(at);
  }

  return (
    <Sheet
      title="Serving time"
      onClose={onClose}
      footer={
        <Button label="Set time" onPress={() => !error && pick(picked)} />
      }
    >
      <Field label="Dinner is on the table at" error={error}>
        <DateTimePicker
          value={picked}
          uses24Hour={uses24Hour}
          onChange={setPicked}
        />
      </Field>
      {earliest !== null && (
        <Button
          variant="outline"
          label={`As soon as possible: ${planClock(now, uses24Hour)(earliest)}`}
          onPress={() => pick(earliest)}
        />
      )}
    </Sheet>
  );
}
