import { PREHEAT_MIN, SETTLE_MIN } from '../oven/heat';
import { spellsOf, type Spell } from '../oven/spells';
import { stepId } from '../records/step';
import { MINUTE } from '../time';
import type { PlannedStep, ScheduledTurnUp, TimedDish } from './types';

export const ovenStepId = (
  planId: string,
  oven: number | null,
  ...key: (string | number)[]
) => stepId(planId, null, 'preheat', [oven, ...key].join('-'));

/**
 * One oven's spells at their planned times, so that its steps move with all the
 * others when dinner is late, but in the order that the dishes really went in.
 */
export function plannedSpells(
  oven: number,
  dishes: TimedDish[],
  turnUp: ScheduledTurnUp | null,
) {
  const asPlanned = turnUp && { tempC: turnUp.tempC, at: turnUp.plannedAt };
  const began = ({ from, timed }: Spell) =>
    from === timed.planned.from ? timed.startAt : from;
  return dishes
    .filter(timed => timed.oven === oven)
    .flatMap(timed => spellsOf(timed, timed.planned, asPlanned))
    .sort((a, b) => began(a) - began(b));
}

/** When a spell stops holding the oven back from the next one. */
const freesOvenAt = (spell: Spell, next: Spell) =>
  spell.timed.stage === 'out'
    ? Math.min(spell.to, next.from - SETTLE_MIN * MINUTE)
    : spell.to;

/** When to set the dial for a spell: a preheat, unless the oven comes free later than that. */
export function timeChange(spell: Spell, earlier: Spell[]) {
  const inTheWay = earlier.filter(other => other.tempC !== spell.tempC);
  const stillIn = (isWanted: (other: Spell) => boolean) =>
    inTheWay
      .filter(other => other.timed.stage !== 'out' && isWanted(other))
      .map(other => other.timed);

  const clashesWith = stillIn(other => other.to > spell.from);
  const preheatAt = spell.from - PREHEAT_MIN * MINUTE;
  const at =
    clashesWith.length > 0
      ? preheatAt
      : Math.max(
          preheatAt,
          ...inTheWay.map(other => freesOvenAt(other, spell)),
        );
  return {
    at,
    isPreheat: at === preheatAt,
    clashesWith,
    after: stillIn(other => other.timed.planned.to === at),
  };
}

export const turnFrom = (dialC: number | null, toC: number): 'up' | 'down' =>
  toC > (dialC ?? 0) ? 'up' : 'down';

export const dialStep = (
  id: string,
  at: number,
  tempC: number,
  ovenChange: PlannedStep['ovenChange'],
): PlannedStep => ({
  id,
  kind: 'preheat',
  at,
  timed: null,
  tempC,
  text: null,
  ovenChange,
});

/** One oven's steps: switching it on, and each change of temperature. */
export function ovenSteps(spells: Spell[], turnUp: ScheduledTurnUp | null) {
  const steps: PlannedStep[] = [];

  for (const [index, spell] of spells.entries()) {
    const { tempC, timed } = spell;
    const dialC = steps.at(-1)?.tempC ?? null;
    const { at, isPreheat, ...others } = timeChange(
      spell,
      spells.slice(0, index),
    );
    const change = { ...others, neededBy: timed, turn: turnFrom(dialC, tempC) };
    const idFor = (...key: number[]) =>
      ovenStepId(timed.dish.planId, timed.oven, tempC, ...key);
    const visits = steps.filter(step => step.tempC === tempC).length;

    if (
      turnUp &&
      spell.from > timed.planned.from &&
      !steps.some(step => step.id === turnUp.stepId)
    ) {
      steps.push(
        dialStep(turnUp.stepId, spell.from, tempC, {
          ...change,
          turn: 'up',
          isTurnUp: true,
        }),
      );
    } else if (visits === 0) {
      steps.push(
        dialStep(idFor(), at, tempC, {
          ...change,
          turn: isPreheat ? 'on' : change.turn,
        }),
      );
    } else if (tempC !== dialC && change.clashesWith.length === 0) {
      steps.push(dialStep(idFor(visits), at, tempC, change));
    }
  }
  return steps;
}
