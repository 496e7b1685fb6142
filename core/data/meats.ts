import type { Doneness, MeatType } from '../records/dish';
import type { TempUnit } from '../records/settings';

/** UK advice in °C and USDA advice in °F, so one is not the other converted. */
type CoreTemp = Record<TempUnit, number>;

interface MeatFacts {
  gramsPerPerson: number;
  /** The smallest that shops usually sell. */
  smallestKg: number;
  /** In half-shelves. */
  space: number;
  /** How long it keeps beyond its rest. */
  maxWaitMin: number;
  /** Null where it depends on doneness. */
  coreTemp: CoreTemp | null;
}

export const COOKED_THROUGH: CoreTemp = { C: 75, F: 165 };
const PORK: CoreTemp = { C: 75, F: 145 };

export const CORE_TEMP_BY_DONENESS: Record<Doneness, CoreTemp> = {
  rare: { C: 60, F: 145 },
  medium: { C: 70, F: 160 },
  well: { C: 80, F: 170 },
};

// prettier-ignore
export const MEATS: Record<MeatType, MeatFacts> = {
  turkey:  { gramsPerPerson: 500, smallestKg: 3,    space: 3, maxWaitMin: 45, coreTemp: COOKED_THROUGH },
  goose:   { gramsPerPerson: 500, smallestKg: 3.5,  space: 3, maxWaitMin: 30, coreTemp: COOKED_THROUGH },
  duck:    { gramsPerPerson: 500, smallestKg: 1.75, space: 2, maxWaitMin: 20, coreTemp: COOKED_THROUGH },
  chicken: { gramsPerPerson: 350, smallestKg: 1.25, space: 2, maxWaitMin: 20, coreTemp: COOKED_THROUGH },
  lamb:    { gramsPerPerson: 350, smallestKg: 1,    space: 2, maxWaitMin: 20, coreTemp: null },
  beef:    { gramsPerPerson: 250, smallestKg: 1,    space: 2, maxWaitMin: 20, coreTemp: null },
  pork:    { gramsPerPerson: 250, smallestKg: 1,    space: 2, maxWaitMin: 20, coreTemp: PORK },
  gammon:  { gramsPerPerson: 250, smallestKg: 0.75, space: 2, maxWaitMin: 30, coreTemp: PORK },
};

/** British Turkey gives a bird of this size longer than the default rule does. */
export const BIG_TURKEY = { fromKg: 4, extraMin: 20 };
