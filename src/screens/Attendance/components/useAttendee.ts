import { wasAttemptSent } from '@/domain/reminders/occurrences';
import { getAnswer } from '@/domain/teams/attendance';
import { isAnswerable, type EventDate } from '@/domain/teams/eventDates';
import { isUnreachable } from '@/domain/teams/reachability';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectAttendance,
  selectLatestMessage,
} from '@/redux/teams/attendanceRows';
import type { Contact } from '@/services/api/types';
import { describeAttendee } from '@/text/teams/attendance';

/** Returns a contact's answer for `eventDate`, and the delivery of their latest message about it. */
export function useAttendee(
  eventDate: EventDate,
  contact: Contact,
  now: number,
) {
  const row = useAppSelector(state =>
    selectAttendance(state, eventDate, contact.id),
  );
  const occurrence = useAppSelector(state => selectLatestMessage(state, row));
  const delivery = occurrence?.deliveries.find(
    ({ contact_id }) => contact_id === contact.id,
  );
  const isUpcoming = isAnswerable(eventDate, now);
  const hasFailed =
    isUpcoming &&
    (delivery?.status === 'exhausted' || delivery?.status === 'missed') &&
    !delivery.attempts.some(wasAttemptSent);
  return {
    row,
    answer: getAnswer(eventDate, row),
    description: describeAttendee(eventDate, contact, row, occurrence, now),
    occurrence,
    delivery,
    hasFailed,
    canSend:
      isUpcoming && !isUnreachable(contact, eventDate.event.reminder_channels),
  };
}
