/**
 * A series is the events that share a `series_id`: parts, which repeat, and overrides of single dates.
 * An occurrence is identified by its original date, which is a date of exactly one part.
 */
import { sortByNumber } from '../collections';
import { splitRule } from '../repeatRules';
import { addDays } from '../time';
import { countDaysBetween } from './dateRanges';
import type { CalendarEvent } from './events';
import { findOccurrenceDate } from './eventSeries';
import {
  continuesAfter,
  findEndDate,
  findRepeatDate,
  getRepeatDates,
  getRuleFrom,
  getTimesOnDate,
  includesDate,
  listRepeatDates,
  setRuleEnd,
} from './eventTimes';

/** The distance between two monthly patterns, such as the second Friday and Saturday, varies this much. */
const MONTHLY_TOLERANCE_DAYS = 7;

export type Series = readonly CalendarEvent[];

export function getSortDate(event: CalendarEvent): string {
  return event.original_date ?? getRepeatDates(event).startDate;
}

export function listParts(series: Series): CalendarEvent[] {
  return sortByNumber(
    series.filter(event => event.repeat_rule),
    part => Date.parse(getSortDate(part)),
  );
}

export function findPart(
  series: Series,
  date: string,
): CalendarEvent | undefined {
  return listParts(series).find(part =>
    includesDate(getRepeatDates(part), date),
  );
}

export function findOverride(
  series: Series,
  date: string,
): CalendarEvent | undefined {
  return series.find(event => event.original_date === date);
}

/** Returns the override of `date`, or else one that changes nothing. */
export function getOccurrence(
  series: Series,
  part: CalendarEvent,
  date: string,
): CalendarEvent {
  return (
    findOverride(series, date) ?? {
      ...part,
      ...getTimesOnDate(part, date),
      repeat_rule: null,
      excluded_dates: [],
      original_date: date,
    }
  );
}

/** Returns the rule of `part` from `date` on, with the end of the whole series. */
export function getSeriesRule(
  series: Series,
  part: CalendarEvent,
  date: string,
): string | null {
  const rule = getRuleFrom(getRepeatDates(part), date);
  const parts = listParts(series);
  const lastPart = parts.at(-1) ?? part;
  if (part.id === lastPart.id) {
    return rule;
  }
  return setRuleEnd(
    rule,
    splitRule(lastPart.repeat_rule ?? '').COUNT
      ? parts.flatMap(each => listRepeatDates(getRepeatDates(each), date))
          .length
      : findEndDate(getRepeatDates(lastPart)),
  );
}

/** Returns the first original date from `firstDate` on whose occurrence is not deleted. */
export function findRemainingDate(
  series: Series,
  firstDate?: string,
): string | undefined {
  return series
    .flatMap(
      event =>
        (event.repeat_rule
          ? findOccurrenceDate(event, firstDate)
          : event.original_date) ?? [],
    )
    .filter(date => !firstDate || date >= firstDate)
    .sort()[0];
}

/** Returns the date of `part` that was `date` while its series had `dayOffset`. */
export function findMovedDate(
  part: CalendarEvent,
  date: string,
  dayOffset: number,
): string | undefined {
  const dates = getRepeatDates(part);
  if (includesDate(dates, date)) {
    return date;
  }
  if (part.day_offset === dayOffset) {
    return undefined;
  }
  const target = addDays(date, part.day_offset - dayOffset);
  const { FREQ } = splitRule(dates.rule ?? '');
  const toleranceDays =
    FREQ === 'MONTHLY' || FREQ === 'YEARLY' ? MONTHLY_TOLERANCE_DAYS : 0;
  return sortByNumber(
    listRepeatDates(
      dates,
      addDays(target, -toleranceDays),
      addDays(target, toleranceDays),
    ),
    candidate => Math.abs(countDaysBetween(target, candidate)),
  )[0];
}

/** Returns `series` without the occurrence of `date`. */
export function excludeDate(series: Series, date: string): Series {
  const part = findPart(series, date);
  return series
    .filter(event => event.original_date !== date)
    .map(event =>
      event === part && !part.excluded_dates.includes(date)
        ? { ...part, excluded_dates: [...part.excluded_dates, date].sort() }
        : event,
    );
}

/** Returns `series` without the occurrences whose original date is after `endDate`. */
export function truncateSeries(series: Series, endDate: string): Series {
  return series.flatMap(event => {
    const dates = getRepeatDates(event);
    const firstDate = event.original_date ?? findRepeatDate(dates);
    if (!firstDate || firstDate > endDate) {
      return [];
    }
    return event.repeat_rule && continuesAfter(dates, endDate)
      ? {
          ...event,
          repeat_rule: setRuleEnd(event.repeat_rule, endDate),
          excluded_dates: event.excluded_dates.filter(date => date <= endDate),
        }
      : event;
  });
}

/** Returns `series` with a part that starts on `date`. It is `part` itself if possible. */
export function splitSeries(
  series: Series,
  part: CalendarEvent,
  date: string,
  newId: string,
): Series {
  const earlier =
    (findRemainingDate(series) ?? date) < date
      ? truncateSeries(series, addDays(date, -1))
      : [];
  const remainder = {
    ...part,
    ...getTimesOnDate(part, date),
    id: earlier.some(event => event.id === part.id) ? newId : part.id,
    repeat_rule: getRuleFrom(getRepeatDates(part), date),
    excluded_dates: part.excluded_dates.filter(excluded => excluded >= date),
  };
  const later = series.filter(
    event => getSortDate(event) >= date && event.id !== part.id,
  );
  return [...earlier, remainder, ...later];
}
