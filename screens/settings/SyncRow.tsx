import Cloud from 'lucide-react-native/icons/cloud';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import IconTile from '../../components/IconTile';
import SwitchRow from '../../components/SwitchRow';
import { count, sentences } from '../../core/format/words';
import { useSync } from '../../hooks/useSync';

const WHAT_IT_DOES = {
  live: 'Keeps your devices in step through your own iCloud.',
  new_phone:
    "Plans follow your Google account to a new phone. They don't sync live between devices.",
};

const STATES = {
  idle: 'Up to date.',
  syncing: 'Syncing…',
  offline: 'Offline.',
  paused: '',
};

export default function SyncRow() {
  const { reach, isOn, state, unsentCount, setOn } = useSync();
  const waiting = unsentCount > 0 && `${count(unsentCount, 'change')} waiting.`;
  const status = sentences(
    !(state === 'idle' && waiting) && STATES[state],
    waiting,
  );
  return (
    <>
      <SwitchRow
        title="Cloud sync"
        detail={isOn ? status : 'Off'}
        leading={<IconTile glyph={Cloud} tint="info" />}
        value={isOn}
        onChange={setOn}
      />
      <AppText variant="small" tone="muted" className="pb-3">
        {WHAT_IT_DOES[reach]}
      </AppText>
      {isOn && state === 'paused' && (
        <View className="pb-3">
          <Banner
            tint="warning"
            title="Sync paused."
            body="Check that you are signed in to your cloud account and that it has room. Your changes are kept until then."
          />
        </View>
      )}
    </>
  );
}
