import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import { usePlan } from '../../hooks/usePlan';
import { useSettings } from '../../hooks/useSettings';
import { useStack } from '../../navigation/routes';

export default function CookingHeader() {
  const navigation = useStack();
  const { schedule, words } = usePlan();
  const { settings, change } = useSettings();
  const { voiceOn } = settings;
  return (
    <Header
      title={`Dinner at ${words.time(schedule.serveAt)}`}
      leading={
        <IconButton icon={X} label="Stop cooking" onPress={navigation.goBack} />
      }
    >
      <IconButton
        icon={voiceOn ? Volume2 : VolumeX}
        label={voiceOn ? 'Turn voice off' : 'Turn voice on'}
        onPress={() => change({ voiceOn: !voiceOn })}
      />
    </Header>
  );
}
