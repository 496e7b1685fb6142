import type { TurnUp } from '../../records/plan';
import type { Recipe } from '../heat';

// Temperatures are conventional, and times are minutes before serving.

export interface OvenDish extends Recipe {
  isMeat: boolean;
  restMin: number;
  space: number;
  minTempC: number;
  maxTempC: number;
  maxWaitMin: number;
  /** Set once the dish is really in: it keeps that oven, temperature and start. */
  alreadyIn?: { oven: number; tempC: number; startMin: number };
}

export interface OvenMenu {
  /** Each oven's room, in half-shelves. */
  ovens: number[];
  dishes: OvenDish[];
  /** While cooking: nothing more can go in earlier than this. */
  timeLeftMin?: number;
}

export interface Placement {
  oven: number;
  waitMin: number;
  /** The temperature that it goes in at. */
  tempC: number;
  cookMin: number;
}

export interface OvenPlan {
  /** One for each dish, in the menu's order. */
  placements: Placement[];
  /** Set only if a dish stays in through it. */
  turnUp: TurnUp | null;
  /** How much later dinner must be for the menu to fit the time left. */
  delayMin: number;
  cost: number;
}
