import type { EntityRecord } from '@/services/api/types';
import type { CalendarEvent } from '../calendar/events';
import { HOUR_MS, MINUTE_MS } from '../time';
import { getDateTimes, type EventDate } from './eventDates';

const ALL_DAY_START_OFFSET_MS = 9 * HOUR_MS;

export type Attendance = EntityRecord<'attendances'>;
export type Answer = NonNullable<Attendance['answer']> | 'none';
export type AnswerCounts = Record<Answer, number>;

/** An answer is valid only for the time that it was given for, also before the server has seen a move. */
export function getAnswer(
  eventDate: EventDate,
  row: Attendance | undefined,
): Answer {
  return row?.answer && Date.parse(row.start_at) === getStartInstant(eventDate)
    ? row.answer
    : 'none';
}

/** `rows` are those of `eventDate`, and can include former attendees. */
export function countAnswers(
  eventDate: EventDate,
  attendeeIds: string[],
  rows: Attendance[],
): AnswerCounts {
  const rowsByContactId = new Map(rows.map(row => [row.contact_id, row]));
  const counts = { going: 0, not_going: 0, none: 0 };
  for (const id of attendeeIds) {
    counts[getAnswer(eventDate, rowsByContactId.get(id))] += 1;
  }
  return counts;
}

export function findNextReminderTime(
  eventDate: EventDate,
  now: number,
): number | undefined {
  const { is_all_day, reminder_lead_minutes } = eventDate.event;
  const startAt =
    getStartInstant(eventDate) + (is_all_day ? ALL_DAY_START_OFFSET_MS : 0);
  const times = reminder_lead_minutes
    .map(minutes => startAt - minutes * MINUTE_MS)
    .filter(time => time > now);
  return times.length > 0 ? Math.min(...times) : undefined;
}

export function hasReminderPassed(eventDate: EventDate, now: number): boolean {
  const firstReminderTime = findNextReminderTime(eventDate, -Infinity);
  return firstReminderTime !== undefined && firstReminderTime <= now;
}

/** A single team event is announced only by its reminders. */
export function hasBookingConfirmation(
  event: Pick<
    CalendarEvent,
    'team_id' | 'contact_id' | 'repeat_rule' | 'reminder_lead_minutes'
  >,
): boolean {
  return (
    event.reminder_lead_minutes.length > 0 &&
    Boolean(event.contact_id ?? (event.team_id && event.repeat_rule))
  );
}

/** Unlike `startAt`, it is in the event's own zone for an all-day date. */
function getStartInstant(eventDate: EventDate): number {
  return eventDate.event.is_all_day
    ? Date.parse(getDateTimes(eventDate).start_at)
    : eventDate.startAt;
}
