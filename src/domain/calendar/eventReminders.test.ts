import { buildEvent } from '@/testing/planRecords';
import { DAY_MS, HOUR_MS } from '../time';
import { findReminderSchedule, getReminderOffsetMs } from './eventReminders';

const TIME_ZONE = 'Europe/London';

function findRule(repeat_rule: string, offsetMs: number) {
  return findReminderSchedule(buildEvent({ repeat_rule }), offsetMs, TIME_ZONE)
    ?.repeatRule;
}

test('a reminder on the same day has the rule of its event', () => {
  expect(findRule('FREQ=MONTHLY;BYDAY=2FR', -HOUR_MS)).toBe(
    'FREQ=MONTHLY;BYDAY=2FR',
  );
});

test.each([
  ['FREQ=WEEKLY;BYDAY=MO,FR', 'FREQ=WEEKLY;BYDAY=TH,SU'],
  ['FREQ=DAILY;UNTIL=20270301', 'FREQ=DAILY;UNTIL=20270228'],
  ['FREQ=MONTHLY;BYMONTHDAY=8', 'FREQ=MONTHLY'],
  ['FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=1', 'FREQ=YEARLY;BYMONTHDAY=-1'],
  ['FREQ=MONTHLY;BYDAY=2FR', undefined],
])('the day before %s is %s', (rule, expected) => {
  expect(findRule(rule, -DAY_MS)).toBe(expected);
});

test('the offset of a reminder that starts at a later occurrence is measured from that one', () => {
  const repeatRule = 'FREQ=WEEKLY';
  const reminder = {
    startAt: Date.parse('2027-06-04T08:30:00Z'),
    timeZone: TIME_ZONE,
    repeatRule,
  };

  expect(
    getReminderOffsetMs(buildEvent({ repeat_rule: repeatRule }), reminder),
  ).toBe(-HOUR_MS);
});
