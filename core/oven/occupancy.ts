import { distinct } from '../collections';
import type { Period, Schedule } from '../schedule/types';
import { spellsOf, type Spell } from './spells';

/** A period in which an oven's contents don't change. */
export interface Stretch extends Period {
  oven: number;
  spells: Spell[];
  /** Coolest first. More than one is a clash. */
  tempsC: number[];
  /** Both in half-shelves. */
  used: number;
  room: number;
}

/** For each oven, the stretches in which it has food in it. */
export function occupancy({ meal, dishes, turnUp }: Schedule): Stretch[][] {
  return meal.plan.ovens.map((room, oven) => {
    const all = dishes
      .filter(timed => timed.oven === oven)
      .flatMap(timed =>
        spellsOf(timed, { from: timed.startAt, to: timed.endAt }, turnUp),
      );
    const moments = distinct(all.flatMap(({ from, to }) => [from, to])).sort(
      (a, b) => a - b,
    );

    return moments.flatMap((from, index) => {
      const to = moments[index + 1];
      const spells = all.filter(spell => spell.from <= from && from < spell.to);
      if (to === undefined || spells.length === 0) {
        return [];
      }
      const tempsC = distinct(spells.map(spell => spell.tempC)).sort(
        (a, b) => a - b,
      );
      const used = spells.reduce(
        (sum, spell) => sum + spell.timed.needs.space,
        0,
      );
      return { oven, from, to, spells, tempsC, used, room };
    });
  });
}

/** Neighbouring stretches at the same temperatures, joined up. */
export function temperatureRuns(stretches: Stretch[]) {
  const runs: Stretch[] = [];
  for (const stretch of stretches) {
    const last = runs.at(-1);
    if (last && last.tempsC.join() === stretch.tempsC.join()) {
      last.to = stretch.to;
    } else {
      runs.push({ ...stretch });
    }
  }
  return runs;
}
