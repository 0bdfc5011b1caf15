import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Occurrence, Reminder } from '@/services/api/types';
import { sortByNumber } from '../collections';
import type { PlannedOccurrence } from '../recurrence';
import { getDueTime, getExpiryTime } from './occurrences';
import { findNextOccurrence, findPlannedOccurrenceFrom } from './schedule';

export type ReminderFilter = 'upcoming' | 'sent' | 'done' | 'failed';

/** One occurrence of a reminder. `occurrence` is undefined until it is sent or the owner acts on it. */
export interface ReminderItem extends PlannedOccurrence {
  reminder: Reminder;
  occurrence?: Occurrence;
  /** `scheduledAt`, or the end of the snooze. */
  dueAt: number;
}

const FILTERS_BY_STATUS: Record<Occurrence['status'], ReminderFilter[]> = {
  scheduled: ['upcoming'],
  sending: ['upcoming', 'sent'],
  acknowledged: ['done'],
  cancelled: ['done'],
  paused: ['done'],
  exhausted: ['failed'],
  missed: ['failed'],
};

// An item keeps its identity while its inputs do, so that its memoized row is not rendered again.
export const createReminderItem = weakMapMemoize(
  (reminder: Reminder, occurrence: Occurrence): ReminderItem => ({
    reminder,
    occurrence,
    key: { local_date: occurrence.local_date, slot: occurrence.slot },
    scheduledAt: Date.parse(occurrence.scheduled_at),
    dueAt: getDueTime(occurrence),
  }),
);

export const createPlannedItem = weakMapMemoize(
  (reminder: Reminder, planned: PlannedOccurrence): ReminderItem => ({
    reminder,
    ...planned,
    dueAt: planned.scheduledAt,
  }),
);

/** Returns the time of the next occurrence, before which a snooze of `item` must end, or Infinity. */
export function getItemExpiryTime({
  reminder,
  occurrence,
  scheduledAt,
}: ReminderItem): number {
  return occurrence
    ? getExpiryTime(occurrence)
    : (findPlannedOccurrenceFrom(reminder, scheduledAt + 1)?.scheduledAt ??
        Infinity);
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
    const next =
      filter === 'upcoming'
        ? findNextOccurrence(reminder, occurrences ?? [], now)
        : undefined;
    if (next) {
      items.push(createPlannedItem(reminder, next));
    }
  }
  return sortByNumber(items, item => getItemSortKey(item, filter));
}

/** Orders upcoming items with the soonest first, and the others with the latest first. */
export function getItemSortKey(
  item: ReminderItem,
  filter: ReminderFilter,
): number {
  // Under a second, so that items that are due together keep their order after an edit.
  const tieBreakerMs = parseInt(item.reminder.id.slice(-4), 16) / 100;
  return (filter === 'upcoming' ? item.dueAt : -item.dueAt) + tieBreakerMs;
}
