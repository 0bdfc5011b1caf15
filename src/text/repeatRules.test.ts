import { describeRepeatRule } from './repeatRules';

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
