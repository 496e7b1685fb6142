import { HOB_DISHES } from './hobDishes';
import { JOINTS } from './joints';
import { OVEN_SIDES } from './ovenSides';

export const DISH_LIBRARY = { ...JOINTS, ...OVEN_SIDES, ...HOB_DISHES };

export type LibraryKey = keyof typeof DISH_LIBRARY;

export const LIBRARY_KEYS = Object.keys(DISH_LIBRARY) as LibraryKey[];
