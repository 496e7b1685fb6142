import { upsert } from '../collections';
import { listOf, theDish } from '../format/words';
import { ovenOf } from '../oven/needs';
import type { Dish } from '../records/dish';
import { LIMITS } from '../records/limits';
import type { Meal } from '../records/meal';
import { Refusal } from '../refusal';

export const PLAN_IS_FULL = `A plan holds ${LIMITS.dishesPerPlan} dishes at most. Delete one to add another.`;

export const isFull = (meal: Meal) =>
  meal.dishes.length >= LIMITS.dishesPerPlan;

/** The dishes that saving this one would switch between fan and conventional. */
function switchedBy({ plan, dishes }: Meal, dish: Dish) {
  const oven = ovenOf(dish, plan);
  return dishes.filter(
    other =>
      oven !== null &&
      other.id !== dish.id &&
      ovenOf(other, plan) === oven &&
      other.appliance !== dish.appliance,
  );
}

export function describeSwitch(meal: Meal, dish: Dish) {
  const others = switchedBy(meal, dish).map(theDish);
  return others.length > 0
    ? `It is one oven, so this makes it ${dish.appliance} for ${listOf(others)} too.`
    : undefined;
}

/** The meal as it would be with this dish, for showing times before it is saved. */
export function withDish(meal: Meal, dish: Dish): Meal {
  const switched = switchedBy(meal, dish);
  const dishes = upsert(meal.dishes, dish).map(other =>
    switched.includes(other) ? { ...other, appliance: dish.appliance } : other,
  );
  return { ...meal, dishes };
}

export function saveDish(meal: Meal, dish: Dish): Meal {
  const saved = withDish(meal, dish);
  if (isFull(meal) && saved.dishes.length > meal.dishes.length) {
    throw new Refusal(PLAN_IS_FULL);
  }
  return saved;
}

export const changeDish = (
  meal: Meal,
  dishId: string,
  change: Partial<Dish>,
): Meal => ({
  ...meal,
  dishes: meal.dishes.map(dish =>
    dish.id === dishId ? { ...dish, ...change } : dish,
  ),
});

export const removeDish = (meal: Meal, dishId: string): Meal => ({
  ...meal,
  dishes: meal.dishes.filter(dish => dish.id !== dishId),
  steps: meal.steps.filter(step => step.dishId !== dishId),
});

export function moveDish(meal: Meal, from: number, to: number): Meal {
  const dishes = [...meal.dishes];
  dishes.splice(to, 0, ...dishes.splice(from, 1));
  return { ...meal, dishes: dishes.map((dish, order) => ({ ...dish, order })) };
}
