import type { Contact, EntityRecord, Schemas } from '@/services/api/types';
import { isConfirmed, wasAttemptSent } from '../reminders/occurrences';
import { floorToMinute } from '../time';
import { listUnreachableContacts } from './reachability';
import {
  countConfirmations,
  type RecipientProgress,
} from './recipientProgress';

export type Team = EntityRecord<'teams'>;
export type TeamAlert = EntityRecord<'team_alerts'>;
export type DeliverySummary = Schemas['DeliverySummary'] & {
  /** The recipients whose first message is still to be sent. */
  pending_count?: number;
};

export const MAX_MEMBER_COUNT = 200;
export const MAX_MESSAGE_LENGTH = 600;

/** `partial` means that some members could not be reached, and `failed` that none could. */
export type AlertStatus =
  'draft' | 'scheduled' | 'sending' | 'sent' | 'partial' | 'failed';

export function summarizeRecipients(
  recipients: RecipientProgress[],
): DeliverySummary {
  return {
    recipient_count: recipients.length,
    confirmed_count: countConfirmations(recipients),
    unreached_count: recipients.filter(({ status }) => status === 'unreached')
      .length,
    pending_count: recipients.filter(
      ({ status, delivery }) =>
        status === 'waiting' && !delivery.attempts.some(wasAttemptSent),
    ).length,
  };
}

/** `summary` is undefined until the server has started to send the alert. */
export function getAlertStatus(
  alert: TeamAlert,
  summary: DeliverySummary | undefined,
  now: number,
): AlertStatus {
  if (alert.is_draft || alert.send_at === null) {
    return 'draft';
  }
  if (!summary) {
    return floorToMinute(Date.parse(alert.send_at)) > now
      ? 'scheduled'
      : 'sending';
  }
  if (summary.pending_count) {
    return 'sending';
  }
  if (summary.unreached_count === 0) {
    return 'sent';
  }
  return summary.unreached_count < summary.recipient_count
    ? 'partial'
    : 'failed';
}

/** Returns whether an unconfirmed recipient is still a member whom the alert's channels reach. */
export function canResendAlert(
  alert: TeamAlert,
  recipients: RecipientProgress[],
  members: Contact[],
): boolean {
  const unconfirmedIds = new Set(
    recipients
      .filter(recipient => !isConfirmed(recipient.delivery))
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
