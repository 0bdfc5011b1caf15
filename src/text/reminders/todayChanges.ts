import type { TodayChange } from '@/domain/reminders/todayChanges';
import { formatTime, formatZoneName } from '../dates';

/** `previousZone` is the reminder's zone before the edit, and `timeZone` after it. */
export function describeTodayChange(
  change: TodayChange,
  previousZone: string,
  timeZone: string,
): string {
  const formatNewTime = (instant: number) =>
    timeZone === previousZone
      ? formatTime(instant, timeZone)
      : `${formatTime(instant, timeZone)} ${formatZoneName(timeZone)}`;
  if (change.kind === 'added') {
    return `One is sent today at ${formatNewTime(change.scheduledAt)}.`;
  }
  const subject = `The ${formatTime(change.scheduledAt, previousZone)} one`;
  switch (change.kind) {
    case 'dropped':
      return `${subject} won’t be sent today.`;
    case 'stopped':
      return `${subject} stops without being confirmed.`;
    case 'moved':
      return `${subject} moves to ${formatNewTime(change.dueAt)}.`;
    case 'restarted':
      return `${subject} isn’t confirmed, so it’s sent again at ${formatNewTime(change.dueAt)}.`;
    case 'snoozed':
      return `${subject} stays snoozed until ${formatNewTime(change.dueAt)}.`;
    case 'confirmed':
      return `${subject} is already done, so nothing is sent at ${formatNewTime(change.dueAt)}.`;
    case 'paused':
      return `${subject} was paused, so nothing is sent at ${formatNewTime(change.dueAt)}.`;
    case 'skipped':
      return `${subject} was skipped, so nothing is sent at ${formatNewTime(change.dueAt)}.`;
  }
}
