import {
  intersectsInterval,
  type Interval,
} from '@/domain/calendar/dateRanges';
import type { PhoneEvent } from '@/domain/calendar/phoneEvents';
import type { PhoneCalendars } from '@/platform/phoneCalendars';

export const WORK_CALENDAR = {
  id: 'work',
  name: 'Work',
  accountName: 'Office',
};

export function buildPhoneEvent(fields: Partial<PhoneEvent> = {}): PhoneEvent {
  return {
    id: 'phone-event-1',
    calendarName: WORK_CALENDAR.name,
    title: 'Board meeting',
    location: 'Room 4',
    startAt: Date.parse('2027-01-08T11:00:00Z'),
    endAt: Date.parse('2027-01-08T13:00:00Z'),
    isAllDay: false,
    availability: 'busy',
    ...fields,
  };
}

/** A phone with one calendar, whose user leaves the permission as it is. */
export class MemoryPhoneCalendars implements PhoneCalendars {
  isPermitted = true;
  events = [buildPhoneEvent()];

  async hasPermission() {
    return this.isPermitted;
  }

  async requestPermission() {}

  async openPermissionSettings() {}

  async listCalendars() {
    return [WORK_CALENDAR];
  }

  async listEvents(calendarIds: string[], interval: Interval) {
    return calendarIds.includes(WORK_CALENDAR.id)
      ? this.events.filter(event => intersectsInterval(event, interval))
      : [];
  }
}
