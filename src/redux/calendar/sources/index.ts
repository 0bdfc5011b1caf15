import type { CalendarSource } from '../calendarItem';
import { selectBillItems } from './bills';
import { selectEventItems } from './events';
import { selectReminderItems } from './reminders';
import { selectTaskItems } from './tasks';

export const CALENDAR_SOURCES: CalendarSource[] = [
  selectEventItems,
  selectBillItems,
  selectTaskItems,
  selectReminderItems,
];
