import { useState } from 'react';
import ChoiceField from '../../components/ChoiceField';
import FormSheet from '../../components/FormSheet';
import type { Closable } from '../../components/Sheet';
import TextField from '../../components/TextField';
import { capitalise } from '../../core/format/words';
import {
  openOwnStepForm,
  readOwnStepForm,
  TIMINGS,
} from '../../core/plans/ownStepForm';
import type { OwnStep } from '../../core/records/dish';

interface OwnStepSheetProps extends Closable {
  step: OwnStep;
  onSave: (step: OwnStep) => void;
  /** Left out for a new step. */
  onRemove?: () => void;
}

export default function OwnStepSheet({
  step,
  onSave,
  onRemove,
  onClose,
}: OwnStepSheetProps) {
  const [form, setForm] = useState(openOwnStepForm(step));
  const reading = readOwnStepForm(step, form);
  return (
    <FormSheet
      title={onRemove ? 'Edit step' : 'New step'}
      errors={reading.errors}
      hasTypedText={form.text !== step.text}
      save={{ label: 'Save step', onPress: () => onSave(reading.step) }}
      other={onRemove && { label: 'Remove', onPress: onRemove }}
      onClose={onClose}
    >
      {errors => (
        <>
          <TextField
            label="What to do"
            placeholder="Turn the potatoes"
            autoFocus={!onRemove}
            value={form.text}
            error={errors.text}
            onChangeText={text => setForm({ ...form, text })}
          />
          <TextField
            label="Minutes"
            unit="min"
            inputMode="numeric"
            value={form.minutes}
            error={errors.minutes}
            onChangeText={minutes => setForm({ ...form, minutes })}
          />
          <ChoiceField
            label="When"
            options={TIMINGS}
            labelOf={capitalise}
            value={form.timing}
            onChange={timing => setForm({ ...form, timing })}
          />
        </>
      )}
    </FormSheet>
  );
}
