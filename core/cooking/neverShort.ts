import { range } from '../collections';
import { formatMinutes } from '../format/clock';
import { agree, theDish } from '../format/words';
import { ovenTrouble } from '../oven/problems';
import { changeDish } from '../plans/editDishes';
import type { Kitchen } from '../plans/kitchen';
import type { CookingRule } from '../records/cookingRule';
import type { Meal } from '../records/meal';
import { buildSchedule } from '../schedule/buildSchedule';
import type { Schedule } from '../schedule/types';
import type { Wording } from '../schedule/wording';
import { minutesBetween, roundUpTo, STEP_MIN } from '../time';
import { runLate } from './lateness';
import { startOutOfReach } from './startsInReach';

/** How short a dish would be if dinner stayed where the plan has it. */
function shortfallOf({ dishes, shortfall }: Schedule, index: number) {
  const timed = dishes[index];
  return timed?.stage === 'in'
    ? minutesBetween(timed.endAt, timed.readyAt) + (shortfall?.minutes ?? 0)
    : 0;
}

const timeInTrouble = (schedule: Schedule) =>
  ovenTrouble(schedule).reduce((sum, { from, to }) => sum + to - from, 0);

const turnUpLead = ({ turnUp, serveAt }: Schedule) =>
  turnUp && serveAt - turnUp.plannedAt;

/** Takes as much of a dish's shortfall out of its wait as leaves the plan working. */
function giveUpWait(
  schedule: Schedule,
  index: number,
  overrides: CookingRule[],
) {
  const dish = schedule.meal.dishes[index];
  const shortMin = shortfallOf(schedule, index);
  if (!dish || dish.waitMin === 0 || shortMin <= 0) {
    return schedule;
  }
  const troubleBefore = timeInTrouble(schedule);
  const mostMin = roundUpTo(Math.min(dish.waitMin, shortMin), STEP_MIN);
  for (const givenMin of range(STEP_MIN, mostMin, STEP_MIN).reverse()) {
    const waitMin = Math.max(0, dish.waitMin - givenMin);
    const tried = buildSchedule(
      changeDish(schedule.meal, dish.id, { waitMin }),
      overrides,
    );
    if (
      timeInTrouble(tried) <= troubleBefore &&
      turnUpLead(tried) === turnUpLead(schedule)
    ) {
      return tried;
    }
  }
  return schedule;
}

/**
 * Every change passes through here. A dish that would now come out short gives
 * up its wait, and whatever is still short makes dinner later.
 */
export function keepNeverShort(
  meal: Meal,
  before: Schedule | null,
  { overrides, now }: Pick<Kitchen, 'overrides' | 'now'>,
) {
  if (meal.plan.status !== 'cooking') {
    return { meal, shortfall: null };
  }
  const eased = meal.dishes.reduce(
    (schedule, _, index) => giveUpWait(schedule, index, overrides),
    buildSchedule(meal, overrides),
  );
  const shortfalls = [
    eased.shortfall,
    before && startOutOfReach(before, eased, now),
  ].filter(each => each !== null);
  const minutes = shortfalls.reduce((sum, each) => sum + each.minutes, 0);
  const dish = shortfalls.at(-1)?.dish;
  return dish
    ? { meal: runLate(eased.meal, minutes), shortfall: { dish, minutes } }
    : { meal: eased.meal, shortfall: null };
}

export const describeShortfall = (
  { dish, minutes }: NonNullable<Schedule['shortfall']>,
  words: Wording,
) =>
  `Dinner moves ${formatMinutes(minutes)} later, to ${words.time(words.schedule.serveAt)}, so that ${theDish(dish)} ${agree(dish, 'gets its', 'get their')} full time.`;
