import type { ActionItem } from '@/domain/notes/actionItems';
import { findPlannedOccurrenceFrom } from '@/domain/reminders/schedule';
import { replaceRepeatPattern } from '@/domain/repeatEnd';
import { combineDateAndTime, getLocalDate, getLocalTime } from '@/domain/time';
import {
  createScheduleValues,
  toScheduleFields,
  type ScheduleValues,
} from '@/forms/reminderSchedule';
import type { Reminder } from '@/services/api/types';

interface ReminderMove {
  dueTime: number;
  /** For the reminder's editor. */
  schedule: ScheduleValues;
}

/** Returns how `reminder` can follow the new date of its edited sentence, or null if it cannot or already does. */
export function proposeMove(
  { text, due_at, has_time, repeat_rule, decision }: ActionItem,
  reminder: Reminder,
  now: number,
): ReminderMove | null {
  const saved = createScheduleValues(reminder);
  if (!due_at || text === decision?.sentence || saved.timesOfDay.length > 1) {
    return null;
  }
  const { timeZone } = saved;
  const { slot, time: savedTime } = saved.timesOfDay[0]!;
  const date = getLocalDate(Date.parse(due_at));
  const keepsTime =
    !has_time && combineDateAndTime(date, savedTime, timeZone) > now;
  const time = keepsTime ? savedTime : getLocalTime(Date.parse(due_at));
  const schedule = {
    date,
    timesOfDay: [{ slot, time }],
    timeZone,
    repeatRule:
      repeat_rule && saved.repeatRule
        ? replaceRepeatPattern(saved.repeatRule, repeat_rule)
        : (repeat_rule ?? saved.repeatRule),
  };
  const dueTime = combineDateAndTime(date, time, timeZone);
  const startsAtDueTime = (values: ScheduleValues) =>
    findPlannedOccurrenceFrom(toScheduleFields(values, { now }), now)
      ?.scheduledAt === dueTime;
  return startsAtDueTime(schedule) && !startsAtDueTime(saved)
    ? { dueTime, schedule }
    : null;
}
