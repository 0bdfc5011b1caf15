// Changes the dates of a series from one of its parts on.
import {
  getUntilDate,
  joinRule,
  moveRuleToDate,
  splitRule,
  WEEKDAY_CODES,
} from '../repeatRules';
import { addDays, getWeekdayIndex } from '../time';
import { countDaysBetween, DAYS_PER_WEEK } from './dateRanges';
import type { CalendarEvent } from './events';
import {
  findEndDate,
  findRepeatDate,
  getRepeatDates,
  getTimesOnDate,
  includesDate,
  setRuleEnd,
  type RepeatDates,
} from './eventTimes';
import {
  findMovedDate,
  findOverride,
  getSortDate,
  listParts,
  splitSeries,
  truncateSeries,
  type Series,
} from './seriesParts';

/** Returns the rule of a series whose occurrence on `previousDate` moves to `date`, with those like it. */
export function moveRuleStart(
  rule: string,
  previousDate: string,
  date: string,
): string {
  if (date === previousDate) {
    return rule;
  }
  const parts = splitRule(moveRuleToDate(rule, date));
  const replaceDay = (list: string, getDay: (date: string) => string) => {
    const days = list.split(',');
    return days.includes(getDay(date))
      ? days
      : [...days.filter(day => day !== getDay(previousDate)), getDay(date)];
  };
  if (parts.FREQ === 'WEEKLY' && parts.BYDAY) {
    const codes = replaceDay(
      parts.BYDAY,
      day => WEEKDAY_CODES[getWeekdayIndex(day)]!,
    );
    parts.BYDAY = WEEKDAY_CODES.filter(code => codes.includes(code)).join();
  }
  parts.BYMONTHDAY &&= replaceDay(parts.BYMONTHDAY, day =>
    String(Number(day.slice(-2))),
  )
    .sort((left, right) => Number(left) - Number(right))
    .join();
  // If the last occurrence moves too, it must stay within the end.
  return includesDate({ startDate: previousDate, rule }, date)
    ? joinRule(parts)
    : shiftRuleEnd(joinRule(parts), countDaysBetween(previousDate, date));
}

function shiftRuleEnd(rule: string, shiftDays: number): string {
  const untilDate = getUntilDate(splitRule(rule));
  return untilDate ? setRuleEnd(rule, addDays(untilDate, shiftDays))! : rule;
}

/** Returns how far `lastPart`, and with it the end of the series, has moved from the pattern of `part`. */
function getPatternShift(part: CalendarEvent, lastPart: CalendarEvent): number {
  const endlessPart = { ...part, repeat_rule: setRuleEnd(part.repeat_rule) };
  const date = getSortDate(lastPart);
  return countDaysBetween(
    findMovedDate(endlessPart, date, lastPart.day_offset) ?? date,
    date,
  );
}

/** Ends `series` where `rule` ends when it starts with `part`. Later parts keep their patterns. */
export function changeSeriesEnd(
  series: Series,
  part: CalendarEvent,
  rule: string,
): Series {
  const endDate = findEndDate({ startDate: getSortDate(part), rule });
  const remaining = endDate ? truncateSeries(series, endDate) : series;
  const lastPart = listParts(remaining).at(-1) ?? part;
  const repeat_rule =
    lastPart.id === part.id ? rule : setRuleEnd(lastPart.repeat_rule, endDate);
  return remaining.map(event =>
    event === lastPart ? { ...event, repeat_rule } : event,
  );
}

/**
 * Gives `part` a new start, and it and the later parts `rule`. Deleted and overridden dates move along.
 * `startDate` must be after the earlier occurrences.
 */
export function rescheduleSeries(
  series: Series,
  part: CalendarEvent,
  startDate: string,
  rule: string,
): Series {
  const previousDate = getSortDate(part);
  const earlier = series.filter(event => getSortDate(event) < previousDate);
  const later = series.filter(event => getSortDate(event) >= previousDate);
  const shiftDays =
    countDaysBetween(previousDate, startDate) || getWeekdayShift(part, rule);
  const movedPart = {
    ...part,
    ...getTimesOnDate(part, getRuleStart(previousDate, startDate, rule)),
    repeat_rule:
      startDate === previousDate
        ? rule
        : shiftRuleEnd(rule, -getPatternShift(part, listParts(later).at(-1)!)),
    day_offset: part.day_offset + shiftDays,
  };

  function moveDate(date: string, dayOffset: number): string | undefined {
    const movedDate = findMovedDate(movedPart, date, dayOffset);
    if (startDate === previousDate) {
      return movedDate;
    }
    // The new start belongs to the occurrence that was moved there.
    if (date === previousDate) {
      return startDate;
    }
    return movedDate === startDate ? undefined : movedDate;
  }

  const overridesByDate = new Map<string, CalendarEvent | undefined>();
  for (const { excluded_dates, day_offset } of listParts(later)) {
    for (const date of excluded_dates) {
      const movedDate = moveDate(date, day_offset);
      if (movedDate && !overridesByDate.get(movedDate)) {
        overridesByDate.set(movedDate, findOverride(later, date));
      }
    }
  }
  const rescheduled = [
    ...truncateSeries(earlier, addDays(startDate, -1)),
    { ...movedPart, excluded_dates: [...overridesByDate.keys()].sort() },
    ...[...overridesByDate].flatMap(([date, override]) =>
      override ? moveOverride(override, date) : [],
    ),
  ];
  return listParts(later).slice(1).reduce(restorePart, rescheduled);
}

/** Splits the last part of `series` where `previous` now begins, which keeps its own times and details. */
function restorePart(series: Series, previous: CalendarEvent): Series {
  const part = listParts(series).at(-1)!;
  const date =
    findMovedDate(part, getSortDate(previous), previous.day_offset) ??
    findRepeatDate(getRepeatDates(part), getSortDate(previous));
  if (!date || date === findRepeatDate(getRepeatDates(part))) {
    return series;
  }
  return splitSeries(series, part, date, previous.id).map(event =>
    event.repeat_rule && getSortDate(event) === date
      ? {
          ...previous,
          ...getTimesOnDate(previous, date),
          id: event.id,
          repeat_rule: event.repeat_rule,
          excluded_dates: event.excluded_dates,
          day_offset: event.day_offset,
        }
      : event,
  );
}

/** An override that was given a date of its own stays on it. */
function moveOverride(override: CalendarEvent, date: string): CalendarEvent {
  const hasOwnDate =
    getRepeatDates(override).startDate !== override.original_date;
  return {
    ...override,
    ...(!hasOwnDate && getTimesOnDate(override, date)),
    original_date: date,
  };
}

/** Returns the weekdays of a weekly rule, and none for another frequency. */
function listWeekdays({ startDate, rule }: RepeatDates): number[] {
  const { FREQ, BYDAY } = splitRule(rule ?? '');
  if (FREQ !== 'WEEKLY') {
    return [];
  }
  return BYDAY
    ? BYDAY.split(',').map(code => WEEKDAY_CODES.indexOf(code))
    : [getWeekdayIndex(startDate)];
}

/** Returns the days from the weekday that `rule` removes to the one it adds, if it replaces just one. */
function getWeekdayShift(part: CalendarEvent, rule: string): number {
  const previous = listWeekdays(getRepeatDates(part));
  const weekdays = listWeekdays({ startDate: getSortDate(part), rule });
  const removed = previous.filter(weekday => !weekdays.includes(weekday));
  const added = weekdays.filter(weekday => !previous.includes(weekday));
  return removed.length === 1 && added.length === 1
    ? added[0]! - removed[0]!
    : 0;
}

/** When one of several weekdays moves past another, the rule starts early enough to keep that one. */
function getRuleStart(
  previousDate: string,
  startDate: string,
  rule: string,
): string {
  const dates = { startDate: previousDate, rule };
  const shiftDays = countDaysBetween(previousDate, startDate);
  const passesWeekdays =
    listWeekdays(dates).length > 1 &&
    shiftDays > 0 &&
    shiftDays < DAYS_PER_WEEK;
  const isReplaced =
    includesDate(dates, startDate) && !includesDate(dates, previousDate);
  return passesWeekdays && isReplaced ? previousDate : startDate;
}
