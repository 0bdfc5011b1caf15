import { createDateRange, listDates } from '@/domain/calendar/dateRanges';
import type { PhoneEvent } from '@/domain/calendar/phoneEvents';
import {
  combineDateAndTime,
  getLocalDate,
  getWeekdayIndex,
} from '@/domain/time';
import type { PhoneCalendar, PhoneCalendars } from '@/platform/phoneCalendars';

/** Set this key of `localStorage` to `granted` or `denied`. Without it, the prompt grants the permission. */
export const CALENDAR_PERMISSION_KEY = 'calendarPermission';

const WORK = {
  id: 'work',
  name: 'Work',
  accountName: 'maya@studio.example.com',
};
const FAMILY = { id: 'family', name: 'Family', accountName: 'On this phone' };
const BINS = { id: 'bins', name: 'Bin collections', accountName: 'Subscribed' };

interface WeeklyEvent extends Partial<
  Pick<PhoneEvent, 'location' | 'availability'>
> {
  calendar: PhoneCalendar;
  title: string;
  /** 0 is Monday. */
  weekdays: number[];
  /** Undefined for an all-day event. */
  times?: [start: string, end: string];
}

const WEEKLY_EVENTS: WeeklyEvent[] = [
  {
    calendar: WORK,
    title: 'Work shift',
    location: 'Front desk',
    weekdays: [1, 3],
    times: ['08:00', '12:00'],
  },
  {
    calendar: WORK,
    title: 'Focus time',
    weekdays: [2],
    times: ['09:00', '10:30'],
    availability: 'free',
  },
  {
    calendar: WORK,
    title: 'Budget call',
    weekdays: [0],
    times: ['14:00', '15:00'],
    availability: 'declined',
  },
  {
    calendar: FAMILY,
    title: 'Swim class',
    location: 'Leisure centre',
    weekdays: [5],
    times: ['10:00', '11:00'],
  },
  { calendar: BINS, title: 'Bin day', weekdays: [2] },
];

function createOccurrence(
  {
    calendar,
    title,
    times,
    location = null,
    availability = 'busy',
  }: WeeklyEvent,
  date: string,
): PhoneEvent {
  const day = createDateRange(date);
  return {
    id: title,
    calendarName: calendar.name,
    title,
    location,
    startAt: times ? combineDateAndTime(date, times[0]) : day.startAt,
    endAt: times ? combineDateAndTime(date, times[1]) : day.endAt,
    isAllDay: !times,
    availability,
  };
}

export const phoneCalendars: PhoneCalendars = {
  hasPermission: async () =>
    localStorage.getItem(CALENDAR_PERMISSION_KEY) === 'granted',
  async requestPermission() {
    localStorage[CALENDAR_PERMISSION_KEY] ??= 'granted';
  },
  async openPermissionSettings() {
    localStorage.setItem(CALENDAR_PERMISSION_KEY, 'granted');
    // The return from the system's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  listCalendars: async () => [WORK, FAMILY, BINS],
  listEvents: async (calendarIds, { startAt, endAt }) =>
    listDates(
      createDateRange(getLocalDate(startAt), getLocalDate(endAt - 1)),
    ).flatMap(date =>
      WEEKLY_EVENTS.filter(
        ({ calendar, weekdays }) =>
          calendarIds.includes(calendar.id) &&
          weekdays.includes(getWeekdayIndex(date)),
      ).map(event => createOccurrence(event, date)),
    ),
};
