import type { DateRange, Interval } from '@/domain/calendar/dateRanges';
import { DAY_MS, getLocalDate, MINUTE_MS, toWallClock } from '@/domain/time';
import type { PhoneEvent } from '@/domain/calendar/phoneEvents';
import { formatDate, formatDuration, formatTime } from '../dates';

/** Returns text such as "Friday 8 January". */
export function formatLongDate(date: string): string {
  return formatDate(date, { weekday: 'long', day: 'numeric', month: 'long' });
}

export function formatMonthAndYear(date: string): string {
  return formatDate(date, { month: 'long', year: 'numeric' });
}

/** Returns text such as "1 h, clocks go back" for an interval of up to a day that spans a clock change. */
export function describeClockChange({
  startAt,
  endAt,
}: Interval): string | null {
  const durationMs = endAt - startAt;
  const shiftMs = toWallClock(endAt) - toWallClock(startAt) - durationMs;
  return shiftMs === 0 || durationMs < 0 || durationMs > DAY_MS
    ? null
    : `${formatDuration(Math.round(durationMs / MINUTE_MS))}, clocks go ${shiftMs < 0 ? 'back' : 'forward'}`;
}

/** Returns "13:00", "10:00 – 11:00" or, across midnight, "8 Jan 22:00 – 9 Jan 07:00". */
export function formatInterval({ startAt, endAt }: Interval): string {
  if (startAt === endAt) {
    return formatTime(startAt);
  }
  const isOneDay = getLocalDate(startAt) === getLocalDate(endAt - 1);
  const formatBound = (instant: number) =>
    isOneDay
      ? formatTime(instant)
      : `${formatDate(getLocalDate(instant), { day: 'numeric', month: 'short' })} ${formatTime(instant)}`;
  const text = `${formatBound(startAt)} – ${formatBound(endAt)}`;
  const clockChange = describeClockChange({ startAt, endAt });
  return clockChange ? `${text} (${clockChange})` : text;
}

/** Like `formatInterval`, but always with the date: "Fri 8 Jan, 10:00 – 11:00". */
export function formatDatedInterval(interval: Interval): string {
  const date = getLocalDate(interval.startAt);
  return date >= getLocalDate(interval.endAt - 1)
    ? `${formatDate(date)}, ${formatInterval(interval)}`
    : formatInterval(interval);
}

/** Returns text such as "4 Jan – 10 Jan". */
export function formatDateRange({ firstDate, lastDate }: DateRange): string {
  return [firstDate, lastDate]
    .map(date => formatDate(date, { day: 'numeric', month: 'short' }))
    .join(' – ');
}

export function getPhoneEventTitle(event: PhoneEvent): string {
  return event.title || 'Untitled event';
}

export function formatDayOfMonth(date: string): string {
  return String(new Date(date).getUTCDate());
}
