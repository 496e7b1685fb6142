import { subjectOf } from '../../core/alerts/alertIds';
import { openSteps } from '../../core/cooking/agenda';
import { doneQuestion } from '../../core/cooking/doneQuestion';
import type { AlertResponse } from '../../services/notifier';
import { completeSteps, snoozeSteps } from '../actions/cookingActions';
import { selectCookingPlanId, selectMeal, selectWording } from '../selectors';
import { alertTapped, noticeChanged } from '../slices/feedbackSlice';
import type { AppThunk } from '../types';

/** An alert can't ask, and may be out of date. It never takes a dish out short or serves early. */
const doneOnAlert =
  (stepId: string): AppThunk =>
  (dispatch, getState, { clock }) => {
    const words = selectWording(
      getState(),
      selectCookingPlanId(getState()) ?? '',
    );
    const steps = words
      ? openSteps(words.schedule).filter(
          step => step.id === stepId && step.kind !== 'start_cook',
        )
      : [];
    const question = words && doneQuestion(steps, words, clock.now());
    if (question) {
      dispatch(
        noticeChanged({
          text: `That alert was out of date. ${question.message}`,
        }),
      );
    } else {
      dispatch(completeSteps([stepId], 'just_now'));
    }
  };

/** A button on an alert dispatches what the same button does on screen. */
export const answerAlert =
  ({ alertId, action }: AlertResponse): AppThunk =>
  (dispatch, getState) => {
    const subjectId = subjectOf(alertId);
    if (action === 'done') {
      dispatch(doneOnAlert(subjectId));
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
