import { DISH_LIBRARY, type LibraryKey } from '../data/dishLibrary';
import { INGREDIENTS, type IngredientName } from '../data/ingredients';
import { isOven, type Appliance, type Dish } from '../records/dish';
import { LIMITS } from '../records/limits';
import { UNSTAMPED, type Meal } from '../records/meal';
import { ruleFor } from '../schedule/rules';
import type { Kitchen } from './kitchen';
import { ovenTypeOf } from './ovenType';
import { weightFor, withTurkeyAdvice } from './portions';

function usualOven(meal: Meal, { settings: { defaultAppliance } }: Kitchen) {
  return (
    ovenTypeOf(meal, 0) ??
    (isOven(defaultAppliance) ? defaultAppliance : 'conventional')
  );
}

const usualAppliance = (meal: Meal, kitchen: Kitchen): Appliance =>
  kitchen.settings.defaultAppliance === 'air_fryer'
    ? 'air_fryer'
    : usualOven(meal, kitchen);

/** A dish of the cook's own, before it has a name or a time. */
export function blankDish(meal: Meal, kitchen: Kitchen): Dish {
  return {
    id: kitchen.newId(),
    planId: meal.plan.id,
    name: '',
    category: 'other',
    meatType: null,
    doneness: null,
    weightKg: null,
    manualCookMin: null,
    appliance: usualAppliance(meal, kitchen),
    convTempC: null,
    extraMin: 0,
    neededLongerMin: 0,
    foilOffBeforeEndMin: null,
    basteEveryMin: null,
    restMin: 0,
    order: Math.max(-1, ...meal.dishes.map(dish => dish.order)) + 1,
    ownSteps: [],
    ingredients: [],
    frozen: false,
    oven: 0,
    waitMin: 0,
    sharedTempC: null,
    space: null,
    minTempC: null,
    maxTempC: null,
    maxWaitMin: null,
    updatedAt: UNSTAMPED,
  };
}

/** A copy of a library dish, with a joint sized for the plan's guests. */
export function libraryDish(
  key: LibraryKey,
  meal: Meal,
  kitchen: Kitchen,
): Dish {
  const entry = DISH_LIBRARY[key];
  const dish: Dish = {
    ...blankDish(meal, kitchen),
    ...entry.dish,
    ownSteps: entry.steps.map((step, index) => ({
      id: String(index),
      ...step,
    })),
    ingredients: Object.entries(entry.perPerson).map(([name, perPerson]) => ({
      name,
      perPerson,
      unit: INGREDIENTS[name as IngredientName].unit,
    })),
  };
  const { meatType, doneness } = dish;
  if (!meatType) {
    return dish;
  }
  const weightKg = weightFor(meatType, meal.plan.guests, 'conventional');
  return withTurkeyAdvice({
    ...dish,
    weightKg,
    appliance:
      weightKg > LIMITS.airFryerKg ? usualOven(meal, kitchen) : dish.appliance,
    restMin: ruleFor({ meatType, doneness }, kitchen.overrides).restMin,
  });
}
