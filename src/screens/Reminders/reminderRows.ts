import { lruMemoize } from '@reduxjs/toolkit';
import { insertSectionTitles } from '@/domain/collections';
import {
  listReminderItems,
  sortReminderItems,
  type ReminderFilter,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import { getLocalDate } from '@/domain/time';
import { selectContactsById } from '@/redux/contacts/contacts';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import {
  selectReminderHistories,
  type ReminderHistory,
} from '@/redux/reminders/reminderLists';
import { describeRecipients } from '@/text/deliveries';
import { filterByQuery } from '@/text/search';

const isEscalating = (item: ReminderItem) =>
  item.occurrence?.status === 'sending';

export const selectRowSources = createSingleEntrySelector(
  [selectReminderHistories, selectContactsById],
  (histories, contactsById) => ({ histories, contactsById }),
);

/** Returns one function per value of `now`, so that the results memoized for earlier values are released. */
const createItemLister = lruMemoize(
  (now: number) => (histories: ReminderHistory[], filter: ReminderFilter) =>
    listReminderItems(
      histories.map(([reminder]) => reminder),
      new Map(histories.map(([{ id }, occurrences = []]) => [id, occurrences])),
      filter,
      now,
    ),
);

/** Returns the escalating items, then the others, each group after its `YYYY-MM-DD` date. */
export function listReminderRows(
  { histories, contactsById }: ReturnType<typeof selectRowSources>,
  filter: ReminderFilter,
  query: string,
  now: number,
): (ReminderItem | string)[] {
  const items = filterByQuery(
    sortReminderItems(
      histories.deriveItems(createItemLister(now), filter).toArray(),
      filter,
    ),
    query,
    ({ reminder }) =>
      [
        reminder.title,
        reminder.body,
        describeRecipients(reminder, contactsById),
      ].join(' '),
  );
  const sections = insertSectionTitles(
    items.filter(item => !isEscalating(item)),
    item => getLocalDate(item.dueAt),
  );
  return [...items.filter(isEscalating), ...sections];
}
