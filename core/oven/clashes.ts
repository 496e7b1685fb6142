import type { Schedule, TimedDish } from '../schedule/types';
import { occupancy } from './occupancy';

/** Two dishes that are in one oven together but want different temperatures. */
export interface Clash {
  dishes: [TimedDish, TimedDish];
  suggestedTempC: number;
}

export const meanTempC = (tempsC: number[]) =>
  Math.round(
    tempsC.reduce((sum, tempC) => sum + tempC, 0) / tempsC.length / 5,
  ) * 5;

export function findClashes(schedule: Schedule): Clash[] {
  const clashes = new Map<string, Clash>();
  for (const { spells } of occupancy(schedule).flat()) {
    for (const [index, first] of spells.entries()) {
      for (const second of spells
        .slice(index + 1)
        .filter(other => other.tempC !== first.tempC)) {
        clashes.set(`${first.timed.dish.id} ${second.timed.dish.id}`, {
          dishes: [first.timed, second.timed],
          suggestedTempC: meanTempC([first.tempC, second.tempC]),
        });
      }
    }
  }
  return [...clashes.values()];
}
