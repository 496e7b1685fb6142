import dayjs, { type Dayjs } from 'dayjs';
import type { Occasion } from '../records/plan';

const SUNDAY = 0;
const THURSDAY = 4;

/** Days from 22 March to Easter Sunday, by the anonymous Gregorian algorithm. */
function daysToEaster(year: number) {
  const golden = year % 19;
  const century = Math.floor(year / 100);
  const yearOfCentury = year % 100;
  const moonCorrection = Math.floor(
    (century - Math.floor((century + 8) / 25) + 1) / 3,
  );
  const toFullMoon =
    (19 * golden + century - Math.floor(century / 4) - moonCorrection + 15) %
    30;
  const toSunday =
    (32 +
      2 * (century % 4) +
      2 * Math.floor(yearOfCentury / 4) -
      toFullMoon -
      (yearOfCentury % 4)) %
    7;
  const weeksBack = Math.floor(
    (golden + 11 * toFullMoon + 22 * toSunday) / 451,
  );
  return toFullMoon + toSunday - 7 * weeksBack;
}

const FALLS_ON: Record<Occasion, (day: Dayjs, like: Dayjs) => boolean> = {
  christmas: day => day.month() === 11 && day.date() === 25,
  thanksgiving: day =>
    day.month() === 10 &&
    day.day() === THURSDAY &&
    Math.ceil(day.date() / 7) === 4,
  easter: day =>
    day.day() === SUNDAY &&
    day.isSame(new Date(day.year(), 2, 22 + daysToEaster(day.year())), 'day'),
  sunday_roast: day => day.day() === SUNDAY,
  other: (day, like) => day.day() === like.day(),
};

/** The first such occasion after `now`, at the time of day of `likeAt`. */
export function nextOccasion(occasion: Occasion, likeAt: number, now: number) {
  const like = dayjs(likeAt);
  const today = dayjs(now);
  for (let date = today.date(); ; date++) {
    const day = dayjs(
      new Date(today.year(), today.month(), date, like.hour(), like.minute()),
    );
    if (day.valueOf() > now && FALLS_ON[occasion](day, like)) {
      return day.valueOf();
    }
  }
}
