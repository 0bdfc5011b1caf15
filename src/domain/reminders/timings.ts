// What the editor of a task, habit, event or bill knows about its reminders.
import type { Reminder } from '@/services/api/types';
import { countDaysBetween } from '../calendar/dateRanges';
import { getLocalDate, getLocalTime, toIsoInstant } from '../time';
import { getDeadline, toDayLead, type Lead } from './leads';
import type { ReminderSource } from './reminderSource';

/** The reminder of a task that has no deadline ahead has its own time. */
export type Timing = Lead | { dueAt: number };

export interface TimingEdit {
  timing: Timing;
  /** The stored reminder that has or gets `timing`. */
  reminder?: Reminder;
}

const MAX_LEAD_DAYS = 365;

export function isLead(timing: Timing): timing is Lead {
  return !('dueAt' in timing);
}

export function getTiming({ lead, due_at }: Reminder): Timing {
  return lead ?? { dueAt: Date.parse(due_at) };
}

/** Returns the lead of `reminder` after its source changes to `source`. A one-off reminder gets one if its task moves to a future date. */
export function findLeadAfterChange(
  reminder: Reminder,
  source: ReminderSource,
  now: number,
): Lead | null {
  const { lead, repeat_rule, times_of_day, time_zone } = reminder;
  if (
    lead ||
    repeat_rule ||
    times_of_day.length > 0 ||
    source.kind !== 'task'
  ) {
    return lead;
  }
  const [previous] = reminder.source?.generateOccurrences('', time_zone) ?? [];
  const [next] = source.generateOccurrences('', time_zone);
  if (
    !previous ||
    !next ||
    previous.date === next.date ||
    getDeadline(next, time_zone) < now
  ) {
    return null;
  }
  const dueAt = Date.parse(reminder.due_at);
  const days = Math.max(
    0,
    countDaysBetween(getLocalDate(dueAt, time_zone), previous.date),
  );
  return days <= MAX_LEAD_DAYS
    ? { days, time: getLocalTime(dueAt, time_zone) }
    : null;
}

export function toTimingFields(timing: Timing, now: number) {
  return {
    lead: isLead(timing) ? timing : null,
    due_at: toIsoInstant(isLead(timing) ? now : timing.dueAt),
    repeat_rule: null,
    times_of_day: [],
  };
}

export function isSameTiming(first: Timing, second: Timing): boolean {
  return Object.entries(first).every(
    ([name, value]) => second[name as keyof Timing] === value,
  );
}

/** Several leads in minutes can mean the same morning for a source that has only a date. */
export function toDistinctDayLeads(timings: Timing[]): Timing[] {
  return timings
    .map(timing => (isLead(timing) ? toDayLead(timing) : timing))
    .filter(
      (timing, index, all) =>
        all.findIndex(other => isSameTiming(other, timing)) === index,
    );
}

/** Each lead of an event is a reminder of its own. Any other source has one, whose lead changes. */
export function matchTimings(
  kind: ReminderSource['kind'],
  reminders: Reminder[],
  timings: Timing[],
): TimingEdit[] {
  const matches = timings.map(timing =>
    reminders.find(reminder => isSameTiming(getTiming(reminder), timing)),
  );
  const unmatched =
    kind === 'event'
      ? []
      : reminders.filter(reminder => !matches.includes(reminder));
  return timings.map((timing, index) => ({
    timing,
    reminder: matches[index] ?? unmatched.shift(),
  }));
}
