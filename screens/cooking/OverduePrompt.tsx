import Clock from 'lucide-react-native/icons/clock';
import Banner from '../../components/Banner';
import { OVERDUE_MIN } from '../../core/cooking/agenda';
import { formatMinutes } from '../../core/format/clock';
import { describeStep } from '../../core/schedule/describeStep';
import { useOverduePrompt } from '../../hooks/useOverduePrompt';
import { usePlan } from '../../hooks/usePlan';

/** A banner and not a sheet, so that a cook who only forgot to tap can still reach Done. */
export default function OverduePrompt() {
  const { words } = usePlan();
  const prompt = useOverduePrompt();
  if (!prompt) {
    return null;
  }
  const { step, delayMin, offersWholeDelay, shiftBy, keepTimes } = prompt;
  const shifts = (
    offersWholeDelay ? [OVERDUE_MIN, delayMin] : [OVERDUE_MIN]
  ).map(lateMin => ({
    label: `Shift ${formatMinutes(lateMin)}`,
    onPress: () => shiftBy(lateMin),
  }));
  return (
    <Banner
      tint="warning"
      icon={Clock}
      title={`Shift the schedule by ${OVERDUE_MIN} min?`}
      body={`“${describeStep(step, words).title}” was due at ${words.time(step.at)}.`}
      actions={[...shifts, { label: 'No', onPress: keepTimes }]}
    />
  );
}
