import type { Interval } from './dateRanges';

/** One occurrence of an event in the phone's own calendars. It is never stored or sent. */
export interface PhoneEvent extends Interval {
  /** The occurrences of a repeating event share it. */
  id: string;
  calendarName: string;
  title: string;
  location: string | null;
  /** The interval covers whole days in the phone's zone. */
  isAllDay: boolean;
  availability: 'busy' | 'free' | 'declined';
}

export function getPhoneEventKey(event: PhoneEvent): string {
  return `${event.id}:${event.startAt}`;
}

export function isPhoneEventBusy(event: PhoneEvent): boolean {
  return (
    !event.isAllDay &&
    event.availability === 'busy' &&
    event.endAt > event.startAt
  );
}
