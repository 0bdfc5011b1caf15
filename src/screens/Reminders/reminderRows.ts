import { insertSectionTitles } from '../../domain/collections';
import {
  listReminderItems,
  type ReminderFilter,
  type ReminderItem,
} from '../../domain/reminders/reminderList';
import { getLocalDate } from '../../domain/time';
import { selectContactsById } from '../../redux/contacts';
import { createSingleEntrySelector } from '../../redux/createSingleEntrySelector';
import { selectOccurrencesByReminderId } from '../../redux/occurrences';
import { reminderSelectors } from '../../redux/reminders';
import { describeRecipients } from '../../text/deliveries';
import { filterByQuery } from '../../text/search';

const isEscalating = (item: ReminderItem) =>
  item.occurrence?.status === 'sending';

export const selectRowSources = createSingleEntrySelector(
  [
    reminderSelectors.selectAll,
    selectOccurrencesByReminderId,
    selectContactsById,
  ],
  (reminders, occurrences, contactsById) => ({
    reminders,
    occurrences,
    contactsById,
  }),
);

/** Returns the escalating items, then the others, each group after its `YYYY-MM-DD` date. */
export function listReminderRows(
  { reminders, occurrences, contactsById }: ReturnType<typeof selectRowSources>,
  filter: ReminderFilter,
  query: string,
  now: number,
): (ReminderItem | string)[] {
  const items = filterByQuery(
    listReminderItems(reminders, occurrences, filter, now),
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
