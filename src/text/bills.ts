import { countDaysBetween } from '@/domain/calendar/dateRanges';
import { formatDateInSentence } from './dates';
import { formatCount } from './phrases';

export function describeDueDate(dueDate: string, today: string): string {
  return dueDate < today
    ? `${formatCount(countDaysBetween(dueDate, today), 'day')} overdue`
    : `Due ${formatDateInSentence(dueDate, today)}`;
}

export const BILL_REPEAT_OPTIONS = [
  { value: null, title: 'Just once' },
  { value: 'FREQ=WEEKLY', title: 'Weekly' },
  { value: 'FREQ=WEEKLY;INTERVAL=2', title: 'Every 2 weeks' },
  { value: 'FREQ=WEEKLY;INTERVAL=4', title: 'Every 4 weeks' },
  { value: 'FREQ=MONTHLY', title: 'Monthly' },
  { value: 'FREQ=MONTHLY;INTERVAL=2', title: 'Every 2 months' },
  { value: 'FREQ=MONTHLY;INTERVAL=3', title: 'Every 3 months' },
  { value: 'FREQ=MONTHLY;INTERVAL=6', title: 'Every 6 months' },
  { value: 'FREQ=MONTHLY;INTERVAL=12', title: 'Yearly' },
];
