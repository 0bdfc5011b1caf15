import { lruMemoize } from '@reduxjs/toolkit';
import { groupBy, insertSectionTitles } from '@/domain/collections';
import { findItemPauseEnd } from '@/domain/reminders/pauses';
import {
  listReminderItems,
  sortReminderItems,
  type ReminderFilter,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import { isEventAnnouncement } from '@/domain/reminders/sources';
import { getLocalDate } from '@/domain/time';
import { selectContactsById } from '@/redux/contacts/contacts';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { selectIdleReminderIds } from '@/redux/money/debtReminders';
import {
  selectReminderHistories,
  type ReminderHistory,
} from '@/redux/reminders/reminderLists';
import type { Contact, Reminder } from '@/services/api/types';

export const PAUSED_SECTION = 'Paused';

/** `everyone`, `me`, `clients`, or the id of a contact. */
export type PersonFilter = string;

export const isEscalating = (item: ReminderItem) =>
  item.occurrence?.status === 'sending';

export const selectRowSources = createSingleEntrySelector(
  [selectReminderHistories, selectContactsById, selectIdleReminderIds],
  (histories, contactsById, idleIds) => ({ histories, contactsById, idleIds }),
);

/** Returns one function per value of `now`, so that the results memoized for earlier values are released. */
const createItemLister = lruMemoize(
  (now: number) => (histories: ReminderHistory[], filter: ReminderFilter) =>
    listReminderItems(
      histories
        .map(([reminder]) => reminder)
        .filter(reminder => !isEventAnnouncement(reminder)),
      new Map(histories.map(([{ id }, occurrences = []]) => [id, occurrences])),
      filter,
      now,
    ),
);

function matchesPerson(
  reminder: Reminder,
  person: PersonFilter,
  contactsById: Map<string, Contact>,
): boolean {
  switch (person) {
    case 'everyone':
      return true;
    case 'me':
      return reminder.includes_owner;
    case 'clients':
      return reminder.recipient_ids.some(id => contactsById.get(id)?.is_client);
    default:
      return reminder.recipient_ids.includes(person);
  }
}

/** Returns the escalating items, then the others in groups after their `YYYY-MM-DD` date, then `PAUSED_SECTION`. */
export function listReminderRows(
  { histories, contactsById, idleIds }: ReturnType<typeof selectRowSources>,
  filter: ReminderFilter,
  now: number,
  person: PersonFilter = 'everyone',
): (ReminderItem | string)[] {
  const items = histories
    .deriveItems(createItemLister(now), filter)
    .toArray()
    .filter(({ reminder }) => matchesPerson(reminder, person, contactsById));
  const groups = groupBy(sortReminderItems(items, filter), item => {
    if (isEscalating(item)) {
      return 'escalating';
    }
    const isIdle = !item.occurrence && idleIds.includes(item.reminder.id);
    return !isIdle && findItemPauseEnd(item, contactsById) === null
      ? 'dated'
      : 'paused';
  });
  return [
    ...(groups.get('escalating') ?? []),
    ...insertSectionTitles(groups.get('dated') ?? [], item =>
      getLocalDate(item.dueAt),
    ),
    ...insertSectionTitles(groups.get('paused') ?? [], () => PAUSED_SECTION),
  ];
}
