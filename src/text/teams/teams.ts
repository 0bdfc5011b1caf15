import { wasAttemptSent } from '@/domain/reminders/occurrences';
import { getAddressKind } from '@/domain/reminders/escalation';
import type { RecipientProgress } from '@/domain/teams/recipientProgress';
import {
  MAX_MEMBER_COUNT,
  type DeliverySummary,
  type Team,
} from '@/domain/teams/teams';
import { getLocalDate } from '@/domain/time';
import type { Channel, Contact } from '@/services/api/types';
import { formatDate, formatTime } from '../dates';
import {
  CHANNEL_TEXTS,
  describeAcknowledgement,
  describeAttempt,
} from '../reminders/deliveries';
import { formatCount, joinDetails } from '../phrases';

export const FULL_TEAM_MESSAGE = `A team can have up to ${MAX_MEMBER_COUNT} members.`;

export const PENDING_CANCELLATION_TEXT = 'Cancels when you’re online';

export const TEAM_KIND_LABELS: Record<Team['kind'], string> = {
  family: 'Family',
  business: 'Business',
  project: 'Project',
};

/** The title that the server gives an alert's messages. It counts toward a text's length. */
export function formatAlertTitle(team: Team | undefined): string {
  return `Message for ${team?.name ?? ''}`;
}

export function describeTeam(team: Team, members: Contact[]): string {
  const kindLabel = TEAM_KIND_LABELS[team.kind];
  return joinDetails(
    kindLabel !== team.name && kindLabel,
    formatCount(members.length, 'member'),
  );
}

export function describeConfirmations(summary: DeliverySummary): string {
  return `${summary.confirmed_count} of ${summary.recipient_count} confirmed`;
}

/** Summarises a recipient's log by its most informative entry. */
export function describeProgress({
  status,
  delivery,
}: RecipientProgress): string {
  const { attempts, ended_at } = delivery;
  if (status === 'confirmed' && ended_at) {
    const sendDate = getLocalDate(
      Date.parse(attempts[0]?.attempted_at ?? ended_at),
    );
    const endDate = getLocalDate(Date.parse(ended_at));
    const text = `${describeAcknowledgement(delivery)} at ${formatTime(ended_at)}`;
    return endDate === sendDate ? text : `${text} on ${formatDate(endDate)}`;
  }
  const attempt =
    attempts.filter(wasAttemptSent).at(-1) ??
    attempts.find(({ skip_reason }) => skip_reason !== 'no_address') ??
    attempts[0];
  if (!attempt) {
    return delivery.status === 'missed'
      ? 'It was too late to send'
      : 'Nothing sent yet';
  }
  return joinDetails(
    attempt.skip_reason !== 'opted_out' &&
      CHANNEL_TEXTS[attempt.channel].shortName,
    describeAttempt(attempt),
  );
}

/** Says why none of `channels` can reach `contact`. */
export function describeUnreachability(
  contact: Contact,
  channels: Channel[],
): string {
  if (channels.map(getAddressKind).some(kind => kind && contact[kind])) {
    return 'Opted out';
  }
  return contact.phone ? 'No e-mail address' : 'No phone number';
}
