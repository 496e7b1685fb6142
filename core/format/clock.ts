import dayjs from 'dayjs';
import { HOUR, SECOND } from '../time';

const twoDigits = (value: number) => String(value).padStart(2, '0');

export const formatTime = (at: number, uses24Hour: boolean) =>
  dayjs(at).format(uses24Hour ? 'HH:mm' : 'h:mm a');

export const formatDay = (at: number) => dayjs(at).format('ddd D MMM');

export const formatDayAndTime = (at: number, uses24Hour: boolean) =>
  `${formatDay(at)}, ${formatTime(at, uses24Hour)}`;

/** Formats a plan's times, with the day wherever that isn't the serving day. */
export function planClock(serveAt: number, uses24Hour: boolean) {
  const dayStart = dayjs(serveAt).startOf('day').valueOf();
  const dayEnd = dayjs(serveAt).endOf('day').valueOf();
  return (at: number) =>
    at >= dayStart && at <= dayEnd
      ? formatTime(at, uses24Hour)
      : `${dayjs(at).format('ddd')} ${formatTime(at, uses24Hour)}`;
}

export function formatMinutes(minutes: number) {
  if (minutes <= 120) {
    return `${minutes} min`;
  }
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 ? `${hours} ${minutes % 60} min` : hours;
}

export function formatCountdown(ms: number) {
  if (ms >= 48 * HOUR) {
    return `${Math.floor(ms / (24 * HOUR))} days`;
  }
  const seconds = Math.ceil(ms / SECOND);
  const minutes = Math.floor(seconds / 60);
  const lead =
    minutes < 60
      ? minutes
      : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}
