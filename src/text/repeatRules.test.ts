import { createLinkedStore } from '@/testing/linkedReminders';
import { TEST_NOW } from '@/testing/store';
import { describeReminderSchedule, describeRepeatRule } from './repeatRules';

test.each([
  ['FREQ=HOURLY;INTERVAL=8', 'Every 8 hours'],
  ['FREQ=DAILY;COUNT=5', 'Every day, 5 times'],
  ['FREQ=DAILY;UNTIL=20270301', 'Every day until 1 Mar 2027'],
  ['FREQ=WEEKLY', 'Every Friday'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Weekdays'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH', 'Every 2 weeks on Mon, Thu'],
  ['FREQ=MONTHLY', 'Every month on the 22nd'],
  ['FREQ=MONTHLY;BYDAY=-1FR', 'Every month on the last Friday'],
  ['FREQ=DAILY;UNTIL=20270131', 'Every day for 10 days'],
  ['FREQ=MONTHLY;BYMONTHDAY=1,15', 'Every month on the 1st and 15th'],
  ['FREQ=YEARLY;BYMONTH=5;BYDAY=2SU', 'Every year on the second Sunday of May'],
])('%s is described as "%s"', (rule, expected) => {
  expect(describeRepeatRule(rule, '2027-01-22')).toBe(expected);
});

test.each([
  ['07:00', 'On the day at 07:00'],
  ['15:00', '30 min before'],
])('a reminder at %s for a task at 08:00 reads "%s"', (time, expected) => {
  const { getReminder } = createLinkedStore(
    'task',
    { due_at: '2027-01-20T08:00:00Z' },
    { lead: { days: 0, time } },
  );

  expect(describeReminderSchedule(getReminder(), TEST_NOW)).toBe(expected);
});
