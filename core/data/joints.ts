import { capitalise } from '../format/words';
import type { Dish, MeatType } from '../records/dish';
import {
  after,
  before,
  beforeServing,
  type LibraryEntry,
} from './libraryEntry';

function joint(
  meatType: MeatType,
  {
    steps = [],
    perPerson = {},
    ...options
  }: Partial<Dish & Omit<LibraryEntry, 'dish'>>,
): LibraryEntry {
  return {
    dish: {
      name: capitalise(meatType),
      category: 'meat',
      meatType,
      ...options,
    },
    steps: [
      {
        ...before(30, `Take the ${meatType} out of the fridge`),
        optional: true,
      },
      ...steps,
      beforeServing(5, `Carve the ${meatType}`),
    ],
    perPerson,
  };
}

/** Their times, temperatures and rests come from the cooking rules. */
export const JOINTS = {
  chicken: joint('chicken', {
    basteEveryMin: 30,
    perPerson: { Butter: 10, Lemons: 0.2 },
  }),
  turkey: joint('turkey', {
    basteEveryMin: 45,
    foilOffBeforeEndMin: 40,
    perPerson: { Butter: 10, Onions: 0.1 },
  }),
  beef: joint('beef', { doneness: 'medium', basteEveryMin: 30 }),
  lamb: joint('lamb', {
    doneness: 'medium',
    basteEveryMin: 40,
    perPerson: { 'Garlic bulbs': 0.1, 'Bunches of rosemary': 0.1 },
  }),
  pork: joint('pork', {
    steps: [before(10, 'Dry, score and salt the pork rind')],
  }),
  gammon: joint('gammon', {
    foilOffBeforeEndMin: 25,
    perPerson: { Honey: 10 },
  }),
  duck: joint('duck', {
    steps: [
      before(5, 'Prick and salt the duck skin'),
      after(45, 'Pour off the duck fat'),
    ],
  }),
  goose: joint('goose', {
    foilOffBeforeEndMin: 40,
    steps: [
      before(5, 'Prick and salt the goose skin'),
      after(60, 'Pour off the goose fat'),
    ],
  }),
};
