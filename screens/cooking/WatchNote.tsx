import Watch from 'lucide-react-native/icons/watch';
import Banner from '../../components/Banner';
import { useAlertStatus } from '../../hooks/useAlertStatus';

export default function WatchNote() {
  const { needsWatchNote, dismissWatchNote } = useAlertStatus();
  return (
    needsWatchNote && (
      <Banner
        tint="info"
        icon={Watch}
        title="Wearing an Apple Watch?"
        body="It gets alerts only while this iPhone is locked, and cooking keeps the screen on. Lock it when you walk away."
        actions={[{ label: 'Got it', onPress: dismissWatchNote }]}
      />
    )
  );
}
