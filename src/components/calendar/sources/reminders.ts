import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {
  getDayStart,
  type Interval,
} from '../../../domain/calendar/dateRanges';
import {
  findNextReminderItem,
  listReminderItemsInInterval,
} from '../../../domain/calendar/reminderOccurrences';
import { getDueTime } from '../../../domain/reminders/occurrences';
import type { ReminderItem } from '../../../domain/reminders/reminderList';
import { getLocalDate, toIsoInstant } from '../../../domain/time';
import {
  occurrenceSelectors,
  selectOccurrencesByReminderId,
} from '../../../redux/occurrences';
import { reminderSelectors } from '../../../redux/reminders';
import type { Occurrence, Reminder } from '../../../services/api/types';
import { describeReminderRepeat } from '../../../text/repeatRules';
import { getStatusChipProps } from '../../reminders/occurrenceAppearance';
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

const listItems = weakMapMemoize(
  (interval: Interval, reminder: Reminder, occurrences?: Occurrence[]) =>
    listReminderItemsInInterval(reminder, interval, occurrences).map(
      toCalendarItem,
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
  reminders: Reminder[],
  occurrencesByReminderId: Map<string, Occurrence[]>,
  interval: Interval,
): CalendarItem[] {
  const itemsByDate = new Map<string, ReminderItem>();
  let { endAt } = interval;
  for (const reminder of reminders) {
    const items = listItemsUntil(
      interval,
      endAt,
      reminder,
      occurrencesByReminderId.get(reminder.id),
    );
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

const listDueReminderIds = weakMapMemoize(
  ({ startAt, endAt }: Interval, occurrences: Occurrence[]) =>
    occurrences
      .filter(occurrence => {
        const dueAt = getDueTime(occurrence);
        return dueAt >= startAt && dueAt < endAt;
      })
      .map(occurrence => occurrence.reminder_id),
);

/** Returns the reminders that have a stored occurrence in the query's range, or can have a planned one. */
const selectVisibleReminders = createSelector(
  [reminderSelectors.selectAll, occurrenceSelectors.selectChunks, selectQuery],
  (reminders, occurrenceChunks, query) => {
    const dueIds = new Set(
      occurrenceChunks.flatMap(chunk => listDueReminderIds(query, chunk)),
    );
    // ISO instants in UTC sort as text, which is faster than parsing each one.
    const endInstant = toIsoInstant(query.endAt);
    return reminders.filter(
      ({ id, next_due_at, source_kind }) =>
        (dueIds.has(id) || (next_due_at && next_due_at < endInstant)) &&
        !HIDDEN_SOURCE_KINDS.includes(source_kind),
    );
  },
);

export const selectReminderItems: CalendarSource = createSelector(
  [selectVisibleReminders, selectOccurrencesByReminderId, selectQuery],
  (reminders, occurrencesByReminderId, query) =>
    query.isOverview
      ? listOneItemPerDay(reminders, occurrencesByReminderId, query)
      : reminders.flatMap(reminder =>
          listItems(query, reminder, occurrencesByReminderId.get(reminder.id)),
        ),
);

const findNextItem = weakMapMemoize(
  (reminder: Reminder, interval: Interval, occurrences: Occurrence[] = []) => {
    const item = findNextReminderItem(reminder, interval, occurrences);
    return item && toCalendarItem(item);
  },
);

/** Returns at most one item for each reminder, however often it repeats. */
export const selectNextReminderItems: CalendarSource = createSelector(
  [selectVisibleReminders, selectOccurrencesByReminderId, selectQuery],
  (reminders, occurrencesByReminderId, query) =>
    reminders.flatMap(
      reminder =>
        findNextItem(
          reminder,
          query,
          occurrencesByReminderId.get(reminder.id),
        ) ?? [],
    ),
);
