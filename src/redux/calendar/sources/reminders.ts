import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { getDayStart, type Interval } from '@/domain/calendar/dateRanges';
import {
  findNextReminderItem,
  listReminderItemsInInterval,
} from '@/domain/calendar/reminderOccurrences';
import { getDueTime } from '@/domain/reminders/occurrences';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { getLocalDate } from '@/domain/time';
import {
  selectReminderChunks,
  type ReminderChunk,
} from '@/redux/reminders/reminderChunks';
import type { Occurrence, Reminder } from '@/services/api/types';
import { describeReminderRepeat } from '@/text/repeatRules';
import { getStatusChipProps } from '@/theme/appearance/occurrenceAppearance';
import {
  selectQuery,
  type CalendarItem,
  type CalendarSource,
} from '../calendarItem';

/** The calendar shows these records themselves, so their reminders would repeat them. */
const HIDDEN_SOURCE_KINDS: Reminder['source_kind'][] = [
  'event',
  'appointment',
  'team_event',
  'bill',
];

function toCalendarItem({
  reminder,
  occurrence,
  dueAt,
}: ReminderItem): CalendarItem {
  const hasEnded =
    occurrence?.status === 'acknowledged' || occurrence?.status === 'cancelled';
  return {
    kind: 'reminder',
    recordId: reminder.id,
    title: reminder.title,
    caption: describeReminderRepeat(reminder),
    icon: BellRing,
    tone: 'green',
    chip: occurrence && getStatusChipProps(occurrence),
    startAt: dueAt,
    endAt: dueAt,
    isDone: hasEnded || undefined,
    open: navigation =>
      navigation.navigate('ReminderDetail', { reminderId: reminder.id }),
  };
}

/** Returns the reminders that have a stored occurrence in the interval, or can have a planned one. */
const listVisibleReminders = weakMapMemoize(
  ({ startAt, endAt }: Interval, chunk: ReminderChunk) => {
    const isInInterval = (occurrence: Occurrence) => {
      const dueAt = getDueTime(occurrence);
      return dueAt >= startAt && dueAt < endAt;
    };
    return chunk.reminders
      .filter(({ source_kind }) => !HIDDEN_SOURCE_KINDS.includes(source_kind))
      .map(reminder => ({
        reminder,
        occurrences: chunk.occurrencesByReminderId.get(reminder.id),
      }))
      .filter(
        ({ reminder: { next_due_at }, occurrences }) =>
          (next_due_at && Date.parse(next_due_at) < endAt) ||
          occurrences?.some(isInInterval),
      );
  },
);

const listItems = weakMapMemoize(
  (interval: Interval, reminder: Reminder, occurrences?: Occurrence[]) =>
    listReminderItemsInInterval(reminder, interval, occurrences).map(
      toCalendarItem,
    ),
);

const listChunkItems = weakMapMemoize(
  (interval: Interval, chunk: ReminderChunk) =>
    listVisibleReminders(interval, chunk).flatMap(({ reminder, occurrences }) =>
      listItems(interval, reminder, occurrences),
    ),
);

const listItemsUntil = weakMapMemoize(
  (
    { startAt }: Interval,
    endAt: number,
    reminder: Reminder,
    occurrences?: Occurrence[],
  ) => listReminderItemsInInterval(reminder, { startAt, endAt }, occurrences),
);

/** Expanding every repeat over a month is slow, so each is expanded only up to the last day without an item. */
function listOneItemPerDay(
  interval: Interval,
  chunks: ReminderChunk[],
): CalendarItem[] {
  const itemsByDate = new Map<string, ReminderItem>();
  let { endAt } = interval;
  for (const { reminder, occurrences } of chunks.flatMap(chunk =>
    listVisibleReminders(interval, chunk),
  )) {
    const items = listItemsUntil(interval, endAt, reminder, occurrences);
    items.forEach(item => itemsByDate.set(getLocalDate(item.dueAt), item));
    while (items.length > 0 && itemsByDate.has(getLocalDate(endAt - 1))) {
      endAt = getDayStart(getLocalDate(endAt - 1));
    }
    if (endAt <= interval.startAt) {
      break;
    }
  }
  return [...itemsByDate.values()].map(toCalendarItem);
}

export const selectReminderItems: CalendarSource = createSelector(
  [selectReminderChunks, selectQuery],
  (chunks, query) =>
    query.isOverview
      ? listOneItemPerDay(query, chunks)
      : chunks.flatMap(chunk => listChunkItems(query, chunk)),
);

const findNextItem = weakMapMemoize(
  (reminder: Reminder, interval: Interval, occurrences: Occurrence[] = []) => {
    const item = findNextReminderItem(reminder, interval, occurrences);
    return item && toCalendarItem(item);
  },
);

/** Returns at most one item for each reminder, however often it repeats. */
export const selectNextReminderItems: CalendarSource = createSelector(
  [selectReminderChunks, selectQuery],
  (chunks, query) =>
    chunks
      .flatMap(chunk => listVisibleReminders(query, chunk))
      .flatMap(
        ({ reminder, occurrences }) =>
          findNextItem(reminder, query, occurrences) ?? [],
      ),
);
