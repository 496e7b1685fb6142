import type { Wording } from '../../core/schedule/wording';
import type { Segment } from '../../core/timeline/segments';

const LOOKS = {
  oven: { fill: 'accent', tone: 'on-strong' },
  cook: { fill: 'info', tone: 'on-strong' },
  preheat: { fill: 'accent-tint', tone: 'accent' },
  prepare: { fill: 'info-tint', tone: 'info' },
  rest: { fill: 'good-tint', tone: 'good' },
  keep_warm: { fill: 'good-tint', tone: 'good' },
} as const;

export const lookOf = ({ kind, step }: Segment) =>
  LOOKS[kind === 'cook' && step.timed?.oven !== null ? 'oven' : kind];

export const withoutUnit = (temp: string) => temp.replace(/°./g, '°');

/** Longest first. A preheat is told by its hatching. */
export function labelsOf({ kind, step }: Segment, words: Wording) {
  const temp = step.tempC === null ? 'Hob' : words.temp(step.tempC);
  const { turnUp } = words.schedule;
  const both =
    turnUp && step.timed?.ridesTurnUp
      ? `${temp} → ${words.temp(turnUp.tempC)}`
      : temp;
  const labels = {
    cook: [both, withoutUnit(both), temp, withoutUnit(temp)],
    preheat: [],
    prepare: [step.text ?? 'Prep', 'Prep'],
    rest: ['Rest'],
    keep_warm: ['Keep warm', 'Warm'],
  };
  return labels[kind];
}
