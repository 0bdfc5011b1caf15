// Who is sent what and when, if nobody answers. The server has the same rules; test-vectors/step-plans.json tests both.
import type {
  Channel,
  Contact,
  Occurrence,
  Reminder,
  Schemas,
} from '@/services/api/types';
import { MINUTE_MS } from '../time';
import {
  getAddressKind,
  isOutsideCallingHours,
  listChannelSequence,
} from './escalation';
import { getExpiryTime, type Delivery } from './occurrences';
import {
  isRecipientPaused,
  type Pausable,
  type PausableReminder,
} from './pauses';

export type Recipient = Pick<Contact, 'phone' | 'email' | 'time_zone'> &
  Partial<Pick<Contact, 'is_phone_opted_out' | 'is_email_opted_out'>> &
  Pausable;

/** What the plan depends on besides the reminder. */
export interface StepContext {
  owner: Recipient | undefined;
  contactsById: ReadonlyMap<string, Recipient>;
  availableChannels: Channel[];
  /** True if none of the owner's phones may show notifications. */
  isPushBlocked?: boolean;
}

export type EscalationFields = Pick<
  Reminder,
  'channels' | 'retry_count' | 'escalation_minutes' | 'is_urgent'
> &
  PausableReminder;

export interface Step {
  channel: Channel;
  dueAt: number;
  skipReason: Schemas['SkipReason'] | null;
}

/** One recipient's run through their channels. */
export interface StepSequence {
  recipient: Pick<Delivery, 'is_owner' | 'contact_id'>;
  startAt: number;
  /** The time of the next occurrence, or Infinity. */
  expiresAt: number;
  /** Defaults to all of the recipient's channels and their retries. */
  channels?: Channel[];
  /** A contact's pause does not stop the alerts to them as a backup. */
  isBackup?: boolean;
}

export const OWNER = { is_owner: true, contact_id: null };

/** A skipped step takes no time, so the next one moves up. */
export function planSteps(
  reminder: EscalationFields,
  sequence: StepSequence,
  context: StepContext,
): Step[] {
  const { is_owner, contact_id } = sequence.recipient;
  const recipient = is_owner
    ? context.owner
    : context.contactsById.get(contact_id ?? '');
  const pausableRecipient = sequence.isBackup ? undefined : recipient;
  const steps: Step[] = [];
  let dueAt = sequence.startAt;

  function findSkipReason(channel: Channel): Step['skipReason'] {
    const addressKind = getAddressKind(channel);
    if (dueAt >= sequence.expiresAt) {
      return 'superseded';
    }
    // A paused step ends the delivery.
    if (
      steps.at(-1)?.skipReason === 'paused' ||
      isRecipientPaused(reminder, pausableRecipient, dueAt)
    ) {
      return 'paused';
    }
    if (addressKind === null) {
      return context.isPushBlocked ? 'not_shown' : null;
    }
    if (!recipient?.[addressKind]) {
      return 'no_address';
    }
    if (recipient[`is_${addressKind}_opted_out`]) {
      return 'opted_out';
    }
    if (!context.availableChannels.includes(channel)) {
      return 'channel_unavailable';
    }
    return channel === 'voice' &&
      !reminder.is_urgent &&
      isOutsideCallingHours(dueAt, recipient.time_zone)
      ? 'outside_calling_hours'
      : null;
  }

  for (const channel of sequence.channels ??
    listChannelSequence(reminder, is_owner)) {
    const skipReason = findSkipReason(channel);
    steps.push({ channel, dueAt, skipReason });
    if (skipReason === null) {
      dueAt += reminder.escalation_minutes * MINUTE_MS;
    }
  }
  return steps;
}

/** Returns the steps of `delivery` that have not started. */
export function planRemainingSteps(
  reminder: EscalationFields,
  occurrence: Occurrence,
  delivery: Delivery,
  context: StepContext,
): Step[] {
  if (!delivery.due_at || !delivery.next_channel) {
    return [];
  }
  const sequence = {
    recipient: delivery,
    startAt: Date.parse(delivery.due_at),
    expiresAt: getExpiryTime(occurrence),
    channels: [delivery.next_channel, ...delivery.later_channels],
    isBackup: 'role' in delivery,
  };
  const isSending =
    !delivery.is_snoozed && delivery.attempts.at(-1)?.result === 'sending';
  return planSteps(reminder, sequence, context).slice(isSending ? 1 : 0);
}
