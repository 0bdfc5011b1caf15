import { weakMapMemoize } from '@reduxjs/toolkit';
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
  selectReminderChunks,
  type ReminderChunk,
} from '@/redux/reminders/reminderChunks';
import { describeRecipients } from '@/text/deliveries';
import { filterByQuery } from '@/text/search';

const isEscalating = (item: ReminderItem) =>
  item.occurrence?.status === 'sending';

export const selectRowSources = createSingleEntrySelector(
  [selectReminderChunks, selectContactsById],
  (chunks, contactsById) => ({ chunks, contactsById }),
);

/** `maxSize` releases the results for earlier values of `now`. */
const listChunkItems = weakMapMemoize(
  (chunk: ReminderChunk, filter: ReminderFilter, now: number) =>
    listReminderItems(
      chunk.reminders,
      chunk.occurrencesByReminderId,
      filter,
      now,
    ),
  { maxSize: 128 },
);

/** Returns the escalating items, then the others, each group after its `YYYY-MM-DD` date. */
export function listReminderRows(
  { chunks, contactsById }: ReturnType<typeof selectRowSources>,
  filter: ReminderFilter,
  query: string,
  now: number,
): (ReminderItem | string)[] {
  const items = filterByQuery(
    sortReminderItems(
      chunks.flatMap(chunk => listChunkItems(chunk, filter, now)),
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
