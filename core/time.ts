export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** Cooking times, waits and the serving-time picker all move in these steps. */
export const STEP_MIN = 5;

export const roundUpTo = (value: number, step: number) =>
  Math.ceil(value / step) * step;

// Plain arithmetic: dayjs's startOf('minute') jumps an hour as the clocks go back.
export const startOfMinute = (at: number) => Math.floor(at / MINUTE) * MINUTE;

export const nextPickerStep = (at: number) => roundUpTo(at, STEP_MIN * MINUTE);

export const minutesBetween = (from: number, to: number) =>
  (to - from) / MINUTE;

export const toIso = (at: number) => new Date(at).toISOString();
