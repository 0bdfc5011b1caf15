import type { Reminder } from '@/services/api/types';

type SourceFields = Partial<Pick<Reminder, 'source_kind'>>;

/** A team's reminder follows its members. */
export function isTeamReminder({ source_kind }: SourceFields): boolean {
  return source_kind === 'team_alert' || source_kind === 'team_event';
}

/** An event's attendance shows these messages. */
export function isEventAnnouncement({ source_kind }: SourceFields): boolean {
  return source_kind === 'team_event' || source_kind === 'appointment';
}

/** The server derives a managed reminder from its alert or event, and refuses direct edits. */
export function isManagedReminder(reminder: SourceFields): boolean {
  return isTeamReminder(reminder) || reminder.source_kind === 'appointment';
}
