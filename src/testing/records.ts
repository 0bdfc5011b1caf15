import { createId } from '../domain/ids';
import { REMINDER_DEFAULTS } from '../redux/reminders';
import type { Contact, Reminder } from '../services/api/types';

export function buildContact(fields: Partial<Contact> = {}): Contact {
  return {
    id: createId(),
    name: 'Dad',
    phone: '+447400123456',
    email: null,
    time_zone: 'Europe/London',
    is_client: false,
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
