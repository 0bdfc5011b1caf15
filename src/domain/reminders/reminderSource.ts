import { findDueDateFrom, type Bill } from '../bills';
import { getDayStart } from '../calendar/dateRanges';
import type { CalendarEvent } from '../calendar/events';
import { listEventStarts } from '../calendar/eventSeries';
import { isCompletedOn, type Habit } from '../habits/habit';
import { toDueValue, type Task } from '../tasks/task';
import { addDays, getLocalDate, getWeekdayIndex } from '../time';

export interface SourceOccurrence {
  date: string;
  /** Undefined if it lasts all day. */
  startAt?: number;
}

/** A task, habit, event or bill, as its reminders see it. */
export interface ReminderSource {
  kind: 'task' | 'habit' | 'event' | 'bill';
  id: string;
  /** The default title of its reminders. */
  title: string;
  price?: Pick<Bill, 'amount' | 'currency'>;
  /** Whether a lead that has passed is sent at once while its occurrence is ahead. */
  hasDeadlines: boolean;
  /** Whether its occurrences have a `startAt`. */
  hasTimes: boolean;
  /** Yields at most one occurrence per date from `firstDate` on, in ascending order. */
  generateOccurrences(
    firstDate: string,
    timeZone?: string,
  ): Iterable<SourceOccurrence>;
  /** Returns whether nothing is left to remind of on `date`. */
  isCompleted(date: string): boolean;
  /** Returns whether `date` was left out rather than done. */
  isSkipped?(date: string): boolean;
}

export function findSourceOccurrence(
  source: ReminderSource,
  date: string,
  timeZone?: string,
): SourceOccurrence | undefined {
  const [occurrence] = source.generateOccurrences(date, timeZone);
  return occurrence?.date === date ? occurrence : undefined;
}

export function createTaskSource(
  task: Pick<Task, 'id' | 'title' | 'due_date' | 'due_at' | 'done_at'>,
): ReminderSource {
  return {
    kind: 'task',
    id: task.id,
    title: task.title,
    hasTimes: task.due_at !== null,
    hasDeadlines: true,
    *generateOccurrences(firstDate, timeZone) {
      const date = toDueValue(task, timeZone)?.date;
      if (date && date >= firstDate) {
        yield {
          date,
          startAt: task.due_at ? Date.parse(task.due_at) : undefined,
        };
      }
    },
    isCompleted: () => task.done_at !== null,
  };
}

export function createHabitSource(habit: Habit): ReminderSource {
  const isAnyDay = habit.times_per_week !== null;
  return {
    kind: 'habit',
    id: habit.id,
    title: habit.name,
    hasTimes: false,
    hasDeadlines: false,
    *generateOccurrences(firstDate) {
      for (
        let date = firstDate;
        isAnyDay || habit.weekdays.length > 0;
        date = addDays(date, 1)
      ) {
        if (isAnyDay || habit.weekdays.includes(getWeekdayIndex(date))) {
          yield { date };
        }
      }
    },
    isCompleted: date => isCompletedOn(habit, date),
    isSkipped: date => !habit.done_dates.includes(date),
  };
}

export function createEventSource(event: CalendarEvent): ReminderSource {
  return {
    kind: 'event',
    id: event.id,
    title: event.title,
    hasTimes: !event.is_all_day,
    hasDeadlines: true,
    *generateOccurrences(firstDate) {
      let from = getDayStart(firstDate, event.time_zone);
      // Each expansion has a high fixed cost, but most callers read one or two occurrences.
      for (let pageSize = 2; ; pageSize *= 2) {
        const page = listEventStarts(event, from, Infinity, pageSize);
        for (const { startAt } of page) {
          yield {
            date: getLocalDate(startAt, event.time_zone),
            startAt: event.is_all_day ? undefined : startAt,
          };
          from = startAt + 1;
        }
        if (page.length < pageSize) {
          return;
        }
      }
    },
    isCompleted: () => false,
    isSkipped: date => event.excluded_dates.includes(date),
  };
}

export function createBillSource(
  bill: Omit<Bill, 'is_private'>,
): ReminderSource {
  return {
    kind: 'bill',
    id: bill.id,
    title: `Pay ${bill.name}`,
    price: bill,
    hasTimes: false,
    hasDeadlines: true,
    *generateOccurrences(firstDate) {
      for (
        let date = findDueDateFrom(bill, firstDate);
        date;
        date = findDueDateFrom(bill, addDays(date, 1))
      ) {
        yield { date };
      }
    },
    isCompleted: date => date <= (bill.paid_through ?? ''),
  };
}
