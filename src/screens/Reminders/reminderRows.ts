import { insertSectionTitles } from '../../domain/collections';
import type { ReminderItem } from '../../domain/reminders/reminderList';
import { getLocalDate } from '../../domain/time';
import { formatRelativeDate } from '../../text/dates';

const isEscalating = (item: ReminderItem) =>
  item.occurrence?.status === 'sending';

/** Returns the escalating items, then the others under their dates. */
export function listReminderRows(
  items: ReminderItem[],
  today: string,
): (ReminderItem | string)[] {
  const sections = insertSectionTitles(
    items.filter(item => !isEscalating(item)),
    item => getLocalDate(item.dueAt),
    date => formatRelativeDate(date, today),
  );
  return [...items.filter(isEscalating), ...sections];
}
