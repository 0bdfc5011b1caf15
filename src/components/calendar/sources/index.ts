import type { CalendarSource } from '../calendarItem';
import { selectEventItems } from './events';
import { selectReminderItems } from './reminders';
import { selectTaskItems } from './tasks';

export const CALENDAR_SOURCES: CalendarSource[] = [
  selectEventItems,
  selectTaskItems,
  selectReminderItems,
];
