import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Sheet, { type Closable } from '../../components/Sheet';
import { doneLabel } from '../../core/cooking/describeCall';
import { canSkip } from '../../core/cooking/stepActions';
import { dotted } from '../../core/format/words';
import { describeStep } from '../../core/schedule/describeStep';
import type { ScheduledStep } from '../../core/schedule/types';
import { useCooking } from '../../hooks/useCooking';
import { useIsCooking, usePlan } from '../../hooks/usePlan';
import NeedsLonger from './NeedsLonger';
import { useDone } from './useDone';

interface StepSheetProps extends Closable {
  step: ScheduledStep;
}

/** One step's details and, while cooking, everything that can be done with it. */
export default function StepSheet({ step, onClose }: StepSheetProps) {
  const { words } = usePlan();
  const { skip, reopen } = useCooking();
  const isCooking = useIsCooking();
  const done = useDone(onClose);
  const { title, body } = describeStep(step, words);
  const isOpen = step.state === 'pending';

  const andClose = (act: () => void) => () => {
    act();
    onClose();
  };
  const actions = isOpen ? (
    <ButtonRow>
      {canSkip(step) && (
        <Button
          variant="outline"
          label="Skip"
          onPress={andClose(() => skip([step]))}
          className="grow"
        />
      )}
      <Button
        label={doneLabel([step])}
        onPress={() => done.press([step])}
        className="grow"
      />
    </ButtonRow>
  ) : (
    <Button
      variant="outline"
      label={step.state === 'done' ? 'Undo Done' : 'Undo Skip'}
      onPress={andClose(() => reopen(step))}
    />
  );

  return (
    done.question ?? (
      <Sheet title={title} onClose={onClose} footer={isCooking && actions}>
        <AppText variant="bigTime" tone={isOpen ? 'accent' : 'muted'}>
          {dotted(words.time(step.at), !isOpen && step.state)}
        </AppText>
        <AppText variant="large">{body}</AppText>
        {isCooking && isOpen && (
          <NeedsLonger step={step} afterwards={onClose} />
        )}
      </Sheet>
    )
  );
}
