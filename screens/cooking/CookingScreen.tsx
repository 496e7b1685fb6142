import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import { useCooking } from '../../hooks/useCooking';
import { useIsCooking, usePlan } from '../../hooks/usePlan';
import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/routes';
import OvenBanner from '../oven/OvenBanner';
import Agenda from './Agenda';
import AlertTrouble from './AlertTrouble';
import CookingLinks from './CookingLinks';
import CookingNow from './CookingNow';
import Finish from './Finish';
import OverduePrompt from './OverduePrompt';
import RunningLate from './RunningLate';
import WatchNote from './WatchNote';

export default function CookingScreen({ navigation }: ScreenProps<'Cooking'>) {
  const { plan, schedule, words } = usePlan();
  const { leave } = useCooking();
  const {
    settings: { voiceOn },
    change,
  } = useSettings();
  const isCooking = useIsCooking();
  const [isLeaving, setLeaving] = useState(false);

  // The screen stays for as long as the cook does, however that ends.
  usePreventRemove(isCooking, () => setLeaving(true));
  const hasLeft = useIsFocused() && !isCooking && plan.status !== 'finished';
  useEffect(() => {
    if (hasLeft) {
      navigation.goBack();
    }
  }, [hasLeft, navigation]);

  if (plan.status === 'finished') {
    return <Finish />;
  }
  return (
    <Screen
      header={
        <Header
          title={`Dinner at ${words.time(schedule.serveAt)}`}
          leading={
            <IconButton
              icon={X}
              label="Stop cooking"
              onPress={navigation.goBack}
            />
          }
        >
          <IconButton
            icon={voiceOn ? Volume2 : VolumeX}
            label={voiceOn ? 'Turn voice off' : 'Turn voice on'}
            onPress={() => change({ voiceOn: !voiceOn })}
          />
        </Header>
      }
      footer={<RunningLate />}
    >
      <Page>
        <AlertTrouble />
        <WatchNote />
        <OverduePrompt />
        <Agenda />
        <CookingNow />
        <OvenBanner isQuiet />
        <CookingLinks planId={plan.id} />
      </Page>
      {isLeaving && (
        <ConfirmSheet
          isDestructive
          title="Leave cooking mode?"
          message="Alerts will stop. Your progress is kept, so you can resume. To keep the alerts, just lock the phone."
          confirm={{ label: 'Leave', onPress: leave }}
          otherwise={{ label: 'Keep cooking' }}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
