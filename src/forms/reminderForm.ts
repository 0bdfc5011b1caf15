import { array, mixed, object, string } from 'yup';
import {
  findOccurrenceFrom,
  moveStartToNextOccurrence,
  type Schedule,
} from '@/domain/recurrence';
import {
  isContactReachable,
  listRecipientChannels,
} from '@/domain/reminders/escalation';
import {
  combineDateAndTime,
  fromWallClock,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  toIsoInstant,
  toWallClock,
} from '@/domain/time';
import { REMINDER_DEFAULTS } from '@/redux/reminders/reminders';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import type { Channel, Contact, Schemas } from '@/services/api/types';
import { createTextSchema, titleSchema } from './fieldSchemas';

export type ReminderDraft = Partial<Omit<Schemas['ReminderCreate'], 'id'>>;

export interface Recipients {
  includesOwner: boolean;
  contactIds: string[];
}

export interface ReminderFormValues {
  title: string;
  body: string;
  date: string;
  time: string;
  timeZone: string;
  repeatRule: string | null;
  recipients: Recipients;
  channels: Channel[];
  escalationMinutes: number;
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
  const startAt = fields.due_at ? Date.parse(fields.due_at) : nextFullHour;
  const schedule = moveStartToNextOccurrence(
    { startAt, timeZone, repeatRule: fields.repeat_rule },
    context.now + 1,
  );
  return {
    title: fields.title ?? '',
    body: fields.body ?? '',
    date: getLocalDate(schedule.startAt, timeZone),
    time: getLocalTime(schedule.startAt, timeZone),
    timeZone,
    repeatRule: schedule.repeatRule,
    recipients,
    channels: adaptChannels(
      fields.channels ?? context.defaultChannels,
      recipients,
      context,
    ),
    escalationMinutes: fields.escalation_minutes,
    isOneAcknowledgementEnough: fields.is_one_acknowledgement_enough,
    isUrgent: fields.is_urgent,
    includesTaskSummary: fields.includes_task_summary,
  };
}

export function getFormSchedule({
  date,
  time,
  timeZone,
  repeatRule,
}: ReminderFormValues): Schedule {
  return {
    startAt: combineDateAndTime(date, time, timeZone),
    timeZone,
    repeatRule,
  };
}

export function toReminderFields(values: ReminderFormValues) {
  return {
    title: values.title,
    body: values.body || null,
    due_at: toIsoInstant(getFormSchedule(values).startAt),
    time_zone: values.timeZone,
    repeat_rule: values.repeatRule,
    recipient_ids: values.recipients.contactIds,
    includes_owner: values.recipients.includesOwner,
    channels: values.channels,
    escalation_minutes: values.escalationMinutes,
    is_one_acknowledgement_enough: values.isOneAcknowledgementEnough,
    is_urgent: values.isUrgent,
    includes_task_summary: values.includesTaskSummary,
  };
}

/** `storedStartAt` is the time of the reminder being edited, which may stay in the past. */
export function createReminderSchema(
  now: number,
  storedStartAt: number | undefined,
) {
  return object({
    title: titleSchema,
    body: createTextSchema(600),
    time: string().test(
      'future',
      'That time has passed. Choose a later one.',
      (_time, { parent }) => {
        const { startAt } = getFormSchedule(parent);
        return startAt >= now || startAt === storedStartAt;
      },
    ),
    repeatRule: string()
      .nullable()
      .test(
        'occurs',
        getErrorCodeMessage('invalid_repeat_rule'),
        (_rule, { parent }) =>
          findOccurrenceFrom(getFormSchedule(parent), 0) !== undefined,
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
