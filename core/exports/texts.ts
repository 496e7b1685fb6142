import { groupBy } from '../collections';
import { formatDayAndTime } from '../format/clock';
import { count, sentences } from '../format/words';
import { describeProblem } from '../oven/describeProblem';
import { ovenProblems } from '../oven/problems';
import { describeThaw, thawTimes } from '../plans/thawing';
import type { Meal } from '../records/meal';
import type { WeightUnit } from '../records/settings';
import { stepsAndChecks } from '../schedule/buildSchedule';
import { describeDish } from '../schedule/describeDish';
import { describeStep } from '../schedule/describeStep';
import type { ScheduledStep } from '../schedule/types';
import type { Wording } from '../schedule/wording';
import { shoppingList } from '../shopping/shoppingList';

const paragraphs = (...groups: string[][]) =>
  groups
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');

function stepLine(step: ScheduledStep, words: Wording) {
  const { title, body } = describeStep(step, words);
  return step.state === 'pending'
    ? sentences(`• ${title}.`, body)
    : `• ${title} (${step.state})`;
}

/** Enough for a helper to cook from with no app. */
export function scheduleText(words: Wording) {
  const { schedule, display } = words;
  const { plan } = schedule.meal;
  const byTime = groupBy(stepsAndChecks(schedule), step => step.at);
  return paragraphs(
    [
      plan.name,
      `Serving ${formatDayAndTime(schedule.serveAt, display.uses24Hour)}, for ${count(plan.guests, 'guest')}`,
    ],
    schedule.dishes.map(
      timed => `${words.dish(timed.dish)}: ${describeDish(timed, words)}`,
    ),
    thawTimes(schedule).map(thaw => describeThaw(thaw, display.uses24Hour)),
    ovenProblems(schedule)
      .map(problem => describeProblem(problem, words))
      .map(({ title, body }) => sentences(title, body)),
    ...[...byTime].map(([at, steps]) => [
      words.time(at),
      ...steps.map(step => stepLine(step, words)),
    ]),
  );
}

export function shoppingText(meal: Meal, unit: WeightUnit) {
  const { name, guests } = meal.plan;
  return paragraphs(
    [`Shopping for ${name} (${count(guests, 'guest')})`],
    ...shoppingList(meal, unit).aisles.map(({ aisle, lines }) => [
      aisle,
      ...lines.map(
        ({ item, text, quantity }) =>
          `${item.checked ? '☑' : '☐'} ${text}${quantity && `: ${quantity}`}`,
      ),
    ]),
  );
}
