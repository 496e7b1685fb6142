import type { Occasion } from '../records/plan';
import type { LibraryKey } from './dishLibrary';

export interface Template {
  name: string;
  occasion: Occasion;
  guests: number;
  servingHour: number;
  dishes: LibraryKey[];
}

export const TEMPLATES = {
  christmas: {
    name: 'Christmas Dinner',
    occasion: 'christmas',
    guests: 10,
    servingHour: 14,
    dishes: [
      'turkey',
      'roastPotatoes',
      'parsnips',
      'stuffing',
      'pigsInBlankets',
      'sprouts',
      'carrots',
      'gravy',
    ],
  },
  sundayRoast: {
    name: 'Sunday Roast',
    occasion: 'sunday_roast',
    guests: 4,
    servingHour: 18,
    dishes: [
      'beef',
      'roastPotatoes',
      'yorkshires',
      'carrots',
      'broccoli',
      'gravy',
    ],
  },
  thanksgiving: {
    name: 'Thanksgiving',
    occasion: 'thanksgiving',
    guests: 10,
    servingHour: 17,
    dishes: [
      'turkey',
      'stuffing',
      'sweetPotatoCasserole',
      'greenBeanCasserole',
      'dinnerRolls',
      'mash',
      'sprouts',
      'cranberrySauce',
      'gravy',
    ],
  },
  easter: {
    name: 'Easter Lunch',
    occasion: 'easter',
    guests: 6,
    servingHour: 13,
    dishes: [
      'lamb',
      'dauphinoise',
      'roastCarrots',
      'springGreens',
      'mintSauce',
      'gravy',
    ],
  },
} satisfies Record<string, Template>;
