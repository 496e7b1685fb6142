import dayjs from 'dayjs';
import { HOUR, SECOND } from '../time';

const twoDigits = (value: number) => String(value).padStart(2, '0');

export const formatTime = (at: number, uses24Hour: boolean) =>
  dayjs(at).format(uses24Hour ? 'HH:mm' : 'h:mma');

/** Short enough for an axis: "5pm", then "5:30". */
export function formatTick(at: number, uses24Hour: boolean) {
  const time = dayjs(at);
  return uses24Hour
    ? formatTime(at, true)
    : time.format(time.minute() === 0 ? 'ha' : 'h:mm');
}

export const formatDay = (at: number) => dayjs(at).format('ddd D MMM');

/** With the year in place of the weekday, unless it is this year. */
export const formatDate = (at: number, now: number) =>
  dayjs(at).year() === dayjs(now).year()
    ? formatDay(at)
    : dayjs(at).format('D MMM YYYY');

export const formatDayAndTime = (at: number, uses24Hour: boolean) =>
  `${formatDay(at)}, ${formatTime(at, uses24Hour)}`;

/** Formats a plan's times, with the day wherever that isn't the serving day. */
export function planClock(serveAt: number, uses24Hour: boolean) {
  const dayStart = dayjs(serveAt).startOf('day').valueOf();
  const dayEnd = dayjs(serveAt).endOf('day').valueOf();
  return (at: number) => {
    const time = formatTime(at, uses24Hour);
    if (at >= dayStart && at <= dayEnd) {
      return time;
    }
    const isThatWeek = Math.abs(at - serveAt) < 6 * 24 * HOUR;
    return isThatWeek
      ? `${dayjs(at).format('ddd')} ${time}`
      : formatDayAndTime(at, uses24Hour);
  };
}

export function formatMinutes(minutes: number) {
  if (minutes <= 120) {
    return `${minutes} min`;
  }
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 ? `${hours} ${minutes % 60} min` : hours;
}

/** Seconds matter only in the last hour, and wouldn't fit a small phone before it. */
export function formatCountdown(ms: number) {
  const seconds = Math.ceil(ms / SECOND);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) {
    return `${Math.floor(hours / 24)} d`;
  }
  return hours > 0
    ? `${hours}h ${twoDigits(minutes % 60)}`
    : `${minutes}:${twoDigits(seconds % 60)}`;
}
