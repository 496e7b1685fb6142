import type { Meal } from '../records/meal';
import { serveTimeOf } from '../schedule/buildSchedule';

/** The home screen's order: what is cooking, what is next, then the most recent first. */
export function planGroups(meals: Meal[], now: number) {
  const soonestFirst = meals
    .map(meal => ({ meal, at: serveTimeOf(meal.plan) }))
    .sort((a, b) => a.at - b.at);
  const having = (
    status: Meal['plan']['status'],
    isWhen = (_at: number) => true,
  ) =>
    soonestFirst
      .filter(({ meal, at }) => meal.plan.status === status && isWhen(at))
      .map(({ meal }) => meal);
  return {
    cooking: having('cooking'),
    comingUp: having('draft', at => at > now),
    cooked: having('finished').reverse(),
    past: having('draft', at => at <= now).reverse(),
  };
}
