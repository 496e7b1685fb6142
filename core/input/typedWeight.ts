import {
  formatWeight,
  GRAMS_PER_OUNCE,
  toGrams,
  toPoundsAndOunces,
} from '../format/weight';
import { airFryerLimitMessage, type Appliance } from '../records/dish';
import { LIMITS } from '../records/limits';
import type { WeightUnit } from '../records/settings';
import { readDecimal } from './numbers';

export type TypedWeight =
  { unit: 'kg'; kg: string } | { unit: 'lb'; lb: string; oz: string };

type WeightReading =
  | { weightKg: number; error?: undefined }
  | { weightKg?: undefined; error: string };

const RANGE: Record<WeightUnit, string> = {
  kg: `${LIMITS.weightKg.min} to ${LIMITS.weightKg.max} kg`,
  lb: `${formatWeight(LIMITS.weightKg.min, 'lb')} to ${formatWeight(LIMITS.weightKg.max, 'lb')}`,
};

export function showWeight(weightKg: number, unit: WeightUnit): TypedWeight {
  if (unit === 'kg') {
    return { unit, kg: String(toGrams(weightKg) / 1000) };
  }
  const { lb, oz } = toPoundsAndOunces(weightKg);
  return { unit, lb: String(lb), oz: String(oz) };
}

function readKilograms(typed: string): WeightReading {
  const kg = readDecimal(typed, /(kgs?|kilos?|kilograms?)\.?$/);
  if (kg >= toGrams(LIMITS.weightKg.min)) {
    return { error: `Enter the weight in kilograms: ${kg} g is ${kg / 1000}.` };
  }
  const weightKg = Number.isNaN(kg)
    ? readDecimal(typed, /(g|grams?)$/) / 1000
    : kg;
  return Number.isNaN(weightKg)
    ? { error: 'Enter the weight in kilograms, such as 1.5.' }
    : { weightKg };
}

function readPounds(typedLb: string, typedOz: string): WeightReading {
  const lb = readDecimal(typedLb.trim() || '0', /(lbs?|pounds?)\.?$/);
  const oz = readDecimal(typedOz.trim() || '0', /(oz|ounces?)\.?$/);
  if (Number.isNaN(lb + oz)) {
    return {
      error: 'Enter the pounds and ounces as numbers, such as 3 and 5.',
    };
  }
  if (lb > 0 && oz >= 16) {
    return { error: 'Enter 0 to 15 ounces: 16 make a pound.' };
  }
  if (!Number.isInteger(lb) && oz > 0) {
    return {
      error: `Enter whole pounds, or clear the ounces to use ${lb} lb.`,
    };
  }
  return { weightKg: ((lb * 16 + oz) * GRAMS_PER_OUNCE) / 1000 };
}

export function checkWeight(
  weightKg: number,
  appliance: Appliance,
  unit: WeightUnit,
): WeightReading {
  if (weightKg < LIMITS.weightKg.min || weightKg > LIMITS.weightKg.max) {
    return { error: `Enter a weight from ${RANGE[unit]}.` };
  }
  if (appliance === 'air_fryer' && weightKg > LIMITS.airFryerKg) {
    return {
      error: airFryerLimitMessage(formatWeight(LIMITS.airFryerKg, unit)),
    };
  }
  return { weightKg };
}

export function readWeight(
  typed: TypedWeight,
  appliance: Appliance,
): WeightReading {
  const reading =
    typed.unit === 'kg'
      ? readKilograms(typed.kg)
      : readPounds(typed.lb, typed.oz);
  return reading.weightKg === undefined
    ? reading
    : checkWeight(toGrams(reading.weightKg) / 1000, appliance, typed.unit);
}
