import Banner from '../../components/Banner';
import { count } from '../../core/format/words';
import { useStorage } from '../../hooks/useStorage';

export default function UnreadableBanner() {
  const { unreadableCount, dismissUnreadable } = useStorage();
  return (
    unreadableCount > 0 && (
      <Banner
        tint="warning"
        title={`${count(unreadableCount, 'saved item')} couldn't be opened.`}
        body="Nothing has been deleted. If a plan is missing, restore it from a backup in Settings."
        actions={[{ label: 'OK', onPress: dismissUnreadable }]}
      />
    )
  );
}
