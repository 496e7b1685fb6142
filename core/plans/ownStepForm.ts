import { formatMinutes } from '../format/clock';
import { readMinutes } from '../input/numbers';
import { ownStepSchema, type OwnStep } from '../records/dish';
import { fieldErrors, minutes } from '../records/fields';
import { LIMITS } from '../records/limits';

export const TIMINGS = [
  'before it starts',
  'after it starts',
  'before serving',
] as const;

interface OwnStepForm {
  text: string;
  minutes: string;
  timing: (typeof TIMINGS)[number];
}

function timingOf({ from, offsetMin }: OwnStep): OwnStepForm['timing'] {
  if (from === 'serving') {
    return 'before serving';
  }
  return offsetMin > 0 ? 'after it starts' : 'before it starts';
}

export const describeTiming = (step: OwnStep) =>
  `${formatMinutes(Math.abs(step.offsetMin))} ${timingOf(step)}`;

export const blankOwnStep = (id: string): OwnStep => ({
  id,
  text: '',
  from: 'start',
  offsetMin: -10,
  optional: false,
});

export const openOwnStepForm = (step: OwnStep): OwnStepForm => ({
  text: step.text,
  minutes: String(Math.abs(step.offsetMin)),
  timing: timingOf(step),
});

const formSchema = ownStepSchema
  .pick({ text: true })
  .extend({ minutes: minutes({ min: 0, max: LIMITS.ownStepMin }) });

export function readOwnStepForm(original: OwnStep, form: OwnStepForm) {
  const amount = readMinutes(form.minutes);
  const step: OwnStep = {
    ...original,
    text: form.text.trim(),
    from: form.timing === 'before serving' ? 'serving' : 'start',
    offsetMin: form.timing === 'after it starts' ? amount : -amount,
  };
  return {
    step,
    errors: fieldErrors(formSchema, { text: form.text, minutes: amount }),
  };
}
