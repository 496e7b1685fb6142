import { formatWeight, GRAMS_PER_OUNCE } from '../format/weight';
import type { Ingredient } from '../records/dish';
import type { WeightUnit } from '../records/settings';
import { roundUpTo } from '../time';

/** The imperial one. It is the smaller, so an American cook is never short. */
const ML_PER_FLUID_OUNCE = 28.4;

function metric(amount: number, small: string, large: string) {
  const step = amount <= 500 ? 50 : 100;
  const rounded = roundUpTo(amount, amount <= 1000 ? step : 250);
  return rounded < 1000 ? `${rounded} ${small}` : `${rounded / 1000} ${large}`;
}

function wholeOunces(ounces: number) {
  const step = ounces <= 16 ? 2 : 4;
  return roundUpTo(ounces, ounces <= 32 ? step : 8);
}

/** Rounded up to an amount that one can ask for in a shop. */
export function amountToBuy(
  exact: number,
  unit: Ingredient['unit'],
  weightUnit: WeightUnit,
) {
  // Ten lots of 0.1 and 0.2 of an onion are three onions, not a little over.
  const amount = Number(exact.toFixed(3));
  switch (unit) {
    case 'item':
      return String(Math.ceil(amount));
    case 'ml':
      return weightUnit === 'kg'
        ? metric(amount, 'ml', 'L')
        : `${wholeOunces(amount / ML_PER_FLUID_OUNCE)} fl oz`;
    case 'g':
      return weightUnit === 'kg'
        ? metric(amount, 'g', 'kg')
        : formatWeight(
            (wholeOunces(amount / GRAMS_PER_OUNCE) * GRAMS_PER_OUNCE) / 1000,
            'lb',
          );
  }
}
