import { readMinutes } from '../input/numbers';
import {
  checkWeight,
  readWeight,
  type TypedWeight,
} from '../input/typedWeight';
import type { CookingRule } from '../records/cookingRule';
import { dishSchema, isJoint, type Dish } from '../records/dish';
import { fieldErrors, type FieldErrors } from '../records/fields';
import { LIMITS } from '../records/limits';
import type { WeightUnit } from '../records/settings';
import { applianceMinutes, conventionalMinutes } from '../schedule/appliances';
import { recipeOf } from '../schedule/cookTime';
import { isUnderFoil } from '../schedule/dishSteps';

/** What each field of minutes means when it is left empty. */
const WHEN_EMPTY = {
  manualCookMin: NaN,
  restMin: 0,
  extraMin: 0,
  waitMin: 0,
  basteEveryMin: null,
  foilOffBeforeEndMin: null,
  maxWaitMin: null,
};

export type MinutesField = keyof typeof WHEN_EMPTY;

/**
 * A dish being edited. Only the fields that the cook typed in are held as text,
 * so an untouched figure is never converted and read back.
 */
export interface DishForm {
  dish: Dish;
  minutes: Partial<Record<MinutesField, string>>;
  weight: TypedWeight | null;
}

export const openDishForm = (dish: Dish): DishForm => ({
  dish,
  minutes: {},
  weight: null,
});

export function showMinutes({ dish, minutes }: DishForm, field: MinutesField) {
  const value = dish[field];
  if (value === null || value === WHEN_EMPTY[field]) {
    return minutes[field] ?? '';
  }
  return (
    minutes[field] ??
    String(
      field === 'manualCookMin'
        ? applianceMinutes(value, dish.appliance)
        : value,
    )
  );
}

function typedMinutes({ dish, minutes }: DishForm): Partial<Dish> {
  const values = Object.entries(minutes).map(([field, typed]) => {
    const value = typed.trim()
      ? readMinutes(typed)
      : WHEN_EMPTY[field as MinutesField];
    if (field === 'manualCookMin' && value && Number.isInteger(value)) {
      return [field, conventionalMinutes(value, dish.appliance)];
    }
    const meansNever =
      value === 0 &&
      (field === 'basteEveryMin' || field === 'foilOffBeforeEndMin');
    return [field, meansNever ? null : value];
  });
  return Object.fromEntries(values);
}

function timeErrors(dish: Dish, overrides: CookingRule[]): FieldErrors<Dish> {
  const longest = LIMITS.manualCookMin.max;
  if (dish.appliance === 'air_fryer' && (dish.manualCookMin ?? 0) > longest) {
    return {
      manualCookMin: `Enter 1 to ${applianceMinutes(longest, 'air_fryer')} minutes for an air fryer.`,
    };
  }
  const { cookMin } = recipeOf(dish, overrides);
  return dish.foilOffBeforeEndMin &&
    cookMin > 0 &&
    !isUnderFoil({ dish, cookMin })
    ? {
        foilOffBeforeEndMin: `Foil comes off while it cooks. Enter less than ${cookMin} minutes.`,
      }
    : {};
}

/**
 * The messages to show beside the fields, and the dish to save if there are
 * none. A field with a message keeps its old value, so times can still show.
 */
export function readDishForm(
  form: DishForm,
  overrides: CookingRule[],
  unit: WeightUnit,
) {
  const { appliance } = form.dish;
  const untouched = isJoint(form.dish)
    ? checkWeight(form.dish.weightKg, appliance, unit)
    : null;
  const weight =
    untouched && form.weight ? readWeight(form.weight, appliance) : untouched;
  const typed = {
    ...form.dish,
    ...typedMinutes(form),
    name: form.dish.name.trim(),
    weightKg: weight?.weightKg ?? form.dish.weightKg,
  };

  const errors: FieldErrors<Dish> = {
    ...fieldErrors(dishSchema, typed),
    ...timeErrors(typed, overrides),
    ...(weight?.error && { weightKg: weight.error }),
  };
  const oldValues = Object.keys(errors).map(field => [
    field,
    form.dish[field as keyof Dish],
  ]);
  const dish: Dish = { ...typed, ...Object.fromEntries(oldValues) };
  return { dish, errors };
}
