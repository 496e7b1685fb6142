import { useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import { planClock } from '../../core/format/clock';
import {
  earliestServingAt,
  startsInThePast,
} from '../../core/schedule/startTimes';
import { useCooking } from '../../hooks/useCooking';
import { useCookingPlanName, useIsCooking, usePlan } from '../../hooks/usePlan';
import { useServices } from '../../hooks/useServices';
import { useStack } from '../../navigation/routes';

/** Opens cooking mode, with whatever has to be asked first. Render `question`. */
export function useStartCooking() {
  const navigation = useStack();
  const { plan, schedule, words } = usePlan();
  const { clock } = useServices();
  const cooking = useCooking();
  const isCooking = useIsCooking();
  const otherCook = useCookingPlanName();
  const [asking, setAsking] = useState<'other_cook' | 'past_start' | null>(
    null,
  );

  const show = () =>
    navigation.navigate('Cooking', { planId: plan.id }, { pop: true });
  const close = () => setAsking(null);

  function begin(newServingAt?: number) {
    cooking.start(newServingAt);
    show();
  }

  function checkTime() {
    const isFresh = schedule.dishes.every(timed => timed.stage === 'to_cook');
    return isFresh && startsInThePast(schedule, clock.now())
      ? setAsking('past_start')
      : begin();
  }

  function start() {
    if (isCooking) {
      return show();
    }
    return otherCook ? setAsking('other_cook') : checkTime();
  }

  const earliest = () => earliestServingAt(schedule, clock.now());
  const questions = {
    other_cook: () => (
      <ConfirmSheet
        isDestructive
        title={`Leave ${otherCook}?`}
        message="One plan cooks at a time. Its alerts will stop, and its progress is kept."
        confirm={{ label: 'Cook this instead', onPress: checkTime }}
        onClose={close}
      />
    ),
    past_start: () => (
      <ConfirmSheet
        title="The first step has passed"
        message="Starting now, dinner can't be ready at the planned time. Move it later?"
        confirm={{
          label: `Serve at ${planClock(clock.now(), words.display.uses24Hour)(earliest())}`,
          onPress: () => begin(earliest()),
        }}
        otherwise={{ label: "I've already started", onPress: begin }}
        onClose={close}
      />
    ),
  };
  return { start, question: asking && questions[asking]() };
}
