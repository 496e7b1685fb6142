import { distinct } from '../collections';
import type { Schedule } from '../schedule/types';
import { minutesBetween } from '../time';
import { SETTLE_MIN } from './heat';
import { occupancy, type Stretch } from './occupancy';

/** Why a plan can't be cooked as it stands, over the whole run of time that it lasts. */
export interface OvenProblem extends Stretch {
  kind: 'clash' | 'overfull' | 'no_time_to_change';
}

export const isClashing = (stretch: Stretch) => stretch.tempsC.length > 1;
export const isOverfull = (stretch: Stretch) => stretch.used > stretch.room;

export const isInTrouble = (stretch: Stretch) =>
  isClashing(stretch) || isOverfull(stretch);

/** Whether a dish goes in before the oven can have reached its temperature. */
function isRushed(stretch: Stretch, index: number, all: Stretch[]) {
  const goesIn = stretch.spells.some(
    ({ timed }) => timed.stage === 'to_cook' && timed.startAt === stretch.from,
  );
  return (
    goesIn &&
    !isClashing(stretch) &&
    all
      .slice(0, index)
      .some(
        earlier =>
          minutesBetween(earlier.to, stretch.from) < SETTLE_MIN &&
          !earlier.tempsC.some(tempC => stretch.tempsC.includes(tempC)),
      )
  );
}

function joinNeighbours(stretches: Stretch[], kind: OvenProblem['kind']) {
  const problems: OvenProblem[] = [];
  for (const stretch of stretches) {
    const last = problems.at(-1);
    if (last?.to === stretch.from) {
      last.to = stretch.to;
      last.spells = distinct([...last.spells, ...stretch.spells]);
      last.tempsC = distinct([...last.tempsC, ...stretch.tempsC]).sort(
        (a, b) => a - b,
      );
      last.used = Math.max(last.used, stretch.used);
    } else {
      problems.push({ ...stretch, kind });
    }
  }
  return problems;
}

export const ovenTrouble = (schedule: Schedule): OvenProblem[] =>
  occupancy(schedule).flatMap(stretches => [
    ...joinNeighbours(stretches.filter(isClashing), 'clash'),
    ...joinNeighbours(stretches.filter(isOverfull), 'overfull'),
    ...joinNeighbours(stretches.filter(isRushed), 'no_time_to_change'),
  ]);

/** The trouble worth a warning: once its dishes are all in, there is nothing to sort. */
export const ovenProblems = (schedule: Schedule) =>
  ovenTrouble(schedule).filter(({ spells }) =>
    spells.some(spell => spell.timed.stage === 'to_cook'),
  );
