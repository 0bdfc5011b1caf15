import { countDaysBetween } from '@/domain/calendar/dateRanges';
import { addDays, getLocalDate, getLocalTime } from '@/domain/time';
import { localeSettings } from './locale';

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

const formatters = new Map<string, Intl.DateTimeFormat>();
/** Intl is slow on Hermes. There is one entry per displayed date, or minute of the day, and format. */
const formattedTexts = new Map<string, string>();

function getFormatter(
  key: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(localeSettings.locale, {
      ...options,
      // Month grids, repeats and budgets are Gregorian, whatever the locale's default.
      calendar: 'gregory',
      timeZone: 'UTC',
    });
  formatters.set(key, formatter);
  return formatter;
}

function formatWallClock(
  wallClock: number,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = localeSettings.locale + JSON.stringify(options);
  const text =
    formattedTexts.get(key + wallClock) ??
    getFormatter(key, options).format(wallClock);
  formattedTexts.set(key + wallClock, text);
  return text;
}

/** Formats a `YYYY-MM-DD` date, by default as "Fri 8 Jan". */
export function formatDate(
  date: string,
  options: Intl.DateTimeFormatOptions = {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  },
): string {
  return formatWallClock(Date.parse(date), options);
}

/** Whether the locale writes 3 April as 3/4. */
export function isDayFirstLocale(): boolean {
  return !/11.*22/.test(
    formatDate('2000-11-22', { day: 'numeric', month: 'numeric' }),
  );
}

export function formatDateWithYear(date: string): string {
  return formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** Returns "14" on a 24-hour clock, and text such as "2 pm" otherwise. */
export function formatHour(hour: number): string {
  return localeSettings.uses24HourClock
    ? String(hour)
    : formatWallClock(Date.UTC(1970, 0, 1, hour), {
        hour: 'numeric',
        hourCycle: 'h12',
      });
}

/** Formats an `HH:mm` time on the phone's 12-hour or 24-hour clock. */
export function formatClockTime(time: string): string {
  const options: Intl.DateTimeFormatOptions = localeSettings.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  return formatWallClock(Date.parse(`1970-01-01T${time}:00Z`), options);
}

/** Formats an instant, given in milliseconds or as ISO text, as a time of day. */
export function formatTime(
  instant: number | string,
  timeZone?: string,
): string {
  return formatClockTime(getLocalTime(new Date(instant).getTime(), timeZone));
}

/** Returns "Today", "Tomorrow", "Yesterday" or the date, with its year if that is not the current one. */
export function formatRelativeDate(date: string, today: string): string {
  const dayOffset = countDaysBetween(today, date);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    DAY_NAMES_BY_OFFSET[dayOffset] ??
    (isThisYear ? formatDate(date) : formatDateWithYear(date))
  );
}

/** Like `formatRelativeDate`, with "today", "tomorrow" and "yesterday" in lower case. */
export function formatDateInSentence(date: string, today: string): string {
  const text = formatRelativeDate(date, today);
  return hasRelativeName(date, today) ? text.toLowerCase() : text;
}

export function hasRelativeName(date: string, today: string): boolean {
  return date >= addDays(today, -1) && date <= addDays(today, 1);
}

/** Returns text such as "Tomorrow, 09:00". */
export function formatDateAndTime(instant: number, now: number): string {
  return `${formatRelativeDate(getLocalDate(instant), getLocalDate(now))}, ${formatTime(instant)}`;
}

/** `weekdayIndex` is 0 for Monday. */
export function formatWeekday(
  weekdayIndex: number,
  weekday: 'long' | 'short' | 'narrow',
): string {
  const monday = '2024-01-01';
  return formatDate(addDays(monday, weekdayIndex), { weekday });
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns the city of an IANA zone, such as "New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns text such as "New York time" or "UTC". */
export function formatZoneName(timeZone: string): string {
  const city = formatTimeZone(timeZone);
  return city === 'UTC' ? city : `${city} time`;
}
