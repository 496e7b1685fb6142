import { groupBy } from '../collections';
import { inCookingOrder } from '../schedule/buildSchedule';
import type { Schedule, ScheduledStep } from '../schedule/types';
import { minutesBetween, startOfMinute } from '../time';

export const OVERDUE_MIN = 10;
const WHOLE_DELAY_FROM_MIN = 15;

export const isReadyCheck = (step: ScheduledStep) =>
  step.isCheck === true && step.kind === 'remove_rest';

/** What is left to do, in order. A ready check stands in for the step that it brings forward. */
export function openSteps({ steps, checks }: Schedule) {
  const checked = new Set(checks.map(check => check.id));
  return [
    ...checks,
    ...steps.filter(step => step.state === 'pending' && !checked.has(step.id)),
  ].sort(inCookingOrder);
}

/** The steps that are called together, in one minute. */
export interface Call {
  at: number;
  steps: [ScheduledStep, ...ScheduledStep[]];
}

const nextCallAt = (step: ScheduledStep, now: number) =>
  now < step.at ? step.at : Math.max(step.at, step.snoozedUntil ?? step.at);

/** The calls still to answer, with the one to show first. */
export function agenda(schedule: Schedule, now: number): Call[] {
  const minuteOf = (step: ScheduledStep) =>
    startOfMinute(nextCallAt(step, now));
  // A ready check stands alone: a Done meant for another step must not take its dish out.
  const groups = groupBy(openSteps(schedule), step =>
    isReadyCheck(step) ? step.id : minuteOf(step),
  );
  // Food that is due out comes before any older step that was never ticked.
  const isUrgent = ({ at, steps }: Call) =>
    at <= now &&
    steps.some(
      step => step.kind === 'remove_rest' && step.timed?.stage === 'in',
    );
  return [...groups.values()]
    .map(steps => ({ at: minuteOf(steps[0]), steps }))
    .sort((a, b) => Number(isUrgent(b)) - Number(isUrgent(a)) || a.at - b.at);
}

/** The oldest overdue steps that the cook hasn't yet been asked about. */
export function overduePrompt(
  schedule: Schedule,
  askedStepIds: string[],
  now: number,
) {
  const overdue = schedule.steps.filter(
    step =>
      step.state === 'pending' &&
      !step.optional &&
      minutesBetween(step.at, now) >= OVERDUE_MIN &&
      !askedStepIds.includes(step.id),
  );
  const [step] = overdue;
  if (!step) {
    return null;
  }
  const delayMin = Math.floor(minutesBetween(step.at, now));
  return {
    step,
    stepIds: overdue
      .filter(other => other.at === step.at)
      .map(other => other.id),
    delayMin,
    offersWholeDelay: delayMin >= WHOLE_DELAY_FROM_MIN,
  };
}
