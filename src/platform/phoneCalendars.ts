import type { Interval } from '@/domain/calendar/dateRanges';
import type { PhoneEvent } from '@/domain/calendar/phoneEvents';

export interface PhoneCalendar {
  id: string;
  name: string;
  accountName: string;
}

/** Read-only access to the calendars of the phone's accounts. The list methods reject without the permission. */
export interface PhoneCalendars {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still may, and resolves once the user has answered. */
  requestPermission(): Promise<void>;
  openPermissionSettings(): Promise<void>;
  listCalendars(): Promise<PhoneCalendar[]>;
  /** Returns the occurrences that overlap `interval`, without the cancelled ones. Unknown ids are ignored. */
  listEvents(calendarIds: string[], interval: Interval): Promise<PhoneEvent[]>;
}
