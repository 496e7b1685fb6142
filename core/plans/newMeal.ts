import dayjs from 'dayjs';
import type { Template } from '../data/templates';
import { sortOven } from '../oven/sortOven';
import { isOven } from '../records/dish';
import { UNSTAMPED, type Meal } from '../records/meal';
import { buildSchedule } from '../schedule/buildSchedule';
import { earliestServingAt, startsInThePast } from '../schedule/startTimes';
import { HOUR, toIso } from '../time';
import { saveDish } from './editDishes';
import type { Kitchen } from './kitchen';
import { libraryDish } from './newDish';
import { nextOccasion } from './occasions';
import { setServingTime, type PlanDetails } from './planDetails';

const USUAL = { servingHour: 18, guests: 4, notice: 2 * HOUR };

const atHour = (day: number, hour: number) =>
  dayjs(day).startOf('day').hour(hour).valueOf();

/** What a new plan starts with: the next evening that leaves time to cook. */
export function usualDetails({ now, settings }: Kitchen): PlanDetails {
  const tonight = atHour(now, USUAL.servingHour);
  const servingAt =
    tonight - now >= USUAL.notice
      ? dayjs(tonight)
      : dayjs(tonight).add(1, 'day');
  return {
    name: `${servingAt.format('dddd')} dinner`,
    occasion: 'other',
    servingAt: servingAt.toISOString(),
    guests: USUAL.guests,
    ovens: settings.ovens,
  };
}

export function emptyMeal(details: PlanDetails, { now, newId }: Kitchen): Meal {
  return {
    plan: {
      ...details,
      id: newId(),
      lateOffsetMin: 0,
      status: 'draft',
      turnUp: null,
      remind: false,
      createdAt: toIso(now),
      updatedAt: UNSTAMPED,
      deviceUpdatedBy: '',
    },
    dishes: [],
    steps: [],
    shoppingItems: [],
  };
}

/** A template's meal, on the next such occasion, fitted into the cook's own ovens. */
export function templateMeal(template: Template, kitchen: Kitchen): Meal {
  const { name, occasion, guests } = template;
  const { now, settings, overrides } = kitchen;
  const servingAt = toIso(
    nextOccasion(occasion, atHour(now, template.servingHour), now),
  );
  const defaultAppliance = isOven(settings.defaultAppliance)
    ? settings.defaultAppliance
    : 'conventional';
  const withOven = { ...kitchen, settings: { ...settings, defaultAppliance } };

  const meal = template.dishes.reduce(
    (soFar, key) => saveDish(soFar, libraryDish(key, soFar, withOven)),
    emptyMeal(
      { name, occasion, guests, servingAt, ovens: settings.ovens },
      kitchen,
    ),
  );
  const sorted = sortOven(meal, overrides, null);
  const schedule =
    sorted?.verdict === 'works'
      ? sorted.schedule
      : buildSchedule(meal, overrides);
  // Chosen on the day, it may be too late for its usual hour.
  return startsInThePast(schedule, now)
    ? setServingTime(schedule.meal, earliestServingAt(schedule, now))
    : schedule.meal;
}
