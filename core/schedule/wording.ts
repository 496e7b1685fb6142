import { planClock } from '../format/clock';
import type { Display } from '../format/display';
import { ovenName } from '../format/labels';
import { formatTemp } from '../format/temperature';
import { formatWeight } from '../format/weight';
import { isJoint, type Appliance, type Dish } from '../records/dish';
import type { Period, Schedule } from './types';

/** One plan's figures as its cook likes to read them. */
export function wordingFor(schedule: Schedule, display: Display) {
  const time = planClock(schedule.serveAt, display.uses24Hour);
  const weight = (weightKg: number) =>
    formatWeight(weightKg, display.weightUnit);
  return {
    schedule,
    display,
    time,
    weight,
    period: ({ from, to }: Period) => `${time(from)}–${time(to)}`,
    temp: (dialC: number, appliance?: Appliance) =>
      formatTemp(dialC, display, appliance),
    oven: (oven: number) => ovenName(oven, schedule.meal.plan.ovens.length),
    dish: (dish: Dish) =>
      isJoint(dish) ? `${dish.name}, ${weight(dish.weightKg)}` : dish.name,
  };
}

export type Wording = ReturnType<typeof wordingFor>;
