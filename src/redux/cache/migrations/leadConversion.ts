// Derives the lead that the server's migration gives a reminder which had copied its source's time and rule.
import { countDaysBetween } from '@/domain/calendar/dateRanges';
import { getHabitRepeatRule, type Habit } from '@/domain/habits/habit';
import { findDueDateFrom, type Bill } from '@/domain/bills';
import type { CalendarEvent } from '@/domain/calendar/events';
import { findOccurrenceFrom } from '@/domain/recurrence';
import { splitRule } from '@/domain/repeatRules';
import type { Lead } from '@/domain/reminders/leads';
import type { Task } from '@/domain/tasks/task';
import {
  addDays,
  DAY_MS,
  getLocalDate,
  getLocalTime,
  MINUTE_MS,
  toWallClock,
} from '@/domain/time';
import type { Reminder } from '@/services/api/types';
import type { StoredRecords } from './migrateCache';

const MAX_LEAD_DAYS = 365;

export type StoredBill = Bill & { reminder_lead_days: number };

interface Conversion {
  lead: Lead;
  /** From the date of a send to the date of the source occurrence that it announces. */
  dayCount: number;
}

/** Returns undefined for a reminder that keeps its own schedule. */
export function convertReminder(
  reminder: Reminder,
  records: StoredRecords,
): Conversion | undefined {
  const { source_kind: kind, source_id } = reminder;
  if (
    kind !== 'task' &&
    kind !== 'habit' &&
    kind !== 'bill' &&
    kind !== 'event'
  ) {
    return undefined;
  }
  const source = records.find(`${kind}s`, source_id ?? '');
  return source && CONVERTERS[kind](reminder, source as never);
}

const CONVERTERS = {
  task: convertTask,
  habit: convertHabit,
  bill: convertBill,
  event: convertEvent,
};

/** Returns the due date `reminder_lead_days` after `date`, or else the first one from `date` on. */
export function findAnnouncedDueDate(
  bill: StoredBill,
  date: string,
): string | undefined {
  const expected = addDays(date, bill.reminder_lead_days);
  return findDueDateFrom(bill, expected) === expected
    ? expected
    : findDueDateFrom(bill, date);
}

function convertTask(
  reminder: Reminder,
  { due_at, due_date }: Task,
): Conversion | undefined {
  if (reminder.repeat_rule) {
    return undefined;
  }
  return due_at
    ? deriveMinuteLead(reminder, Date.parse(due_at), reminder.time_zone)
    : deriveDayLead(reminder, due_date);
}

function convertHabit(
  reminder: Reminder,
  habit: Habit,
): Conversion | undefined {
  return reminder.repeat_rule === getHabitRepeatRule(habit)
    ? deriveDayLead(reminder, getStartDate(reminder))
    : undefined;
}

function convertBill(
  reminder: Reminder,
  bill: StoredBill,
): Conversion | undefined {
  return hasSamePeriod(reminder, bill)
    ? deriveDayLead(
        reminder,
        findAnnouncedDueDate(bill, getStartDate(reminder)),
      )
    : undefined;
}

function convertEvent(
  reminder: Reminder,
  event: CalendarEvent,
): Conversion | undefined {
  const firstStartAt = Date.parse(event.start_at);
  const startAt = findOccurrenceFrom(
    {
      startAt: firstStartAt,
      timeZone: event.time_zone,
      repeatRule: event.repeat_rule,
    },
    Date.parse(reminder.due_at) - (Date.parse(event.end_at) - firstStartAt) + 1,
  );
  if (startAt === undefined || !hasSamePeriod(reminder, event)) {
    return undefined;
  }
  return event.is_all_day
    ? deriveDayLead(reminder, getLocalDate(startAt, event.time_zone))
    : deriveMinuteLead(reminder, startAt, event.time_zone);
}

function deriveDayLead(
  reminder: Reminder,
  date: string | null | undefined,
): Conversion | undefined {
  const days = date ? countDaysBetween(getStartDate(reminder), date) : -1;
  const time = getLocalTime(Date.parse(reminder.due_at), reminder.time_zone);
  return days >= 0 && days <= MAX_LEAD_DAYS
    ? { lead: { days, time }, dayCount: days }
    : undefined;
}

function deriveMinuteLead(
  reminder: Reminder,
  startAt: number,
  sourceZone: string,
): Conversion | undefined {
  const dueAt = Date.parse(reminder.due_at);
  const wallClockMs =
    toWallClock(startAt, reminder.time_zone) -
    toWallClock(dueAt, reminder.time_zone);
  const leadMs = wallClockMs >= DAY_MS ? wallClockMs : startAt - dueAt;
  const dayCount = countDaysBetween(
    getStartDate(reminder),
    getLocalDate(startAt, sourceZone),
  );
  return leadMs >= 0 && leadMs <= MAX_LEAD_DAYS * DAY_MS
    ? { lead: { minutes: Math.floor(leadMs / MINUTE_MS) }, dayCount }
    : undefined;
}

function hasSamePeriod(
  reminder: Reminder,
  source: { repeat_rule: string | null },
): boolean {
  const reminderParts = splitRule(reminder.repeat_rule ?? '');
  const sourceParts = splitRule(source.repeat_rule ?? '');
  return (
    reminderParts.FREQ === sourceParts.FREQ &&
    reminderParts.INTERVAL === sourceParts.INTERVAL
  );
}

function getStartDate({ due_at, time_zone }: Reminder): string {
  return getLocalDate(Date.parse(due_at), time_zone);
}
