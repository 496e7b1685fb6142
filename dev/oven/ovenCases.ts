import { readFileSync } from 'node:fs';
import type { OvenDish, OvenMenu } from '../../core/oven/planner/types';

interface StoredCase {
  id: string;
  ovens: number[];
  dishes: Omit<OvenDish, 'isMeat'>[];
  bestKnownCost: number;
  bestKnownWaitMin: number;
  peerWaitMin: number;
}

export interface OvenCase extends Omit<StoredCase, 'ovens' | 'dishes'> {
  menu: OvenMenu;
}

// From the project's root, because the benchmark runs as a bundle from elsewhere.
const CASE_FILE = 'test/cases/oven-menus.json';

/** The benchmark's generated, model-labelled menus. In the file, only meat has a rest. */
export function loadOvenCases(): OvenCase[] {
  const stored: StoredCase[] = JSON.parse(readFileSync(CASE_FILE, 'utf8'));
  return stored.map(({ ovens, dishes, ...figures }) => ({
    ...figures,
    menu: {
      ovens,
      dishes: dishes.map(dish => ({ ...dish, isMeat: dish.restMin > 0 })),
    },
  }));
}
