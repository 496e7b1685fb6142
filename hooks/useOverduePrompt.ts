import { overduePrompt } from '../core/cooking/agenda';
import { MINUTE } from '../core/time';
import { noteAsked, shiftSchedule } from '../store/actions/cookingActions';
import { selectDevice } from '../store/selectors';
import { useNow } from './useNow';
import { usePlan } from './usePlan';
import { useAppDispatch, useAppSelector } from './useStore';

export function useOverduePrompt() {
  const dispatch = useAppDispatch();
  const { schedule, plan } = usePlan();
  const cook = useAppSelector(state => selectDevice(state).cook);
  const prompt = overduePrompt(
    schedule,
    cook?.askedStepIds ?? [],
    useNow(MINUTE),
  );
  return (
    prompt && {
      ...prompt,
      keepTimes: () => dispatch(noteAsked(prompt.stepIds)),
      shiftBy(lateMin: number) {
        dispatch(noteAsked(prompt.stepIds));
        dispatch(shiftSchedule(plan.id, lateMin));
      },
    }
  );
}
