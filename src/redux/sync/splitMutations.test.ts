import type { AppStore } from '@/app/store';
import { snoozeOpenOccurrences } from '@/redux/reminders/occurrences';
import { confirmOccurrences } from '@/redux/reminders/reminderConfirmation';
import { createReminder, updateReminder } from '@/redux/reminders/reminders';
import { moveToTimeZone } from '@/redux/reminders/timeZoneChange';
import {
  buildOccurrenceTarget,
  buildReminder,
  TEST_USER,
} from '@/testing/records';
import { createTestStore, rejectFirstMutation } from '@/testing/store';
import { listSendableMutations } from './dependencies';
import { selectMutations } from './writeQueue';

jest.useFakeTimers();

const DUE_AT = '2027-01-08T09:00:00Z';
const savedReminder = buildReminder({
  due_at: DUE_AT,
  repeat_rule: 'FREQ=DAILY',
});
const rejectedReminder = buildReminder({
  due_at: DUE_AT,
  repeat_rule: 'FREQ=DAILY',
});

function listSendableUrls(store: AppStore): string[] {
  return listSendableMutations(selectMutations(store.getState())).flatMap(
    ({ writes }) => writes.map(write => write.request.url),
  );
}

test('a rejected edit does not block the move of other reminders to a time zone', () => {
  const store = createTestStore({
    users: [TEST_USER],
    reminders: [savedReminder, rejectedReminder],
  });
  store.dispatch(updateReminder(rejectedReminder.id, { title: 'Edited' }));
  store.dispatch(moveToTimeZone(TEST_USER, 'America/New_York'));

  rejectFirstMutation(store);

  expect(listSendableUrls(store)).toContain(`/reminders/${savedReminder.id}`);
});

test('a rejected creation does not block the confirmation of other reminders', () => {
  const store = createTestStore({ reminders: [savedReminder] });
  store.dispatch(createReminder(rejectedReminder));
  store.dispatch(
    confirmOccurrences(
      [savedReminder, rejectedReminder].map(reminder =>
        buildOccurrenceTarget(reminder, DUE_AT),
      ),
    ),
  );

  rejectFirstMutation(store);

  expect(listSendableUrls(store)).toEqual([
    expect.stringContaining(savedReminder.id),
  ]);
});

test('a rejected creation does not block the snooze of other reminders', () => {
  const store = createTestStore({ reminders: [savedReminder] });
  store.dispatch(createReminder(rejectedReminder));
  store.dispatch(
    snoozeOpenOccurrences(
      [savedReminder, rejectedReminder].map(reminder =>
        buildOccurrenceTarget(reminder, DUE_AT),
      ),
      Date.parse('2027-01-08T10:00:00Z'),
    ),
  );

  rejectFirstMutation(store);

  expect(listSendableUrls(store)).toEqual([
    `/reminders/${savedReminder.id}/snooze`,
  ]);
});
