import { buildOccurrenceChange } from '../calendar/editScopes';
import { isInSeries } from '../calendar/events';
import {
  changeSeries,
  type EditScope,
  type EventChanges,
  type OccurrenceReference,
} from '../calendar/seriesEdits';
import {
  findMovedDate,
  findPart,
  listParts,
  type Series,
} from '../calendar/seriesParts';
import type { Attendance } from './attendance';
import { findSeriesDate } from './eventDates';

export function hasClientDate(
  series: Series,
  row: Attendance,
  date = row.original_date,
): boolean {
  return findSeriesDate(series, date)?.event.contact_id === row.contact_id;
}

/** Returns those of `rows` whose appointment `changes` would delete or give to someone else. */
export function listDroppedRows(
  rows: Attendance[],
  series: Series,
  occurrence: OccurrenceReference,
  scope: EditScope,
  changes: EventChanges,
): Attendance[] {
  const events = findPart(series, occurrence.date)
    ? changeSeries(
        series,
        buildOccurrenceChange(series, occurrence, scope, changes),
      )
    : [];
  const changedSeries = events.filter(isInSeries);
  const endsRepeat = changedSeries.length < events.length;
  const { contact_id } = { ...occurrence.event, ...changes };

  return rows.filter(row => {
    const date = row.original_date;
    if (
      !isInSeries(occurrence.event) ||
      (endsRepeat && date === occurrence.date)
    ) {
      return row.contact_id !== contact_id;
    }
    const dayOffset = findPart(series, date)?.day_offset ?? 0;
    return !listParts(changedSeries).some(part =>
      hasClientDate(changedSeries, row, findMovedDate(part, date, dayOffset)),
    );
  });
}
