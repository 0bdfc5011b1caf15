import { findNextOccurrence } from '@/domain/reminders/schedule';
import { getLocalDate } from '@/domain/time';
import { buildHabit } from '@/testing/planRecords';
import { buildReminder } from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { setCheckIn } from './habits';
import { occurrenceSelectors } from '@/redux/reminders/occurrences';
import type { AppStore } from '@/app/store';

const TODAY = '2027-01-08';
const habit = buildHabit();
const reminder = buildReminder({
  repeat_rule: 'FREQ=DAILY',
  source_kind: 'habit',
  source_id: habit.id,
});
const records = { habits: [habit], reminders: [reminder] };

function getNextReminderDate(store: AppStore) {
  return getLocalDate(
    findNextOccurrence(
      reminder,
      occurrenceSelectors.selectAll(store.getState()),
      TEST_NOW,
    )!.scheduledAt,
  );
}

test.each(['done', 'skipped'] as const)('a %s day has no reminder', status => {
  const store = createTestStore(records);

  store.dispatch(setCheckIn(habit, TODAY, status));

  expect(getNextReminderDate(store)).toBe('2027-01-09');
});

test('clearing the check-in restores the reminder', () => {
  const store = createTestStore(records);
  store.dispatch(setCheckIn(habit, TODAY, 'done'));

  store.dispatch(setCheckIn(habit, TODAY, null));

  expect(getNextReminderDate(store)).toBe(TODAY);
});

test('correcting a past day leaves today’s reminder', () => {
  const store = createTestStore(records);

  store.dispatch(setCheckIn(habit, '2027-01-07', 'done'));

  expect(getNextReminderDate(store)).toBe(TODAY);
});
