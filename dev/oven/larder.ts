import type { OvenDish } from '../../core/oven/planner/types';

// The figures that the stored benchmark menus use, kept apart from the app's
// dish library so that editing the library doesn't move the benchmark.

const side = (
  cookMin: number,
  tempC: number,
  [minTempC, maxTempC]: [number, number],
  space: number,
  maxWaitMin: number,
): OvenDish => ({
  isMeat: false,
  cookMin,
  tempC,
  minTempC,
  maxTempC,
  space,
  restMin: 0,
  maxWaitMin,
});

export const SIDES = {
  potatoes: side(50, 200, [180, 220], 2, 10),
  yorkshires: side(20, 220, [210, 230], 2, 5),
  parsnips: side(35, 190, [180, 220], 1, 20),
  carrots: side(30, 190, [180, 220], 1, 20),
  stuffing: side(25, 190, [170, 200], 1, 45),
  pigsInBlankets: side(25, 190, [180, 220], 1, 30),
  cauliflower: side(20, 190, [180, 220], 1, 25),
  greenBeans: side(30, 180, [170, 200], 1, 30),
  sweetPotatoes: side(30, 190, [170, 200], 1, 40),
  rolls: side(20, 180, [180, 200], 1, 45),
  dauphinoise: side(75, 160, [160, 190], 1, 30),
  nutRoast: side(50, 180, [170, 200], 1, 25),
};

const COOLEST_MEAT_C = 180;

const meat = (
  cookMin: number,
  tempC: number,
  space: number,
  restMin: number,
  maxWaitMin: number,
): OvenDish => ({
  isMeat: true,
  cookMin,
  tempC,
  minTempC: COOLEST_MEAT_C,
  maxTempC: tempC,
  space,
  restMin,
  maxWaitMin,
});

/** Each at a middling weight. */
export const MEATS = {
  turkey: meat(185, 190, 3, 45, 45),
  goose: meat(205, 190, 3, 30, 30),
  gammon: meat(105, 180, 2, 15, 30),
  beef: meat(90, 180, 2, 20, 20),
  lamb: meat(125, 180, 2, 20, 20),
  pork: meat(150, 190, 2, 20, 20),
  chicken: meat(95, 190, 2, 15, 20),
  duck: meat(110, 200, 2, 15, 20),
};
