import {
  AttendeeStatus,
  Availability,
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { createDateRange, type Interval } from '@/domain/calendar/dateRanges';
import type { PhoneEvent } from '@/domain/calendar/phoneEvents';
import { groupBy } from '@/domain/collections';
import { normalizeDigits } from '@/domain/digits';
import { getLocalDate } from '@/domain/time';
import type { PhoneCalendars } from '../phoneCalendars';

/** On Android the library's permission functions also demand WRITE_CALENDAR, which reading does not need. */
const ANDROID_PERMISSION = 'android.permission.READ_CALENDAR';

/** The library's iOS module spells the status differently from its enum. */
const CANCELLED_STATUSES = [EventStatus.CANCELED, 'cancelled'];

/** Android lists no events of a calendar that is not visible. */
async function listVisibleCalendars(): Promise<ExpoCalendar[]> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.filter(calendar => calendar.isVisible !== false);
}

/** The library's Android module formats its ISO strings with the digits of the phone's locale. */
function parseInstant(date: string | Date): number {
  return typeof date === 'string'
    ? Date.parse(normalizeDigits(date))
    : date.getTime();
}

function getInterval(event: ExpoCalendarEvent): Interval {
  const startAt = parseInstant(event.startDate);
  const endAt = parseInstant(event.endDate);
  if (!event.allDay) {
    return { startAt, endAt };
  }
  // Android bounds an all-day event by UTC midnights; iOS by 00:00 and 23:59:59 in the phone's zone.
  const timeZone = Platform.OS === 'android' ? 'UTC' : undefined;
  return createDateRange(
    getLocalDate(startAt, timeZone),
    getLocalDate(Math.max(startAt, endAt - 1), timeZone),
  );
}

async function readAvailability(
  event: ExpoCalendarEvent,
  { ownerAccount }: ExpoCalendar,
): Promise<PhoneEvent['availability']> {
  // Only iOS marks the user, and only Android names the calendar's owner.
  const user = (await event.getAttendees()).find(({ isCurrentUser, email }) =>
    ownerAccount
      ? email?.toLowerCase() === ownerAccount.toLowerCase()
      : isCurrentUser,
  );
  if (user?.status === AttendeeStatus.DECLINED) {
    return 'declined';
  }
  return event.availability === Availability.FREE ? 'free' : 'busy';
}

async function listCalendarEvents(
  calendar: ExpoCalendar,
  interval: Interval,
): Promise<PhoneEvent[]> {
  const events = await calendar.listEvents(
    new Date(interval.startAt),
    new Date(interval.endAt),
  );
  // The occurrences of a repeating event share its id and attendees, which take a native call to read.
  const occurrencesById = groupBy(
    events.filter(event => !CANCELLED_STATUSES.includes(event.status)),
    event => event.id,
  );
  const groups = await Promise.all(
    [...occurrencesById.values()].map(async occurrences => {
      const availability = await readAvailability(occurrences[0]!, calendar);
      return occurrences.map(event => {
        const { startAt, endAt } = getInterval(event);
        return {
          id: event.id,
          calendarName: calendar.title,
          title: event.title ?? '',
          location: event.location || null,
          startAt,
          endAt,
          isAllDay: event.allDay,
          availability,
        };
      });
    }),
  );
  return groups.flat();
}

export const phoneCalendars: PhoneCalendars = {
  async hasPermission() {
    return Platform.OS === 'android'
      ? PermissionsAndroid.check(ANDROID_PERMISSION)
      : (await getCalendarPermissions()).granted;
  },
  async requestPermission() {
    if (Platform.OS === 'android') {
      await PermissionsAndroid.request(ANDROID_PERMISSION);
    } else {
      await requestCalendarPermissions();
    }
  },
  openPermissionSettings: () => Linking.openSettings(),
  async listCalendars() {
    return (await listVisibleCalendars()).map(({ id, title, source }) => ({
      id,
      name: title,
      accountName: source?.name ?? '',
    }));
  },
  async listEvents(calendarIds, interval) {
    const eventLists = await Promise.all(
      (await listVisibleCalendars())
        .filter(calendar => calendarIds.includes(calendar.id))
        .map(calendar => listCalendarEvents(calendar, interval)),
    );
    return eventLists.flat();
  },
};
