import { selectCookingPlanId } from '../store/selectors';
import { useAppSelector } from './useStore';

/** What decides where the app opens: a cook under way, or an alert that was tapped. */
export const useAlertDestination = () => ({
  cookingPlanId: useAppSelector(selectCookingPlanId),
  tapped: useAppSelector(state => state.feedback.tapped),
});
