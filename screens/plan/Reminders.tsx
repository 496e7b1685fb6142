import Bell from 'lucide-react-native/icons/bell';
import Banner from '../../components/Banner';
import IconTile from '../../components/IconTile';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import { START_NOTICE_MIN } from '../../core/alerts/reminders';
import { thawTimes } from '../../core/plans/thawing';
import { useAlertStatus } from '../../hooks/useAlertStatus';
import { usePlan } from '../../hooks/usePlan';
import { usePlanEdits } from '../../hooks/usePlanEdits';
import AlertTrouble from '../cooking/AlertTrouble';

export default function Reminders() {
  const { plan, schedule } = usePlan();
  const { setReminders } = usePlanEdits();
  const { isUnasked, ask } = useAlertStatus();
  if (plan.status === 'finished') {
    return null;
  }
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Remind me"
          detail={`${thawTimes(schedule).length > 0 ? 'To thaw, and ' : ''}${START_NOTICE_MIN} min before the first step`}
          leading={<IconTile glyph={Bell} tint="warning" />}
          value={plan.remind}
          onChange={setReminders}
        />
      </RowGroup>
      {plan.remind && isUnasked && (
        <Banner
          tint="warning"
          title="This phone can't remind you yet."
          actions={[{ label: 'Allow alerts', onPress: ask }]}
        />
      )}
      {plan.remind && <AlertTrouble />}
    </>
  );
}
