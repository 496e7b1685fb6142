import { z } from 'zod';
import { LIMITS } from './limits';

export interface Range {
  min: number;
  max: number;
}

export function wholeNumber({ min, max }: Range, unit: string) {
  const error = `Enter a whole number from ${min} to ${max} ${unit}.`;
  return z.int({ error }).min(min, { error }).max(max, { error });
}

export const minutes = (range: Range) => wholeNumber(range, 'minutes');

export const text = (maxLength: number) =>
  z
    .string()
    // Pasted text can bring line breaks, tabs and worse.
    .overwrite(typed => typed.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .max(maxLength, { error: `Keep it to ${maxLength} characters.` });

export const id = z.string().min(1).max(200);

export const name = text(LIMITS.nameLength).min(1, { error: 'Enter a name.' });

/** Other programs write "2027-12-25 14:00:00+0000" for the same moment. */
const withIsoPunctuation = (time: string) =>
  time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

export const instant = z
  .string()
  .overwrite(withIsoPunctuation)
  .check(
    z.iso.datetime({
      offset: true,
      error: 'It needs a real date and time, with seconds and a time zone.',
    }),
  );

/** Always the conventional oven's figure, whatever the appliance. */
export const tempC = wholeNumber(LIMITS.tempC, '°C');

export const ovenIndex = z.int().min(0).max(1);

/** One or two ovens, each as its room in half-shelves. */
export const ovens = z
  .array(wholeNumber(LIMITS.ovenRoom, 'half-shelves'))
  .min(1)
  .max(2)
  .default(() => [4]);

export const orNull = <Field extends z.ZodType>(field: Field) =>
  field.nullable().default(null);

export type FieldErrors<Fields> = Partial<Record<keyof Fields, string>>;

/** The first message for each field, to show beside it. */
export function fieldErrors<Fields>(schema: z.ZodType<Fields>, value: unknown) {
  const errors: FieldErrors<Fields> = {};
  for (const { path, message } of schema.safeParse(value).error?.issues ?? []) {
    errors[path[0] as keyof Fields] ??= message;
  }
  return errors;
}
