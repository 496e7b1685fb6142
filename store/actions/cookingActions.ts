import { openSteps } from '../../core/cooking/agenda';
import { runLate } from '../../core/cooking/lateness';
import { needsLonger } from '../../core/cooking/needsLonger';
import { withStatus } from '../../core/cooking/status';
import {
  markDone,
  skip,
  snooze,
  type DoneWhen,
} from '../../core/cooking/stepActions';
import { setServingTime } from '../../core/plans/planDetails';
import type { Meal } from '../../core/records/meal';
import type { Schedule, ScheduledStep } from '../../core/schedule/types';
import { startOfMinute } from '../../core/time';
import {
  selectCookingSchedule,
  selectDevice,
  selectSchedule,
} from '../selectors';
import type { AppThunk } from '../types';
import { askForAlerts } from './alertActions';
import { changeDevice } from './changeLedger';
import { changeMeal } from './changeMeal';

/** Starts or resumes a plan, which leaves any other cook on this device. */
export const startCooking =
  (planId: string, newServingAt?: number): AppThunk =>
  (dispatch, getState, { clock }) => {
    if (newServingAt !== undefined) {
      dispatch(changeMeal(planId, meal => setServingTime(meal, newServingAt)));
    }
    // The cook has just chosen to keep these times, so don't ask about them again.
    const askedStepIds = (selectSchedule(getState(), planId)?.steps ?? [])
      .filter(step => step.at < startOfMinute(clock.now()))
      .map(step => step.id);
    dispatch(
      changeMeal(planId, meal => withStatus(meal, 'cooking'), {
        device: { cook: { planId, askedStepIds } },
      }),
    );
    dispatch(askForAlerts());
  };

export const leaveCooking = () => changeDevice({ cook: null });

/** Acts on those of the steps that are still open, so the same answer can safely arrive twice. */
const onOpenSteps =
  (
    stepIds: string[],
    undoLabel: string,
    act: (schedule: Schedule, steps: ScheduledStep[], now: number) => Meal,
  ): AppThunk =>
  (dispatch, getState) => {
    const schedule = selectCookingSchedule(getState());
    const steps = schedule
      ? openSteps(schedule).filter(step => stepIds.includes(step.id))
      : [];
    if (schedule && steps.length > 0) {
      dispatch(
        changeMeal(
          schedule.meal.plan.id,
          (_, { now }) => act(schedule, steps, now),
          { undoLabel },
        ),
      );
    }
  };

export const completeSteps = (stepIds: string[], when: DoneWhen) =>
  onOpenSteps(stepIds, 'Done', (schedule, steps, now) =>
    markDone(schedule, steps, now, when),
  );

export const skipSteps = (stepIds: string[]) =>
  onOpenSteps(stepIds, 'Skip', skip);

export const snoozeSteps = (stepIds: string[]) =>
  onOpenSteps(stepIds, 'Snooze', ({ meal }, steps, now) =>
    snooze(meal, steps, now),
  );

export const giveLonger = (removalId: string, moreMin: number) =>
  onOpenSteps([removalId], 'Needs longer', ({ meal }, steps, now) =>
    steps.reduce(
      (soFar, removal) => needsLonger(soFar, removal, moreMin, now),
      meal,
    ),
  );

export const shiftSchedule = (planId: string, lateMin: number) =>
  changeMeal(planId, meal => runLate(meal, lateMin), {
    undoLabel: `+${lateMin}`,
  });

export const noteAsked =
  (stepIds: string[]): AppThunk =>
  (dispatch, getState) => {
    const { cook } = selectDevice(getState());
    if (cook) {
      dispatch(
        changeDevice({
          cook: { ...cook, askedStepIds: [...cook.askedStepIds, ...stepIds] },
        }),
      );
    }
  };
