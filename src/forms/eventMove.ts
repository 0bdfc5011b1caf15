import {
  listDroppedOverrides,
  listEditScopes,
} from '@/domain/calendar/editScopes';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import type { Series } from '@/domain/calendar/seriesParts';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import {
  getEventChanges,
  getRuleForStart,
  type EventFormValues,
} from './eventForm';
import { createEventSchema } from './eventSchema';
import { findValidationError } from './findValidationError';

/** Returns what the editor would save, ask or refuse if the user changed only the times of `saved`. */
export function planEventMove(
  series: Series,
  occurrence: OccurrenceReference,
  saved: EventFormValues,
  times: Pick<EventFormValues, 'startAt' | 'endAt' | 'isAllDay'>,
  timeZone: string,
) {
  const repeatRule = getRuleForStart(saved, times.startAt, timeZone, {
    values: saved,
    originalDate: occurrence.date,
  });
  const values = { ...saved, ...times, repeatRule };
  const changes = getEventChanges(values, saved, timeZone);
  const scopes = listEditScopes(series, occurrence, changes);
  return {
    values,
    changes,
    errorMessage:
      scopes.length === 0
        ? getErrorCodeMessage('series_overlap')
        : findValidationError(createEventSchema(timeZone), values),
    scopeQuestion: {
      action: 'save' as const,
      scopes,
      listDroppedOverrides: (scope: EditScope) =>
        listDroppedOverrides(series, occurrence, scope, changes),
    },
  };
}
