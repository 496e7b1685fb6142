import { formatMinutes } from '../format/clock';
import { APPLIANCE_LABELS } from '../format/labels';
import { agree, capitalise, sentences, theDish } from '../format/words';
import { isMeat } from '../records/dish';
import { theDishes } from './dishNames';
import { dueOutAt, isUnderFoil } from './dishSteps';
import { thermometerAdvice } from './thermometerAdvice';
import type { ScheduledStep, TimedDish } from './types';
import type { Wording } from './wording';

/** Written to make sense alone, on a watch. */
interface StepText {
  title: string;
  body: string;
}

function describeOvenStep(
  { tempC, ovenChange }: ScheduledStep,
  words: Wording,
): StepText {
  const to =
    tempC === null
      ? ''
      : ` to ${words.temp(tempC, ovenChange?.neededBy.dish.appliance)}`;
  if (!ovenChange) {
    return { title: `Set the oven${to}`, body: '' };
  }
  const { turn, neededBy, after, clashesWith, isTurnUp } = ovenChange;
  const oven = words.oven(neededBy.oven ?? 0);
  const riders = words.schedule.dishes.filter(
    timed => isTurnUp && timed.ridesTurnUp && timed.stage !== 'out',
  );
  return {
    title:
      turn === 'on'
        ? `Preheat the ${oven}${to}`
        : `Turn the ${oven} ${turn}${to}`,
    body: sentences(
      after.length > 0 && `Take out ${theDishes(after)} first.`,
      riders.length > 0 && `Leave ${theDishes(riders)} in.`,
      !isTurnUp &&
        `For ${theDish(neededBy.dish)} at ${words.time(neededBy.startAt)}.`,
      clashesWith.length > 0 &&
        `Careful: that is the wrong temperature for ${theDishes(clashesWith)}.`,
    ),
  };
}

function describeStart(
  { dish, oven, tempC, cookMin, endAt }: TimedDish,
  words: Wording,
): StepText {
  const duration = formatMinutes(cookMin);
  if (tempC === null) {
    return {
      title: `${dish.name} on`,
      body: `On the hob for ${duration}. Off at ${words.time(endAt)}.`,
    };
  }
  const place =
    oven === null
      ? APPLIANCE_LABELS[dish.appliance]
      : capitalise(words.oven(oven));
  const isObvious =
    oven !== null && words.schedule.meal.plan.ovens.length === 1;
  return {
    title: `${dish.name} in`,
    body: sentences(
      !isObvious && `${place},`,
      `${words.temp(tempC, dish.appliance)} for ${duration}.`,
      isUnderFoil({ dish, cookMin }) && 'Cover with foil.',
      `Out at ${words.time(endAt)}.`,
    ),
  };
}

function describeRemoval(
  { isCheck, at }: ScheduledStep,
  timed: TimedDish,
  words: Wording,
): StepText {
  const { dish, cookMin } = timed;
  const out = dish.appliance === 'hob' ? 'off' : 'out';
  const advice = isMeat(dish)
    ? thermometerAdvice(timed, at, words)
    : `Take ${out} and keep warm.`;
  const hasHad = `${agree(dish, 'It has had its', 'They have had their')} ${formatMinutes(cookMin)}.`;
  return isCheck
    ? { title: `Check ${theDish(dish)}`, body: sentences(hasHad, advice) }
    : { title: `${dish.name} ${out}`, body: advice };
}

function whatComesNext(at: number, timed: TimedDish, words: Wording) {
  const [starts, ends] = timed.tempC === null ? ['On', 'Off'] : ['In', 'Out'];
  if (at < timed.startAt) {
    return `${starts} at ${words.time(timed.startAt)}.`;
  }
  return at < dueOutAt(timed)
    ? `${ends} at ${words.time(dueOutAt(timed))}.`
    : `Dinner is at ${words.time(words.schedule.serveAt)}.`;
}

function describeOwnStep(
  { text, at }: ScheduledStep,
  timed: TimedDish,
  words: Wording,
): StepText {
  const title = text ?? timed.dish.name;
  const namesDish = title.toLowerCase().includes(timed.dish.name.toLowerCase());
  return {
    title,
    body: sentences(
      !namesDish && `For ${theDish(timed.dish)}.`,
      whatComesNext(at, timed, words),
    ),
  };
}

function describeServing({ schedule }: Wording): StepText {
  const stillCooking = schedule.dishes.filter(
    timed =>
      timed.stage !== 'out' &&
      timed.endAt === schedule.serveAt &&
      !isMeat(timed.dish),
  );
  return {
    title: 'Serve dinner',
    body:
      stillCooking.length > 0
        ? `Dish up ${theDishes(stillCooking)}.`
        : `${schedule.meal.plan.name} is ready.`,
  };
}

export function describeStep(step: ScheduledStep, words: Wording): StepText {
  const { kind, timed } = step;
  if (kind === 'serve') {
    return describeServing(words);
  }
  if (kind === 'preheat' || !timed) {
    return describeOvenStep(step, words);
  }
  const { dish } = timed;
  const outAt = words.time(
    step.at < dueOutAt(timed) ? dueOutAt(timed) : timed.endAt,
  );
  switch (kind) {
    case 'start_cook':
      return describeStart(timed, words);
    case 'baste':
      return {
        title: `Baste ${theDish(dish)}`,
        body: `Spoon the juices over. Out at ${outAt}.`,
      };
    case 'foil_off':
      return {
        title: `Foil off ${theDish(dish)}`,
        body: `Leave to brown until ${outAt}.`,
      };
    case 'remove_rest':
      return describeRemoval(step, timed, words);
    case 'custom':
      return describeOwnStep(step, timed, words);
  }
}
