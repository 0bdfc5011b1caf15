import { wasAttemptSent } from '../domain/reminders/occurrences';
import { eventSelectors } from './events';
import { selectProgressBySourceId } from './recipientProgress';
import type { RootState } from './store';

/** True for an upcoming event whose attendees were sent its time. The server tells them of a move or a deletion. */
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
