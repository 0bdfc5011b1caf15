// Who is alerted, and when, after the contacts of a reminder have not answered.
import type {
  Channel,
  Contact,
  Occurrence,
  Reminder,
  Schemas,
} from '@/services/api/types';
import { MINUTE_MS, toIsoInstant } from '../time';
import { isContactReachable } from './escalation';
import { getExpiryTime, isOpen, type Delivery } from './occurrences';
import {
  OWNER,
  planRemainingSteps,
  planSteps,
  type EscalationFields,
  type Recipient,
  type Step,
  type StepContext,
} from './stepPlan';

export type Backup = Reminder['backups'][number];
export type BackupDelivery = Schemas['BackupDeliveryRecord'];

export const MAX_BACKUP_COUNT = 5;

export interface BackupPlan {
  /** Null for the owner. */
  contactId: string | null;
  steps: Step[];
}

/** A recipient cannot also be a backup. */
export function excludeRecipients(
  backups: Backup[],
  recipientIds: string[],
): Backup[] {
  return backups.filter(
    ({ contact_id }) => !contact_id || !recipientIds.includes(contact_id),
  );
}

/** Push cannot wake a closed app, so a text or e-mail follows it. */
export function suggestBackupChannels(
  person: Recipient,
  isOwner: boolean,
  availableChannels: Channel[],
): Channel[] {
  const channels = (['sms', 'voice', 'email', 'whatsapp'] as const).filter(
    channel =>
      availableChannels.includes(channel) &&
      isContactReachable(person, channel),
  );
  const suggestions: Channel[] = isOwner ? ['push', ...channels] : channels;
  return suggestions.length > 0
    ? suggestions.slice(0, 2)
    : [person.phone ? 'sms' : 'email'];
}

export function getDefaultBackups(contacts: Contact[]): Backup[] {
  return (
    contacts.find(contact => contact.default_backups.length > 0)
      ?.default_backups ?? []
  );
}

/** Returns the contacts that have `backupId` as a backup, by default or in one of `reminders`. */
export function listContactsWithBackup(
  backupId: string,
  contacts: Contact[],
  reminders: Reminder[],
): Contact[] {
  const isBackup = (backup: Backup) => backup.contact_id === backupId;
  const recipientIds = new Set(
    reminders
      .filter(reminder => reminder.backups.some(isBackup))
      .flatMap(reminder => reminder.recipient_ids),
  );
  return contacts.filter(
    contact =>
      recipientIds.has(contact.id) || contact.default_backups.some(isBackup),
  );
}

/** Plans `backups` in order, from the end of the longest of `earlierPlans`, and not before `startAt`. */
export function planBackups(
  reminder: EscalationFields,
  backups: Backup[],
  earlierPlans: Step[][],
  period: { startAt: number; expiresAt: number },
  context: StepContext,
): BackupPlan[] {
  const getEndTime = ({ dueAt, skipReason }: Step) =>
    skipReason ? dueAt : dueAt + reminder.escalation_minutes * MINUTE_MS;
  let startAt = Math.max(
    period.startAt,
    ...earlierPlans.flat().map(getEndTime),
  );
  // A paused delivery does not end unanswered, so it starts no backup.
  const areRecipientsPaused =
    earlierPlans.length > 0 &&
    earlierPlans.every(steps => steps.at(-1)?.skipReason === 'paused');
  return backups.map(({ contact_id, channels }) => {
    const recipient = { is_owner: contact_id === null, contact_id };
    const steps = planSteps(
      reminder,
      { ...period, recipient, startAt, channels, isBackup: true },
      context,
    ).map((step): Step =>
      areRecipientsPaused ? { ...step, skipReason: 'paused' } : step,
    );
    startAt = Math.max(startAt, ...steps.map(getEndTime));
    return { contactId: contact_id, steps };
  });
}

/** Returns the backups' steps that `occurrence` has left if nobody answers. */
export function planRemainingBackups(
  reminder: Reminder,
  occurrence: Occurrence,
  context: StepContext,
): BackupPlan[] {
  const unanswered = listAwaitedContacts(reminder, occurrence);
  if (
    reminder.backups.length === 0 ||
    !isOpen(occurrence) ||
    unanswered.length === 0
  ) {
    return [];
  }
  // A snooze restarts the recipients, and then every backup.
  const started = unanswered.some(isActive)
    ? []
    : listStartedBackups(occurrence);
  if (started.some(backup => backup.status === 'acknowledged')) {
    return [];
  }
  const planDelivery = (delivery: Delivery) =>
    planRemainingSteps(reminder, occurrence, delivery, context);
  const getStepEnd = (delivery: Delivery) =>
    Date.parse(delivery.due_at ?? occurrence.scheduled_at) +
    (delivery.attempts.at(-1)?.result === 'sending'
      ? reminder.escalation_minutes * MINUTE_MS
      : 0);
  const deliveries = [...unanswered, ...started];
  const pendingBackups = excludeRecipients(
    reminder.backups,
    reminder.recipient_ids,
  ).filter(
    backup =>
      !started.some(({ contact_id, is_owner }) =>
        backup.contact_id ? contact_id === backup.contact_id : is_owner,
      ),
  );
  const period = {
    startAt: Math.max(
      Date.parse(occurrence.scheduled_at),
      ...deliveries.filter(isActive).map(getStepEnd),
    ),
    expiresAt: getExpiryTime(occurrence),
  };
  return [
    ...started.filter(isActive).map(backup => ({
      contactId: backup.contact_id,
      steps: planDelivery(backup),
    })),
    ...planBackups(
      reminder,
      pendingBackups,
      deliveries.map(planDelivery),
      period,
      context,
    ),
  ];
}

/** Returns whom the next alert is about. It waits for a snoozed contact only if their answer counts for all. */
export function listAwaitedContacts(
  reminder: Reminder,
  occurrence: Occurrence,
): Delivery[] {
  const unanswered = listUnansweredContacts(occurrence);
  const hasAlerted = listStartedBackups(occurrence).length > 0;
  const earliest = unanswered.filter(delivery =>
    hasAlerted ? !isActive(delivery) : !delivery.is_snoozed,
  );
  return reminder.is_one_acknowledgement_enough || earliest.length === 0
    ? unanswered
    : earliest;
}

function listUnansweredContacts({ deliveries }: Occurrence): Delivery[] {
  return deliveries.filter(
    ({ is_owner, status }) =>
      !is_owner && (status === 'active' || status === 'exhausted'),
  );
}

/** Returns the recipients whom an alert or follow-up named, or every contact if that is not cached. */
export function listNamedRecipients(
  { deliveries }: Occurrence,
  { named_delivery_ids }: Pick<Schemas['AttemptRecord'], 'named_delivery_ids'>,
): Delivery[] {
  return deliveries.filter(
    ({ id, is_owner }) => named_delivery_ids?.includes(id) ?? !is_owner,
  );
}

export function findCheckingBackup(
  occurrence: Occurrence,
): BackupDelivery | undefined {
  return listStartedBackups(occurrence).find(
    backup => backup.status === 'acknowledged',
  );
}

/** Returns whether a contact's channels have ended without an answer, and nobody has said that they will check. */
export function needsCheck(occurrence: Occurrence): boolean {
  const unanswered = listUnansweredContacts(occurrence);
  return (
    !unanswered.every(isActive) &&
    (!unanswered.some(isActive) || listStartedBackups(occurrence).length > 0) &&
    !findCheckingBackup(occurrence)
  );
}

export function predictTakeOver(
  occurrence: Occurrence,
  now: number,
): Occurrence {
  const ending = { due_at: null, ended_at: toIsoInstant(now) };
  const ownBackup = occurrence.backup_deliveries.find(
    ({ is_owner, role }) => is_owner && role === 'backup',
  );
  const otherBackups = occurrence.backup_deliveries
    .filter(backup => backup !== ownBackup)
    .map((backup): BackupDelivery =>
      isActive(backup) ? { ...backup, ...ending, status: 'stopped' } : backup,
    );
  return {
    ...occurrence,
    status: occurrence.deliveries.some(isActive)
      ? occurrence.status
      : 'exhausted',
    backup_deliveries: [
      ...otherBackups,
      {
        ...OWNER,
        ...ending,
        id: ownBackup?.id ?? occurrence.id,
        role: 'backup',
        recipient_name: '',
        status: 'acknowledged',
        acknowledgement_method: 'app',
        sequence_start_at: ending.ended_at,
        next_channel: null,
        later_channels: [],
        is_snoozed: false,
        attempts: ownBackup?.attempts ?? [],
      },
    ],
  };
}

function listStartedBackups(occurrence: Occurrence): BackupDelivery[] {
  return occurrence.backup_deliveries.filter(
    ({ role, sequence_start_at }) => role === 'backup' && sequence_start_at,
  );
}

function isActive(delivery: Delivery): boolean {
  return delivery.status === 'active';
}
