import { formatTime } from '../core/format/clock';
import { buildSchedule } from '../core/schedule/buildSchedule';
import { describeStep } from '../core/schedule/describeStep';
import { wordingFor } from '../core/schedule/wording';
import { sampleKitchen, sampleMeal } from '../dev/sampleMeals';

/** A time on Sunday 10 January 2027, when London is on UTC. */
export const at = time => Date.parse(`2027-01-10T${time}Z`);

export const hhmm = moment => formatTime(moment, true);

export const KITCHEN = sampleKitchen(at('09:00'));

export const METRIC = {
  tempUnit: 'C',
  weightUnit: 'kg',
  showGasMark: false,
  uses24Hour: true,
};

/** In at 16:25 and out at 17:45, for dinner at 18:00. */
export const CHICKEN = {
  name: 'Chicken',
  category: 'meat',
  meatType: 'chicken',
  weightKg: 1.5,
  restMin: 15,
};

export const side = (name, manualCookMin, convTempC, rest = {}) => ({
  name,
  manualCookMin,
  convTempC,
  ...rest,
});

/** Served at 18:00, unless the plan says otherwise. */
export const mealOf = (dishes, plan = {}) => sampleMeal(dishes, plan, KITCHEN);

export const scheduleOf = (dishes, plan = {}) =>
  buildSchedule(mealOf(dishes, plan), []);

export const titleOf = (step, schedule) =>
  describeStep(step, wordingFor(schedule, METRIC)).title;

export const timetable = (schedule, steps = schedule.steps) =>
  steps.map(step => `${hhmm(step.at)} ${titleOf(step, schedule)}`);

export const backupOf = (meals, settings = {}) => ({
  exportedAt: '2027-01-10T09:00:00.000Z',
  meals,
  settings: { ...KITCHEN.settings, ...settings },
  ruleOverrides: [],
});
