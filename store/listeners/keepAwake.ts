import { selectCookingPlanId } from '../selectors';
import type { StoreContext } from '../types';

/** The screen stays on for as long as a cook is under way, whichever screen shows. */
export function keepScreenAwake({ services, getState, watch }: StoreContext) {
  const follow = (planId: string | null) =>
    services.screen.keepAwake(planId !== null);
  follow(selectCookingPlanId(getState()));
  watch(selectCookingPlanId, follow);
}
