import { range } from '../collections';
import { isMeat } from '../records/dish';
import type { StepKind } from '../records/step';
import { MINUTE, minutesBetween } from '../time';
import { dishStepId } from './dishTimes';
import { withProgress, type Progress } from './progress';
import type { PlannedStep, ScheduledStep, TimedDish } from './types';

const OVERCOOKED_AFTER_MIN = 5;

const isPastItsTime = ({ stage, readyAt, endAt }: TimedDish) =>
  stage === 'in' && minutesBetween(readyAt, endAt) >= OVERCOOKED_AFTER_MIN;

/** When the cook will first be called to take a dish out, or when it came out. */
export const dueOutAt = (timed: TimedDish) =>
  isPastItsTime(timed) ? timed.readyAt : timed.endAt;

const step = (
  timed: TimedDish,
  kind: StepKind,
  at: number,
  key?: string | number,
): PlannedStep => ({
  id: dishStepId(timed.dish, kind, key),
  kind,
  at,
  timed,
  tempC: kind === 'start_cook' ? timed.tempC : null,
  text: null,
});

function bastes(timed: TimedDish) {
  const every = timed.dish.basteEveryMin;
  const minutesIn = every ? range(every, timed.cookMin - 1, every) : [];
  return minutesIn.map((minutes, index) =>
    step(timed, 'baste', timed.planned.from + minutes * MINUTE, index + 1),
  );
}

export const isUnderFoil = ({
  dish,
  cookMin,
}: Pick<TimedDish, 'dish' | 'cookMin'>) =>
  dish.foilOffBeforeEndMin !== null && dish.foilOffBeforeEndMin < cookMin;

const foilOff = (timed: TimedDish, endAt: number) =>
  isUnderFoil(timed)
    ? [
        step(
          timed,
          'foil_off',
          endAt - (timed.dish.foilOffBeforeEndMin ?? 0) * MINUTE,
        ),
      ]
    : [];

function ownSteps(timed: TimedDish, serveAt: number) {
  return timed.dish.ownSteps.map(({ id, text, from, offsetMin, optional }) => {
    const asSet =
      (from === 'start' ? timed.planned.from : serveAt) + offsetMin * MINUTE;
    // A shorter cooking time can leave "Turn the potatoes" until after dinner.
    const at =
      from === 'start' && asSet >= serveAt
        ? timed.planned.from + Math.floor(timed.cookMin / 2) * MINUTE
        : asSet;
    return {
      ...step(timed, 'custom', at, id),
      text,
      optional,
    };
  });
}

export function dishSteps(timed: TimedDish, serveAt: number): PlannedStep[] {
  const { dish, planned } = timed;
  const comesOutEarly = isMeat(dish) || dish.waitMin > 0;
  return [
    step(timed, 'start_cook', planned.from),
    ...bastes(timed),
    ...foilOff(timed, planned.to),
    ...(comesOutEarly ? [step(timed, 'remove_rest', planned.to)] : []),
    ...ownSteps(timed, serveAt),
  ];
}

export function readyChecks(
  timed: TimedDish,
  progress: Progress,
): ScheduledStep[] {
  const removal = withProgress(
    step(timed, 'remove_rest', timed.readyAt),
    progress,
  );
  const check: ScheduledStep = {
    ...removal,
    at: timed.readyAt,
    state: 'pending',
    isCheck: true,
  };
  if (!isPastItsTime(timed)) {
    // Skipping its removal doesn't take a dish out.
    return timed.stage === 'in' && removal.state === 'skipped' ? [check] : [];
  }
  const foilStillOn = foilOff(timed, timed.readyAt)
    .map(foil => ({ ...withProgress(foil, progress), isCheck: true }))
    .filter(foil => foil.state === 'pending');
  return [...foilStillOn, check];
}
