import type { Dish, OwnStep } from '../records/dish';
import type { IngredientName } from './ingredients';

type LibraryStep = Omit<OwnStep, 'id'>;

export interface LibraryEntry {
  dish: Pick<Dish, 'name' | 'category'> & Partial<Dish>;
  steps: LibraryStep[];
  perPerson: Partial<Record<IngredientName, number>>;
}

export const after = (minutes: number, text: string): LibraryStep => ({
  text,
  from: 'start',
  offsetMin: minutes,
  optional: false,
});

export const before = (minutes: number, text: string) => after(-minutes, text);

export const beforeServing = (minutes: number, text: string): LibraryStep => ({
  ...before(minutes, text),
  from: 'serving',
});
