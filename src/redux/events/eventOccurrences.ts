// Edits and deletions that start from one occurrence of an event.
import {
  buildEditedEvent,
  endRuleBefore,
  toSeriesChanges,
  type EditScope,
  type EventChanges,
  type OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import { createId } from '@/domain/ids';
import { createEventSource } from '@/domain/reminders/reminderSource';
import { copyLinkedReminders } from '@/redux/reminders/linkedReminders';
import { listSourceChanges } from '@/redux/reminders/sourceReminders';
import { buildRequest } from '@/services/api/requests';
import { createEvent, deleteEvent, updateEvent } from './events';
import type { AppThunk } from '@/app/store';
import {
  makeUndoable,
  queueWrite,
  type UndoWrite,
} from '@/redux/sync/writeQueue';

/** Returns the id of the event that has the changes, which is a new one unless `scope` is `all`. */
export function updateOccurrences(
  occurrence: OccurrenceReference,
  scope: EditScope,
  changes: EventChanges,
): AppThunk<string> {
  return dispatch => {
    const { event } = occurrence;
    if (scope === 'all') {
      dispatch(updateEvent(event.id, toSeriesChanges(occurrence, changes)));
      return event.id;
    }
    const replacement = {
      ...buildEditedEvent(
        occurrence,
        scope === 'one' ? { ...changes, repeat_rule: null } : changes,
      ),
      id: createId(),
    };
    dispatch(createEvent(replacement));
    dispatch(
      copyLinkedReminders(
        event.id,
        createEventSource({ ...event, ...replacement }),
      ),
    );
    dispatch(removeOccurrences(occurrence, scope));
    return replacement.id;
  };
}

export function deleteOccurrences(
  occurrence: OccurrenceReference,
  scope: EditScope,
): AppThunk<UndoWrite> {
  return scope === 'all'
    ? deleteEvent(occurrence.event)
    : makeUndoable(removeOccurrences(occurrence, scope));
}

function removeOccurrences(
  occurrence: OccurrenceReference,
  scope: Exclude<EditScope, 'all'>,
): AppThunk {
  const { event, date } = occurrence;
  return scope === 'one'
    ? excludeOccurrence(occurrence)
    : updateEvent(event.id, {
        repeat_rule:
          event.repeat_rule && endRuleBefore(event.repeat_rule, date),
      });
}

function excludeOccurrence({ event, date }: OccurrenceReference): AppThunk {
  return (dispatch, getState, { platform }) => {
    const fields = { excluded_dates: [...event.excluded_dates, date] };
    dispatch(
      queueWrite({
        label: event.title,
        request: buildRequest('patch', '/events/{event_id}', {
          path: { event_id: event.id },
          body: { date_to_exclude: date },
        }),
        changes: [
          { entity: 'events', id: event.id, kind: 'update', fields },
          ...listSourceChanges(
            getState(),
            createEventSource({ ...event, ...fields }),
            platform.clock.now(),
          ),
        ],
      }),
    );
  };
}
