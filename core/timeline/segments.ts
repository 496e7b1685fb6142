import { isMeat } from '../records/dish';
import type {
  Period,
  Schedule,
  ScheduledStep,
  TimedDish,
} from '../schedule/types';

/** A stretch of a dish's bar, and the step that it begins with. */
export interface Segment extends Period {
  kind: 'prepare' | 'preheat' | 'cook' | 'rest' | 'keep_warm';
  step: ScheduledStep;
}

export interface Bar {
  timed: TimedDish;
  start: ScheduledStep;
  extent: Period;
  segments: Segment[];
  /** Steps that are a moment along the way: baste, foil off, turn, carve. */
  marks: ScheduledStep[];
}

function leadIn(
  start: ScheduledStep,
  steps: ScheduledStep[],
  startAt: number,
): Segment[] {
  const before = steps.filter(step => step !== start && step.at < startAt);
  return before.map((step, index) => ({
    kind: step.kind === 'preheat' ? 'preheat' : 'prepare',
    from: step.at,
    to: before[index + 1]?.at ?? startAt,
    step,
  }));
}

function barOf(timed: TimedDish, { steps: all, serveAt }: Schedule): Bar[] {
  const { dish, startAt, endAt } = timed;
  const steps = all.filter(
    step =>
      step.timed === timed ||
      (step.ovenChange?.neededBy === timed && step.at < startAt),
  );
  const start = steps.find(step => step.kind === 'start_cook');
  const removal = steps.find(step => step.kind === 'remove_rest');
  if (!start) {
    return [];
  }
  const segments: Segment[] = [
    ...leadIn(start, steps, startAt),
    { kind: 'cook', from: startAt, to: endAt, step: start },
  ];
  if (removal) {
    segments.push({
      kind: isMeat(dish) ? 'rest' : 'keep_warm',
      from: endAt,
      to: serveAt,
      step: removal,
    });
  }
  const marks = steps.filter(
    step => step !== start && step !== removal && step.at >= startAt,
  );
  return [
    {
      timed,
      start,
      marks,
      extent: {
        from: segments[0]?.from ?? startAt,
        to: Math.max(serveAt, endAt),
      },
      segments: segments.filter(({ from, to }) => from < to),
    },
  ];
}

export const barsOf = (schedule: Schedule) =>
  schedule.dishes.flatMap(timed => barOf(timed, schedule));

/** The step that a tap at this time is meant for. */
export function stepNear(
  { marks, segments, start }: Bar,
  at: number,
  reachMs: number,
) {
  const distance = (step: ScheduledStep) => Math.abs(step.at - at);
  const [mark] = marks
    .filter(step => distance(step) <= reachMs)
    .sort((a, b) => distance(a) - distance(b));
  return (
    mark ??
    segments.find(({ from, to }) => from <= at && at < to)?.step ??
    start
  );
}
