import { predictAcknowledgement } from '@/domain/reminders/occurrences';
import { overridePhoneTimeZone, toIsoInstant } from '@/domain/time';
import { createReminder } from '@/redux/reminders/reminders';
import { disableWebSockets } from '@/testing/disableWebSockets';
import type { FakeSyncServer } from '@/testing/FakeSyncServer';
import { HeadlessApp } from '@/testing/HeadlessApp';
import {
  buildOccurrence,
  buildReminder,
  buildSentOccurrence,
} from '@/testing/records';
import type { SimulatedAndroid } from '@/testing/SimulatedAndroid';
import { TEST_NOW, type RecordsByEntity } from '@/testing/store';

const DUE_AT = '2027-01-08T17:00:00Z';
const reminder = buildReminder({ due_at: DUE_AT, channels: ['push', 'voice'] });

let android: SimulatedAndroid;
let server: FakeSyncServer;
let app: HeadlessApp;

const listSentUrls = () => app.sendRequest.mock.calls.map(([{ url }]) => url);

async function pullRecords(records: RecordsByEntity): Promise<void> {
  server.records = records;
  await android.runPeriodicJob();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  disableWebSockets();
  app = new HeadlessApp();
  ({ android, server } = app);
  server.records = { reminders: [reminder] };
  overridePhoneTimeZone(app.timeZone);
  await app.startProcess();
});

describe('the periodic job', () => {
  test('schedules and reports a reminder from another device', async () => {
    await pullRecords({ reminders: [buildReminder()] });

    expect(server.deviceReports.at(-1)?.triggers).toMatchObject([
      { fire_at: '2027-01-08T10:00:00Z' },
      { fire_at: DUE_AT },
    ]);
  });

  test('removes a notification that was answered elsewhere', async () => {
    android.setTime(DUE_AT);

    await pullRecords({
      occurrences: [
        predictAcknowledgement(buildOccurrence(reminder), Date.now()),
      ],
    });

    expect(android.listNotificationTitles()).toEqual([]);
  });

  test('is not replaced by the process that it starts', async () => {
    const [job] = android.jobs.values();

    await app.startProcess('background');

    expect([...android.jobs.values()][0]).toBe(job);
  });

  test('does not repeat an unchanged report', async () => {
    app.sendRequest.mockClear();

    await android.runPeriodicJob();

    expect(listSentUrls()).toEqual(['/sync']);
  });

  test('restores a trigger that the system has dropped', async () => {
    android.triggers.clear();

    await android.runPeriodicJob();

    android.setTime(DUE_AT);
    expect(android.listNotificationTitles()).toEqual(['Tablets']);
  });
});

test('after a reboot, the job restores the alarms without a network', async () => {
  android.hasNetwork = false;
  await app.startProcess();
  android.reboot();

  await android.runPeriodicJob();

  android.setTime(DUE_AT);
  expect(android.listNotificationTitles()).toEqual(['Tablets']);
});

describe('after a force stop', () => {
  beforeEach(() => android.forceStopApp());

  test('the next launch restores the alarms', async () => {
    await app.startProcess();

    android.setTime(DUE_AT);
    expect(android.listNotificationTitles()).toEqual(['Tablets']);
  });

  test('a trigger that never fired is left out of the report', async () => {
    android.setTime('2027-01-08T18:00:00Z');

    await app.startProcess();

    expect(server.deviceReports.at(-1)?.triggers).toEqual([]);
  });
});

describe('a revoked permission', () => {
  test('for notifications is reported by the job', async () => {
    android.allowsNotifications = false;

    await android.runPeriodicJob();

    expect(server.deviceReports.at(-1)).toMatchObject({
      allows_notifications: false,
      triggers: [],
    });
  });

  test('keeps a trigger that fired meanwhile from being reported as shown', async () => {
    android.allowsNotifications = false;
    await android.runPeriodicJob();
    android.setTime(DUE_AT);
    android.allowsNotifications = true;

    await android.runPeriodicJob();

    expect(server.deviceReports.at(-1)).toMatchObject({
      allows_notifications: true,
      triggers: [],
    });
  });

  test('for exact alarms makes the job schedule inexact ones', async () => {
    const { AlarmType } = jest.requireActual('@notifee/react-native');
    android.allowsExactAlarms = false;

    await android.runPeriodicJob();

    expect([...android.triggers.values()]).toMatchObject([
      { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
    ]);
  });
});

test('a reminder that rang offline is reported before it is created on the server', async () => {
  android.hasNetwork = false;
  const { store } = await app.startProcess();
  store.dispatch(createReminder(buildReminder()));
  await jest.advanceTimersByTimeAsync(0);
  android.setTime('2027-01-11T10:00:00Z');
  await app.startProcess();
  android.hasNetwork = true;
  app.sendRequest.mockClear();

  await app.startProcess();

  expect(app.sendRequest.mock.calls[0]?.[0]).toMatchObject({
    url: '/device-report',
    body: {
      triggers: [
        { fire_at: '2027-01-08T10:00:00Z', is_shown: true },
        { fire_at: DUE_AT },
      ],
    },
  });
});

describe('after a change of zone', () => {
  test('a trigger keeps its instant', async () => {
    app.timeZone = 'America/New_York';

    await android.runPeriodicJob();

    expect([...android.triggers.values()]).toMatchObject([
      { timestamp: Date.parse(DUE_AT) },
    ]);
  });

  test('a trigger states its time in the new zone', async () => {
    const reminderForDad = buildReminder({
      channels: ['sms'],
      includes_owner: false,
      recipient_ids: ['dad'],
      backups: [{ contact_id: null, channels: ['push'] }],
    });
    const occurrence = buildSentOccurrence(reminderForDad);
    await pullRecords({
      reminders: [reminderForDad],
      occurrences: [occurrence],
    });
    app.timeZone = 'America/New_York';

    await android.runPeriodicJob();

    expect(
      android.triggers.get(`${occurrence.id}:backup`)?.notification.body,
    ).toBe('Tablets (05:00)');
  });
});

describe('after a week unopened with 56 notifications due', () => {
  beforeEach(async () => {
    const reminders = Array.from({ length: 8 }, (_, index) =>
      buildReminder({
        due_at: `2027-01-08T${10 + index}:00:00Z`,
        repeat_rule: 'FREQ=DAILY',
      }),
    );
    await pullRecords({
      reminders: [{ ...reminder, channels: ['voice'] }, ...reminders],
    });
    android.setTime('2027-01-15T09:00:00Z');
  });

  test('the server knew when the triggers would end', () => {
    expect(server.deviceReports.at(-1)?.scheduled_until).toBe(
      '2027-01-14T11:00:00Z',
    );
  });

  test('the last notification asks to open the app', () => {
    expect(android.listNotificationTitles().slice(49)).toEqual([
      'Tablets',
      'Open Belfry to keep reminders ringing',
    ]);
  });

  test('the job schedules the next reminders', async () => {
    await app.startProcess();

    await android.runPeriodicJob();

    const times = [...android.triggers.values()].map(
      ({ timestamp }) => timestamp,
    );
    expect(toIsoInstant(Math.min(...times))).toBe('2027-01-15T10:00:00Z');
  });
});
