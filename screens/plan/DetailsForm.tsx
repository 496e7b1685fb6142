import { useState, type PropsWithChildren } from 'react';
import Button from '../../components/Button';
import FieldRow from '../../components/FieldRow';
import Header from '../../components/Header';
import Page from '../../components/Page';
import PickerField from '../../components/PickerField';
import Screen from '../../components/Screen';
import SelectField from '../../components/SelectField';
import StepperField from '../../components/StepperField';
import TextField from '../../components/TextField';
import { formatDayAndTime } from '../../core/format/clock';
import { OCCASION_LABELS } from '../../core/format/labels';
import { detailErrors, type PlanDetails } from '../../core/plans/planDetails';
import { LIMITS } from '../../core/records/limits';
import { OCCASIONS } from '../../core/records/plan';
import type { Schedule } from '../../core/schedule/types';
import { MINUTE, toIso } from '../../core/time';
import { useDisplay } from '../../hooks/useDisplay';
import { useNow } from '../../hooks/useNow';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import OvenFields from '../oven/OvenFields';
import ServingTimeSheet from './ServingTimeSheet';

interface DetailsFormProps extends PropsWithChildren {
  title: string;
  saveLabel: string;
  initial: PlanDetails;
  /** Null for a plan that doesn't exist yet. */
  schedule: Schedule | null;
  onSave: (details: PlanDetails) => void;
}

export default function DetailsForm({
  title,
  saveLabel,
  initial,
  schedule,
  onSave,
  children,
}: DetailsFormProps) {
  const { uses24Hour } = useDisplay();
  const [changes, setChanges] = useState<Partial<PlanDetails>>({});
  const [isPicking, setPicking] = useState(false);
  const guard = useDiscardGuard(Object.keys(changes).length > 0);

  const details = { ...initial, ...changes };
  const errors = detailErrors(
    details,
    schedule?.meal.plan.status ?? 'draft',
    useNow(MINUTE),
  );
  const servingAt = Date.parse(details.servingAt);
  const set = (change: Partial<PlanDetails>) =>
    setChanges({ ...changes, ...change });

  function save() {
    if (Object.keys(errors).length === 0) {
      guard.release();
      onSave(details);
    }
  }

  return (
    <Screen
      header={<Header title={title} />}
      footer={<Button label={saveLabel} onPress={save} />}
    >
      <Page>
        <TextField
          label="Name"
          value={details.name}
          error={errors.name}
          selectTextOnFocus={!schedule}
          onChangeText={name => set({ name })}
        />
        <PickerField
          label="Serving time"
          value={formatDayAndTime(servingAt, uses24Hour)}
          error={errors.servingAt}
          onPress={() => setPicking(true)}
        />
        <FieldRow>
          <SelectField
            half
            label="Occasion"
            options={OCCASIONS}
            labelOf={occasion => OCCASION_LABELS[occasion]}
            value={details.occasion}
            onChange={occasion => set({ occasion })}
          />
          <StepperField
            half
            label="Guests"
            value={details.guests}
            range={LIMITS.guests}
            onChange={guests => set({ guests })}
          />
        </FieldRow>
        <OvenFields ovens={details.ovens} onChange={ovens => set({ ovens })} />
      </Page>
      {isPicking && (
        <ServingTimeSheet
          value={servingAt}
          schedule={schedule}
          onPick={at => set({ servingAt: toIso(at) })}
          onClose={() => setPicking(false)}
        />
      )}
      {guard.question}
      {children}
    </Screen>
  );
}
