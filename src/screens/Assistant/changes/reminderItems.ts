// Finds the occurrence of a reminder that a card means.
import type { RootState } from '@/app/store';
import { isTimeInHours } from '@/domain/calendar/hours';
import { getDayStart } from '@/domain/calendar/dateRanges';
import { listReminderItemsInInterval } from '@/domain/calendar/reminderOccurrences';
import { sortByNumber } from '@/domain/collections';
import { isOpen } from '@/domain/reminders/occurrences';
import {
  createPlannedItem,
  createReminderItem,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import {
  findPlannedOccurrence,
  findStoredOccurrence,
} from '@/domain/reminders/schedule';
import { addDays, getLocalDate, getLocalTime, HOUR_MS } from '@/domain/time';
import { selectReminderOccurrences } from '@/redux/reminders/occurrences';
import { selectNextSentOccurrence } from '@/redux/reminders/pauses';
import type { Occurrence, Reminder } from '@/services/api/types';
import type { ChangeCard, PlanContext } from './changePlan';

/** "Done" this long before an occurrence means that one, and not the previous one. */
const EARLY_COMPLETION_MS = HOUR_MS;

export function getOccurrenceKey({ key }: ReminderItem): string {
  return `${key.local_date}/${key.slot}`;
}

function findItemByKey(
  reminder: Reminder,
  occurrences: Occurrence[],
  occurrenceKey: string,
): ReminderItem | undefined {
  const [date, slot] = occurrenceKey.split('/');
  const key = { local_date: date!, slot: Number(slot) };
  const stored = findStoredOccurrence(occurrences, key);
  if (stored) {
    return createReminderItem(reminder, stored);
  }
  const planned = findPlannedOccurrence(reminder, key);
  return planned && createPlannedItem(reminder, planned);
}

function listDayItems(
  reminder: Reminder,
  occurrences: Occurrence[],
  card: ChangeCard,
  date: string,
): ReminderItem[] {
  const zone = reminder.time_zone;
  const day = {
    startAt: getDayStart(date, zone),
    endAt: getDayStart(addDays(date, 1), zone),
  };
  return sortByNumber(
    listReminderItemsInInterval(reminder, day, occurrences),
    item => item.dueAt,
  ).filter(item =>
    isTimeInHours(getLocalTime(item.scheduledAt, zone), card.hours),
  );
}

function isItemOpen({ occurrence }: ReminderItem): boolean {
  return !occurrence || isOpen(occurrence);
}

/**
 * A completion means the latest occurrence that has fallen due on its day, and never one of a later day of a repeat.
 * Any other change means the first one that is still open.
 */
export function selectTargetItem(
  state: RootState,
  reminder: Reminder,
  card: ChangeCard,
  { now, occurrenceKey, requestedAt = now }: PlanContext,
): ReminderItem | undefined {
  const occurrences = selectReminderOccurrences(state, reminder.id);
  if (occurrenceKey) {
    return findItemByKey(reminder, occurrences, occurrenceKey);
  }
  const today = getLocalDate(requestedAt, reminder.time_zone);
  const listItems = (date: string) =>
    listDayItems(reminder, occurrences, card, date);
  const items = listItems(card.date ?? today);
  if (card.action === 'complete' && (reminder.repeat_rule || reminder.lead)) {
    const dueItems = items.filter(
      item => item.scheduledAt <= requestedAt + EARLY_COMPLETION_MS,
    );
    return dueItems.at(-1) ?? items.find(item => item.key.local_date <= today);
  }
  if (card.date && card.action !== 'complete') {
    return items.find(isItemOpen) ?? items.at(-1);
  }
  const next = selectNextSentOccurrence(state, reminder, now);
  if (card.hours && reminder.repeat_rule) {
    const nextDate = next?.key.local_date ?? today;
    const dates = [today, nextDate, addDays(nextDate, 1)];
    const nearestItems = dates.flatMap(listItems);
    return nearestItems.find(isItemOpen) ?? nearestItems.at(-1);
  }
  const storedItems = occurrences.map(occurrence =>
    createReminderItem(reminder, occurrence),
  );
  const openItems = [
    ...storedItems.filter(isItemOpen),
    ...(next ? [createPlannedItem(reminder, next)] : []),
  ];
  return sortByNumber(openItems, item => item.scheduledAt)[0] ?? storedItems[0];
}
