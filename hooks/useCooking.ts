import { catchUp } from '../core/cooking/lateness';
import { startOver } from '../core/cooking/status';
import { reopen, SNOOZE_MIN, type DoneWhen } from '../core/cooking/stepActions';
import { theDishesOf } from '../core/schedule/dishNames';
import type { ScheduledStep } from '../core/schedule/types';
import {
  completeSteps,
  giveLonger,
  leaveCooking,
  shiftSchedule,
  skipSteps,
  snoozeSteps,
  startCooking,
} from '../store/actions/cookingActions';
import { noticeChanged } from '../store/slices/feedbackSlice';
import { useEdit } from './useEdit';
import { usePlan } from './usePlan';
import { useAppDispatch } from './useStore';

const idsOf = (steps: ScheduledStep[]) => steps.map(step => step.id);

export function useCooking() {
  const dispatch = useAppDispatch();
  const edit = useEdit();
  const { plan } = usePlan();
  return {
    start: (newServingAt?: number) =>
      dispatch(startCooking(plan.id, newServingAt)),
    startOver: () => edit(startOver),
    leave: () => dispatch(leaveCooking()),

    done: (steps: ScheduledStep[], when: DoneWhen) =>
      dispatch(completeSteps(idsOf(steps), when)),
    skip(steps: ScheduledStep[]) {
      dispatch(skipSteps(idsOf(steps)));
      const leftOut = steps.filter(step => step.kind === 'start_cook');
      if (leftOut.length > 0) {
        dispatch(
          noticeChanged({
            text: `No more calls for ${theDishesOf(leftOut)}.`,
            offersUndo: true,
          }),
        );
      }
    },
    snooze(steps: ScheduledStep[]) {
      dispatch(snoozeSteps(idsOf(steps)));
      dispatch(
        noticeChanged({
          text: `Snoozed for ${SNOOZE_MIN} min. Dinner hasn't moved.`,
        }),
      );
    },
    reopen: (step: ScheduledStep) => edit(meal => reopen(meal, step)),
    needsLonger: (removal: ScheduledStep, moreMin: number) =>
      dispatch(giveLonger(removal.id, moreMin)),

    runLate: (lateMin: number) => dispatch(shiftSchedule(plan.id, lateMin)),
    catchUp: () => edit(catchUp, { undoLabel: 'Catch up' }),
  };
}
