// Finds the dated items that a question about the user's plans can mean.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import {
  createDateRange,
  DAYS_PER_WEEK,
  getDayStart,
  type DateRange,
  type Interval,
} from '@/domain/calendar/dateRanges';
import {
  intersectsHours,
  isTimeInHours,
  type Hours,
} from '@/domain/calendar/hours';
import { listReminderItemsInInterval } from '@/domain/calendar/reminderOccurrences';
import { sortByNumber } from '@/domain/collections';
import { isHandled, listPlannedOccurrences } from '@/domain/reminders/schedule';
import { isEventAnnouncement } from '@/domain/reminders/sources';
import { addDays, DAY_MS, getLocalDate, getLocalTime } from '@/domain/time';
import type {
  CalendarItem,
  CalendarQuery,
  CalendarSource,
} from '@/redux/calendar/calendarItem';
import { CALENDAR_SOURCES } from '@/redux/calendar/sources';
import { mergeLinkedItems } from '@/redux/calendar/sources/linkedReminders';
import {
  isShownAsSource,
  selectReminderItems,
  toCalendarItem,
} from '@/redux/calendar/sources/reminders';
import { selectContactsById } from '@/redux/contacts/contacts';
import { selectIdleReminderIds } from '@/redux/money/debtReminders';
import {
  selectReminderHistories,
  type ReminderHistory,
} from '@/redux/reminders/reminderLists';
import type { Reminder, Schemas } from '@/services/api/types';
import { filterByQuery } from '@/text/search';
import { PAUSED_CHIP } from '@/theme/appearance/occurrenceAppearance';

const UPCOMING_DAY_COUNT = 366;
const WINDOW_GROWTH_FACTOR = 4;
/** Covers a day of an hourly repeat. */
const SAMPLED_OCCURRENCE_COUNT = 24;

/** Garbage collection does not release a cache entry whose key is a date or an instant. */
const CACHE_OPTIONS = { maxSize: 100 };
export const SELECTOR_OPTIONS = {
  memoizeOptions: CACHE_OPTIONS,
  argsMemoizeOptions: CACHE_OPTIONS,
};

export type AgendaQuery = Schemas['AgendaQuery'];
/** Returns items in order of time. */
type ListItems = (interval: Interval) => CalendarItem[];

export const getQueryArgument = (_state: RootState, query: AgendaQuery) =>
  query;
export const getNowArgument = (
  _state: RootState,
  _query: AgendaQuery,
  now: number,
) => now;

/** `startAt` is part of the key, because the range depends on the phone's time zone. */
const createCalendarQuery = weakMapMemoize(
  (firstDate: string, lastDate: string, startAt: number): CalendarQuery => ({
    ...createDateRange(firstDate, lastDate),
    startAt,
    isOverview: false,
  }),
  CACHE_OPTIONS,
);

/** A query without a period covers the next 12 months. */
export function getAgendaRange(
  { period }: AgendaQuery,
  now: number,
): CalendarQuery {
  const firstDate = period?.first_day ?? getLocalDate(now);
  const lastDate = period?.last_day ?? addDays(firstDate, UPCOMING_DAY_COUNT);
  return createCalendarQuery(firstDate, lastDate, getDayStart(firstDate));
}

export function isLongerThanWeek({ firstDate, lastDate }: DateRange): boolean {
  return lastDate >= addDays(firstDate, DAYS_PER_WEEK);
}

function isOpenItem(item: CalendarItem, now: number): boolean {
  return !(item.isDone ?? item.endAt < now);
}

function hasStarted(item: CalendarItem, now: number): boolean {
  return item.isAllDay
    ? getLocalDate(item.startAt) < getLocalDate(now)
    : item.startAt < now;
}

function isAtQueriedTime(
  item: CalendarItem,
  query: AgendaQuery,
  now: number,
): boolean {
  if (
    query.hours &&
    !intersectsHours(item, query.hours, getAgendaRange(query, now))
  ) {
    return false;
  }
  switch (query.position) {
    case 'next':
      // Among tasks, an overdue one is still next.
      return (
        !item.isDone &&
        item.chip !== PAUSED_CHIP &&
        (query.item_kind === 'task' || !hasStarted(item, now))
      );
    case 'previous':
      return item.startAt < now;
    default:
      return query.period !== null || isOpenItem(item, now);
  }
}

/** Searches windows of growing length, because expanding a repeat over a long interval is slow. */
function findItem(
  position: 'first' | 'last',
  { startAt, endAt }: Interval,
  listItems: ListItems,
  windowMs = DAY_MS,
): CalendarItem | undefined {
  const item =
    position === 'first'
      ? listItems({ startAt, endAt: Math.min(endAt, startAt + windowMs) })[0]
      : listItems({ startAt: Math.max(startAt, endAt - windowMs), endAt }).at(
          -1,
        );
  return item || windowMs >= endAt - startAt
    ? item
    : findItem(
        position,
        { startAt, endAt },
        listItems,
        windowMs * WINDOW_GROWTH_FACTOR,
      );
}

/** Returns the occurrence at the query's position, or else the next open one, or else the last. */
function findRepeatItem(
  listItems: ListItems,
  query: AgendaQuery,
  now: number,
): CalendarItem | undefined {
  const range = getAgendaRange(query, now);
  if (query.position === 'last' || query.position === 'previous') {
    return findItem('last', range, listItems);
  }
  if (query.position || !query.period) {
    return findItem('first', range, listItems);
  }
  const listOpenItems: ListItems = interval =>
    listItems(interval).filter(item => isOpenItem(item, now));
  return (
    findItem('first', range, listOpenItems) ??
    findItem('last', range, listItems)
  );
}

/** Times of day recur, so a sample decides this without expanding all of `range`. */
function isPlannedInHours(
  reminder: Reminder,
  range: Interval,
  hours: Hours | null,
): boolean {
  return (
    !hours ||
    listPlannedOccurrences(
      reminder,
      range.startAt,
      range.endAt,
      SAMPLED_OCCURRENCE_COUNT,
    ).some(({ scheduledAt }) => isTimeInHours(getLocalTime(scheduledAt), hours))
  );
}

const createCalendarItem = weakMapMemoize(toCalendarItem);

/** Only a question about reminders includes those that the calendar shows as their task, event or bill. */
const selectMatchingReminders = createSelector(
  [
    selectReminderHistories,
    (state: RootState) => selectIdleReminderIds(state),
    selectContactsById,
    getQueryArgument,
    getNowArgument,
  ],
  (histories, idleIds, contactsById, query, now): CalendarItem[] => {
    const asksForReminders = query.item_kind === 'reminder';
    if (query.item_kind && !asksForReminders) {
      return [];
    }
    const range = getAgendaRange(query, now);
    const listsRepeatsOnce = isLongerThanWeek(range);

    function listItems(
      [reminder, occurrences]: ReminderHistory,
      interval: Interval,
    ) {
      return sortByNumber(
        listReminderItemsInInterval(reminder, interval, occurrences),
        item => item.dueAt,
      )
        .filter(item => item.occurrence || !isHandled(reminder, [], item.key))
        .filter(item => asksForReminders || !isShownAsSource(item))
        .map(item => createCalendarItem(item, contactsById))
        .filter(item => isAtQueriedTime(item, query, now));
    }

    function listMatches([reminder, occurrences]: ReminderHistory) {
      if (!listsRepeatsOnce || !(reminder.repeat_rule || reminder.lead)) {
        return listItems([reminder, occurrences], range);
      }
      // Without `next_due_at`, only the stored occurrences are searched.
      const searchedReminder = isPlannedInHours(reminder, range, query.hours)
        ? reminder
        : { ...reminder, next_due_at: null };
      return (
        findRepeatItem(
          interval => listItems([searchedReminder, occurrences], interval),
          query,
          now,
        ) ?? []
      );
    }

    const items = filterByQuery(
      histories.toArray(),
      query.search_text ?? '',
      ([reminder]) => reminder.title,
    )
      .filter(
        ([reminder]) =>
          !isEventAnnouncement(reminder) && !idleIds.includes(reminder.id),
      )
      .flatMap(listMatches);
    return asksForReminders ? items : mergeLinkedItems(items);
  },
  SELECTOR_OPTIONS,
);

const selectItemsWithoutReminders: CalendarSource = createSelector(
  CALENDAR_SOURCES.filter(source => source !== selectReminderItems),
  (...itemsBySource) => itemsBySource.flat(),
);

/** An event's caption names its client or team, and its location. */
function getSearchableText({ kind, title, caption }: CalendarItem): string {
  return kind === 'event' ? `${title} ${caption}` : title;
}

/** Takes `(state, query, now)` and returns the items in order of time. A range longer than a week has one item per reminder. */
export const selectMatchingItems = createSelector(
  [
    (state: RootState, query: AgendaQuery, now: number) =>
      selectItemsWithoutReminders(state, getAgendaRange(query, now)),
    selectMatchingReminders,
    getQueryArgument,
    getNowArgument,
  ],
  (items, reminderItems, query, now) => {
    const matches = filterByQuery(
      items.filter(({ kind }) => !query.item_kind || kind === query.item_kind),
      query.search_text ?? '',
      getSearchableText,
    ).filter(item => isAtQueriedTime(item, query, now));
    return sortByNumber([...matches, ...reminderItems], item => item.startAt);
  },
  SELECTOR_OPTIONS,
);
