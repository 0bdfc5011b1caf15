import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import { isInSeries, type CalendarEvent } from '@/domain/calendar/events';
import type { OccurrenceReference } from '@/domain/calendar/seriesEdits';
import { findOverride, findPart } from '@/domain/calendar/seriesParts';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';

export const eventSelectors = createEntitySelectors('events');

/** Takes `(state, seriesId)`. */
export const selectSeries = createSelector(
  [eventSelectors.selectAll, (_state: RootState, seriesId: string) => seriesId],
  (events, seriesId) => events.filter(event => event.series_id === seriesId),
);

/** Returns the event that has the occurrence now, unless that is deleted. */
export function selectOccurrenceEvent(
  state: RootState,
  { event, date }: OccurrenceReference,
): CalendarEvent | undefined {
  if (!isInSeries(event)) {
    return eventSelectors.selectById(state, event.id);
  }
  const series = selectSeries(state, event.series_id);
  const part = findPart(series, date);
  return part && !part.excluded_dates.includes(date)
    ? part
    : findOverride(series, date);
}
