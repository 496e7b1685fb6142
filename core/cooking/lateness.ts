import { readMinutes } from '../input/numbers';
import { minutes } from '../records/fields';
import type { Meal } from '../records/meal';

/** The delays that are one tap away. */
export const QUICK_MINUTES = [5, 10, 15];

export const runLate = (meal: Meal, lateMin: number): Meal => ({
  ...meal,
  plan: { ...meal.plan, lateOffsetMin: meal.plan.lateOffsetMin + lateMin },
});

export const catchUp = (meal: Meal) => runLate(meal, -meal.plan.lateOffsetMin);

const latenessSchema = minutes({ min: 1, max: 600 });

export const readLateness = (typed: string) =>
  latenessSchema.safeParse(readMinutes(typed));
