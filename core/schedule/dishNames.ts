import { listOf, theDish } from '../format/words';
import type { ScheduledStep, TimedDish } from './types';

/** "the beef and the roast potatoes" */
export const theDishes = (dishes: TimedDish[]) =>
  listOf(dishes.map(timed => theDish(timed.dish)));

export const theDishesOf = (steps: ScheduledStep[]) =>
  theDishes(steps.flatMap(step => step.timed ?? []));
