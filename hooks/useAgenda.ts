import { agenda } from '../core/cooking/agenda';
import { MINUTE } from '../core/time';
import { useNow } from './useNow';
import { usePlan } from './usePlan';

export function useAgenda() {
  const now = useNow(MINUTE);
  const [call, ...later] = agenda(usePlan().schedule, now);
  return { now, call, laterSteps: later.flatMap(({ steps }) => steps) };
}
