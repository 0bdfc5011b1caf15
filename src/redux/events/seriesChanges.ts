// Predicts what the server stores after an edit of a series.
import type { RootState } from '@/app/store';
import type { CalendarEvent } from '@/domain/calendar/events';
import { findPart, type Series } from '@/domain/calendar/seriesParts';
import type { OccurrenceReference } from '@/domain/calendar/seriesEdits';
import { deriveId } from '@/domain/ids';
import { getOccurrenceId } from '@/domain/reminders/occurrences';
import { createEventSource } from '@/domain/reminders/reminderSource';
import {
  listChangeableOccurrences,
  predictAlignment,
} from '@/domain/reminders/scheduleChanges';
import { selectReminderOccurrences } from '@/redux/reminders/occurrences';
import {
  listReminderDeletions,
  listSourceChanges,
  restartLead,
  selectSourceReminders,
} from '@/redux/reminders/sourceReminders';
import { pickChangedFields } from '@/redux/sync/entityWrites';
import type { RecordChange } from '@/redux/sync/writes';
import { selectSeries } from './eventSelectors';

/** `changedSeries` is the result of an edit that started from `occurrence`. */
export function listSeriesChanges(
  state: RootState,
  occurrence: OccurrenceReference,
  changedSeries: Series,
  now: number,
): RecordChange[] {
  const { event: target, date } = occurrence;
  const series = selectSeries(state, target.series_id);
  const newEvent = changedSeries.find(
    ({ id }) => !series.some(event => event.id === id),
  );
  return [
    ...[target, ...series.filter(({ id }) => id !== target.id)].flatMap(event =>
      listEventChanges(
        state,
        event,
        changedSeries.find(({ id }) => id === event.id),
        now,
      ),
    ),
    ...(newEvent
      ? listCreations(state, findPart(series, date)!, newEvent, date, now)
      : []),
  ];
}

function listEventChanges(
  state: RootState,
  event: CalendarEvent,
  changedEvent: CalendarEvent | undefined,
  now: number,
): RecordChange[] {
  const { id } = event;
  if (!changedEvent) {
    return [
      { entity: 'events', id, kind: 'delete' },
      ...listReminderDeletions(state, id),
    ];
  }
  const fields = pickChangedFields(event, changedEvent);
  return Object.keys(fields).length === 0
    ? []
    : [
        { entity: 'events', id, kind: 'update', fields },
        ...listSourceChanges(state, createEventSource(changedEvent), now),
      ];
}

/** `event` gets copies of the leads of `part`, and what was sent, confirmed or snoozed for its dates. */
function listCreations(
  state: RootState,
  part: CalendarEvent,
  event: CalendarEvent,
  date: string,
  now: number,
): RecordChange[] {
  const changes: RecordChange[] = [
    { entity: 'events', id: event.id, kind: 'create', record: event },
  ];
  const reminders = selectSourceReminders(state, createEventSource(part));
  for (const { source, ...reminder } of reminders.filter(({ lead }) => lead)) {
    const copy = {
      ...reminder,
      ...restartLead(reminder, now),
      id: deriveId(event.id, reminder.id),
      title: reminder.title === part.title ? event.title : reminder.title,
      source_id: event.id,
    };
    changes.push({
      entity: 'reminders',
      id: copy.id,
      kind: 'create',
      record: copy,
    });

    const linkedCopy = {
      ...copy,
      source: { leads: [], ...source, ...createEventSource(event) },
    };
    const occurrences = listChangeableOccurrences(
      selectReminderOccurrences(state, reminder.id),
      now,
    ).filter(({ local_date }) =>
      event.original_date ? local_date === date : local_date >= date,
    );
    for (const occurrence of occurrences) {
      const id = getOccurrenceId(copy.id, occurrence);
      const moved = { ...occurrence, id, reminder_id: copy.id };
      const record = predictAlignment(moved, linkedCopy, occurrences, now);
      changes.push({
        entity: 'occurrences',
        id: occurrence.id,
        kind: 'delete',
      });
      if (record) {
        changes.push({ entity: 'occurrences', id, kind: 'create', record });
      }
    }
  }
  return changes;
}
