import BellOff from 'lucide-react-native/icons/bell-off';
import Banner from '../../components/Banner';
import { useAlertStatus } from '../../hooks/useAlertStatus';

export default function AlertTrouble() {
  const { isDenied, isInexact, hasFailed, openSettings, openAlarmSettings } =
    useAlertStatus();
  if (isDenied) {
    return (
      <Banner
        tint="danger"
        icon={BellOff}
        title="Alerts are off."
        body="Trimmings can't call you while the phone is locked or in another app."
        actions={[{ label: 'Open settings', onPress: openSettings }]}
      />
    );
  }
  if (hasFailed) {
    return (
      <Banner
        tint="danger"
        icon={BellOff}
        title="Some alerts couldn't be set."
        body="Keep Trimmings open. It will keep trying."
      />
    );
  }
  return (
    isInexact && (
      <Banner
        tint="warning"
        title="Alerts may come late."
        body="Allow alarms and reminders so that they arrive on the minute."
        actions={[{ label: 'Allow alarms', onPress: openAlarmSettings }]}
      />
    )
  );
}
