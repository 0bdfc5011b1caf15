import { wasAttemptSent } from '@/domain/reminders/occurrences';
import { selectEventsByAttendeeId } from './attendance';
import { eventSelectors } from '@/redux/events/events';
import { selectProgressBySourceId } from './recipientProgress';
import type { RootState } from '@/app/store';

/** True for an upcoming event whose attendees were sent its time. The server tells them of a change or a deletion. */
export function selectIsEventAnnounced(
  state: RootState,
  eventId: string,
  now: number,
): boolean {
  const event = eventSelectors.selectById(state, eventId);
  const recipients = selectProgressBySourceId(state).get(eventId) ?? [];
  return (
    event !== undefined &&
    Date.parse(event.is_all_day ? event.end_at : event.start_at) > now &&
    recipients
      .flatMap(recipient => recipient.deliveries)
      .some(delivery => delivery.attempts.some(wasAttemptSent))
  );
}

export function selectHasAnnouncedEvent(
  state: RootState,
  teamId: string,
  now: number,
): boolean {
  const events = selectEventsByAttendeeId(state).get(teamId) ?? [];
  return events.some(event => selectIsEventAnnounced(state, event.id, now));
}
