// Edits and deletions that start from one occurrence of an event.
import type { AppThunk, RootState } from '@/app/store';
import { buildOccurrenceChange } from '@/domain/calendar/editScopes';
import type { CalendarEvent } from '@/domain/calendar/events';
import {
  changeSeries,
  deleteFromSeries,
  type EditScope,
  type EventChanges,
  type OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import {
  findOverride,
  findPart,
  getSortDate,
  splitSeries,
  type Series,
} from '@/domain/calendar/seriesParts';
import { createEventSource } from '@/domain/reminders/reminderSource';
import {
  getTiming,
  isSameTiming,
  type Timing,
} from '@/domain/reminders/timings';
import { toIsoInstant } from '@/domain/time';
import { saveLinkedReminders } from '@/redux/reminders/linkedReminders';
import { selectSourceReminders } from '@/redux/reminders/sourceReminders';
import {
  queueUndoableWrite,
  queueWrite,
  type UndoWrite,
} from '@/redux/sync/writeQueue';
import { buildRequest } from '@/services/api/requests';
import type { Schemas } from '@/services/api/types';
import { deleteEvent, updateEvent } from './events';
import { selectSeries } from './eventSelectors';
import { listSeriesChanges } from './seriesChanges';

/** `timings` are those of the event's reminders; null keeps them. */
export function updateOccurrences(
  occurrence: OccurrenceReference,
  scope: EditScope,
  changes: EventChanges,
  timings: Timing[] | null = null,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const { event, date } = occurrence;
    const state = getState();
    const series = selectSeries(state, event.series_id);
    const part = findPart(series, date);
    if (!part) {
      dispatch(updateEvent(event.id, changes));
      const source = createEventSource({ ...event, ...changes });
      dispatch(saveLinkedReminders(source, timings));
      return;
    }

    const body = buildOccurrenceChange(series, occurrence, scope, changes);
    const changedSeries = changeSeries(series, body);
    dispatch(
      queueWrite({
        label: changes.title ?? event.title,
        request: buildRequest('post', '/events/{event_id}/change-occurrences', {
          path: { event_id: event.series_id },
          body,
        }),
        changes: listSeriesChanges(
          state,
          occurrence,
          changedSeries,
          platform.clock.now(),
        ),
        hasNoEditor: true,
      }),
    );
    const ids = timings ? listReminderScopeIds(state, series, part, body) : [];
    for (const changed of changedSeries.filter(({ id }) => ids.includes(id))) {
      dispatch(saveLinkedReminders(createEventSource(changed), timings));
    }
  };
}

export function deleteOccurrences(
  occurrence: OccurrenceReference,
  scope: EditScope,
): AppThunk<UndoWrite> {
  const { event, date } = occurrence;
  return (dispatch, getState, { platform }) => {
    const series = selectSeries(getState(), event.series_id);
    const part = findPart(series, date);
    if (!part) {
      return dispatch(deleteEvent(event));
    }
    const body = {
      original_date: date,
      day_offset: part.day_offset,
      scope,
      requested_at: toIsoInstant(platform.clock.now()),
    };
    const write = {
      label: event.title,
      request: buildRequest('post', '/events/{event_id}/delete-occurrences', {
        path: { event_id: event.series_id },
        body,
      }),
      changes: listSeriesChanges(
        getState(),
        occurrence,
        deleteFromSeries(series, body),
        platform.clock.now(),
      ),
      hasNoEditor: true,
    };
    return dispatch(queueUndoableWrite(write));
  };
}

/** Returns the events whose reminders `change` sets. Another date's override keeps reminders of its own. */
function listReminderScopeIds(
  state: RootState,
  series: Series,
  part: CalendarEvent,
  { scope, original_date: date, new_event_id }: Schemas['OccurrenceChange'],
): string[] {
  if (scope === 'one') {
    return [findOverride(series, date)?.id ?? new_event_id];
  }
  const listTimings = ({ id }: CalendarEvent) =>
    selectSourceReminders(state, { kind: 'event', id }).map(getTiming);

  function inheritsTimings(event: CalendarEvent): boolean {
    if (!event.original_date || event.original_date === date) {
      return true;
    }
    const timings = listTimings(event);
    const inherited = listTimings(
      findPart(series, event.original_date) ?? part,
    );
    return (
      timings.length === inherited.length &&
      timings.every(own => inherited.some(timing => isSameTiming(own, timing)))
    );
  }

  return splitSeries(series, part, date, new_event_id)
    .filter(event => scope === 'all' || getSortDate(event) >= date)
    .filter(inheritsTimings)
    .map(({ id }) => id);
}
