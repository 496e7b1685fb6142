import type { Category } from '../records/dish';
import { after, before, type LibraryEntry } from './libraryEntry';

const pan = (
  name: string,
  category: Category,
  minutes: number,
  entry: Omit<LibraryEntry, 'dish'>,
): LibraryEntry => ({
  dish: { name, category, appliance: 'hob', manualCookMin: minutes },
  ...entry,
});

const boilWaterFor = (food: string) => before(5, `Boil water for the ${food}`);

export const HOB_DISHES = {
  mash: pan('Mashed potatoes', 'potatoes', 20, {
    steps: [
      before(10, 'Peel the potatoes and boil the water'),
      after(17, 'Drain and mash the potatoes'),
    ],
    perPerson: { Potatoes: 250, Butter: 15, Milk: 30 },
  }),
  sprouts: pan('Sprouts', 'vegetables', 8, {
    steps: [boilWaterFor('sprouts')],
    perPerson: { 'Brussels sprouts': 80, Butter: 5 },
  }),
  carrots: pan('Boiled carrots', 'vegetables', 10, {
    steps: [boilWaterFor('carrots')],
    perPerson: { Carrots: 80, Butter: 5 },
  }),
  broccoli: pan('Broccoli', 'vegetables', 5, {
    steps: [boilWaterFor('broccoli')],
    perPerson: { Broccoli: 80 },
  }),
  peas: pan('Peas', 'vegetables', 5, {
    steps: [boilWaterFor('peas')],
    perPerson: { 'Frozen peas': 80 },
  }),
  springGreens: pan('Spring greens', 'vegetables', 5, {
    steps: [before(5, 'Shred the greens')],
    perPerson: { 'Spring greens': 80, Butter: 5 },
  }),
  redCabbage: pan('Red cabbage', 'vegetables', 60, {
    steps: [
      before(10, 'Shred the red cabbage'),
      after(30, 'Stir the red cabbage'),
    ],
    perPerson: {
      'Red cabbage': 100,
      'Cooking apples': 0.2,
      'Brown sugar': 8,
      'Cider vinegar': 10,
    },
  }),
  gravy: pan('Gravy', 'sauce', 10, {
    steps: [before(5, 'Skim the roasting juices')],
    perPerson: { Stock: 125, 'Plain flour': 8 },
  }),
  breadSauce: pan('Bread sauce', 'sauce', 15, {
    steps: [after(10, 'Stir the crumbs into the bread sauce')],
    perPerson: { Milk: 75, Breadcrumbs: 12, Onions: 0.1, Butter: 5 },
  }),
  cranberrySauce: pan('Cranberry sauce', 'sauce', 15, {
    steps: [before(5, 'Juice the orange for the cranberries')],
    perPerson: { Cranberries: 35, 'Brown sugar': 15, Oranges: 0.1 },
  }),
  appleSauce: pan('Apple sauce', 'sauce', 15, {
    steps: [before(5, 'Peel and chop the apples')],
    perPerson: { 'Cooking apples': 0.5, 'Brown sugar': 8, Butter: 5 },
  }),
  mintSauce: pan('Mint sauce', 'sauce', 5, {
    steps: [before(5, 'Chop the mint')],
    perPerson: {
      'Bunches of mint': 0.15,
      'Cider vinegar': 10,
      'Brown sugar': 3,
    },
  }),
};
