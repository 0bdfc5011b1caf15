import { addDays, DAY_MS } from '../domain/time';
import { formatRelativeDate } from './dates';
import { formatCount } from './phrases';

export function describeDueDate(dueDate: string, today: string): string {
  if (dueDate < today) {
    const dayCount = (Date.parse(today) - Date.parse(dueDate)) / DAY_MS;
    return `${formatCount(dayCount, 'day')} overdue`;
  }
  const dateText = formatRelativeDate(dueDate, today);
  return `Due ${dueDate <= addDays(today, 1) ? dateText.toLowerCase() : dateText}`;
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
