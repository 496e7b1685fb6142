import type { Category } from '../records/dish';
import { after, before, type LibraryEntry } from './libraryEntry';

interface OvenSide extends Omit<LibraryEntry, 'dish'> {
  minutes: number;
  tempC: number;
  sharesAt: [number, number];
  space?: number;
  keepsMin: number;
}

function side(
  name: string,
  category: Category,
  { minutes, tempC, sharesAt, space = 1, keepsMin, ...entry }: OvenSide,
): LibraryEntry {
  const [minTempC, maxTempC] = sharesAt;
  return {
    dish: {
      name,
      category,
      manualCookMin: minutes,
      convTempC: tempC,
      minTempC,
      maxTempC,
      space,
      maxWaitMin: keepsMin,
    },
    ...entry,
  };
}

export const OVEN_SIDES = {
  roastPotatoes: side('Roast potatoes', 'potatoes', {
    minutes: 50,
    tempC: 200,
    sharesAt: [180, 220],
    space: 2,
    keepsMin: 10,
    steps: [before(15, 'Parboil the potatoes'), after(25, 'Turn the potatoes')],
    perPerson: { Potatoes: 250, 'Oil or goose fat': 20 },
  }),
  dauphinoise: side('Dauphinoise', 'potatoes', {
    minutes: 75,
    tempC: 160,
    sharesAt: [160, 190],
    keepsMin: 30,
    steps: [before(20, 'Slice and layer the potatoes')],
    perPerson: {
      Potatoes: 200,
      'Double cream': 75,
      Milk: 50,
      'Garlic bulbs': 0.05,
    },
  }),
  sweetPotatoCasserole: side('Sweet potato casserole', 'potatoes', {
    minutes: 30,
    tempC: 190,
    sharesAt: [170, 200],
    keepsMin: 40,
    steps: [before(20, 'Simmer and mash the sweet potatoes')],
    perPerson: {
      'Sweet potatoes': 180,
      Butter: 12,
      'Brown sugar': 15,
      Pecans: 12,
    },
  }),
  parsnips: side('Parsnips', 'vegetables', {
    minutes: 35,
    tempC: 190,
    sharesAt: [180, 220],
    keepsMin: 20,
    steps: [after(20, 'Turn the parsnips')],
    perPerson: { Parsnips: 100, Honey: 5, 'Oil or goose fat': 5 },
  }),
  roastCarrots: side('Roast carrots', 'vegetables', {
    minutes: 30,
    tempC: 190,
    sharesAt: [180, 220],
    keepsMin: 20,
    steps: [after(15, 'Turn the carrots')],
    perPerson: { Carrots: 80, 'Oil or goose fat': 5 },
  }),
  cauliflowerCheese: side('Cauliflower cheese', 'vegetables', {
    minutes: 20,
    tempC: 190,
    sharesAt: [180, 220],
    keepsMin: 25,
    steps: [before(20, 'Boil the cauliflower and make the sauce')],
    perPerson: {
      Cauliflowers: 0.2,
      Milk: 100,
      Cheddar: 25,
      Butter: 10,
      'Plain flour': 10,
    },
  }),
  greenBeanCasserole: side('Green bean casserole', 'vegetables', {
    minutes: 30,
    tempC: 180,
    sharesAt: [170, 200],
    keepsMin: 30,
    steps: [before(15, 'Blanch the beans and mix with the sauce')],
    perPerson: {
      'Green beans': 90,
      Mushrooms: 40,
      'Double cream': 30,
      'Crispy fried onions': 12,
    },
  }),
  yorkshires: side('Yorkshire puddings', 'other', {
    minutes: 20,
    tempC: 220,
    sharesAt: [210, 230],
    space: 2,
    keepsMin: 5,
    steps: [
      before(35, 'Make the Yorkshire batter'),
      before(5, 'Heat the fat for the Yorkshires'),
    ],
    perPerson: {
      'Plain flour': 30,
      Eggs: 0.75,
      Milk: 45,
      'Oil or goose fat': 10,
    },
  }),
  stuffing: side('Stuffing', 'other', {
    minutes: 25,
    tempC: 190,
    sharesAt: [170, 200],
    keepsMin: 45,
    steps: [before(10, 'Shape the stuffing into balls')],
    perPerson: {
      'Sausage meat': 50,
      Breadcrumbs: 25,
      Onions: 0.2,
      'Bunches of sage': 0.1,
    },
  }),
  pigsInBlankets: side('Pigs in blankets', 'other', {
    minutes: 25,
    tempC: 190,
    sharesAt: [180, 220],
    keepsMin: 30,
    steps: [before(10, 'Wrap the chipolatas in bacon')],
    perPerson: { Chipolatas: 2.5, 'Streaky bacon rashers': 1.25 },
  }),
  dinnerRolls: side('Dinner rolls', 'other', {
    minutes: 20,
    tempC: 180,
    sharesAt: [180, 200],
    keepsMin: 45,
    steps: [before(5, 'Brush the rolls with butter')],
    perPerson: { 'Ready-to-bake rolls': 1.5, Butter: 5 },
  }),
  nutRoast: side('Nut roast', 'other', {
    minutes: 50,
    tempC: 180,
    sharesAt: [170, 200],
    keepsMin: 25,
    steps: [before(20, 'Mix the nut roast and pack the tin')],
    perPerson: {
      'Mixed nuts': 35,
      Mushrooms: 40,
      Breadcrumbs: 20,
      Onions: 0.2,
      Eggs: 0.35,
    },
  }),
};
