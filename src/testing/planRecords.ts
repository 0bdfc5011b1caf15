import type { CalendarEvent } from '@/domain/calendar/events';
import type { Habit } from '@/domain/habits/habit';
import { createId } from '@/domain/ids';
import type { Task, TaskList, TaskStep } from '@/domain/tasks/task';
import { buildEventRecord } from '@/redux/events/events';
import { HABIT_DEFAULTS } from '@/redux/habits/habits';
import { TASK_DEFAULTS } from '@/redux/tasks/tasks';

export function buildTask(fields: Partial<Task> = {}): Task {
  return { ...TASK_DEFAULTS, id: createId(), title: 'Recycling', ...fields };
}

export function buildTaskList(fields: Partial<TaskList> = {}): TaskList {
  return { id: createId(), name: 'Work', color: 'blue', ...fields };
}

export function buildTaskStep(
  fields: Partial<TaskStep> & Pick<TaskStep, 'task_id'>,
): TaskStep {
  return {
    id: createId(),
    title: 'Paper',
    description: '',
    is_done: false,
    position: 0,
    ...fields,
  };
}

export function buildHabit(fields: Partial<Habit> = {}): Habit {
  return {
    ...HABIT_DEFAULTS,
    id: createId(),
    name: 'Read',
    start_date: '2026-12-01',
    ...fields,
  };
}

export function buildEvent(fields: Partial<CalendarEvent> = {}): CalendarEvent {
  return buildEventRecord({
    id: createId(),
    title: 'Dentist',
    start_at: '2027-01-08T10:30:00Z',
    end_at: '2027-01-08T11:30:00Z',
    time_zone: 'Europe/London',
    ...fields,
  });
}

/** Returns the interval between two `HH:mm` times on 8 January 2027. */
export function buildInterval(startTime: string, endTime = startTime) {
  return {
    startAt: Date.parse(`2027-01-08T${startTime}:00Z`),
    endAt: Date.parse(`2027-01-08T${endTime}:00Z`),
  };
}
