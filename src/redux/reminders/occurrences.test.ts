import {
  listReminderItems,
  type ReminderFilter,
} from '@/domain/reminders/reminderList';
import {
  createPlannedOccurrence,
  predictAcknowledgement,
} from '@/domain/reminders/occurrences';
import { toIsoInstant } from '@/domain/time';
import {
  mutationRemoved,
  mutationsUpdated,
  pageReceived,
} from '@/redux/cache/cacheSlice';
import { buildOccurrenceTarget, buildReminder } from '@/testing/records';
import {
  buildSyncPage,
  createTestStore,
  listQueuedWrites,
  rejectFirstMutation,
  TEST_NOW,
} from '@/testing/store';
import {
  acknowledgeOccurrence,
  selectOccurrencesByReminderId,
  selectSnoozeResult,
  skipOccurrence,
  snoozeOccurrence,
  snoozeOpenOccurrences,
} from './occurrences';
import { confirmOccurrence } from './reminderConfirmation';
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

describe('the result of a snooze', () => {
  const snooze = snoozeOpenOccurrences(
    [target],
    Date.parse('2027-01-08T12:00:00Z'),
  );
  const getResult = (store: AppStore) =>
    selectSnoozeResult(store.getState(), [target]);

  test('is unsent while it is queued', () => {
    const store = createTestStore();

    store.dispatch(snooze);

    expect(getResult(store)).toBe('unsent');
  });

  test('is closed if the occurrence was confirmed while the sheet was open', () => {
    const store = createTestStore();
    store.dispatch(acknowledgeOccurrence(target));

    store.dispatch(snooze);

    expect(getResult(store)).toBe('closed');
  });

  test('is closed if the sync brings a confirmation from another device', () => {
    const store = createTestStore();
    store.dispatch(snooze);
    const confirmed = predictAcknowledgement(
      createPlannedOccurrence(reminder, target),
      TEST_NOW,
    );

    store.dispatch(mutationRemoved(store.getState().cache.mutations[0]!.id));
    store.dispatch(pageReceived(buildSyncPage({ occurrences: [confirmed] })));

    expect(getResult(store)).toBe('closed');
  });
});

test('a rejected snooze does not move its occurrence', () => {
  const store = createTestStore();
  store.dispatch(snoozeOccurrence(target, Date.parse('2027-01-08T12:00:00Z')));

  rejectFirstMutation(store);

  expect(listDueTimes(store, 'upcoming')).toEqual([reminder.due_at]);
});

test('the undo of a skip reverts only that mutation', () => {
  const store = createTestStore();
  const undo = store.dispatch(skipOccurrence(target));
  const { id } = store.getState().cache.mutations[0]!;
  store.dispatch(mutationsUpdated([{ id, status: 'sent' }]));

  undo!();

  expect(listQueuedWrites(store).at(-1)!.request.url).toBe(
    `/sync/mutations/${id}/undo`,
  );
});

test('an acknowledged occurrence is done before the server responds', () => {
  const store = createTestStore();

  store.dispatch(acknowledgeOccurrence(target));

  expect(listDueTimes(store, 'done')).toEqual([reminder.due_at]);
});

test('undo makes an acknowledged occurrence upcoming again', () => {
  const store = createTestStore();

  const undo = store.dispatch(confirmOccurrence(target));
  undo!();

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
