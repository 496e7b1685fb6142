import { byTime } from '../collections';
import { formatMinutes } from '../format/clock';
import { formatShelves } from '../format/labels';
import { agree, capitalise, listOf, sentences, theDish } from '../format/words';
import { isMeat } from '../records/dish';
import { describeStep } from '../schedule/describeStep';
import { theDishes } from '../schedule/dishNames';
import type { Schedule, TimedDish } from '../schedule/types';
import type { Wording } from '../schedule/wording';
import { minutesBetween } from '../time';
import { meatsOutTooLong } from './outTooLong';
import { waitingTooLong, type Remedy } from './remedy';

/** "Roast potatoes go in 5 min earlier, at 190°C" */
function describeChange(before: TimedDish, after: TimedDish, words: Wording) {
  const { dish, oven, tempC } = after;
  const earlierMin = minutesBetween(after.startAt, before.startAt);
  const how = [
    earlierMin !== 0 &&
      `${formatMinutes(Math.abs(earlierMin))} ${earlierMin > 0 ? 'earlier' : 'later'}`,
    tempC !== null &&
      tempC !== before.tempC &&
      `at ${words.temp(tempC, dish.appliance)}`,
  ]
    .filter(Boolean)
    .join(', ');
  const where =
    oven !== before.oven &&
    `the ${oven === null ? 'air fryer' : words.oven(oven)}`;
  const wait = formatMinutes(dish.waitMin);
  const waits = isMeat(dish)
    ? `${agree(dish, 'rests', 'rest')} ${wait} longer`
    : `${agree(dish, 'is', 'are')} kept warm for ${wait}`;

  const changes = [
    ...(where || how
      ? [sentences(agree(dish, 'goes in', 'go in'), where, how)]
      : []),
    ...(dish.waitMin > 0 && dish.waitMin !== before.dish.waitMin
      ? [waits]
      : []),
  ];
  return changes.length > 0
    ? [
        {
          id: dish.id,
          at: after.startAt,
          text: `${dish.name} ${changes.join(', and ')}.`,
        },
      ]
    : [];
}

/** What applying a sorted plan would change, in the order that it happens. */
export function describeChanges(before: Schedule, words: Wording) {
  const { dishes, steps } = words.schedule;
  const dishChanges = dishes.flatMap((after, index) =>
    describeChange(before.dishes[index] ?? after, after, words),
  );
  const dialChanges = steps
    .filter(
      step =>
        step.state === 'pending' &&
        step.ovenChange &&
        step.ovenChange.turn !== 'on',
    )
    .map(step => {
      const { title, body } = describeStep(step, words);
      return { id: step.id, at: step.at, text: sentences(`${title}.`, body) };
    });
  const isSameTurnUp =
    before.turnUp?.at === words.schedule.turnUp?.at &&
    before.turnUp?.tempC === words.schedule.turnUp?.tempC;
  return dishChanges.length === 0 && isSameTurnUp
    ? []
    : [...dialChanges, ...dishChanges].sort(byTime);
}

export const describeLongWaits = (schedule: Schedule) =>
  waitingTooLong(schedule).map(({ dish, needs }) => {
    const wait = `${formatMinutes(dish.waitMin)}${isMeat(dish) ? ' beyond its rest' : ''}`;
    return `${dish.name} ${agree(dish, 'waits', 'wait')} ${wait}, and ${agree(dish, 'keeps', 'keep')} for ${formatMinutes(needs.maxWaitMin)}.`;
  });

export function describeTooSmall(schedule: Schedule) {
  const meats = meatsOutTooLong(schedule).map(theDish);
  return meats.length > 0
    ? `${capitalise(listOf(meats))} would be out for over two hours, which isn't safe.`
    : 'Some dishes would wait for over four hours.';
}

export const describeRemedy = ({ dish, fitsAirFryer }: Remedy) =>
  fitsAirFryer
    ? `It would help most to move ${theDish(dish)} to the air fryer.`
    : `It would help most to take ${theDish(dish)} off this plan and cook ${agree(dish, 'it', 'them')} ahead.`;

export function describeNoFit({ meal, dishes }: Schedule) {
  const room = Math.max(...meal.plan.ovens);
  const tooBig = dishes.filter(
    ({ needs, oven }) => oven !== null && needs.space > room,
  );
  return tooBig.length > 0
    ? `There is no room for ${theDishes(tooBig)} on ${formatShelves(room)}. Check the plan's ovens, or the room that the dish takes.`
    : 'It is too late to rearrange the oven. Move a dish to the air fryer, or cook it once the others are out.';
}
