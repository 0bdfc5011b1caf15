import { boolean, mixed, number, object } from 'yup';
import { getEventInterval } from '../../domain/calendar/events';
import {
  getNextFullHour,
  MORNING_TIME,
} from '../../domain/calendar/defaultTimes';
import {
  combineDateAndTime,
  DAY_MS,
  fromWallClock,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  toIsoInstant,
  toWallClock,
} from '../../domain/time';
import {
  createDateRange,
  type Interval,
} from '../../domain/calendar/dateRanges';
import { getAttendeeId, type AttendeeFields } from '../../redux/attendance';
import { EVENT_DEFAULTS, type EventDraft } from '../../redux/events';
import { getErrorCodeMessage } from '../../services/api/errorMessages';
import { createTextSchema, titleSchema } from '../../text/fieldSchemas';

const MAX_DURATION_MS = 366 * DAY_MS;
const DEFAULT_LEAD_MINUTES = 30;

/** For an all-day event, `startAt` and `endAt` are any times on its first and last day. */
export interface EventFormValues extends Interval {
  title: string;
  location: string;
  isAllDay: boolean;
  hasReminder: boolean;
  reminderLeadMinutes: number;
  attendees: AttendeeFields;
}

export function getDefaultLeadMinutes(isAllDay: boolean): number {
  return isAllDay ? 0 : DEFAULT_LEAD_MINUTES;
}

function getMorningTime(instant: number): number {
  return combineDateAndTime(getLocalDate(instant), MORNING_TIME);
}

export function createEventFormValues(
  draft: EventDraft,
  {
    hasReminder,
    now,
    timeZone,
  }: { hasReminder: boolean; now: number; timeZone: string },
): EventFormValues {
  const defaultStartAt = draft.start_at
    ? Date.parse(draft.start_at)
    : getNextFullHour(now);
  const event = {
    ...EVENT_DEFAULTS,
    start_at: toIsoInstant(defaultStartAt),
    end_at: toIsoInstant(defaultStartAt + HOUR_MS),
    time_zone: timeZone,
    ...draft,
  };
  const { startAt, endAt } = getEventInterval(event);
  return {
    title: event.title ?? '',
    location: event.location ?? '',
    isAllDay: event.is_all_day,
    startAt: event.is_all_day ? getMorningTime(startAt) : startAt,
    endAt: event.is_all_day ? getMorningTime(endAt - 1) + HOUR_MS : endAt,
    hasReminder,
    reminderLeadMinutes: getDefaultLeadMinutes(event.is_all_day),
    attendees: {
      team_id: event.team_id,
      contact_id: event.contact_id,
      reminder_lead_minutes: event.reminder_lead_minutes,
      reminder_channels: event.reminder_channels,
    },
  };
}

function getFormInterval(values: EventFormValues): Interval {
  return values.isAllDay
    ? createDateRange(getLocalDate(values.startAt), getLocalDate(values.endAt))
    : values;
}

export function toEventFields(values: EventFormValues) {
  return {
    title: values.title,
    location: values.location || null,
    ...values.attendees,
  };
}

/** These fields are valid only together, so an edit of one saves all. */
export function toScheduleFields(values: EventFormValues, timeZone: string) {
  const { startAt, endAt } = getFormInterval(values);
  return {
    start_at: toIsoInstant(startAt),
    end_at: toIsoInstant(endAt),
    is_all_day: values.isAllDay,
    time_zone: timeZone,
  };
}

export function getEventReminderTime(values: EventFormValues): number {
  const startAt = values.isAllDay
    ? getMorningTime(values.startAt)
    : values.startAt;
  return fromWallClock(
    toWallClock(startAt) - values.reminderLeadMinutes * MINUTE_MS,
  );
}

/** The server sends one reminder at once for a new booking whose lead times have all passed. */
export function isAttendeeRemindedOnSave(
  values: EventFormValues,
  storedValues: EventFormValues | undefined,
  now: number,
): boolean {
  const leadTimes = values.attendees.reminder_lead_minutes;
  const hasPassed = (reminderLeadMinutes: number) =>
    getEventReminderTime({ ...values, reminderLeadMinutes }) <= now;
  const isSameBooking =
    storedValues?.startAt === values.startAt &&
    getAttendeeId(storedValues.attendees) === getAttendeeId(values.attendees) &&
    storedValues.attendees.reminder_lead_minutes.length > 0;
  return (
    !isSameBooking &&
    !hasPassed(0) &&
    leadTimes.length > 0 &&
    leadTimes.every(hasPassed)
  );
}

function getDurationMs(values: EventFormValues): number {
  const { startAt, endAt } = getFormInterval(values);
  return endAt - startAt;
}

export function createEventSchema(now: number, hasStoredReminder: boolean) {
  return object({
    title: titleSchema,
    location: createTextSchema(120),
    endAt: number()
      .test(
        'afterStart',
        getErrorCodeMessage('event_ends_before_start'),
        (_endAt, { parent }) => getDurationMs(parent) > 0,
      )
      .test(
        'maxDuration',
        getErrorCodeMessage('event_too_long'),
        (_endAt, { parent }) => getDurationMs(parent) <= MAX_DURATION_MS,
      ),
    attendees: mixed<AttendeeFields>()
      .defined()
      .test(
        'hasChannel',
        getErrorCodeMessage('channel_required'),
        attendees =>
          attendees.reminder_lead_minutes.length === 0 ||
          attendees.reminder_channels.length > 0,
      ),
    hasReminder: boolean().test(
      'future',
      'That time has passed. Choose a later one, or turn the reminder off.',
      (hasReminder, { parent }) =>
        !hasReminder ||
        hasStoredReminder ||
        getEventReminderTime(parent) >= now,
    ),
  });
}
