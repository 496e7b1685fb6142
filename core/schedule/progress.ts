import type { Plan } from '../records/plan';
import type { Step } from '../records/step';
import { toIso } from '../time';
import type { PlannedStep, ScheduledStep, TimedDish } from './types';

/** What has happened so far, by step id. */
export type Progress = Map<string, Step>;

export const progressOf = (steps: Step[]): Progress =>
  new Map(steps.map(step => [step.id, step]));

export const isClosed = <Item extends Pick<Step, 'state'>>(
  step: Item,
): step is Item & { state: 'done' | 'skipped' } =>
  step.state === 'done' || step.state === 'skipped';

export function doneAt(progress: Progress, id: string) {
  const record = progress.get(id);
  return record?.state === 'done'
    ? Date.parse(record.doneAt ?? record.at)
    : null;
}

/** A closed step stays as it was when it was closed. */
export function withProgress(
  step: PlannedStep,
  progress: Progress,
): ScheduledStep {
  const record = progress.get(step.id);
  if (record && isClosed(record)) {
    return {
      ...step,
      at: Date.parse(record.at),
      tempC: record.tempC,
      state: record.state,
      snoozedUntil: null,
    };
  }
  const snoozedUntil = record?.snoozedUntil
    ? Date.parse(record.snoozedUntil)
    : null;
  return { ...step, state: 'pending', snoozedUntil };
}

/** Steps that happened, though an edit has since taken them out of the plan. */
export function pastSteps(
  planned: PlannedStep[],
  dishes: TimedDish[],
  progress: Progress,
): PlannedStep[] {
  const plannedIds = new Set(planned.map(step => step.id));
  return [...progress.values()]
    .filter(record => isClosed(record) && !plannedIds.has(record.id))
    .map(({ id, kind, at, dishId, tempC, text }) => ({
      id,
      kind,
      at: Date.parse(at),
      timed: dishes.find(timed => timed.dish.id === dishId) ?? null,
      tempC,
      text,
    }));
}

/** The record of a step that nothing has happened to yet. */
export const pendingRecord = (
  { id, kind, at, timed, tempC, text }: PlannedStep,
  plan: Plan,
): Step => ({
  id,
  planId: plan.id,
  dishId: timed?.dish.id ?? null,
  kind,
  at: toIso(at),
  tempC,
  state: 'pending',
  notificationId: null,
  text,
  doneAt: null,
  snoozedUntil: null,
  updatedAt: plan.updatedAt,
});
