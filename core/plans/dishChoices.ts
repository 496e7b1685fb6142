import { capitalise } from '../format/words';
import { hasDoneness } from '../records/cookingRule';
import {
  isMeat,
  isOven,
  MEAT_TYPES,
  type Appliance,
  type Category,
  type Dish,
  type MeatType,
} from '../records/dish';
import type { Meal } from '../records/meal';
import { ruleFor } from '../schedule/rules';
import { readDishForm, type DishForm, type MinutesField } from './dishForm';
import type { Kitchen } from './kitchen';
import { ovenTypeOf } from './ovenType';
import { weightFor } from './portions';

// The dish editor's choices that carry other fields along with them.

/** Sets fields outright, dropping anything that was typed in them. */
export function choose(form: DishForm, change: Partial<Dish>): DishForm {
  const minutes = { ...form.minutes };
  for (const field of Object.keys(change)) {
    delete minutes[field as MinutesField];
  }
  return { ...form, minutes, dish: { ...form.dish, ...change } };
}

export type TempField = 'convTempC' | 'minTempC' | 'maxTempC';

/** What the dish shared the oven at was worked out for its old temperature. */
export const chooseTemp = (form: DishForm, field: TempField, tempC: number) =>
  choose(form, { [field]: tempC, sharedTempC: null });

const NOT_A_JOINT = {
  meatType: null,
  doneness: null,
  weightKg: null,
  frozen: false,
  sharedTempC: null,
};

/** Null is a meat with no rule, such as sausages, which is timed by hand. */
export function chooseMeat(
  form: DishForm,
  meatType: MeatType | null,
  meal: Meal,
  { overrides }: Kitchen,
) {
  const { dish } = form;
  if (meatType === null) {
    return choose(form, { category: 'meat', ...NOT_A_JOINT });
  }
  const doneness = hasDoneness(meatType) ? (dish.doneness ?? 'medium') : null;
  const renamed = (text: string) =>
    dish.meatType
      ? text
          .replace(dish.meatType, meatType)
          .replace(capitalise(dish.meatType), capitalise(meatType))
      : text;
  return choose(form, {
    category: 'meat',
    meatType,
    doneness,
    name: renamed(dish.name) || capitalise(meatType),
    ownSteps: dish.ownSteps.map(step => ({
      ...step,
      text: renamed(step.text),
    })),
    weightKg:
      dish.weightKg ?? weightFor(meatType, meal.plan.guests, dish.appliance),
    restMin: ruleFor({ meatType, doneness }, overrides).restMin,
    extraMin: 0,
    manualCookMin: null,
    convTempC: null,
    sharedTempC: null,
    space: null,
    minTempC: null,
    maxTempC: null,
    maxWaitMin: null,
  });
}

export function chooseCategory(
  form: DishForm,
  category: Category,
  meal: Meal,
  kitchen: Kitchen,
) {
  if (isMeat({ category }) === isMeat(form.dish)) {
    return choose(form, { category });
  }
  if (isMeat({ category })) {
    const named = MEAT_TYPES.find(meatType =>
      form.dish.name.toLowerCase().includes(meatType),
    );
    return chooseMeat(
      form,
      named ?? (form.dish.name ? null : 'chicken'),
      meal,
      kitchen,
    );
  }
  return choose(form, {
    category,
    ...NOT_A_JOINT,
    restMin: 0,
  });
}

export function chooseAppliance(
  form: DishForm,
  appliance: Appliance,
  { overrides, settings }: Kitchen,
) {
  const { dish, errors } = readDishForm(form, overrides, settings.weightUnit);
  const leavesOven = isOven(dish.appliance) && !isOven(appliance);
  return choose(form, {
    appliance,
    // A typed time was for the appliance that was on show.
    ...(!errors.manualCookMin && { manualCookMin: dish.manualCookMin }),
    ...(leavesOven && { sharedTempC: null, waitMin: 0 }),
    ...(appliance === 'hob' &&
      !isMeat(dish) && { basteEveryMin: null, foilOffBeforeEndMin: null }),
  });
}

export const chooseOven = (form: DishForm, oven: number, meal: Meal) =>
  choose(form, {
    oven,
    appliance: ovenTypeOf(meal, oven) ?? form.dish.appliance,
    sharedTempC: null,
  });
