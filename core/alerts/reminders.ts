import dayjs from 'dayjs';
import { theDish } from '../format/words';
import { describeThaw, thawTimes, type Thaw } from '../plans/thawing';
import type { Plan } from '../records/plan';
import { describeStep } from '../schedule/describeStep';
import type { Wording } from '../schedule/wording';
import { MINUTE } from '../time';
import type { Alert } from './alert';
import { alertId } from './alertIds';

export const START_NOTICE_MIN = 15;
const AWAKE = { fromHour: 7, untilHour: 22 };

/**
 * A thaw that starts overnight is called the evening before, unless the plan was
 * changed after that. Judged by the present time, it would be called twice.
 */
function whileAwake({ at, dish }: Thaw, plan: Plan) {
  const time = dayjs(at);
  const day = time.hour() < AWAKE.fromHour ? time.subtract(1, 'day') : time;
  const lastThing = day.startOf('day').hour(AWAKE.untilHour).valueOf();
  const changedAt = Math.max(
    Date.parse(plan.updatedAt),
    Date.parse(dish.updatedAt),
  );
  return lastThing > changedAt ? Math.min(at, lastThing) : at;
}

/** A plan's reminders to thaw its meat and to start cooking. */
export function reminders(words: Wording, isCooking: boolean): Alert[] {
  const { schedule, display } = words;
  const { plan } = schedule.meal;

  const thaws = thawTimes(schedule).map((thaw, index) => ({
    id: alertId(plan.id, `thaw${index}`),
    at: whileAwake(thaw, plan),
    title: `Thaw ${theDish(thaw.dish)} for ${plan.name}`,
    body: describeThaw(thaw, display.uses24Hour),
  }));
  const start = schedule.steps
    .slice(0, 1)
    .filter(step => step.state === 'pending' && !isCooking)
    .map(step => ({
      id: alertId(plan.id, 'start'),
      at: step.at - START_NOTICE_MIN * MINUTE,
      title: `Time to start ${plan.name}`,
      body: `First step at ${words.time(step.at)}: ${describeStep(step, words).title}. Open Trimmings and start cooking.`,
    }));

  return [...thaws, ...start].map(({ id, at, ...text }) => ({
    id,
    at,
    text: { ...text, buttons: 'none' },
  }));
}
