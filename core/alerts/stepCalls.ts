import { byTime } from '../collections';
import { openSteps } from '../cooking/agenda';
import type { Schedule, ScheduledStep } from '../schedule/types';
import { alertId } from './alertIds';

export interface StepCall {
  id: string;
  at: number;
  step: ScheduledStep;
}

/** Every moment at which an open step calls the cook, by alert or by voice. */
export function stepCalls(schedule: Schedule): StepCall[] {
  const pending = schedule.steps.filter(step => step.state === 'pending');
  const snoozes = openSteps(schedule).flatMap(step => {
    const at = step.snoozedUntil;
    // Running late can carry a step past its snooze, or on to the same minute.
    const isCalledAnyway =
      at === null ||
      at <= step.at ||
      pending.some(other => other.id === step.id && other.at === at);
    return isCalledAnyway ? [] : { id: alertId(step.id, 'snooze'), at, step };
  });
  return [
    ...schedule.checks.map(step => ({
      id: alertId(step.id, 'check'),
      at: step.at,
      step,
    })),
    ...pending.map(step => ({ id: step.id, at: step.at, step })),
    ...snoozes,
  ].sort(byTime);
}
