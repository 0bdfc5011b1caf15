import { createId } from '@/domain/ids';
import {
  predictAcknowledgement,
  type Delivery,
} from '@/domain/reminders/occurrences';
import type { NotificationEvent } from '@/platform/notifications';
import { buildOccurrence, buildReminder, TEST_USER } from '@/testing/records';
import { listQueuedWrites, TEST_NOW } from '@/testing/store';
import { TestDevice } from '@/testing/TestDevice';
import { selectUnreadCount, type NotificationRecord } from './notifications';
import { endSession } from '@/redux/account/session';

jest.mock('@/services/realtime/openSocket', () => ({
  openSocket: () => ({ close() {} }),
}));

const reminder = buildReminder({ due_at: '2027-01-08T10:00:00Z' });
const sentOccurrence = buildOwnOccurrence({ next_channel: null });
const reminderRecord = buildRecord({
  kind: 'reminder',
  title: reminder.title,
  device_key: sentOccurrence.id,
  created_at: reminder.due_at,
});
const serverPush = {
  occurrences: [sentOccurrence],
  notifications: [reminderRecord],
};
let device: TestDevice;

const getState = () => device.services.store.getState();
const listAlertTitles = () => device.center.alerts.map(({ title }) => title);
const pressNotification = (type: NotificationEvent['type']) =>
  device.center.pressNotification({
    type,
    notification: device.center.alerts[0]!,
  });

function buildOwnOccurrence(deliveryFields: Partial<Delivery>) {
  const occurrence = buildOccurrence(reminder, Date.parse(reminder.due_at));
  return {
    ...occurrence,
    deliveries: [{ ...occurrence.deliveries[0]!, ...deliveryFields }],
  };
}

function buildRecord(
  fields: Partial<NotificationRecord> = {},
): NotificationRecord {
  return {
    id: createId(),
    kind: 'confirmation',
    title: 'Dad confirmed',
    body: '',
    link: null,
    device_key: null,
    created_at: '2027-01-08T09:00:00Z',
    read_at: null,
    ...fields,
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = new TestDevice();
  device.startProcess();
  await device.services.ready;
});

test('the first sync displays no notification', async () => {
  await device.receiveRecords({ notifications: [buildRecord()] });

  expect(listAlertTitles()).toEqual([]);
});

describe('after the first sync', () => {
  beforeEach(() => device.receiveRecords({ reminders: [reminder] }));

  test('a server notification alerts once, also across a restart', async () => {
    await device.receiveRecords({ notifications: [buildRecord()] });

    device.startProcess();
    await device.flushPromises();

    expect(listAlertTitles()).toEqual(['Dad confirmed']);
  });

  test('a notification older than an hour does not alert', async () => {
    await device.receiveRecords({
      notifications: [buildRecord({ created_at: '2027-01-08T07:59:00Z' })],
    });

    expect(listAlertTitles()).toEqual([]);
  });

  test('only the last three updates of a sync alert', async () => {
    const notifications = ['5', '1', '4', '2', '3'].map(title =>
      buildRecord({ title, created_at: `2027-01-08T08:5${title}:00Z` }),
    );

    await device.receiveRecords({ notifications });

    expect(listAlertTitles()).toEqual(['3', '4', '5']);
  });

  test("the server's copy of a fired trigger does not alert after a restart", async () => {
    await device.setTime(reminder.due_at);
    await device.center.dismissNotification(sentOccurrence.id);
    device.startProcess();
    await device.services.ready;

    await device.receiveRecords(serverPush);

    expect(listAlertTitles()).toEqual(['Tablets']);
  });

  test("the server's copy replaces a trigger that has not fired", async () => {
    await device.receiveRecords(serverPush);

    expect(listAlertTitles()).toEqual(['Tablets']);
    expect(device.center.triggers.size).toBe(0);
  });

  test('a fired trigger is not repeated when the server is behind', async () => {
    await device.receiveRecords({
      users: [{ ...TEST_USER, phone: '+447400100000' }],
      reminders: [{ ...reminder, channels: ['sms', 'push'] }],
    });
    await device.setTime('2027-01-08T10:10:00Z');
    const attempts = [
      { attempted_at: '2027-01-08T10:01:00Z' },
    ] as Delivery['attempts'];

    await device.receiveRecords({
      occurrences: [
        buildOwnOccurrence({ due_at: '2027-01-08T10:11:00Z', attempts }),
      ],
    });
    await device.setTime('2027-01-08T10:11:00Z');

    expect(listAlertTitles()).toEqual(['Tablets']);
  });

  test('Done with the app closed is stored before the handler returns', async () => {
    await device.setTime(reminder.due_at);
    device.startProcess();

    await pressNotification('done');

    device.startProcess();
    await device.services.ready;
    expect(
      listQueuedWrites({ getState }).map(write => write.request),
    ).toMatchObject([
      {
        url: `/reminders/${reminder.id}/acknowledge`,
        body: { is_own_delivery_only: true },
      },
    ]);
  });

  test('Snooze alerts again after ten minutes without a connection', async () => {
    await device.setTime(reminder.due_at);

    await pressNotification('snooze');
    await device.setTime('2027-01-08T10:10:00Z');

    expect(listAlertTitles()).toEqual(['Tablets', 'Tablets']);
  });

  test('Snooze ends before the next occurrence', async () => {
    await device.receiveRecords({
      reminders: [{ ...reminder, repeat_rule: 'FREQ=HOURLY' }],
    });
    await device.setTime('2027-01-08T10:55:00Z');

    await pressNotification('snooze');

    expect(listQueuedWrites({ getState })[0]?.request.body).toMatchObject({
      until: '2027-01-08T10:59:00Z',
    });
  });

  test.each([
    ['the next one is due', { repeat_rule: 'FREQ=HOURLY' }],
    ['this reminder is paused', { paused_at: '2027-01-08T10:30:00Z' }],
  ])('Snooze is refused with a notice if %s', async (reason, fields) => {
    await device.receiveRecords({ reminders: [{ ...reminder, ...fields }] });
    await device.setTime('2027-01-08T11:00:00Z');

    await pressNotification('snooze');

    expect(listQueuedWrites({ getState })).toEqual([]);
    expect(
      device.center.displayedNotifications.get(device.center.alerts[0]!.id)
        ?.body,
    ).toBe(`The 10:00 one wasn’t snoozed, because ${reason}.`);
  });

  test("a tap makes the reminder's path the pending link", async () => {
    await device.setTime(reminder.due_at);

    await pressNotification('tap');

    expect(getState().pendingLink).toBe(`reminders/${reminder.id}`);
  });

  test('an acknowledgement elsewhere dismisses the notification and clears its badge', async () => {
    await device.receiveRecords(serverPush);
    expect(selectUnreadCount(getState())).toBe(1);

    await device.receiveRecords({
      occurrences: [predictAcknowledgement(sentOccurrence, TEST_NOW)],
    });

    expect(device.center.displayedNotifications.size).toBe(0);
    expect(selectUnreadCount(getState())).toBe(0);
  });

  test('sign-out dismisses the displayed notifications', async () => {
    await device.setTime(reminder.due_at);
    expect(device.center.displayedNotifications.size).toBe(1);

    await device.services.store.dispatch(endSession({ deletesQueue: true }));
    await device.flushPromises();

    expect(device.center.displayedNotifications.size).toBe(0);
  });
});
