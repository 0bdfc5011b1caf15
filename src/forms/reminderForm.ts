import { array, mixed, object } from 'yup';
import {
  excludeRecipients,
  getDefaultBackups,
  type Backup,
} from '@/domain/reminders/backups';
import {
  isContactReachable,
  listRecipientChannels,
} from '@/domain/reminders/escalation';
import type { Lead } from '@/domain/reminders/leads';
import {
  findPlannedOccurrenceFrom,
  listPlannedOccurrences,
  type ScheduleFields,
} from '@/domain/reminders/schedule';
import { toTimingFields } from '@/domain/reminders/timings';
import {
  fromWallClock,
  HOUR_MS,
  toIsoInstant,
  toWallClock,
} from '@/domain/time';
import { REMINDER_DEFAULTS } from '@/redux/reminders/reminders';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import type { Channel, Contact, Schemas } from '@/services/api/types';
import {
  createTextSchema,
  PAST_TIME_MESSAGE,
  titleSchema,
} from './fieldSchemas';
import {
  createScheduleValues,
  hasPassedTime,
  toScheduleFields,
  type ScheduleContext,
  type ScheduleValues,
} from './reminderSchedule';

/** A day of an hourly repeat. */
const PREVIEWED_OCCURRENCE_COUNT = 24;

export type ReminderDraft = Partial<Omit<Schemas['ReminderCreate'], 'id'>>;

export interface Recipients {
  includesOwner: boolean;
  contactIds: string[];
}

export interface ReminderFormValues {
  title: string;
  body: string;
  schedule: ScheduleValues;
  /** Replaces `schedule`, except for its zone. */
  lead: Lead | null;
  recipients: Recipients;
  channels: Channel[];
  escalationMinutes: number;
  retryCount: number;
  backups: Backup[];
  isOneAcknowledgementEnough: boolean;
  isUrgent: boolean;
  includesTaskSummary: boolean;
}

export interface ReminderFormContext {
  now: number;
  phoneTimeZone: string;
  defaultChannels: Channel[];
  availableChannels: Channel[];
  contactsById: Map<string, Contact>;
}

export function listRecipientContacts(
  recipients: Recipients,
  context: ReminderFormContext,
): Contact[] {
  return recipients.contactIds.flatMap(
    id => context.contactsById.get(id) ?? [],
  );
}

/** A reminder for one other person runs on that person's time. */
export function getRecipientsTimeZone(
  recipients: Recipients,
  context: ReminderFormContext,
): string {
  const [contact, ...otherContacts] = listRecipientContacts(
    recipients,
    context,
  );
  return contact && otherContacts.length === 0 && !recipients.includesOwner
    ? contact.time_zone
    : context.phoneTimeZone;
}

/** Removes push if the owner is not a recipient, and adds a channel if no other one could reach a contact. */
export function adaptChannels(
  channels: Channel[],
  recipients: Recipients,
  context: ReminderFormContext,
): Channel[] {
  const [contact] = listRecipientContacts(recipients, context);
  const usableChannels = listRecipientChannels(
    channels,
    recipients.includesOwner || !contact,
  );
  if (!contact || usableChannels.some(channel => channel !== 'push')) {
    return usableChannels;
  }
  const fallbacks = (['sms', 'email', 'whatsapp'] as const).filter(
    channel =>
      context.availableChannels.includes(channel) &&
      isContactReachable(contact, channel),
  );
  return [...usableChannels, ...fallbacks.slice(0, 1)];
}

export function createFormValues(
  draft: ReminderDraft,
  context: ReminderFormContext,
): ReminderFormValues {
  const fields = { ...REMINDER_DEFAULTS, ...draft };
  const recipients = {
    includesOwner: fields.includes_owner,
    contactIds: fields.recipient_ids.filter(id => context.contactsById.has(id)),
  };
  const timeZone =
    fields.time_zone ?? getRecipientsTimeZone(recipients, context);
  const nextFullHour = fromWallClock(
    (Math.floor(toWallClock(context.now, timeZone) / HOUR_MS) + 1) * HOUR_MS,
    timeZone,
  );
  return {
    title: fields.title ?? '',
    body: fields.body ?? '',
    schedule: createScheduleValues({
      ...fields,
      due_at: fields.due_at ?? toIsoInstant(nextFullHour),
      time_zone: timeZone,
    }),
    lead: fields.lead,
    recipients,
    channels: adaptChannels(
      fields.channels ?? context.defaultChannels,
      recipients,
      context,
    ),
    escalationMinutes: fields.escalation_minutes,
    retryCount: fields.retry_count,
    backups:
      draft.backups ??
      getDefaultBackups(listRecipientContacts(recipients, context)),
    isOneAcknowledgementEnough: fields.is_one_acknowledgement_enough,
    isUrgent: fields.is_urgent,
    includesTaskSummary: fields.includes_task_summary,
  };
}

/** Returns when each of the next occurrences starts and is superseded, or the start of a schedule that has ended. */
export function listPreviewPeriods(fields: ScheduleFields, now: number) {
  const upcoming = listPlannedOccurrences(
    fields,
    now,
    Infinity,
    PREVIEWED_OCCURRENCE_COUNT + 1,
  );
  const periods = upcoming
    .slice(0, PREVIEWED_OCCURRENCE_COUNT)
    .map(({ scheduledAt }, index) => ({
      startAt: scheduledAt,
      expiresAt: upcoming[index + 1]?.scheduledAt,
    }));
  return periods.length > 0
    ? periods
    : [{ startAt: Date.parse(fields.due_at) }];
}

/** Backups apply only to a reminder for contacts. */
function listEffectiveBackups({
  backups,
  recipients: { contactIds },
}: ReminderFormValues): Backup[] {
  return contactIds.length > 0 ? excludeRecipients(backups, contactIds) : [];
}

export function toReminderFields(
  values: ReminderFormValues,
  context: ScheduleContext,
) {
  return {
    title: values.title,
    body: values.body || null,
    ...toScheduleFields(values.schedule, context),
    ...(values.lead && toTimingFields(values.lead, context.now)),
    recipient_ids: values.recipients.contactIds,
    includes_owner: values.recipients.includesOwner,
    channels: values.channels,
    escalation_minutes: values.escalationMinutes,
    retry_count: values.retryCount,
    backups: listEffectiveBackups(values),
    is_one_acknowledgement_enough: values.isOneAcknowledgementEnough,
    is_urgent: values.isUrgent,
    includes_task_summary: values.includesTaskSummary,
  };
}

export function createReminderSchema(context: ScheduleContext) {
  return object({
    title: titleSchema,
    body: createTextSchema(600),
    schedule: mixed<ScheduleValues>()
      .defined()
      .test(
        'future',
        PAST_TIME_MESSAGE,
        (values, { parent }) =>
          parent.lead !== null || !hasPassedTime(values, context),
      )
      .test('occurs', getErrorCodeMessage('invalid_repeat_rule'), values =>
        Boolean(
          findPlannedOccurrenceFrom(toScheduleFields(values, context), 0),
        ),
      ),
    recipients: mixed<Recipients>()
      .defined()
      .test(
        'required',
        getErrorCodeMessage('recipient_required'),
        ({ includesOwner, contactIds }) =>
          includesOwner || contactIds.length > 0,
      ),
    channels: array()
      .defined()
      .min(1, getErrorCodeMessage('channel_required'))
      .test(
        'reachesContacts',
        getErrorCodeMessage('push_only_for_contacts'),
        (channels, { parent }) =>
          parent.recipients.contactIds.length === 0 ||
          channels.join() !== 'push',
      ),
  });
}
