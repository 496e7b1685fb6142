import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import type { Call } from '../../core/cooking/agenda';
import { doneLabel } from '../../core/cooking/describeCall';
import { useCooking } from '../../hooks/useCooking';
import { useDone } from './useDone';
import { useSecondTapGuard } from './useSecondTapGuard';

export default function CallButtons(call: Call) {
  const { steps } = call;
  const guarded = useSecondTapGuard(call);
  const { snooze } = useCooking();
  const done = useDone();
  return (
    <ButtonRow>
      <Button
        variant="quiet"
        size="knuckle"
        icon={AlarmClock}
        label="Snooze"
        onPress={() => snooze(steps)}
        className="grow"
      />
      <Button
        size="knuckle"
        icon={Check}
        label={doneLabel(steps)}
        onPress={guarded(() => done.press(steps))}
        className="grow-[3]"
      />
      {done.question}
    </ButtonRow>
  );
}
