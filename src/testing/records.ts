import { createId } from '@/domain/ids';
import { EMPTY_CONTENT, type Note } from '@/domain/notes/content';
import { createPlannedOccurrence } from '@/domain/reminders/occurrences';
import { getLocalDate, MINUTE_MS, toIsoInstant } from '@/domain/time';
import { REMINDER_DEFAULTS } from '@/redux/reminders/reminders';
import type { Contact, Occurrence, Reminder, User } from '@/services/api/types';

export const TEST_USER: User = {
  id: 'maya',
  name: 'Maya',
  email: 'maya@example.com',
  phone: null,
  base_currency: 'EUR',
  time_zone: 'Europe/London',
  default_channels: ['push'],
  created_at: '2024-01-08T09:00:00Z',
  is_phone_opted_out: false,
  is_email_opted_out: false,
};

export function buildContact(fields: Partial<Contact> = {}): Contact {
  return {
    id: createId(),
    name: 'Dad',
    phone: '+447400123456',
    email: null,
    time_zone: 'Europe/London',
    is_client: false,
    default_backups: [],
    is_phone_opted_out: false,
    is_email_opted_out: false,
    ...fields,
  };
}

export function buildReminder(fields: Partial<Reminder> = {}): Reminder {
  const dueAt = fields.due_at ?? '2027-01-08T10:00:00Z';
  return {
    ...REMINDER_DEFAULTS,
    id: createId(),
    title: 'Tablets',
    due_at: dueAt,
    next_due_at: dueAt,
    time_zone: 'Europe/London',
    channels: ['push'],
    ...fields,
  };
}

/** Returns the occurrence at `time` of a reminder that has one time of day. */
export function buildOccurrenceTarget(
  reminder: Reminder,
  time: number | string = reminder.due_at,
) {
  const scheduledAt = new Date(time).getTime();
  const key = {
    local_date: getLocalDate(scheduledAt, reminder.time_zone),
    slot: 0,
  };
  return { reminder, key, scheduledAt };
}

export function buildOccurrence(
  reminder: Reminder,
  time?: number | string,
): Occurrence {
  return createPlannedOccurrence(
    reminder,
    buildOccurrenceTarget(reminder, time),
  );
}

/** Returns the first occurrence of `reminder` just after its first step. */
export function buildSentOccurrence(reminder: Reminder): Occurrence {
  const occurrence = buildOccurrence(reminder);
  const nextStepAt =
    Date.parse(reminder.due_at) + reminder.escalation_minutes * MINUTE_MS;
  for (const delivery of occurrence.deliveries) {
    delivery.attempts.push({
      id: createId(),
      channel: delivery.next_channel!,
      attempted_at: reminder.due_at,
      result: 'queued',
      skip_reason: null,
      failure_reason: null,
    });
    delivery.next_channel = delivery.later_channels.shift() ?? null;
    delivery.due_at = toIsoInstant(nextStepAt);
  }
  return occurrence;
}

export function buildNote(fields: Partial<Note> = {}): Note {
  return {
    ...EMPTY_CONTENT,
    id: createId(),
    version: 1,
    owner: { id: TEST_USER.id, name: TEST_USER.name },
    collaborators: [],
    conflicts: [],
    color: null,
    sorts_done_items_last: false,
    editor_id: TEST_USER.id,
    updated_at: '2027-01-08T08:00:00Z',
    deleted_at: null,
    ...fields,
  };
}
