import type { ScheduledStep, TimedDish } from '../schedule/types';

// One answer often settles other steps too, which would otherwise go on calling.

const isDuring = ({ at }: ScheduledStep, { planned }: TimedDish) =>
  at > planned.from && at < planned.to;

/** Nobody bastes a dish, or turns its oven up, unless it is in. */
const showsIsIn = (step: ScheduledStep, timed: TimedDish) =>
  step.ovenChange?.isTurnUp
    ? timed.ridesTurnUp
    : step.timed === timed && isDuring(step, timed);

const leadsUpTo = (step: ScheduledStep, { timed, at }: ScheduledStep) =>
  step.timed === timed
    ? step.at < at
    : step.ovenChange?.neededBy === timed && step.tempC === timed?.tempC;

/** The open steps that must have been done already, if these have been. */
export function doneBefore(
  done: ScheduledStep[],
  open: ScheduledStep[],
  now: number,
) {
  const unticked = open.filter(
    ({ kind, at, timed }) =>
      kind === 'start_cook' &&
      at <= now &&
      timed &&
      done.some(step => showsIsIn(step, timed)),
  );
  const starts = [
    ...done.filter(step => step.kind === 'start_cook'),
    ...unticked,
  ];
  return [
    ...unticked,
    ...open.filter(step => starts.some(start => leadsUpTo(step, start))),
  ];
}

/** The open steps in the oven, for dishes that these take out. */
export const endedBy = (done: ScheduledStep[], open: ScheduledStep[]) =>
  open.filter(
    ({ timed, at }) =>
      timed &&
      at < timed.planned.to &&
      done.some(step => step.kind === 'remove_rest' && step.timed === timed),
  );

/** Skipping a dish's start leaves the dish out altogether. */
export const skippedWith = (skipped: ScheduledStep[], open: ScheduledStep[]) =>
  open.filter(({ timed }) =>
    skipped.some(step => step.kind === 'start_cook' && step.timed === timed),
  );
