import type { EntityRecord } from '@/services/api/types';
import { getLocalDate } from '../time';
import { createDateRange, type Interval } from './dateRanges';

export type CalendarEvent = EntityRecord<'events'>;

/** An all-day event keeps its dates in every zone, so it covers those days in the phone's zone. */
export function getEventInterval(
  event: Pick<
    CalendarEvent,
    'start_at' | 'end_at' | 'is_all_day' | 'time_zone'
  >,
): Interval {
  const startAt = Date.parse(event.start_at);
  const endAt = Date.parse(event.end_at);
  return event.is_all_day
    ? createDateRange(
        getLocalDate(startAt, event.time_zone),
        getLocalDate(endAt - 1, event.time_zone),
      )
    : { startAt, endAt };
}

export function isInSeries(event: CalendarEvent): boolean {
  return Boolean(event.repeat_rule ?? event.original_date);
}
