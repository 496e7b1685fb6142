import { DISH_LIBRARY, type LibraryKey } from '../core/data/dishLibrary';
import {
  changeDish,
  describeSwitch,
  moveDish,
  removeDish,
  saveDish,
} from '../core/plans/editDishes';
import { libraryDish } from '../core/plans/newDish';
import {
  setDetails,
  setReminders,
  setServingTime,
  type PlanDetails,
} from '../core/plans/planDetails';
import type { Dish } from '../core/records/dish';
import { askForAlerts } from '../store/actions/alertActions';
import { useEdit } from './useEdit';
import { usePlan } from './usePlan';
import { useAppDispatch } from './useStore';

export function usePlanEdits() {
  const dispatch = useAppDispatch();
  const edit = useEdit();
  const { meal: shown } = usePlan();
  return {
    setDetails: (details: PlanDetails) =>
      edit(meal => setDetails(meal, details)),
    setServingTime: (at: number) => edit(meal => setServingTime(meal, at)),
    setReminders(isOn: boolean) {
      edit(meal => setReminders(meal, isOn));
      if (isOn) {
        dispatch(askForAlerts());
      }
    },
    saveDish: (dish: Dish) =>
      edit(meal => saveDish(meal, dish), { say: describeSwitch(shown, dish) }),
    addFromLibrary: (key: LibraryKey) =>
      edit((meal, kitchen) => saveDish(meal, libraryDish(key, meal, kitchen)), {
        say: `${DISH_LIBRARY[key].dish.name} added.`,
        undoLabel: 'Add',
      }),
    saveDishes: (dishes: Dish[]) => edit(meal => dishes.reduce(saveDish, meal)),
    markThawed: (dish: Dish) =>
      edit(meal => changeDish(meal, dish.id, { frozen: false })),
    moveDish: (from: number, to: number) =>
      edit(meal => moveDish(meal, from, to)),
    removeDish: (dish: Dish) =>
      edit(meal => removeDish(meal, dish.id), {
        say: `${dish.name} deleted.`,
        undoLabel: 'Delete',
      }),
  };
}
