import { weakMapMemoize } from '@reduxjs/toolkit';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { RootState } from '@/app/store';
import { getDayStart, type Interval } from '@/domain/calendar/dateRanges';
import {
  filterDueInInterval,
  listReminderItemsInInterval,
} from '@/domain/calendar/reminderOccurrences';
import { findItemPauseEnd, type Pausable } from '@/domain/reminders/pauses';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { getLocalDate } from '@/domain/time';
import { createMultiEntrySelector } from '@/redux/cache/createMultiEntrySelector';
import { selectContactsById } from '@/redux/contacts/contacts';
import { selectIdleReminderIds } from '@/redux/money/debtReminders';
import {
  selectReminderHistories,
  type ReminderHistory,
} from '@/redux/reminders/reminderLists';
import type { Occurrence, Reminder } from '@/services/api/types';
import { describeReminderRepeat } from '@/text/repeatRules';
import {
  getStatusChipProps,
  PAUSED_CHIP,
} from '@/theme/appearance/occurrenceAppearance';
import {
  selectQuery,
  type CalendarItem,
  type CalendarSource,
} from '../calendarItem';
import { isOnTaskDueDate, mergeLinkedItems } from './linkedReminders';

/** The calendar shows these records themselves, so their reminders would repeat them. */
const HIDDEN_SOURCE_KINDS: Reminder['source_kind'][] = [
  'event',
  'appointment',
  'team_event',
  'bill',
];

type ContactsById = ReadonlyMap<string, Pausable>;

/** Returns whether the calendar shows the reminder's task, event or bill instead of `item`. */
export function isShownAsSource(item: ReminderItem): boolean {
  return (
    HIDDEN_SOURCE_KINDS.includes(item.reminder.source_kind) ||
    isOnTaskDueDate(item)
  );
}

/** On a habit, "Skipped" promises that the streak is kept, which a cancelled reminder alone does not do. */
function getOccurrenceChip({
  reminder: { source },
  occurrence,
}: ReminderItem): CalendarItem['chip'] {
  if (
    occurrence?.status === 'cancelled' &&
    source?.kind === 'habit' &&
    !source.isCompleted(occurrence.local_date)
  ) {
    return { label: 'Silenced' };
  }
  return occurrence && getStatusChipProps(occurrence);
}

export function toCalendarItem(
  item: ReminderItem,
  contactsById: ContactsById,
): CalendarItem {
  const { reminder, occurrence, dueAt } = item;
  const { source_kind: kind, source_id: id } = reminder;
  const isPaused = findItemPauseEnd(item, contactsById) !== null;
  const hasEnded =
    occurrence?.status === 'acknowledged' || occurrence?.status === 'cancelled';
  return {
    kind: 'reminder',
    recordId: reminder.id,
    title: reminder.title,
    caption: describeReminderRepeat(reminder),
    icon: BellRing,
    tone: 'green',
    chip: isPaused ? PAUSED_CHIP : getOccurrenceChip(item),
    source:
      id && (kind === 'task' || kind === 'habit') ? { kind, id } : undefined,
    startAt: dueAt,
    endAt: dueAt,
    isDone: hasEnded || undefined,
    open: navigation =>
      navigation.navigate('ReminderDetail', { reminderId: reminder.id }),
  };
}

/** Returns the reminders that have a stored occurrence in the interval, or can have a planned one. */
function filterVisibleReminders(
  histories: ReminderHistory[],
  interval: Interval,
  idleIds: string[],
): ReminderHistory[] {
  return histories
    .filter(
      ([{ id, source_kind }]) =>
        !HIDDEN_SOURCE_KINDS.includes(source_kind) && !idleIds.includes(id),
    )
    .filter(
      ([{ next_due_at }, occurrences]) =>
        (next_due_at && Date.parse(next_due_at) < interval.endAt) ||
        filterDueInInterval(occurrences, interval).length > 0,
    );
}

const listItems = weakMapMemoize(
  (
    interval: Interval,
    contactsById: ContactsById,
    reminder: Reminder,
    occurrences?: Occurrence[],
  ) =>
    listReminderItemsInInterval(reminder, interval, occurrences)
      .filter(item => !isOnTaskDueDate(item))
      .map(item => toCalendarItem(item, contactsById)),
);

function listAllItems(
  histories: ReminderHistory[],
  interval: Interval,
  contactsById: ContactsById,
): CalendarItem[] {
  return histories.flatMap(([reminder, occurrences]) =>
    listItems(interval, contactsById, reminder, occurrences),
  );
}

function listOneOffItems(
  histories: ReminderHistory[],
  interval: Interval,
  contactsById: ContactsById,
): CalendarItem[] {
  return listAllItems(
    histories.filter(([reminder]) => !reminder.repeat_rule),
    interval,
    contactsById,
  );
}

function filterRepeating(histories: ReminderHistory[]): ReminderHistory[] {
  return histories.filter(([reminder]) => reminder.repeat_rule);
}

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
  histories: ReminderHistory[],
): ReminderItem[] {
  const itemsByDate = new Map<string, ReminderItem>();
  let { endAt } = interval;
  for (const [reminder, occurrences] of histories) {
    const items = listItemsUntil(interval, endAt, reminder, occurrences);
    items.forEach(item => itemsByDate.set(getLocalDate(item.dueAt), item));
    while (items.length > 0 && itemsByDate.has(getLocalDate(endAt - 1))) {
      endAt = getDayStart(getLocalDate(endAt - 1));
    }
    if (endAt <= interval.startAt) {
      break;
    }
  }
  return [...itemsByDate.values()];
}

const selectVisibleHistories = createMultiEntrySelector(
  [
    selectReminderHistories,
    selectQuery,
    (state: RootState) => selectIdleReminderIds(state),
  ],
  (histories, query, idleIds) =>
    histories.deriveItems(filterVisibleReminders, query, idleIds),
);

const createSummaryItem = weakMapMemoize(
  (item: ReminderItem, contactsById: ContactsById): CalendarItem => ({
    ...toCalendarItem(item, contactsById),
    isSummary: true,
  }),
);

const selectOccurrenceItems = createMultiEntrySelector(
  [selectVisibleHistories, selectQuery, selectContactsById],
  (histories, query, contactsById) => {
    if (!query.isOverview) {
      return histories.deriveItems(listAllItems, query, contactsById).toArray();
    }
    const repeating = histories.deriveItems(filterRepeating).toArray();
    return [
      ...histories.deriveItems(listOneOffItems, query, contactsById).toArray(),
      ...listOneItemPerDay(query, repeating)
        .filter(item => !isOnTaskDueDate(item))
        .map(item => createSummaryItem(item, contactsById)),
    ];
  },
);

export const selectReminderItems: CalendarSource = createMultiEntrySelector(
  [selectOccurrenceItems],
  mergeLinkedItems,
);
