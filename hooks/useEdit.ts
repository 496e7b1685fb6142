import {
  changeMeal,
  type EditOptions,
  type MealEdit,
} from '../store/actions/changeMeal';
import { usePlan } from './usePlan';
import { useAppDispatch } from './useStore';

export function useEdit() {
  const dispatch = useAppDispatch();
  const { plan } = usePlan();
  return (edit: MealEdit, options?: EditOptions) =>
    dispatch(changeMeal(plan.id, edit, options));
}
