import type { Meal } from '../records/meal';
import type { Plan } from '../records/plan';
import { catchUp } from './lateness';

export const withStatus = (meal: Meal, status: Plan['status']): Meal => ({
  ...meal,
  plan: { ...meal.plan, status },
});

export const startOver = (meal: Meal): Meal => ({
  ...withStatus(catchUp(meal), 'draft'),
  steps: [],
});
