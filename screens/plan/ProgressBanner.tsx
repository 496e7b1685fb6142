import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import Banner from '../../components/Banner';
import ConfirmSheet from '../../components/ConfirmSheet';
import { formatMinutes } from '../../core/format/clock';
import { sentences } from '../../core/format/words';
import { isClosed } from '../../core/schedule/progress';
import { useCooking } from '../../hooks/useCooking';
import { useIsCooking, usePlan } from '../../hooks/usePlan';

export default function ProgressBanner() {
  const { plan, schedule } = usePlan();
  const { startOver } = useCooking();
  const isCooking = useIsCooking();
  const [isAsking, setAsking] = useState(false);
  if (plan.status === 'draft') {
    return null;
  }

  const whenNotCooking =
    plan.status === 'finished'
      ? 'Cooked and served.'
      : 'Left cooking, so alerts are off.';
  return (
    <>
      <Banner
        tint="info"
        icon={Info}
        title={isCooking ? 'Cooking now.' : whenNotCooking}
        body={sentences(
          `${schedule.steps.filter(isClosed).length} of ${schedule.steps.length} steps ticked off.`,
          plan.lateOffsetMin > 0 &&
            `${formatMinutes(plan.lateOffsetMin)} later than planned.`,
        )}
        actions={
          isCooking
            ? []
            : [{ label: 'Start over', onPress: () => setAsking(true) }]
        }
      />
      {isAsking && (
        <ConfirmSheet
          title="Start over?"
          message="Every step becomes not done, and dinner goes back to its planned time."
          confirm={{ label: 'Start over', onPress: startOver }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
