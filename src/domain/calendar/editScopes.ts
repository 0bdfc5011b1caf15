import type { Schemas } from '@/services/api/types';
import { createId } from '../ids';
import { addDays } from '../time';
import { isInSeries, type CalendarEvent } from './events';
import { getStartDate, setRuleEnd } from './eventTimes';
import { moveRuleStart } from './seriesDates';
import {
  changeSeries,
  type EditScope,
  type EventChanges,
  type OccurrenceReference,
} from './seriesEdits';
import {
  findPart,
  findRemainingDate,
  getOccurrence,
  getSeriesRule,
  type Series,
} from './seriesParts';

/** Returns what the editor shows: the occurrence's own fields, and the rule of its series from there on. */
export function getEditableOccurrence(
  series: Series,
  { event, date }: OccurrenceReference,
): CalendarEvent {
  const part = findPart(series, date);
  return part
    ? {
        ...getOccurrence(series, part, date),
        repeat_rule: getSeriesRule(series, part, date),
      }
    : event;
}

/** A part of `series` must include the date of `occurrence`. */
export function buildOccurrenceChange(
  series: Series,
  occurrence: OccurrenceReference,
  scope: EditScope,
  changes: EventChanges,
): Schemas['OccurrenceChange'] {
  const original = getEditableOccurrence(series, occurrence);
  const edited = { ...original, ...changes };
  const isDateChanged = getStartDate(edited) !== getStartDate(original);
  return {
    original_date: occurrence.date,
    day_offset: findPart(series, occurrence.date)!.day_offset,
    scope,
    // A new date is valid only with the rule that the user saw beside it.
    changes: isDateChanged
      ? { ...changes, repeat_rule: edited.repeat_rule }
      : changes,
    is_date_changed: isDateChanged,
    new_event_id: createId(),
  };
}

/** Returns the overrides of other dates that `changes` would delete, because the series loses their dates. */
export function listDroppedOverrides(
  series: Series,
  occurrence: OccurrenceReference,
  scope: EditScope,
  changes: EventChanges,
): CalendarEvent[] {
  if (!findPart(series, occurrence.date)) {
    return [];
  }
  const changedSeries = changeSeries(
    series,
    buildOccurrenceChange(series, occurrence, scope, changes),
  );
  return series.filter(
    ({ id, original_date }) =>
      original_date &&
      original_date !== occurrence.date &&
      !changedSeries.some(event => event.id === id),
  );
}

/**
 * Returns the scopes that `changes` can have; a deletion has no changes. One occurrence has no rule of
 * its own, a new date or pattern does not rewrite earlier occurrences, and the following ones cannot pass them.
 */
export function listEditScopes(
  series: Series,
  occurrence: OccurrenceReference,
  changes: EventChanges = {},
): EditScope[] {
  const original = getEditableOccurrence(series, occurrence);
  if (!original.repeat_rule) {
    return ['all'];
  }
  const { date } = occurrence;
  const edited = { ...original, ...changes };
  const [previousDate, editedDate] = [
    getStartDate(original),
    getStartDate(edited),
  ];
  const isMoved = editedDate !== previousDate;
  const isFirst = findRemainingDate(series) === date;
  const isOnly = isFirst && !findRemainingDate(series, addDays(date, 1));
  const passesEarlier =
    isMoved && (findRemainingDate(series, editedDate) ?? date) < date;
  // The editor moves the rule along with the start date.
  const keepsRule =
    edited.repeat_rule === original.repeat_rule ||
    (isMoved &&
      edited.repeat_rule ===
        moveRuleStart(original.repeat_rule, date, editedDate));
  const keepsDates =
    !isMoved &&
    setRuleEnd(edited.repeat_rule) === setRuleEnd(original.repeat_rule);
  const scopes: (EditScope | false)[] = [
    !isOnly && keepsRule && 'one',
    !isFirst && (!passesEarlier || !edited.repeat_rule) && 'following',
    (isFirst || keepsDates) && 'all',
  ];
  return scopes.filter(scope => scope !== false);
}

/** Returns whether an edit of `occurrence` with `scope` applies to `date` of the same series. */
export function isDateInScope(
  date: string,
  occurrence: OccurrenceReference,
  scope: EditScope,
): boolean {
  if (scope === 'all' || !isInSeries(occurrence.event)) {
    return true;
  }
  return scope === 'one' ? date === occurrence.date : date >= occurrence.date;
}
