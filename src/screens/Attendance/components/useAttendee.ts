import { wasAttemptSent } from '@/domain/reminders/occurrences';
import { getAnswer } from '@/domain/teams/attendance';
import type { EventDate } from '@/domain/teams/eventDates';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectAttendance,
  selectLatestMessage,
} from '@/redux/teams/attendanceRows';

/** Returns a contact's answer for `eventDate`, and the delivery of their latest message about it. */
export function useAttendee(eventDate: EventDate, contactId: string) {
  const row = useAppSelector(state =>
    selectAttendance(state, eventDate, contactId),
  );
  const occurrence = useAppSelector(state => selectLatestMessage(state, row));
  const delivery = occurrence?.deliveries.find(
    ({ contact_id }) => contact_id === contactId,
  );
  const hasFailed =
    (delivery?.status === 'exhausted' || delivery?.status === 'missed') &&
    !delivery.attempts.some(wasAttemptSent);
  return {
    row,
    answer: getAnswer(eventDate, row),
    occurrence,
    delivery,
    hasFailed,
  };
}
