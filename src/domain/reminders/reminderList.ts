import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Occurrence, Reminder } from '@/services/api/types';
import { sortByNumber } from '../collections';
import { getDueTime } from './occurrences';
import { findNextTime } from './schedule';

export type ReminderFilter = 'upcoming' | 'sent' | 'done' | 'failed';

/** One occurrence of a reminder. `occurrence` is undefined until it is sent or the owner acts on it. */
export interface ReminderItem {
  reminder: Reminder;
  occurrence?: Occurrence;
  scheduledAt: number;
  /** `scheduledAt`, or the end of the snooze. */
  dueAt: number;
}

const FILTERS_BY_STATUS: Record<Occurrence['status'], ReminderFilter[]> = {
  scheduled: ['upcoming'],
  sending: ['upcoming', 'sent'],
  acknowledged: ['done'],
  cancelled: ['done'],
  exhausted: ['failed'],
  missed: ['failed'],
};

export function createReminderItem(
  reminder: Reminder,
  occurrence: Occurrence,
): ReminderItem {
  return {
    reminder,
    occurrence,
    scheduledAt: Date.parse(occurrence.scheduled_at),
    dueAt: getDueTime(occurrence),
  };
}

/** Memoized, so that a reminder's history is read again only when it changes. */
const partitionOccurrences = weakMapMemoize((occurrences: Occurrence[]) => {
  const partition: Partial<Record<ReminderFilter, Occurrence[]>> = {};
  for (const occurrence of occurrences) {
    for (const filter of FILTERS_BY_STATUS[occurrence.status]) {
      (partition[filter] ??= []).push(occurrence);
    }
  }
  return partition;
});

export function filterOccurrences(
  filter: ReminderFilter,
  occurrences: Occurrence[] | undefined,
): Occurrence[] {
  return (occurrences && partitionOccurrences(occurrences)[filter]) ?? [];
}

export function listReminderItems(
  reminders: Reminder[],
  occurrencesByReminderId: Map<string, Occurrence[]>,
  filter: ReminderFilter,
  now: number,
): ReminderItem[] {
  const items: ReminderItem[] = [];
  for (const reminder of reminders) {
    const occurrences = occurrencesByReminderId.get(reminder.id);
    for (const occurrence of filterOccurrences(filter, occurrences)) {
      items.push(createReminderItem(reminder, occurrence));
    }
    const nextTime =
      filter === 'upcoming'
        ? findNextTime(reminder, occurrences ?? [], now)
        : undefined;
    if (nextTime !== undefined) {
      items.push({ reminder, scheduledAt: nextTime, dueAt: nextTime });
    }
  }
  return sortReminderItems(items, filter);
}

/** Returns upcoming items with the soonest first, and the others with the latest first. */
export function sortReminderItems(
  items: ReminderItem[],
  filter: ReminderFilter,
): ReminderItem[] {
  return sortByNumber(items, item =>
    filter === 'upcoming' ? item.dueAt : -item.dueAt,
  );
}
