// The delivery log in the user's words.
import { findCheckingBackup } from '@/domain/reminders/backups';
import {
  getDueTime,
  wasAttemptSent,
  type Delivery,
} from '@/domain/reminders/occurrences';
import type { Step } from '@/domain/reminders/stepPlan';
import { MINUTE_MS } from '@/domain/time';
import type {
  Channel,
  Contact,
  Occurrence,
  Reminder,
  Schemas,
} from '@/services/api/types';
import { formatDuration, formatTime } from '../dates';
import { formatNames } from '../phrases';

type Attempt = Schemas['AttemptRecord'];

export const CHANNEL_TEXTS: Record<
  Channel,
  { name: string; shortName: string; past: string; future: string }
> = {
  push: {
    name: 'Notification',
    shortName: 'Notification',
    past: 'notified',
    future: 'Notifies',
  },
  sms: {
    name: 'Text message',
    shortName: 'Text',
    past: 'texted',
    future: 'Texts',
  },
  whatsapp: {
    name: 'WhatsApp',
    shortName: 'WhatsApp',
    past: 'messaged',
    future: 'WhatsApp',
  },
  email: {
    name: 'E-mail',
    shortName: 'E-mail',
    past: 'e-mailed',
    future: 'E-mails',
  },
  voice: {
    name: 'Phone call',
    shortName: 'Call',
    past: 'called',
    future: 'Calls',
  },
};

export const SKIP_REASON_TEXTS: Record<Schemas['SkipReason'], string> = {
  no_address: 'no number or address for this',
  opted_out: 'opted out',
  paused: 'paused',
  outside_calling_hours: 'no calls at night',
  channel_unavailable: 'not available on this server',
  blocked_number: 'Belfry can’t send to this number',
  daily_quota: 'the daily sending limit was reached',
  recipient_limit: 'too many messages to them this hour',
  superseded: 'the next reminder is due by then',
  not_shown: 'notifications are off',
};

const FAILURE_REASON_TEXTS: Record<Schemas['FailureReason'], string> = {
  timeout: 'May not have arrived',
  gateway_unavailable: 'Couldn’t be sent',
  rejected: 'Couldn’t be delivered',
  busy: 'Line busy',
  no_answer: 'Not answered',
};

const METHOD_TEXTS: Record<
  Schemas['AcknowledgementMethod'],
  { long: string; short: string }
> = {
  app: { long: 'Marked done', short: 'Marked done' },
  reply: { long: 'Replied', short: 'Replied' },
  link: { long: 'Tapped the link', short: 'By link' },
  keypad: { long: 'Pressed 1 during the call', short: 'Pressed 1' },
};

/** The server cannot tell a phone that is offline from one whose app was removed. */
function isUnreportedPush({
  channel,
  result,
}: Pick<Attempt, 'channel' | 'result'>): boolean {
  return channel === 'push' && result === 'queued';
}

export function describeAttempt(
  attempt: Omit<Attempt, 'id' | 'attempted_at'>,
): string {
  if (attempt.skip_reason === 'not_shown') {
    return 'Not shown on any phone';
  }
  if (attempt.skip_reason) {
    return `Skipped: ${SKIP_REASON_TEXTS[attempt.skip_reason]}`;
  }
  if (attempt.failure_reason) {
    return FAILURE_REASON_TEXTS[attempt.failure_reason];
  }
  if (attempt.channel === 'push') {
    return isUnreportedPush(attempt) ? 'No receipt from your phone' : 'Shown';
  }
  const isCall = attempt.channel === 'voice';
  switch (attempt.result) {
    case 'sending':
      return isCall ? 'Calling…' : 'Sending…';
    case 'queued':
      return isCall ? 'Call placed' : 'Sent';
    default:
      return isCall ? 'Answered' : 'Delivered';
  }
}

export function describeAcknowledgement(
  delivery: Delivery | undefined,
): string {
  return METHOD_TEXTS[delivery?.acknowledgement_method ?? 'app'].long;
}

/** Returns text such as "By link at 08:05", which fits a row beside its time and its chip. */
export function describeConfirmationTime(
  delivery: Delivery | undefined,
  instant: string,
  timeZone?: string,
): string {
  const { short } = METHOD_TEXTS[delivery?.acknowledgement_method ?? 'app'];
  return `${short} at ${formatTime(instant, timeZone)}`;
}

export function describeConfirmer(delivery: Delivery): string {
  return delivery.is_owner || delivery.acknowledgement_method === 'app'
    ? 'You confirmed'
    : `${delivery.recipient_name} confirmed`;
}

export function describeTakeOver(backup: Delivery): string {
  return backup.is_owner
    ? 'You said you’d check'
    : `${backup.recipient_name} said they’d check`;
}

/** Returns "for Dad", or null for a reminder that only the owner gets. */
export function describeRecipients(
  reminder: Reminder,
  contactsById: Map<string, Contact>,
): string | null {
  const names = reminder.recipient_ids.flatMap(
    id => contactsById.get(id)?.name ?? [],
  );
  return names.length === 0
    ? null
    : `for ${formatNames(reminder.includes_owner ? ['you', ...names] : names)}`;
}

/** Returns text such as "texted at 09:00", or null if nothing has gone out. */
export function describeLastSend(occurrence: Occurrence): string | null {
  const [attempt] = occurrence.deliveries
    .flatMap(delivery => delivery.attempts)
    .filter(wasAttemptSent)
    .sort(
      (first, second) =>
        Date.parse(second.attempted_at) - Date.parse(first.attempted_at),
    );
  if (!attempt) {
    return null;
  }
  const verb = isUnreportedPush(attempt)
    ? 'due'
    : CHANNEL_TEXTS[attempt.channel].past;
  return `${verb} at ${formatTime(attempt.attempted_at)}`;
}

/** Returns text such as "Calls in 3 min". */
export function describeNextStep(step: Step | undefined, now: number): string {
  if (!step) {
    return 'Waiting';
  }
  const minutes = Math.floor((step.dueAt - now) / MINUTE_MS);
  return `${CHANNEL_TEXTS[step.channel].future} ${minutes > 0 ? `in ${formatDuration(minutes)}` : 'now'}`;
}

/** Summarises an occurrence in one line. */
export function describeOutcome(occurrence: Occurrence): string {
  const deliveries = occurrence.deliveries.filter(
    delivery => !['cancelled', 'paused'].includes(delivery.status),
  );
  const confirmations = deliveries.filter(
    delivery => delivery.status === 'acknowledged',
  );
  const summary = occurrence.delivery_summary;
  if (summary) {
    return `${summary.confirmed_count} of ${summary.recipient_count} confirmed`;
  }
  if (deliveries.length > 1 && confirmations.length > 0) {
    return `${confirmations.length} of ${deliveries.length} confirmed`;
  }
  if (occurrence.acknowledged_at) {
    return describeConfirmationTime(
      confirmations[0],
      occurrence.acknowledged_at,
    );
  }
  const checkingBackup = findCheckingBackup(occurrence);
  if (checkingBackup) {
    return describeTakeOver(checkingBackup);
  }
  const attempt = deliveries[0]?.attempts.at(-1);
  if (!attempt) {
    return occurrence.status === 'missed'
      ? 'It was too late to send'
      : `Due at ${formatTime(getDueTime(occurrence))}`;
  }
  return deliveries.length > 1
    ? 'Nobody has confirmed'
    : `${CHANNEL_TEXTS[attempt.channel].shortName} · ${describeAttempt(attempt)}`;
}
