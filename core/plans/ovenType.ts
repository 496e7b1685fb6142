import { ovenOf } from '../oven/needs';
import { isOven } from '../records/dish';
import type { Meal } from '../records/meal';

/** An oven is fan or conventional as a whole, so any dish in it tells which. */
export const ovenTypeOf = ({ plan, dishes }: Meal, oven: number) =>
  dishes
    .filter(dish => ovenOf(dish, plan) === oven)
    .map(dish => dish.appliance)
    .find(isOven);
