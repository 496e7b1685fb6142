import { useMemo } from 'react';
import { withDish } from '../core/plans/editDishes';
import type { Dish } from '../core/records/dish';
import { buildSchedule } from '../core/schedule/buildSchedule';
import { describeWorking } from '../core/schedule/describeDish';
import { preheatFor } from '../core/schedule/startTimes';
import { wordingFor } from '../core/schedule/wording';
import { usePlan } from './usePlan';
import { useRules } from './useRules';

/** The times that a dish would have if it were saved. Null until it has a cooking time. */
export function useDishPreview(dish: Dish) {
  const {
    meal,
    words: { display },
  } = usePlan();
  const { overrides } = useRules();
  return useMemo(() => {
    const schedule = buildSchedule(withDish(meal, dish), overrides);
    const words = wordingFor(schedule, display);
    const timed = schedule.dishes.find(other => other.dish === dish);
    return timed && timed.cookMin > 0
      ? {
          timed,
          words,
          preheat: preheatFor(schedule, timed),
          working: describeWorking(timed, overrides, words),
        }
      : null;
  }, [meal, dish, overrides, display]);
}
