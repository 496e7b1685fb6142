/** Folds away what keyboards and pasting add: odd spaces, wide digits, capitals. */
export const tidy = (typed: string) =>
  typed.normalize('NFKC').trim().toLowerCase();

/** Reads "1.5" or "1,5", with its unit or without. NaN for anything else. */
export function readDecimal(typed: string, unit: RegExp) {
  const digits = tidy(typed).replace(unit, '').trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : NaN;
}

const MINUTES = /(m|mins?|minutes?)\.?$/;
const HOURS_AND_REST = /^([\d.,]+)\s*(?:hours?|hrs?|h)(.*)$/;

/** Reads "90", "90 min" or "1 h 30". NaN for anything else. */
export function readMinutes(typed: string) {
  const [, hours, rest] = HOURS_AND_REST.exec(tidy(typed)) ?? [];
  if (hours) {
    return (
      readDecimal(hours, MINUTES) * 60 + (rest ? readDecimal(rest, MINUTES) : 0)
    );
  }
  // "1.00" and "1,000" are not one minute.
  return /[.,]\d\d/.test(typed) ? NaN : readDecimal(typed, MINUTES);
}
