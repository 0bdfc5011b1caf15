// Predicts what the server does to the reminders of a task, habit, event or bill when that record changes.
import type { RootState } from '@/app/store';
import {
  isOpen,
  needsAnswer,
  predictAcknowledgement,
  predictSkip,
} from '@/domain/reminders/occurrences';
import type { ReminderSource } from '@/domain/reminders/reminderSource';
import { findLeadAfterChange } from '@/domain/reminders/timings';
import { toIsoInstant } from '@/domain/time';
import type { RecordChange } from '@/redux/sync/writes';
import type { Reminder } from '@/services/api/types';
import { occurrenceSelectors, selectReminderOccurrences } from './occurrences';
import { listAlignmentChanges, selectRemindersBySourceId } from './reminders';

/** Omits the reminders of an event's attendees. */
export function selectSourceReminders(
  state: RootState,
  { kind, id }: Pick<ReminderSource, 'kind' | 'id'>,
): Reminder[] {
  const reminders = selectRemindersBySourceId(state).get(id) ?? [];
  return reminders.filter(reminder => reminder.source_kind === kind);
}

export function listReminderDeletions(
  state: RootState,
  sourceId: string,
): RecordChange[] {
  const reminders = selectRemindersBySourceId(state).get(sourceId) ?? [];
  return reminders.map(({ id }) => ({
    entity: 'reminders',
    id,
    kind: 'delete',
  }));
}

/** `source` is the record after its change. A title that the user gave a reminder is kept. */
export function listSourceChanges(
  state: RootState,
  source: ReminderSource,
  now: number,
): RecordChange[] {
  return selectSourceReminders(state, source).flatMap(
    (reminder): RecordChange[] => {
      const title =
        reminder.title === reminder.source?.title
          ? source.title
          : reminder.title;
      const lead = findLeadAfterChange(reminder, source, now);
      const fields = {
        title,
        ...(lead !== reminder.lead && { lead }),
        ...(lead && restartLead(reminder, now)),
      };
      const updated = replaceSource({ ...reminder, ...fields }, source);
      return [
        { entity: 'reminders', id: reminder.id, kind: 'update', fields },
        ...(lead ? listAlignmentChanges(state, updated, now) : []),
        ...listCompletionChanges(state, updated, now),
      ];
    },
  );
}

/** Predicts which confirmed occurrences are due again when `reminder` passes to the open task `source`. */
export function listRestartChanges(
  state: RootState,
  reminder: Reminder,
  source: ReminderSource,
  now: number,
): RecordChange[] {
  return listAlignmentChanges(
    state,
    replaceSource(reminder, source),
    now,
  ).filter(
    ({ id }) =>
      occurrenceSelectors.selectById(state, id)?.status === 'acknowledged',
  );
}

export function replaceSource(
  reminder: Reminder,
  source: ReminderSource,
): Reminder {
  return { ...reminder, source: { leads: [], ...reminder.source, ...source } };
}

/** Returns the fields that make a lead apply from `now`, or from an occurrence that is due and not sent yet. */
export function restartLead({ next_due_at }: Reminder, now: number) {
  const startAt = toIsoInstant(
    Math.min(now, next_due_at ? Date.parse(next_due_at) : now),
  );
  return { due_at: startAt, next_due_at: startAt };
}

function listCompletionChanges(
  state: RootState,
  { id, source }: Reminder,
  now: number,
): RecordChange[] {
  return selectReminderOccurrences(state, id)
    .filter(
      occurrence =>
        needsAnswer(occurrence) && source?.isCompleted(occurrence.local_date),
    )
    .map(occurrence => ({
      entity: 'occurrences',
      id: occurrence.id,
      kind: 'create',
      record: source?.isSkipped?.(occurrence.local_date)
        ? predictSkip(occurrence)
        : predictAcknowledgement(occurrence, now),
    }));
}

/** Whether a reminder of the record `sourceId` will still be sent. */
export function selectHasActiveReminder(
  state: RootState,
  sourceId: string,
): boolean {
  const reminders = selectRemindersBySourceId(state).get(sourceId) ?? [];
  return reminders.some(
    ({ id, next_due_at }) =>
      next_due_at || selectReminderOccurrences(state, id).some(isOpen),
  );
}
