// Edits of a series. The server has the same rules; test-vectors/series-edits.json tests both.
import type { Schemas } from '@/services/api/types';
import { hasSameJson } from '../collections';
import { addDays } from '../time';
import type { CalendarEvent } from './events';
import {
  applyTimeChanges,
  getRepeatDates,
  getTimesOnDate,
  setRuleEnd,
  TIME_FIELDS,
  type WallClockTimes,
} from './eventTimes';
import { changeSeriesEnd, rescheduleSeries } from './seriesDates';
import {
  excludeDate,
  findPart,
  getOccurrence,
  getSeriesRule,
  getSortDate,
  splitSeries,
  truncateSeries,
  type Series,
} from './seriesParts';

/** The occurrences that an edit or a deletion applies to. */
export type EditScope = Schemas['EditScope'];

/** The changed fields of one occurrence. */
export type EventChanges = Schemas['OccurrenceFields'];

/** The occurrence of `event` whose original date is `date`. */
export interface OccurrenceReference {
  event: CalendarEvent;
  date: string;
}

export function deleteFromSeries(
  series: Series,
  { scope, original_date }: Schemas['OccurrenceDeletion'],
): Series {
  switch (scope) {
    case 'one':
      return excludeDate(series, original_date);
    case 'following':
      return truncateSeries(series, addDays(original_date, -1));
    case 'all':
      return [];
  }
}

/** A part of `series` must include `change.original_date`. */
export function changeSeries(
  series: Series,
  change: Schemas['OccurrenceChange'],
): Series {
  const { scope, original_date: date, new_event_id, changes } = change;
  const part = findPart(series, date)!;
  const occurrence = getOccurrence(series, part, date);
  const edited = {
    ...occurrence,
    ...changes,
    ...applyTimeChanges(occurrence, changes),
    id: occurrence.id === part.id ? new_event_id : occurrence.id,
    repeat_rule: null,
  };
  if (scope === 'one') {
    return [...excludeDate(series, date), edited];
  }

  const previousRule = getSeriesRule(series, part, date);
  const { repeat_rule: rule = previousRule } = changes;
  const startDate = change.is_date_changed
    ? getRepeatDates(edited).startDate
    : date;
  const keepsDates = rule === previousRule && startDate === date;
  const divided =
    scope === 'following' || !keepsDates
      ? splitSeries(series, part, date, new_event_id)
      : series;
  const moved = getTimesOnDate(occurrence, startDate);
  const isRetimed = TIME_FIELDS.some(name =>
    change.is_date_changed ? edited[name] !== moved[name] : name in changes,
  );
  const changed = divided
    .map(event =>
      scope === 'all' || getSortDate(event) >= date
        ? applyFields(divided, event, changes, isRetimed ? edited : event)
        : event,
    )
    .map(event => (event.original_date === date ? edited : event));
  if (keepsDates) {
    return changed;
  }

  const changedPart = findPart(changed, date)!;
  if (rule === null) {
    const { id } = changedPart;
    return [
      ...truncateSeries(changed, addDays(date, -1)),
      { ...edited, id, series_id: id, original_date: null },
    ];
  }
  return startDate === date && setRuleEnd(rule) === setRuleEnd(previousRule)
    ? changeSeriesEnd(changed, changedPart, rule)
    : rescheduleSeries(changed, changedPart, startDate, rule);
}

/** An override keeps the values in which it differs from its part. */
function applyFields(
  series: Series,
  event: CalendarEvent,
  changes: EventChanges,
  times: WallClockTimes,
): CalendarEvent {
  const part =
    (event.original_date && findPart(series, event.original_date)) || event;
  const { startDate } = getRepeatDates(event);
  const inherited = { ...part, ...getTimesOnDate(part, startDate) };
  const isInherited = (name: keyof EventChanges) =>
    hasSameJson(event[name], inherited[name]);
  return {
    ...event,
    ...Object.fromEntries(
      Object.entries(changes).filter(([name]) =>
        isInherited(name as keyof EventChanges),
      ),
    ),
    ...getTimesOnDate(
      TIME_FIELDS.every(isInherited) ? times : event,
      startDate,
    ),
    repeat_rule: event.repeat_rule,
  };
}
