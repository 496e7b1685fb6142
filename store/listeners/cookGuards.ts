import { changeMeal } from '../actions/changeMeal';
import { selectCookingPlanId, selectCookingSchedule } from '../selectors';
import type { StoreContext } from '../types';

/** The screen stays on for as long as a cook is under way, whichever screen shows. */
export function keepScreenAwake({ services, getState, watch }: StoreContext) {
  const follow = (planId: string | null) =>
    services.screen.keepAwake(planId !== null);
  follow(selectCookingPlanId(getState()));
  watch(selectCookingPlanId, follow);
}

/** A changed rule or a synced edit can lengthen a dish too: record that, and tell the cook. */
export function recordShortfalls({ dispatch, watch }: StoreContext) {
  watch(selectCookingSchedule, schedule => {
    if (schedule?.shortfall) {
      dispatch(changeMeal(schedule.meal.plan.id, meal => meal));
    }
  });
}
