import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Banner from '../../components/Banner';
import { formatDay, planClock } from '../../core/format/clock';
import { earliestServingAt, firstStepAt } from '../../core/schedule/startTimes';
import { HOUR, MINUTE } from '../../core/time';
import { useNow } from '../../hooks/useNow';
import { usePlan } from '../../hooks/usePlan';
import { usePlanEdits } from '../../hooks/usePlanEdits';

const FAR_OFF = 15 * HOUR;

/** For a cook who means tonight, and hasn't noticed the plan's date. */
export default function FarOffNote() {
  const { schedule, words } = usePlan();
  const { setServingTime } = usePlanEdits();
  const now = useNow(MINUTE);
  if (firstStepAt(schedule) - now < FAR_OFF) {
    return null;
  }
  const earliest = earliestServingAt(schedule, now);
  return (
    <Banner
      tint="info"
      icon={CalendarDays}
      title={`This dinner is on ${formatDay(schedule.serveAt)}.`}
      actions={[
        {
          label: `Cook it now, for ${planClock(now, words.display.uses24Hour)(earliest)}`,
          onPress: () => setServingTime(earliest),
        },
      ]}
    />
  );
}
