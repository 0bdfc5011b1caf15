import { predictAcknowledgement } from '@/domain/reminders/occurrences';
import { HOUR_MS, toIsoInstant } from '@/domain/time';
import {
  buildOccurrence,
  buildOccurrenceTarget,
  buildReminder,
  buildSentOccurrence,
} from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import { TestDevice } from '@/testing/TestDevice';
import { isLocalNoticeId } from './localNotices';
import { checkNotificationPermission } from './notificationPermission';
import {
  skipOccurrence,
  snoozeOccurrence,
} from '@/redux/reminders/occurrences';
import { deleteReminder, updateReminder } from '@/redux/reminders/reminders';
import { endSession } from '@/redux/account/session';
import type { AppThunk } from '@/app/store';

jest.mock('@/services/realtime/openSocket', () => ({
  openSocket: () => ({ close() {} }),
}));

const reminder = buildReminder({ due_at: '2027-01-08T17:00:00Z' });
const target = buildOccurrenceTarget(reminder);
const hundredReminders = Array.from({ length: 100 }, (_, index) =>
  buildReminder({ due_at: toIsoInstant(TEST_NOW + (index + 1) * HOUR_MS) }),
);
const hundredDueTimes = hundredReminders.map(({ due_at }) => due_at);
let device: TestDevice;

const listTriggers = () =>
  [...device.center.triggers.values()].filter(
    ({ notification }) => !isLocalNoticeId(notification.id),
  );
const listFireTimes = () =>
  listTriggers()
    .map(trigger => toIsoInstant(trigger.fireAt))
    .sort();

async function dispatchAction(action: AppThunk<unknown>) {
  device.services.store.dispatch(action);
  await device.flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = new TestDevice();
  device.startProcess();
  await device.services.ready;
});

test('the nearest 50 of 100 upcoming reminders are scheduled', async () => {
  await device.receiveRecords({ reminders: hundredReminders });

  expect(listFireTimes()).toEqual(hundredDueTimes.slice(0, 50));
});

test('a debt reminder does not ring while nothing is owed', async () => {
  await device.receiveRecords({
    reminders: [{ ...reminder, source_kind: 'debt', source_id: 'jonas' }],
  });

  expect(listFireTimes()).toEqual([]);
});

describe('the owner as a backup', () => {
  const reminderForDad = buildReminder({
    due_at: '2027-01-08T17:00:00Z',
    channels: ['sms'],
    includes_owner: false,
    recipient_ids: ['dad'],
    backups: [{ contact_id: null, channels: ['push'] }],
  });
  const occurrence = buildSentOccurrence(reminderForDad);

  beforeEach(() =>
    device.receiveRecords({
      reminders: [reminderForDad],
      occurrences: [occurrence],
    }),
  );

  test('an unanswered occurrence has a trigger one gap after its last step', () => {
    expect(listFireTimes()).toEqual(['2027-01-08T17:10:00Z']);
  });

  test('a confirmation cancels the trigger', async () => {
    await device.receiveRecords({
      occurrences: [predictAcknowledgement(occurrence, TEST_NOW)],
    });

    expect(listFireTimes()).toEqual([]);
  });
});

test('fired triggers are refilled', async () => {
  await device.receiveRecords({ reminders: hundredReminders });

  await device.setTime('2027-01-08T12:00:00Z');

  expect(listFireTimes()).toEqual(hundredDueTimes.slice(3, 53));
});

test('a revoked exact-alarm permission makes the triggers inexact', async () => {
  await device.receiveRecords({ reminders: [reminder] });
  expect(listTriggers()).toMatchObject([{ isExact: true }]);

  device.permission = { status: 'granted', allowsExactAlarms: false };
  await dispatchAction(checkNotificationPermission());

  expect(listTriggers()).toMatchObject([{ isExact: false }]);
});

test('a trigger that the system refused is retried with the next plan', async () => {
  jest
    .spyOn(device.center, 'scheduleTrigger')
    .mockRejectedValueOnce(new Error('not authorized'));
  await device.receiveRecords({ reminders: [reminder] });

  await device.receiveRecords({ reminders: [buildReminder()] });

  expect(listFireTimes()).toEqual(['2027-01-08T10:00:00Z', reminder.due_at]);
});

test('an unchanged trigger is not scheduled again', async () => {
  await device.receiveRecords({ reminders: [reminder] });
  const scheduleTrigger = jest.spyOn(device.center, 'scheduleTrigger');

  await device.receiveRecords({ reminders: [buildReminder()] });

  expect(scheduleTrigger).toHaveBeenCalledTimes(1);
});

test('a trigger follows an edit of the title', async () => {
  await device.receiveRecords({ reminders: [reminder] });

  await dispatchAction(updateReminder(reminder.id, { title: 'Drops' }));

  expect(listTriggers()).toMatchObject([{ notification: { title: 'Drops' } }]);
});

test('a snoozed reminder that is then moved offline keeps its snooze', async () => {
  await device.receiveRecords({ reminders: [reminder] });
  await dispatchAction(snoozeOccurrence(target, target.scheduledAt + HOUR_MS));

  await dispatchAction(
    updateReminder(reminder.id, { due_at: '2027-01-08T17:02:00Z' }),
  );

  expect(listFireTimes()).toEqual(['2027-01-08T18:00:00Z']);
});

test.each([
  ['a deletion', deleteReminder(reminder)],
  ['a skip', skipOccurrence(target)],
  ['the removal of push', updateReminder(reminder.id, { channels: ['sms'] })],
  ['sign-out', endSession({ deletesQueue: true })],
])('%s cancels the trigger', async (_name, action) => {
  await device.receiveRecords({ reminders: [reminder] });

  await dispatchAction(action);

  expect(listTriggers()).toEqual([]);
});

test('an acknowledgement on another device cancels the trigger', async () => {
  await device.receiveRecords({ reminders: [reminder] });
  const occurrence = buildOccurrence(reminder, target.scheduledAt);

  await device.receiveRecords({
    occurrences: [predictAcknowledgement(occurrence, TEST_NOW)],
  });

  expect(listTriggers()).toEqual([]);
});

test('an overdue trigger stays pending while the system delays it', async () => {
  await device.receiveRecords({ reminders: [reminder] });
  await device.setTime('2027-01-08T17:03:00Z', { delaysTriggers: true });

  device.startProcess();
  await device.flushPromises();

  expect(listFireTimes()).toEqual([reminder.due_at]);
});
