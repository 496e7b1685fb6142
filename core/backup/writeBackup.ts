import { toAsciiJson } from '../asciiJson';
import { LIMITS } from '../records/limits';
import type { Step } from '../records/step';
import { buildSchedule } from '../schedule/buildSchedule';
import { pendingRecord, progressOf } from '../schedule/progress';
import type { Schedule } from '../schedule/types';
import { SCHEMA_VERSION, type Backup } from './backupFile';

function everyStep({ meal, steps }: Schedule): Step[] {
  const progress = progressOf(meal.steps);
  return [
    ...meal.steps,
    ...steps
      .filter(step => !progress.has(step.id))
      .map(step => pendingRecord(step, meal.plan)),
  ];
}

export function writeBackup(
  { exportedAt, meals, settings, ruleOverrides }: Backup,
  syncOn: boolean,
) {
  const file = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    plans: meals.map(({ plan, dishes }) => ({
      ...plan,
      dishIds: dishes.map(dish => dish.id),
    })),
    dishes: meals.flatMap(meal => meal.dishes),
    steps: meals.flatMap(meal => everyStep(buildSchedule(meal, ruleOverrides))),
    shoppingItems: meals.flatMap(meal => meal.shoppingItems),
    settings: { ...settings, syncOn },
    ruleOverrides,
  };
  const whole = toAsciiJson(file);
  // A restore works pending steps out again, so they can go if the file would be too large for one.
  return whole.length <= LIMITS.backupBytes
    ? whole
    : toAsciiJson({ ...file, steps: meals.flatMap(meal => meal.steps) });
}
