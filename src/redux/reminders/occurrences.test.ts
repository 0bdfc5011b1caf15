import {
  listReminderItems,
  type ReminderFilter,
} from '@/domain/reminders/reminderList';
import { toIsoInstant } from '@/domain/time';
import { buildOccurrenceTarget, buildReminder } from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import {
  acknowledgeOccurrence,
  selectOccurrencesByReminderId,
  snoozeOccurrence,
  snoozeOpenOccurrences,
} from './occurrences';
import type { AppStore } from '@/app/store';

const reminder = buildReminder({ repeat_rule: 'FREQ=WEEKLY' });
const target = buildOccurrenceTarget(reminder);

function listDueTimes(store: AppStore, filter: ReminderFilter) {
  return listReminderItems(
    [reminder],
    selectOccurrencesByReminderId(store.getState()),
    filter,
    TEST_NOW,
  ).map(item => toIsoInstant(item.dueAt));
}

test('a snooze moves one occurrence and leaves the next', () => {
  const store = createTestStore();

  store.dispatch(snoozeOccurrence(target, Date.parse('2027-01-08T12:00:00Z')));

  expect(listDueTimes(store, 'upcoming')).toEqual([
    '2027-01-08T12:00:00Z',
    '2027-01-15T10:00:00Z',
  ]);
});

test('an occurrence that was confirmed meanwhile is not snoozed', () => {
  const store = createTestStore();
  store.dispatch(acknowledgeOccurrence(target));

  const isSnoozed = store.dispatch(
    snoozeOpenOccurrences([target], Date.parse('2027-01-08T12:00:00Z')),
  );

  expect(isSnoozed).toBe(false);
});

test('an acknowledged occurrence is done before the server responds', () => {
  const store = createTestStore();

  store.dispatch(acknowledgeOccurrence(target));

  expect(listDueTimes(store, 'done')).toEqual([reminder.due_at]);
});

test('undo makes an acknowledged occurrence upcoming again', () => {
  const store = createTestStore();

  const undo = store.dispatch(acknowledgeOccurrence(target));
  undo();

  expect(listDueTimes(store, 'upcoming')).toEqual([reminder.due_at]);
});

test("an acknowledgement keeps the identity of another reminder's occurrences", () => {
  const store = createTestStore();
  const getOccurrences = () =>
    selectOccurrencesByReminderId(store.getState()).get(reminder.id);
  store.dispatch(acknowledgeOccurrence(target));
  const occurrences = getOccurrences();

  store.dispatch(
    acknowledgeOccurrence({ ...target, reminder: buildReminder() }),
  );

  expect(occurrences).toHaveLength(1);
  expect(getOccurrences()).toBe(occurrences);
});
