import { useMemo } from 'react';
import type { Template } from '../core/data/templates';
import { cloneMeal } from '../core/plans/cloneMeal';
import { emptyMeal, templateMeal } from '../core/plans/newMeal';
import { tidyDetails, type PlanDetails } from '../core/plans/planDetails';
import type { Meal } from '../core/records/meal';
import { addPlan, deletePlan } from '../store/actions/planActions';
import { selectMeals } from '../store/selectors';
import { noticeChanged } from '../store/slices/feedbackSlice';
import { useAppDispatch, useShownSelector } from './useStore';

export const useMeals = () => useShownSelector(selectMeals);

export function usePlans() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      create: (details: PlanDetails) =>
        dispatch(addPlan(kitchen => emptyMeal(tidyDetails(details), kitchen))),
      createFromTemplate: (template: Template) =>
        dispatch(addPlan(kitchen => templateMeal(template, kitchen))),
      clone(meal: Meal) {
        if (dispatch(addPlan(kitchen => cloneMeal(meal, kitchen)))) {
          dispatch(
            noticeChanged({ text: 'Cloned. The copy is under Coming up.' }),
          );
        }
      },
      remove: (meal: Meal) => dispatch(deletePlan(meal.plan.id)),
    }),
    [dispatch],
  );
}
