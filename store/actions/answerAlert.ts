import { subjectOf } from '../../core/alerts/alertIds';
import type { AlertResponse } from '../../services/notifier';
import { completeSteps, snoozeSteps } from '../actions/cookingActions';
import { selectCookingPlanId, selectMeal } from '../selectors';
import { alertTapped } from '../slices/feedbackSlice';
import type { AppThunk } from '../types';

/** A button on an alert does just what the same button does on screen. */
export const answerAlert =
  ({ alertId, action }: AlertResponse): AppThunk =>
  (dispatch, getState) => {
    const subjectId = subjectOf(alertId);
    if (action === 'done') {
      dispatch(completeSteps([subjectId], 'just_now'));
    } else if (action === 'snooze') {
      dispatch(snoozeSteps([subjectId]));
    } else {
      const planId =
        selectMeal(getState(), subjectId)?.plan.id ??
        selectCookingPlanId(getState());
      if (planId) {
        dispatch(alertTapped(planId));
      }
    }
  };
