import { range } from '../collections';
import { isMeat } from '../records/dish';
import type { StepKind } from '../records/step';
import { MINUTE, minutesBetween } from '../time';
import { dishStepId } from './dishTimes';
import { withProgress, type Progress } from './progress';
import type { PlannedStep, ScheduledStep, TimedDish } from './types';

const OVERCOOKED_AFTER_MIN = 5;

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
    const anchor = from === 'start' ? timed.planned.from : serveAt;
    return {
      ...step(timed, 'custom', anchor + offsetMin * MINUTE, id),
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
  if (
    timed.stage !== 'in' ||
    minutesBetween(timed.readyAt, timed.endAt) < OVERCOOKED_AFTER_MIN
  ) {
    return [];
  }
  const removal = step(timed, 'remove_rest', timed.readyAt);
  const foilStillOn = foilOff(timed, timed.readyAt)
    .map(foil => withProgress(foil, progress))
    .filter(foil => foil.state === 'pending');
  // Skipping its removal doesn't take a dish out, so the check stands.
  const { snoozedUntil } = withProgress(removal, progress);
  return [
    ...foilStillOn,
    { ...removal, state: 'pending' as const, snoozedUntil },
  ].map(check => ({ ...check, isCheck: true }));
}
