import type { CalendarSource } from '../calendarItem';
import { selectBillItems } from './bills';
import { selectEventItems } from './events';
import { selectPhoneItems } from './phoneEvents';
import { selectReminderItems } from './reminders';
import { selectTaskItems } from './tasks';

export const CALENDAR_SOURCES: CalendarSource[] = [
  selectEventItems,
  selectPhoneItems,
  selectBillItems,
  selectTaskItems,
  selectReminderItems,
];
