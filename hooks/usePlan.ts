import type { Wording } from '../core/schedule/wording';
import {
  selectCookingPlanId,
  selectCookingSchedule,
  selectWording,
} from '../store/selectors';
import { requiredContext } from './requiredContext';
import { useAppSelector, useShownSelector } from './useStore';

export const usePlanById = (planId: string) =>
  useShownSelector(state => selectWording(state, planId));

const [PlanContext, useWording] = requiredContext<Wording>('PlanScope');

export { PlanContext };

/** The plan that this screen is about, its schedule, and its figures in the cook's units. */
export function usePlan() {
  const words = useWording();
  const { schedule } = words;
  return { words, schedule, meal: schedule.meal, plan: schedule.meal.plan };
}

/** Whether this device is the one that is cooking the plan. */
export function useIsCooking() {
  const { plan } = usePlan();
  return useAppSelector(selectCookingPlanId) === plan.id;
}

export const useCookingPlanName = () =>
  useAppSelector(state => selectCookingSchedule(state)?.meal.plan.name);
