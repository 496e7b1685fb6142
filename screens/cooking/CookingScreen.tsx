import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import type { ScheduledStep } from '../../core/schedule/types';
import { useAgenda } from '../../hooks/useAgenda';
import { usePlan } from '../../hooks/usePlan';
import OvenBanner from '../oven/OvenBanner';
import AlertTrouble from './AlertTrouble';
import CallButtons from './CallButtons';
import CallCard from './CallCard';
import CookingHeader from './CookingHeader';
import CookingLinks from './CookingLinks';
import CookingNow from './CookingNow';
import FarOffNote from './FarOffNote';
import Finish from './Finish';
import NextSteps from './NextSteps';
import OverduePrompt from './OverduePrompt';
import RunningLate from './RunningLate';
import StepSheet from './StepSheet';
import { useLeaveGuard } from './useLeaveGuard';
import WatchNote from './WatchNote';

/** On a shorter screen, Done is pinned to the bottom so that it can't be out of sight. */
const ROOM_FOR_A_WHOLE_CARD = 740;

export default function CookingScreen() {
  const { plan } = usePlan();
  const { now, call, laterSteps } = useAgenda();
  const { height, fontScale } = useWindowDimensions();
  const [picked, setPicked] = useState<ScheduledStep | null>(null);
  const leaveQuestion = useLeaveGuard();

  if (plan.status === 'finished') {
    return <Finish />;
  }
  const isShort = height / fontScale < ROOM_FOR_A_WHOLE_CARD;
  const buttons = call && <CallButtons {...call} />;
  return (
    <Screen
      header={<CookingHeader />}
      footer={isShort ? buttons : <RunningLate />}
    >
      <Page topic={call?.steps[0].id}>
        <AlertTrouble />
        <WatchNote />
        <FarOffNote />
        <OverduePrompt />
        {call && (
          <CallCard call={call} now={now} onPick={setPicked}>
            {!isShort && buttons}
          </CallCard>
        )}
        {isShort && <RunningLate />}
        <NextSteps steps={laterSteps} now={now} onPick={setPicked} />
        <CookingNow />
        <OvenBanner isQuiet />
        <CookingLinks planId={plan.id} />
      </Page>
      {picked && <StepSheet step={picked} onClose={() => setPicked(null)} />}
      {leaveQuestion}
    </Screen>
  );
}
