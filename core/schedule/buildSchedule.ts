import { byTime } from '../collections';
import type { CookingRule } from '../records/cookingRule';
import type { Meal } from '../records/meal';
import type { Plan } from '../records/plan';
import { stepId, type StepKind } from '../records/step';
import { MINUTE, minutesBetween } from '../time';
import { dialCorrections } from './dialCorrections';
import { dishSteps, readyChecks } from './dishSteps';
import { timeDishes } from './dishTimes';
import { ovenSteps, plannedSpells } from './ovenSteps';
import { pastSteps, progressOf, withProgress } from './progress';
import type { PlannedStep, Schedule, TimedDish } from './types';

// Within a minute: make room, set the dial, then fill the oven.
const ORDER: Record<StepKind, number> = {
  remove_rest: 0,
  preheat: 1,
  foil_off: 2,
  baste: 3,
  custom: 4,
  start_cook: 5,
  serve: 6,
};

export const inCookingOrder = (a: PlannedStep, b: PlannedStep) =>
  byTime(a, b) || ORDER[a.kind] - ORDER[b.kind];

export const stepsAndChecks = ({ steps, checks }: Schedule) =>
  [...steps, ...checks].sort(inCookingOrder);

export const serveTimeOf = (plan: Plan) =>
  Date.parse(plan.servingAt) + plan.lateOffsetMin * MINUTE;

function largestShortfall(dishes: TimedDish[]) {
  const shortfalls = dishes
    .filter(timed => timed.stage === 'in' && timed.readyAt > timed.endAt)
    .map(({ dish, endAt, readyAt }) => ({
      dish,
      minutes: Math.ceil(minutesBetween(endAt, readyAt)),
    }));
  return shortfalls.sort((a, b) => b.minutes - a.minutes)[0] ?? null;
}

/**
 * Every time that the app shows, speaks, alerts or exports comes from here.
 * Whatever the records say, it never plans to take a dish out short.
 */
export function buildSchedule(meal: Meal, overrides: CookingRule[]): Schedule {
  const { plan } = meal;
  const progress = progressOf(meal.steps);
  const isOver = plan.status === 'finished';

  const asRecorded = timeDishes(meal, overrides, progress, serveTimeOf(plan));
  const shortfall = isOver ? null : largestShortfall(asRecorded.dishes);
  const serveAt = serveTimeOf(plan) + (shortfall?.minutes ?? 0) * MINUTE;
  const { dishes, turnUp } = shortfall
    ? timeDishes(meal, overrides, progress, serveAt)
    : asRecorded;

  const planned: PlannedStep[] = [
    ...plan.ovens.flatMap((_, oven) => {
      const spells = plannedSpells(oven, dishes, turnUp);
      const changes = ovenSteps(spells, turnUp);
      return [...changes, ...dialCorrections(spells, changes, progress)];
    }),
    ...dishes.flatMap(timed => dishSteps(timed, serveAt)),
    {
      id: stepId(plan.id, null, 'serve'),
      kind: 'serve',
      at: serveAt,
      timed: null,
      tempC: null,
      text: null,
    },
  ];
  const steps = [...planned, ...pastSteps(planned, dishes, progress)]
    .map(step => withProgress(step, progress))
    .sort(inCookingOrder);
  const checks = isOver
    ? []
    : dishes.flatMap(timed => readyChecks(timed, progress));

  return { meal, serveAt, shortfall, dishes, steps, checks, turnUp };
}
