import type { Contact, EntityRecord } from '@/services/api/types';
import { isConfirmed } from '../reminders/occurrences';
import { floorToMinute } from '../time';
import { listUnreachableContacts } from './reachability';
import type { RecipientProgress } from './recipientProgress';

export type Team = EntityRecord<'teams'>;
export type TeamAlert = EntityRecord<'team_alerts'>;

export const MAX_MEMBER_COUNT = 200;
export const MAX_MESSAGE_LENGTH = 600;

/** `partial` means that some members could not be reached, and `failed` that none could. */
export type AlertStatus =
  'draft' | 'scheduled' | 'sending' | 'sent' | 'partial' | 'failed';

/** `recipients` is undefined until the server has started to send the alert. */
export function getAlertStatus(
  alert: TeamAlert,
  recipients: RecipientProgress[] | undefined,
  now: number,
): AlertStatus {
  if (alert.is_draft || alert.send_at === null) {
    return 'draft';
  }
  if (!recipients) {
    return floorToMinute(Date.parse(alert.send_at)) > now
      ? 'scheduled'
      : 'sending';
  }
  const unreachedCount = recipients.filter(
    ({ status }) => status === 'unreached',
  ).length;
  if (unreachedCount === 0) {
    return 'sent';
  }
  return unreachedCount < recipients.length ? 'partial' : 'failed';
}

/** Returns whether an unconfirmed recipient is still a member whom the alert's channels reach. */
export function canResendAlert(
  alert: TeamAlert,
  recipients: RecipientProgress[],
  members: Contact[],
): boolean {
  const unconfirmedIds = new Set(
    recipients
      .filter(recipient => !isConfirmed(recipient.bestDelivery))
      .map(({ id }) => id),
  );
  const unconfirmedMembers = members.filter(member =>
    unconfirmedIds.has(member.id),
  );
  return (
    listUnreachableContacts(unconfirmedMembers, alert.channels).length <
    unconfirmedMembers.length
  );
}
