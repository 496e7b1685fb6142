import type { CookingRule } from '../records/cookingRule';
import type { Meal } from '../records/meal';
import { stepId, type Step } from '../records/step';
import { buildSchedule } from '../schedule/buildSchedule';
import { isClosed } from '../schedule/progress';

const hasDerivedId = (step: Step) =>
  step.id.startsWith(stepId(step.planId, step.dishId, step.kind, ''));

/** The file's steps that record progress. One with another id is matched by dish, kind and time. */
export function matchSteps(meal: Meal, overrides: CookingRule[]): Step[] {
  const progress = meal.steps.filter(
    step => isClosed(step) || step.snoozedUntil !== null,
  );
  if (progress.every(hasDerivedId)) {
    return progress;
  }
  const planned = buildSchedule({ ...meal, steps: [] }, overrides).steps;
  const taken = new Set(progress.map(step => step.id));

  return progress.map(step => {
    if (hasDerivedId(step)) {
      return step;
    }
    const dishId =
      step.kind === 'preheat' || step.kind === 'serve' ? null : step.dishId;
    const distance = ({ at }: { at: number }) =>
      Math.abs(at - Date.parse(step.at));
    const [match] = planned
      .filter(
        ({ id, kind, timed }) =>
          kind === step.kind &&
          (timed?.dish.id ?? null) === dishId &&
          !taken.has(id),
      )
      .sort((a, b) => distance(a) - distance(b));
    const id = match?.id ?? stepId(step.planId, dishId, step.kind, step.id);
    taken.add(id);
    return { ...step, id, dishId };
  });
}
