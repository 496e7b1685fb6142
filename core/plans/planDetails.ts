import { isOven } from '../records/dish';
import { fieldErrors } from '../records/fields';
import type { Meal } from '../records/meal';
import { planSchema, type Plan } from '../records/plan';
import { toIso } from '../time';
import { ovenTypeOf } from './ovenType';

export type PlanDetails = Pick<
  Plan,
  'name' | 'occasion' | 'servingAt' | 'guests' | 'ovens'
>;

const detailsSchema = planSchema.pick({
  name: true,
  occasion: true,
  servingAt: true,
  guests: true,
  ovens: true,
});

export const servingTimeError = (servingAt: number, now: number) =>
  servingAt > now
    ? undefined
    : 'That time has passed. Pick a serving time in the future.';

export function detailErrors(
  details: PlanDetails,
  status: Plan['status'],
  now: number,
) {
  const errors = fieldErrors(detailsSchema, details);
  const tooEarly =
    status === 'draft' && servingTimeError(Date.parse(details.servingAt), now);
  return tooEarly ? { ...errors, servingAt: tooEarly } : errors;
}

/** The cook names the time of dinner itself, so any lateness is folded into it. */
export const setServingTime = (meal: Meal, servingAt: number): Meal => ({
  ...meal,
  plan: { ...meal.plan, servingAt: toIso(servingAt), lateOffsetMin: 0 },
});

export const setReminders = (meal: Meal, remind: boolean): Meal => ({
  ...meal,
  plan: { ...meal.plan, remind },
});

/** Dishes in an oven that has gone move to the main one. */
function setOvens(meal: Meal, ovens: number[]): Meal {
  const { plan, dishes } = meal;
  const mainType = ovenTypeOf(meal, 0);
  const turnUp =
    plan.turnUp && plan.turnUp.oven < ovens.length ? plan.turnUp : null;
  return {
    ...meal,
    plan: { ...plan, ovens, turnUp },
    dishes: dishes.map(dish =>
      dish.oven < ovens.length
        ? dish
        : {
            ...dish,
            oven: 0,
            appliance:
              mainType && isOven(dish.appliance) ? mainType : dish.appliance,
          },
    ),
  };
}

export const tidyDetails = (details: PlanDetails): PlanDetails =>
  detailsSchema.parse(details);

export function setDetails(meal: Meal, details: PlanDetails): Meal {
  const { servingAt, ovens, ...rest } = tidyDetails(details);
  const changed = setOvens({ ...meal, plan: { ...meal.plan, ...rest } }, ovens);
  return servingAt === meal.plan.servingAt
    ? changed
    : setServingTime(changed, Date.parse(servingAt));
}
