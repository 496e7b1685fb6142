import { formatMinutes } from '../format/clock';
import { agree, capitalise, sentences, theDish } from '../format/words';
import { isMeat } from '../records/dish';
import { describeStep } from '../schedule/describeStep';
import { theDishesOf } from '../schedule/dishNames';
import type { ScheduledStep } from '../schedule/types';
import type { Wording } from '../schedule/wording';
import { minutesOff } from './stepActions';

export interface DoneQuestion {
  /** Late asks when it happened. Early asks whether it has. */
  kind: 'late' | 'early';
  title: string;
  message: string;
}

function shortRemoval(
  step: ScheduledStep,
  words: Wording,
  now: number,
): DoneQuestion[] {
  const { kind, timed } = step;
  const shortMin =
    timed && kind === 'remove_rest'
      ? -minutesOff({ ...step, at: timed.readyAt }, now)
      : 0;
  if (!timed || shortMin <= 0) {
    return [];
  }
  const { dish } = timed;
  const message = sentences(
    `${capitalise(theDish(dish))} still ${agree(dish, 'needs', 'need')} ${formatMinutes(shortMin)}.`,
    isMeat(dish) && describeStep({ ...step, isCheck: false }, words).body,
  );
  return [{ kind: 'early', title: 'Out already?', message }];
}

/** What to ask before Done is recorded, where a wrong answer would give wrong times. */
export function doneQuestion(
  steps: ScheduledStep[],
  words: Wording,
  now: number,
): DoneQuestion | null {
  const [short] = steps.flatMap(step => shortRemoval(step, words, now));
  const offStarts = steps.filter(
    step => step.kind === 'start_cook' && minutesOff(step, now) !== 0,
  );
  const earlyServe = steps.find(
    step => step.kind === 'serve' && minutesOff(step, now) < 0,
  );

  if (short) {
    return short;
  }
  if (offStarts[0]) {
    const due = `The plan says ${words.time(offStarts[0].at)}.`;
    return offStarts[0].at < now
      ? {
          kind: 'late',
          title: `When did ${theDishesOf(offStarts)} start?`,
          message: `${due} If it was just now, the rest moves to give the full cooking time.`,
        }
      : {
          kind: 'early',
          title: `Started ${theDishesOf(offStarts)} already?`,
          message: `${due} The cooking time would count from now.`,
        };
  }
  return earlyServe
    ? {
        kind: 'early',
        title: 'Serving already?',
        message: `The plan says ${words.time(earlyServe.at)}. Serving ends the cook and its alerts.`,
      }
    : null;
}
