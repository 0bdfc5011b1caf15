import { buildReminder } from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { occurrenceSelectors, snoozeOccurrence } from './occurrences';
import { updateReminder } from './reminders';

const reminder = buildReminder({
  due_at: '2027-01-08T09:00:00Z',
  time_zone: 'Europe/London',
  repeat_rule: 'FREQ=DAILY',
});

function countSnoozesAfterUpdate(fields: Parameters<typeof updateReminder>[1]) {
  const store = createTestStore({ reminders: [reminder] });
  store.dispatch(
    snoozeOccurrence(
      { reminder, scheduledAt: TEST_NOW },
      Date.parse('2027-01-08T10:00:00Z'),
    ),
  );
  store.dispatch(updateReminder(reminder.id, fields));
  return occurrenceSelectors.selectAll(store.getState()).length;
}

test.each([
  { due_at: '2027-01-09T09:00:00Z', repeat_rule: 'FREQ=WEEKLY' },
  { due_at: '2027-01-09T08:00:00Z', time_zone: 'Europe/Paris' },
])('a snooze survives the update %j', fields => {
  expect(countSnoozesAfterUpdate(fields)).toBe(1);
});

test('a changed time clears the snooze', () => {
  expect(countSnoozesAfterUpdate({ due_at: '2027-01-09T09:30:00Z' })).toBe(0);
});
