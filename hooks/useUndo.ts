import { undoLastChange } from '../store/actions/changeMeal';
import { selectUndo } from '../store/selectors';
import { useAppDispatch, useAppSelector } from './useStore';

/** The last change, if it can still be taken back. Give a plan's id to ask about that plan alone. */
export function useUndo(planId?: string) {
  const dispatch = useAppDispatch();
  const what = useAppSelector(state => {
    const undo = selectUndo(state);
    return undo && (planId === undefined || planId === undo.after.plan.id)
      ? undo.label
      : null;
  });
  return what === null
    ? null
    : {
        what,
        label: `Undo ${what}`,
        onPress: () => dispatch(undoLastChange()),
      };
}
