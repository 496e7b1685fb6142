import type { Display } from '../format/display';
import { count, sentences } from '../format/words';
import { describeStep } from '../schedule/describeStep';
import type { Schedule } from '../schedule/types';
import { wordingFor } from '../schedule/wording';
import type { StepCall } from './stepCalls';

const readable = (text: string) =>
  text
    .replace(/°[CF]/g, ' degrees')
    .replace(/ \(gas (.+?)\)/g, ', gas mark $1')
    .replace(/–/g, ' to ')
    .replace(/(\d+) h\b/g, (_, hours) => count(Number(hours), 'hour'))
    .replace(/(\d+) min\b/g, (_, minutes) => count(Number(minutes), 'minute'));

/** The steps that fall due together, as one line that reads aloud well. */
export function spokenLine(
  calls: StepCall[],
  schedule: Schedule,
  display: Display,
) {
  // Nobody says "seventeen forty-five" in a kitchen.
  const words = wordingFor(schedule, { ...display, uses24Hour: false });
  const lines = calls.map(({ step }) => {
    const { title, body } = describeStep(step, words);
    return sentences(
      `${title.replace(/\.$/, '')}.`,
      step.kind !== 'custom' && body,
    );
  });
  return readable(sentences(...lines));
}
