/**
 * An instant is milliseconds since the Unix epoch, a date is `YYYY-MM-DD` and a time is `HH:mm`.
 * A wall-clock value is a local date and time encoded as if it were UTC.
 * Without a `timeZone` argument, a function uses the phone's zone.
 */
import { createZoneFormatter } from './zoneFormatter';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formattersByZone = new Map<string, Intl.DateTimeFormat>();
const offsetsByZoneAndDay: Record<string, Map<number, number>> = {};
const datesByDayIndex = new Map<number, string>();
let phoneTimeZoneOverride: string | undefined;

/** Call it when the phone's zone changes: on Hermes, `Date` keeps the zone in which the process started. */
export function overridePhoneTimeZone(timeZone: string | undefined): void {
  phoneTimeZoneOverride = timeZone;
}

function computeOffsetMs(instant: number, timeZone: string): number {
  let formatter = formattersByZone.get(timeZone);
  if (!formatter) {
    formatter = createZoneFormatter(timeZone);
    formattersByZone.set(timeZone, formatter);
  }
  const [month = 1, day, year = 0, hour = 0, minute] = formatter
    .format(instant)
    .split(/\D+/)
    .map(Number);
  return (
    Date.UTC(year, month - 1, day, hour % 24, minute) - floorToMinute(instant)
  );
}

function getMidnightOffsetMs(dayIndex: number, timeZone: string): number {
  const offsetsByDay = (offsetsByZoneAndDay[timeZone] ??= new Map());
  let offsetMs = offsetsByDay.get(dayIndex);
  if (offsetMs === undefined) {
    offsetMs = computeOffsetMs(dayIndex * DAY_MS, timeZone);
    offsetsByDay.set(dayIndex, offsetMs);
  }
  return offsetMs;
}

export function getOffsetMs(
  instant: number,
  timeZone = phoneTimeZoneOverride,
): number {
  if (!timeZone) {
    return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
  }
  if (timeZone === 'UTC') {
    return 0;
  }
  // Intl is slow on Hermes, so only a day on which the offset changes is computed per instant.
  const dayIndex = Math.floor(instant / DAY_MS);
  const offsetMs = getMidnightOffsetMs(dayIndex, timeZone);
  return offsetMs === getMidnightOffsetMs(dayIndex + 1, timeZone)
    ? offsetMs
    : computeOffsetMs(instant, timeZone);
}

export function toWallClock(instant: number, timeZone?: string): number {
  return instant + getOffsetMs(instant, timeZone);
}

/** A time in a daylight-saving gap moves forward; a repeated time resolves to its first instant. */
export function fromWallClock(wallClock: number, timeZone?: string): number {
  const withEarlierOffset =
    wallClock - getOffsetMs(wallClock - DAY_MS, timeZone);
  const withLaterOffset = wallClock - getOffsetMs(wallClock + DAY_MS, timeZone);
  if (withEarlierOffset === withLaterOffset) {
    return withEarlierOffset;
  }
  return (
    [withEarlierOffset, withLaterOffset].find(
      instant => toWallClock(instant, timeZone) === wallClock,
    ) ?? withEarlierOffset
  );
}

export function getLocalDate(instant: number, timeZone?: string): string {
  return formatDayIndex(Math.floor(toWallClock(instant, timeZone) / DAY_MS));
}

function formatDayIndex(dayIndex: number): string {
  let date = datesByDayIndex.get(dayIndex);
  if (!date) {
    date = new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
    datesByDayIndex.set(dayIndex, date);
  }
  return date;
}

export function getLocalTime(instant: number, timeZone?: string): string {
  return new Date(toWallClock(instant, timeZone)).toISOString().slice(11, 16);
}

export function combineDateAndTime(
  date: string,
  time: string,
  timeZone?: string,
): number {
  return fromWallClock(Date.parse(`${date}T${time}:00Z`), timeZone);
}

export function addDays(date: string, dayCount: number): string {
  return formatDayIndex(Date.parse(date) / DAY_MS + dayCount);
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function floorToMinute(instant: number): number {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** Formats `instant` in whole seconds as the server does, so that equal instants compare equal as text. */
export function toIsoInstant(instant: number): string {
  return `${new Date(instant).toISOString().slice(0, 19)}Z`;
}
