import type { LibraryKey } from '../core/data/dishLibrary';
import { saveDish } from '../core/plans/editDishes';
import type { Kitchen } from '../core/plans/kitchen';
import { blankDish, libraryDish } from '../core/plans/newDish';
import { emptyMeal, usualDetails } from '../core/plans/newMeal';
import type { Dish } from '../core/records/dish';
import type { Meal } from '../core/records/meal';
import type { Plan } from '../core/records/plan';
import { firstSettings } from '../core/records/settings';

let idsIssued = 0;

/** As long as a real id, and in a repeatable order. */
export const sampleId = () =>
  `00000000-0000-4000-8000-${String(++idsIssued).padStart(12, '0')}`;

export const sampleKitchen = (now: number): Kitchen => ({
  now,
  newId: sampleId,
  settings: firstSettings({ tempUnit: 'C', weightUnit: 'kg' }),
  overrides: [],
});

/** A library dish by its key, or a dish of the cook's own. */
type SampleDish = LibraryKey | Partial<Dish>;

export function sampleMeal(
  dishes: SampleDish[],
  plan: Partial<Plan>,
  kitchen: Kitchen,
): Meal {
  const empty = emptyMeal(usualDetails(kitchen), kitchen);
  return dishes.reduce<Meal>(
    (meal, dish) =>
      saveDish(
        meal,
        typeof dish === 'string'
          ? libraryDish(dish, meal, kitchen)
          : { ...blankDish(meal, kitchen), ...dish },
      ),
    { ...empty, plan: { ...empty.plan, ...plan } },
  );
}
