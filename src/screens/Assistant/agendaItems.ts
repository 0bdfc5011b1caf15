// Finds the dated items that a question about the user's plans can mean. Nothing here depends on the time of day.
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
import { isOpen } from '@/domain/reminders/occurrences';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { isHandled, listPlannedOccurrences } from '@/domain/reminders/schedule';
import { isEventAnnouncement } from '@/domain/reminders/sources';
import { addDays, DAY_MS, getLocalTime } from '@/domain/time';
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
export const getTodayArgument = (
  _state: RootState,
  _query: AgendaQuery,
  today: string,
) => today;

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
  today: string,
): CalendarQuery {
  const firstDate = period?.first_day ?? today;
  const lastDate = period?.last_day ?? addDays(firstDate, UPCOMING_DAY_COUNT);
  return createCalendarQuery(firstDate, lastDate, getDayStart(firstDate));
}

export function isLongerThanWeek({ firstDate, lastDate }: DateRange): boolean {
  return lastDate >= addDays(firstDate, DAYS_PER_WEEK);
}

export function isPending({ isDone, chip }: CalendarItem): boolean {
  return !isDone && chip !== PAUSED_CHIP;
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

/** Returns the occurrence that stands for a repeat. For "next" and "previous", each of today's is also a candidate. */
function listRepeatItems(
  listItems: ListItems,
  query: AgendaQuery,
  today: string,
): CalendarItem[] {
  const range = getAgendaRange(query, today);
  const day = createDateRange(today);
  const includesToday = range.firstDate <= today && today <= range.lastDate;
  const listTodayItems = () => (includesToday ? listItems(day) : []);
  const getRangeFrom = (startAt: number) => ({
    startAt: Math.max(range.startAt, startAt),
    endAt: range.endAt,
  });

  switch (query.position) {
    case 'next':
      return listTodayItems().concat(
        findItem('first', getRangeFrom(day.endAt), listItems) ?? [],
      );
    case 'previous': {
      const endAt = Math.min(range.endAt, day.startAt);
      return listTodayItems().concat(
        findItem('last', { ...range, endAt }, listItems) ?? [],
      );
    }
  }
  const item = query.position
    ? findItem(query.position, range, listItems)
    : (findItem('first', getRangeFrom(day.startAt), interval =>
        listItems(interval).filter(({ isDone }) => !isDone),
      ) ?? findItem('last', range, listItems));
  return item ? [item] : [];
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
function isQueriedOccurrence(item: ReminderItem, query: AgendaQuery): boolean {
  const isListed = item.occurrence
    ? query.period !== null || isOpen(item.occurrence)
    : !isHandled(item.reminder, [], item.key);
  return isListed && (query.item_kind === 'reminder' || !isShownAsSource(item));
}

function listReminderItems(
  histories: ReminderHistory[],
  query: AgendaQuery,
  { firstDate: today }: DateRange,
  idleIds: string[],
  contactsById: ReturnType<typeof selectContactsById>,
): CalendarItem[] {
  const range = getAgendaRange(query, today);
  const listsRepeatsOnce = isLongerThanWeek(range);

  function listItems(
    [reminder, occurrences]: ReminderHistory,
    interval: Interval,
  ) {
    return sortByNumber(
      listReminderItemsInInterval(reminder, interval, occurrences),
      item => item.dueAt,
    )
      .filter(item => isQueriedOccurrence(item, query))
      .map(item => createCalendarItem(item, contactsById))
      .filter(item => intersectsHours(item, query.hours, range))
      .filter(item => query.position !== 'next' || isPending(item));
  }

  function listMatches([reminder, occurrences]: ReminderHistory) {
    if (!listsRepeatsOnce || !(reminder.repeat_rule || reminder.lead)) {
      return listItems([reminder, occurrences], range);
    }
    // Without `next_due_at`, only the stored occurrences are searched.
    const searchedReminder = isPlannedInHours(reminder, range, query.hours)
      ? reminder
      : { ...reminder, next_due_at: null };
    return listRepeatItems(
      interval => listItems([searchedReminder, occurrences], interval),
      query,
      today,
    );
  }

  return filterByQuery(
    histories,
    query.search_text ?? '',
    ([reminder]) => reminder.title,
  )
    .filter(
      ([reminder]) =>
        !isEventAnnouncement(reminder) && !idleIds.includes(reminder.id),
    )
    .flatMap(listMatches);
}

const selectMatchingReminders = createSelector(
  [
    selectReminderHistories,
    getQueryArgument,
    (_state: RootState, _query: AgendaQuery, today: string) =>
      createCalendarQuery(today, today, getDayStart(today)),
    (state: RootState) => selectIdleReminderIds(state),
    selectContactsById,
  ],
  (histories, query, day, idleIds, contactsById): CalendarItem[] => {
    if (query.item_kind && query.item_kind !== 'reminder') {
      return [];
    }
    const items = histories
      .deriveItems(listReminderItems, query, day, idleIds, contactsById)
      .toArray();
    return query.item_kind || query.position ? items : mergeLinkedItems(items);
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

/** Takes `(state, query, today)` and returns the items in order of time. In a range longer than a week, repeating reminders are not expanded. */
export const selectMatchingItems = createSelector(
  [
    (state: RootState, query: AgendaQuery, today: string) =>
      selectItemsWithoutReminders(state, getAgendaRange(query, today)),
    selectMatchingReminders,
    getQueryArgument,
    getTodayArgument,
  ],
  (items, reminderItems, query, today) => {
    const range = getAgendaRange(query, today);
    const matches = filterByQuery(
      items.filter(({ kind }) => !query.item_kind || kind === query.item_kind),
      query.search_text ?? '',
      getSearchableText,
    ).filter(item => intersectsHours(item, query.hours, range));
    return sortByNumber([...matches, ...reminderItems], item => item.startAt);
  },
  SELECTOR_OPTIONS,
);
