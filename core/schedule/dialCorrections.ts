import { byTime } from '../collections';
import { SETTLE_MIN } from '../oven/heat';
import type { Spell } from '../oven/spells';
import { minutesBetween } from '../time';
import { dialStep, ovenStepId, timeChange, turnFrom } from './ovenSteps';
import { doneAt, type Progress } from './progress';
import type { PlannedStep } from './types';

const clash = (a: Spell, b: Spell) =>
  a.tempC !== b.tempC && a.from < b.to && b.from < a.to;

/** Each time that the cook has really set the dial of this spell's oven, in order. */
const settingsMade = ({ timed }: Spell, progress: Progress) =>
  [...progress.values()]
    .filter(
      step =>
        step.state === 'done' &&
        step.tempC !== null &&
        step.id.startsWith(ovenStepId(timed.dish.planId, timed.oven, '')),
    )
    .map(step => ({
      tempC: step.tempC,
      at: Date.parse(step.doneAt ?? step.at),
      plannedAt: Date.parse(step.at),
    }))
    .sort((a, b) => byTime(a, b) || a.plannedAt - b.plannedAt);

/**
 * A change during the cook can leave the dial where the plan no longer has it.
 * These steps put it right for each dish that is in, or is still to go in.
 */
export function dialCorrections(
  spells: Spell[],
  planned: PlannedStep[],
  progress: Progress,
) {
  const isTurnedUp = planned.some(
    step => step.ovenChange?.isTurnUp && doneAt(progress, step.id) !== null,
  );
  const isOver = ({ timed, to }: Spell) =>
    timed.stage === 'out' || (isTurnedUp && to < timed.planned.to);
  const live = spells.filter(spell => !isOver(spell));
  const settings = live[0] ? settingsMade(live[0], progress) : [];
  const dial = settings.at(-1);
  if (!dial) {
    return [];
  }
  const toCome = planned.filter(step => doneAt(progress, step.id) === null);
  const corrections: PlannedStep[] = [];

  for (const [index, spell] of live.entries()) {
    const { tempC, timed } = spell;
    const hasBegun = timed.stage === 'in' && spell.from === timed.planned.from;
    const dialC =
      [...toCome, ...corrections]
        .filter(step => step.at <= Math.max(spell.from, dial.at))
        .sort(byTime)
        .at(-1)?.tempC ?? dial.tempC;
    // In a clash no setting suits every dish, and a dish that is about to come out needs none.
    const isWorthIt =
      minutesBetween(dial.at, spell.to) > SETTLE_MIN &&
      !live.some(other => clash(spell, other));
    if (tempC !== dialC && isWorthIt) {
      const { at, after } = timeChange(spell, live.slice(0, index));
      const id = ovenStepId(
        timed.dish.planId,
        timed.oven,
        tempC,
        'again',
        settings.length + corrections.length,
      );
      const change = {
        turn: turnFrom(dialC, tempC),
        neededBy: timed,
        after,
        clashesWith: [],
      };
      corrections.push(dialStep(id, hasBegun ? dial.at : at, tempC, change));
    }
  }
  return corrections;
}
