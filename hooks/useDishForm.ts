import { useMemo, useState } from 'react';
import type { TypedWeight } from '../core/input/typedWeight';
import {
  choose,
  chooseAppliance,
  chooseCategory,
  chooseMeat,
  chooseOven,
  chooseTemp,
  type TempField,
} from '../core/plans/dishChoices';
import {
  openDishForm,
  readDishForm,
  showMinutes,
  type MinutesField,
} from '../core/plans/dishForm';
import type { Appliance, Category, Dish, MeatType } from '../core/records/dish';
import { useKitchen } from './useKitchen';
import { usePlan } from './usePlan';
import { usePlanEdits } from './usePlanEdits';
import { useRules } from './useRules';

/** A dish being edited. Nothing reaches the plan until `save`. */
export function useDishForm(original: Dish) {
  const { meal, words } = usePlan();
  const { overrides } = useRules();
  const { saveDish } = usePlanEdits();
  const kitchen = useKitchen();
  const [form, setForm] = useState(() => openDishForm(original));
  const [triedToSave, setTriedToSave] = useState(false);

  const { weightUnit } = words.display;
  const { dish, errors } = useMemo(
    () => readDishForm(form, overrides, weightUnit),
    [form, overrides, weightUnit],
  );
  const isValid = Object.keys(errors).length === 0;
  // A new dish isn't scolded for fields that the cook hasn't reached yet.
  const notReached = {
    name: undefined,
    ...(form.minutes.manualCookMin === undefined && {
      manualCookMin: undefined,
    }),
  };

  return {
    dish,
    /** As chosen, even where that is refused. */
    appliance: form.dish.appliance,
    name: form.dish.name,
    typedWeight: form.weight,
    errors: triedToSave ? errors : { ...errors, ...notReached },
    wasRefused: triedToSave && !isValid,
    isChanged:
      form.dish !== original ||
      form.weight !== null ||
      Object.keys(form.minutes).length > 0,
    minutesIn: (field: MinutesField) => showMinutes(form, field),

    set: (change: Partial<Dish>) => setForm(choose(form, change)),
    typeMinutes: (field: MinutesField, text: string) =>
      setForm({ ...form, minutes: { ...form.minutes, [field]: text } }),
    typeWeight: (weight: TypedWeight) => setForm({ ...form, weight }),
    chooseCategory: (category: Category) =>
      setForm(chooseCategory(form, category, meal, kitchen())),
    chooseMeat: (meatType: MeatType | null) =>
      setForm(chooseMeat(form, meatType, meal, kitchen())),
    chooseAppliance: (appliance: Appliance) =>
      setForm(chooseAppliance(form, appliance, kitchen())),
    chooseOven: (oven: number) => setForm(chooseOven(form, oven, meal)),
    chooseTemp: (field: TempField, tempC: number) =>
      setForm(chooseTemp(form, field, tempC)),

    save() {
      setTriedToSave(true);
      return isValid && saveDish(dish);
    },
  };
}

export interface DishFormProps {
  form: ReturnType<typeof useDishForm>;
}
