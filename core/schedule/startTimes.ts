import { nextPickerStep, startOfMinute } from '../time';
import type { Schedule, TimedDish } from './types';

export const firstStepAt = (schedule: Schedule) =>
  schedule.steps[0]?.at ?? schedule.serveAt;

/** The next step that dinner has to wait for. */
const nextEssentialStep = (schedule: Schedule) =>
  schedule.steps.find(step => step.state === 'pending' && !step.optional);

export const startsInThePast = (schedule: Schedule, now: number) =>
  (nextEssentialStep(schedule)?.at ?? now) < startOfMinute(now);

/** The first serving time on the picker that leaves no essential step in the past, and no dish short. */
export function earliestServingAt(schedule: Schedule, now: number) {
  const toGo =
    schedule.serveAt - (nextEssentialStep(schedule)?.at ?? schedule.serveAt);
  const onceCooked = schedule.dishes
    .filter(timed => timed.stage === 'in')
    .map(timed => schedule.serveAt + timed.readyAt - timed.endAt);
  return nextPickerStep(
    Math.max(startOfMinute(now) + toGo, now + 1, ...onceCooked),
  );
}

/** The step that brings a dish's oven to its temperature. */
export function preheatFor(schedule: Schedule, timed: TimedDish) {
  const sameDial = schedule.steps.filter(
    step =>
      step.ovenChange?.neededBy.oven === timed.oven &&
      step.tempC === timed.tempC,
  );
  return (
    sameDial.filter(step => step.at <= timed.startAt).at(-1) ?? sameDial[0]
  );
}
