import type { Timing } from '@/domain/reminders/timings';
import type { EventFormValues } from '@/forms/eventForm';
import type { TaskFormValues } from '@/forms/taskForm';
import type { ScreenTable } from '@/navigation/routes';
import type { EventDraft } from '@/redux/events/events';
import type { HabitDraft } from '@/redux/habits/habits';
import type { TaskDraft } from '@/redux/tasks/tasks';
import { EventEditorScreen } from './EventEditorScreen';
import { HabitDetailScreen } from './HabitDetailScreen';
import { HabitEditorScreen } from './HabitEditorScreen';
import { PhoneEventScreen } from './PhoneEventScreen';
import { TaskEditorScreen } from './TaskEditorScreen';
import { TaskListEditorScreen } from './TaskListEditorScreen';

export type PlanView = 'calendar' | 'tasks' | 'habits';

export type CalendarPeriod = 'day' | 'week' | 'month';

/** `date` and `period` select what the calendar shows; the default is today's timeline. */
export type PlanParams =
  { view?: PlanView; date?: string; period?: CalendarPeriod } | undefined;

export type PlanRoutes = {
  /** `date` selects an occurrence of a repeating event; the default is the next one. */
  EventEditor: {
    eventId: string;
    date?: string;
    draft?: EventDraft;
    proposedValues?: Partial<EventFormValues>;
  };
  HabitDetail: { habitId: string };
  HabitEditor: { habitId: string; draft?: HabitDraft; timings?: Timing[] };
  PhoneEvent: { eventKey: string };
  TaskEditor: {
    taskId: string;
    draft?: TaskDraft;
    proposedValues?: Partial<TaskFormValues>;
  };
  TaskListEditor: { listId: string };
};

export const PLAN_SCREENS: ScreenTable<PlanRoutes> = {
  EventEditor: {
    component: EventEditorScreen,
    path: 'events/:eventId',
    isEditor: true,
  },
  HabitDetail: { component: HabitDetailScreen, path: 'habits/:habitId' },
  HabitEditor: { component: HabitEditorScreen, isEditor: true },
  PhoneEvent: { component: PhoneEventScreen },
  TaskEditor: {
    component: TaskEditorScreen,
    path: 'tasks/:taskId',
    isEditor: true,
  },
  TaskListEditor: { component: TaskListEditorScreen, isEditor: true },
};
