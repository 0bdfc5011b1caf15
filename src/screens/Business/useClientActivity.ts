import { useMemo } from 'react';
import { sortByNumber } from '@/domain/collections';
import {
  listReminderItems,
  type ReminderFilter,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import { useAppSelector } from '@/hooks/useStore';
import { selectOccurrencesByReminderId } from '@/redux/reminders/occurrences';
import { reminderSelectors } from '@/redux/reminders/reminders';

/** Returns a client's reminders, with a title before each section that is not empty. */
export function useClientActivity(
  contactId: string,
  now: number,
): (ReminderItem | string)[] {
  const allReminders = useAppSelector(reminderSelectors.selectAll);
  const occurrences = useAppSelector(selectOccurrencesByReminderId);

  return useMemo(() => {
    const reminders = allReminders.filter(
      reminder =>
        reminder.source_kind !== 'appointment' &&
        reminder.recipient_ids.includes(contactId),
    );
    const listItems = (filter: ReminderFilter) =>
      listReminderItems(reminders, occurrences, filter, now);
    const sections = {
      'Waiting for an answer': listItems('sent'),
      'Upcoming reminders': listItems('upcoming').filter(
        item => item.occurrence?.status !== 'sending',
      ),
      'Past reminders': sortByNumber(
        [...listItems('done'), ...listItems('failed')],
        item => -item.dueAt,
      ),
    };
    return Object.entries(sections).flatMap(([title, items]) =>
      items.length > 0 ? [title, ...items] : [],
    );
  }, [allReminders, occurrences, contactId, now]);
}
