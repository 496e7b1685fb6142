import Clock from 'lucide-react-native/icons/clock';
import Banner from '../../components/Banner';
import FieldRow from '../../components/FieldRow';
import FormSheet from '../../components/FormSheet';
import type { Closable } from '../../components/Sheet';
import type { Joint } from '../../core/records/dish';
import { describeStep } from '../../core/schedule/describeStep';
import type { ScheduledStep } from '../../core/schedule/types';
import { useDishForm } from '../../hooks/useDishForm';
import { usePlan } from '../../hooks/usePlan';
import DishTimes from '../dishes/DishTimes';
import TurkeyAdvice from '../dishes/TurkeyAdvice';
import WeightField from '../dishes/WeightField';

interface WeightSheetProps extends Closable {
  joint: Joint;
  /** A finger can't always tell a bar from a step on it, so the sheet serves both. */
  step: ScheduledStep;
}

export default function WeightSheet({
  joint,
  step,
  onClose,
}: WeightSheetProps) {
  const { words } = usePlan();
  const form = useDishForm(joint);
  const { title, body } = describeStep(step, words);
  const isWholeBar = step.kind === 'start_cook';

  return (
    <FormSheet
      title={joint.name}
      errors={form.errors}
      save={{ label: 'Save weight', onPress: form.save }}
      onClose={onClose}
    >
      {(_, submit) => (
        <>
          {!isWholeBar && (
            <Banner
              tint="info"
              icon={Clock}
              title={`${words.time(step.at)} ${title}.`}
              body={body}
            />
          )}
          <FieldRow>
            <WeightField
              form={form}
              autoFocus={isWholeBar}
              onSubmitEditing={submit}
            />
          </FieldRow>
          {form.errors.foilOffBeforeEndMin && (
            <Banner
              tint="danger"
              title="That leaves no time under foil."
              body="Change its foil time in the dish first."
            />
          )}
          <TurkeyAdvice form={form} />
          <DishTimes
            dish={form.dish}
            isRefused={Boolean(form.errors.weightKg)}
          />
        </>
      )}
    </FormSheet>
  );
}
