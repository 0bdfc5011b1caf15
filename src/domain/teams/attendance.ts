import type { EntityRecord } from '@/services/api/types';
import { getDateTimes, isAnswerable, type EventDate } from './eventDates';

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

/** A past date keeps the members that it had. Unless it was announced to them, they are not known. */
export function listDateMemberIds(
  eventDate: EventDate,
  memberIds: string[],
  rows: Attendance[],
  now: number,
): string[] {
  if (isAnswerable(eventDate, now)) {
    return memberIds;
  }
  const activeRows = rows.filter(row => !row.is_cancelled);
  const contactIds = activeRows.map(row => row.contact_id);
  const wasAnnounced =
    eventDate.event.reminder_lead_minutes.length > 0 &&
    activeRows.some(row => row.told_start_at);
  return wasAnnounced
    ? contactIds
    : [...new Set([...memberIds, ...contactIds])];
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

/** Unlike `startAt`, it is in the event's own zone for an all-day date. */
function getStartInstant(eventDate: EventDate): number {
  return eventDate.event.is_all_day
    ? Date.parse(getDateTimes(eventDate).start_at)
    : eventDate.startAt;
}
