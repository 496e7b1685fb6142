import type { Meal } from '../records/meal';
import type { Plan } from '../records/plan';
import { stepId } from '../records/step';
import { doneAt, progressOf } from '../schedule/progress';
import type { Schedule } from '../schedule/types';
import { catchUp } from './lateness';

export const withStatus = (meal: Meal, status: Plan['status']): Meal => ({
  ...meal,
  plan: { ...meal.plan, status },
});

export const startOver = (meal: Meal): Meal => ({
  ...withStatus(catchUp(meal), 'draft'),
  dishes: meal.dishes.map(dish => ({
    ...dish,
    extraMin: Math.max(0, dish.extraMin - dish.neededLongerMin),
    neededLongerMin: 0,
  })),
  steps: [],
});

export const servedAt = ({ meal, serveAt }: Schedule) =>
  doneAt(progressOf(meal.steps), stepId(meal.plan.id, null, 'serve')) ??
  serveAt;
