import type { CookingRule } from '../records/cookingRule';

// prettier-ignore
export const DEFAULT_RULES: CookingRule[] = [
  { meatType: 'turkey',  doneness: null,     minPer500g: 10, extraMin: 70, convTempC: 190, restMin: 45 },
  { meatType: 'beef',    doneness: 'rare',   minPer500g: 15, extraMin: 20, convTempC: 180, restMin: 20 },
  { meatType: 'beef',    doneness: 'medium', minPer500g: 20, extraMin: 20, convTempC: 180, restMin: 20 },
  { meatType: 'beef',    doneness: 'well',   minPer500g: 25, extraMin: 20, convTempC: 180, restMin: 20 },
  { meatType: 'lamb',    doneness: 'rare',   minPer500g: 20, extraMin: 25, convTempC: 180, restMin: 20 },
  { meatType: 'lamb',    doneness: 'medium', minPer500g: 25, extraMin: 25, convTempC: 180, restMin: 20 },
  { meatType: 'lamb',    doneness: 'well',   minPer500g: 30, extraMin: 25, convTempC: 180, restMin: 20 },
  { meatType: 'gammon',  doneness: null,     minPer500g: 20, extraMin: 20, convTempC: 180, restMin: 15 },
  { meatType: 'chicken', doneness: null,     minPer500g: 20, extraMin: 20, convTempC: 190, restMin: 15 },
  { meatType: 'duck',    doneness: null,     minPer500g: 25, extraMin: 0,  convTempC: 200, restMin: 15 },
  { meatType: 'goose',   doneness: null,     minPer500g: 20, extraMin: 20, convTempC: 190, restMin: 30 },
  { meatType: 'pork',    doneness: null,     minPer500g: 30, extraMin: 30, convTempC: 190, restMin: 20 },
];
