import { distinct, groupBy } from '../collections';
import { formatShelves } from '../format/labels';
import { agree, capitalise, listOf, theDish } from '../format/words';
import type { Wording } from '../schedule/wording';
import { meanTempC } from './clashes';
import type { OvenProblem } from './problems';

/** "The beef wants 180°C, the Yorkshire puddings 220°C and the rest 190°C" */
function whoWantsWhat({ spells }: OvenProblem, words: Wording) {
  const groups = [...groupBy(spells, spell => spell.tempC)].sort(
    ([, a], [, b]) => a.length - b.length,
  );
  const wants = groups.map(([tempC, group], index) => {
    const isTheRest = index === groups.length - 1 && group.length > 1;
    const who = isTheRest
      ? 'the rest'
      : listOf(group.map(spell => theDish(spell.timed.dish)));
    const verb =
      group.length > 1 ? 'want' : agree(group[0].timed.dish, 'wants', 'want');
    return `${who} ${index === 0 ? `${verb} ` : ''}${words.temp(tempC)}`;
  });
  return capitalise(listOf(wants));
}

export function describeProblem(problem: OvenProblem, words: Wording) {
  const period = words.period(problem);
  const oven = words.oven(problem.oven);
  const meanTemp = words.temp(meanTempC(problem.tempsC));
  switch (problem.kind) {
    case 'clash':
      return {
        title: `Oven clash, ${period}.`,
        body: `${whoWantsWhat(problem, words)}. Try ${meanTemp}.`,
      };
    case 'overfull':
      return {
        title: `Too many trays, ${period}.`,
        body: `They need ${formatShelves(problem.used)}, and the ${oven} has ${formatShelves(problem.room)}.`,
      };
    case 'no_time_to_change': {
      const dishes = distinct(
        problem.spells.map(spell => theDish(spell.timed.dish)),
      );
      return {
        title: `A tight change at ${words.time(problem.from)}.`,
        body: `The ${oven} has no time to reach ${meanTemp} for ${listOf(dishes)}.`,
      };
    }
  }
}
