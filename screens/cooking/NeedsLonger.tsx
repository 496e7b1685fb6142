import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Field from '../../components/Field';
import { QUICK_MINUTES } from '../../core/cooking/lateness';
import { isMeat } from '../../core/records/dish';
import type { ScheduledStep } from '../../core/schedule/types';
import { useCooking } from '../../hooks/useCooking';

interface NeedsLongerProps {
  step: ScheduledStep;
  namesDish?: boolean;
  afterwards?: () => void;
}

/** For when the thermometer disagrees with the clock. */
export default function NeedsLonger({
  step,
  namesDish,
  afterwards,
}: NeedsLongerProps) {
  const { needsLonger } = useCooking();
  const dish = step.timed?.dish;
  if (step.kind !== 'remove_rest' || !dish || !(isMeat(dish) || step.isCheck)) {
    return null;
  }
  const label = namesDish ? `Needs longer: ${dish.name}` : 'Needs longer';
  return (
    <Field label={label}>
      <ButtonRow>
        {QUICK_MINUTES.map(moreMin => (
          <Button
            key={moreMin}
            variant="quiet"
            size="compact"
            label={`+${moreMin}`}
            name={`${label} +${moreMin}`}
            className="grow"
            onPress={() => {
              needsLonger(step, moreMin);
              afterwards?.();
            }}
          />
        ))}
      </ButtonRow>
    </Field>
  );
}
