import { PREHEAT_MIN, SETTLE_MIN } from '../oven/heat';
import { spellsOf, type Spell } from '../oven/spells';
import { stepId } from '../records/step';
import { MINUTE } from '../time';
import type { PlannedStep, ScheduledTurnUp, TimedDish } from './types';

/**
 * Planned times, so that these steps move with all the others when dinner is
 * late, but in the order that the dishes really went in.
 */
function plannedSpells(dishes: TimedDish[], turnUp: ScheduledTurnUp | null) {
  const asPlanned = turnUp && { tempC: turnUp.tempC, at: turnUp.plannedAt };
  const began = ({ from, timed }: Spell) =>
    from === timed.planned.from ? timed.startAt : from;
  return dishes
    .flatMap(timed => spellsOf(timed, timed.planned, asPlanned))
    .sort((a, b) => began(a) - began(b));
}

/** When a spell stops holding the oven back from the next one. */
const freesOvenAt = (spell: Spell, next: Spell) =>
  spell.timed.stage === 'out'
    ? Math.min(spell.to, next.from - SETTLE_MIN * MINUTE)
    : spell.to;

/** One oven's steps: switching it on, and each change of temperature. */
export function ovenSteps(
  planId: string,
  oven: number,
  dishes: TimedDish[],
  turnUp: ScheduledTurnUp | null,
) {
  const spells = plannedSpells(
    dishes.filter(timed => timed.oven === oven),
    turnUp,
  );
  const steps: PlannedStep[] = [];
  let dialC: number | null = null;

  for (const [index, spell] of spells.entries()) {
    const { tempC, timed } = spell;
    const isTurnUp =
      turnUp !== null &&
      spell.from > timed.planned.from &&
      !steps.some(step => step.id === turnUp.stepId);
    if (tempC === dialC && !isTurnUp) {
      continue;
    }
    const inTheWay = spells
      .slice(0, index)
      .filter(other => other.tempC !== tempC);
    const freeAt = Math.max(
      ...inTheWay.map(other => freesOvenAt(other, spell)),
    );
    const clashes = freeAt > spell.from && !isTurnUp;
    const earlierVisits = steps.filter(step => step.tempC === tempC).length;
    if (clashes && earlierVisits > 0) {
      continue;
    }

    const preheatAt = spell.from - PREHEAT_MIN * MINUTE;
    const changeAt = isTurnUp ? spell.from : Math.max(preheatAt, freeAt);
    const at = clashes ? preheatAt : changeAt;
    const isPreheat = at === preheatAt && earlierVisits === 0;
    const direction = isTurnUp || tempC > (dialC ?? 0) ? 'up' : 'down';
    const key = [oven, tempC, ...(earlierVisits ? [earlierVisits] : [])].join(
      '-',
    );
    const after = inTheWay
      .filter(other => !clashes && other.timed.planned.to === at)
      .map(other => other.timed)
      .filter(other => other.stage !== 'out');
    steps.push({
      id: isTurnUp ? turnUp.stepId : stepId(planId, null, 'preheat', key),
      kind: 'preheat',
      at,
      timed: null,
      tempC,
      text: null,
      ovenChange: {
        turn: isPreheat ? 'on' : direction,
        neededBy: timed,
        after,
      },
    });
    dialC = tempC;
  }
  return steps;
}
