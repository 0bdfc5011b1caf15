import { useMemo } from 'react';
import {
  createPlannedOccurrence,
  isOpen,
} from '@/domain/reminders/occurrences';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import type { Channel } from '@/services/api/types';
import { useRemainingSteps } from './useRemainingSteps';

/** Returns the reminder's channels, less those that are or will be skipped for every recipient of an open `item`. */
export function usePlannedChannels(item: ReminderItem): Channel[] {
  const occurrence = useMemo(
    () => item.occurrence ?? createPlannedOccurrence(item.reminder, item),
    [item],
  );
  const steps = useRemainingSteps(occurrence);
  if (!isOpen(occurrence)) {
    return item.reminder.channels;
  }
  const attempts = occurrence.deliveries
    .flatMap(delivery => delivery.attempts)
    .filter(attempt => !attempt.skip_reason);
  const channels = new Set(
    [...attempts, ...steps].map(({ channel }) => channel),
  );
  return item.reminder.channels.filter(channel => channels.has(channel));
}
