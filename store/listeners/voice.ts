import { spokenLine } from '../../core/alerts/spokenLine';
import { stepCalls } from '../../core/alerts/stepCalls';
import { MINUTE, startOfMinute } from '../../core/time';
import type { Unsubscribe } from '../../services/device';
import {
  selectCookingPlanId,
  selectCookingSchedule,
  selectDisplay,
  selectSettings,
} from '../selectors';
import { stepsFellDue } from '../slices/feedbackSlice';
import type { StoreContext } from '../types';

/** Calls out each step once, as it falls due, while the app is in front. */
export function startVoice({
  services,
  dispatch,
  getState,
  watch,
}: StoreContext) {
  const { clock, foreground, speaker } = services;
  let calledUntil = clock.now();
  let stopTicking: Unsubscribe | undefined;

  function callOut() {
    const state = getState();
    const schedule = selectCookingSchedule(state);
    const now = clock.now();
    const since = Math.max(calledUntil, now - MINUTE);
    calledUntil = now;
    const due =
      schedule && foreground.isActive()
        ? stepCalls(schedule).filter(({ at }) => at > since && at <= now)
        : [];
    if (!schedule || due.length === 0) {
      return;
    }
    const line = spokenLine(due, schedule, selectDisplay(state));
    const { voiceOn, voiceRate } = selectSettings(state);
    dispatch(stepsFellDue({ text: line, at: now }));
    if (voiceOn) {
      speaker.speak(line, voiceRate);
    }
  }

  function followCook(planId: string | null) {
    stopTicking?.();
    stopTicking = planId ? clock.onTick(callOut) : undefined;
  }

  followCook(selectCookingPlanId(getState()));
  watch(selectCookingPlanId, planId => {
    // A step that is due in the minute that cooking starts is no backlog.
    calledUntil = startOfMinute(clock.now()) - 1;
    speaker.stop();
    followCook(planId);
  });
  watch(
    state => selectSettings(state).voiceOn,
    () => speaker.stop(),
  );
  foreground.onChange(() => {
    calledUntil = clock.now();
    speaker.stop();
  });
}
