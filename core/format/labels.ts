import type { Cut } from '../records/cookingRule';
import type { Appliance, Category, Doneness } from '../records/dish';
import type { Occasion } from '../records/plan';
import { capitalise } from './words';

export const OCCASION_LABELS: Record<Occasion, string> = {
  christmas: 'Christmas',
  sunday_roast: 'Sunday roast',
  thanksgiving: 'Thanksgiving',
  easter: 'Easter',
  other: 'Other',
};

export const CATEGORY_LABELS: Record<Category, string> = {
  meat: 'Meat',
  potatoes: 'Potatoes',
  vegetables: 'Vegetables',
  sauce: 'Sauce',
  other: 'Other',
};

export const APPLIANCE_LABELS: Record<Appliance, string> = {
  conventional: 'Oven',
  fan: 'Fan oven',
  air_fryer: 'Air fryer',
  hob: 'Hob',
};

export const DONENESS_LABELS: Record<Doneness, string> = {
  rare: 'Rare',
  medium: 'Medium',
  well: 'Well done',
};

export function ovenName(oven: number, ovenCount: number) {
  if (ovenCount === 1) {
    return 'oven';
  }
  return oven === 0 ? 'main oven' : 'second oven';
}

export function formatShelves(halfShelves: number) {
  const amount = `${Math.floor(halfShelves / 2) || ''}${halfShelves % 2 ? '½' : ''}`;
  return `${amount} ${halfShelves > 2 ? 'shelves' : 'shelf'}`;
}

export const formatOvens = (ovens: number[]) =>
  ovens.length === 1
    ? `one oven, ${ovens.map(formatShelves).join()}`
    : 'two ovens';

export const cutName = ({ meatType, doneness }: Cut) =>
  capitalise(
    doneness
      ? `${meatType}, ${DONENESS_LABELS[doneness].toLowerCase()}`
      : meatType,
  );
