import type { WeightUnit } from '../records/settings';

export const GRAMS_PER_OUNCE = 28.349523125;

export const toGrams = (weightKg: number) => Math.round(weightKg * 1000);

export function toPoundsAndOunces(weightKg: number) {
  const ounces = Math.round(toGrams(weightKg) / GRAMS_PER_OUNCE);
  return { lb: Math.floor(ounces / 16), oz: ounces % 16 };
}

export function formatWeight(weightKg: number, unit: WeightUnit) {
  if (unit === 'kg') {
    return `${toGrams(weightKg) / 1000} kg`;
  }
  const { lb, oz } = toPoundsAndOunces(weightKg);
  return [lb && `${lb} lb`, oz && `${oz} oz`].filter(Boolean).join(' ');
}
