import type { z } from 'zod';

const RECORD_NAMES: Record<PropertyKey, string> = {
  plans: 'Plan',
  dishes: 'Dish',
  steps: 'Step',
  shoppingItems: 'Shopping item',
  ruleOverrides: 'Cooking rule',
};

const valueAt = (file: unknown, path: PropertyKey[]) =>
  path.reduce(
    (value, key) => (value as Record<PropertyKey, unknown> | null)?.[key],
    file,
  );

const quoted = (value: unknown) => JSON.stringify(value).slice(0, 70);

/** Names the record, the field and the value: `Dish "Chicken" has weightKg 40. …` */
export function describeIssue(
  { path, message }: z.core.$ZodIssue,
  file: unknown,
) {
  const [list = '', index] = path;
  const isInList = list in RECORD_NAMES && typeof index === 'number';
  const name = isInList && valueAt(file, [list, index, 'name']);
  const subject = isInList
    ? `${RECORD_NAMES[list]} ${name ? quoted(name) : index + 1}`
    : 'It';
  const field = path.slice(isInList ? 2 : 0).join('.') || 'the value';
  const value = valueAt(file, path);

  if (value === undefined) {
    return `${subject} has no ${field}.`;
  }
  // Our own messages are sentences. The library's are not meant for cooks.
  const isOurs = message.endsWith('.');
  return `${subject} has ${field} ${quoted(value)}${isOurs ? `. ${message}` : ", which isn't allowed there."}`;
}
