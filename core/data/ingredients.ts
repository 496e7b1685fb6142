import type { Ingredient } from '../records/dish';

export const AISLES = [
  'Meat',
  'Fruit and veg',
  'Chilled and frozen',
  'Cupboard',
  'Everything else',
] as const;

export type Aisle = (typeof AISLES)[number];

/** One name and one unit each, so that two dishes' amounts add up to one line. */
export const INGREDIENTS = {
  Chipolatas: { unit: 'item', aisle: 'Meat' },
  'Sausage meat': { unit: 'g', aisle: 'Meat' },
  'Streaky bacon rashers': { unit: 'item', aisle: 'Meat' },

  Broccoli: { unit: 'g', aisle: 'Fruit and veg' },
  'Brussels sprouts': { unit: 'g', aisle: 'Fruit and veg' },
  'Bunches of mint': { unit: 'item', aisle: 'Fruit and veg' },
  'Bunches of rosemary': { unit: 'item', aisle: 'Fruit and veg' },
  'Bunches of sage': { unit: 'item', aisle: 'Fruit and veg' },
  Carrots: { unit: 'g', aisle: 'Fruit and veg' },
  Cauliflowers: { unit: 'item', aisle: 'Fruit and veg' },
  'Cooking apples': { unit: 'item', aisle: 'Fruit and veg' },
  Cranberries: { unit: 'g', aisle: 'Fruit and veg' },
  'Garlic bulbs': { unit: 'item', aisle: 'Fruit and veg' },
  'Green beans': { unit: 'g', aisle: 'Fruit and veg' },
  Lemons: { unit: 'item', aisle: 'Fruit and veg' },
  Mushrooms: { unit: 'g', aisle: 'Fruit and veg' },
  Onions: { unit: 'item', aisle: 'Fruit and veg' },
  Oranges: { unit: 'item', aisle: 'Fruit and veg' },
  Parsnips: { unit: 'g', aisle: 'Fruit and veg' },
  Potatoes: { unit: 'g', aisle: 'Fruit and veg' },
  'Red cabbage': { unit: 'g', aisle: 'Fruit and veg' },
  'Spring greens': { unit: 'g', aisle: 'Fruit and veg' },
  'Sweet potatoes': { unit: 'g', aisle: 'Fruit and veg' },

  Butter: { unit: 'g', aisle: 'Chilled and frozen' },
  Cheddar: { unit: 'g', aisle: 'Chilled and frozen' },
  'Double cream': { unit: 'ml', aisle: 'Chilled and frozen' },
  Eggs: { unit: 'item', aisle: 'Chilled and frozen' },
  'Frozen peas': { unit: 'g', aisle: 'Chilled and frozen' },
  Milk: { unit: 'ml', aisle: 'Chilled and frozen' },
  'Ready-to-bake rolls': { unit: 'item', aisle: 'Chilled and frozen' },

  Breadcrumbs: { unit: 'g', aisle: 'Cupboard' },
  'Brown sugar': { unit: 'g', aisle: 'Cupboard' },
  'Cider vinegar': { unit: 'ml', aisle: 'Cupboard' },
  'Crispy fried onions': { unit: 'g', aisle: 'Cupboard' },
  Honey: { unit: 'g', aisle: 'Cupboard' },
  'Mixed nuts': { unit: 'g', aisle: 'Cupboard' },
  'Oil or goose fat': { unit: 'ml', aisle: 'Cupboard' },
  Pecans: { unit: 'g', aisle: 'Cupboard' },
  'Plain flour': { unit: 'g', aisle: 'Cupboard' },
  Stock: { unit: 'ml', aisle: 'Cupboard' },
} satisfies Record<string, { unit: Ingredient['unit']; aisle: Aisle }>;

export type IngredientName = keyof typeof INGREDIENTS;
