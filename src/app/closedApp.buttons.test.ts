import { overridePhoneTimeZone } from '@/domain/time';
import { ApiError } from '@/services/api/ApiError';
import { disableWebSockets } from '@/testing/disableWebSockets';
import type { FakeSyncServer } from '@/testing/FakeSyncServer';
import { HeadlessApp } from '@/testing/HeadlessApp';
import { buildReminder } from '@/testing/records';
import type { SimulatedAndroid } from '@/testing/SimulatedAndroid';
import { TEST_NOW } from '@/testing/store';
import type { AppStore } from './store';

const DUE_AT = '2027-01-08T17:00:00Z';
const reminder = buildReminder({ due_at: DUE_AT, channels: ['push', 'voice'] });
const ACKNOWLEDGEMENT_BATCH = {
  mutations: [{ requests: [{ url: `/reminders/${reminder.id}/acknowledge` }] }],
};

let android: SimulatedAndroid;
let server: FakeSyncServer;
let app: HeadlessApp;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  disableWebSockets();
  app = new HeadlessApp();
  ({ android, server } = app);
  server.records = { reminders: [reminder] };
  overridePhoneTimeZone(app.timeZone);
  await app.startProcess();
});

describe('Done on a notification', () => {
  beforeEach(() => android.setTime(DUE_AT));

  test('with a network leaves no notification', async () => {
    await android.pressButton('done');

    expect(android.listNotificationTitles()).toEqual([]);
  });

  test('whose request fails shows "Not sent yet"', async () => {
    app.sendRequest.mockRejectedValue(new ApiError(null));

    await android.pressButton('done');

    expect(android.listNotificationTitles()).toEqual(['Not sent yet']);
  });

  test('whose request hangs shows "Not sent yet" before the app is suspended', async () => {
    app.sendRequest.mockReturnValue(new Promise(() => {}));

    android.pressButton('done');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(android.listNotificationTitles()).toEqual(['Not sent yet']);
  });

  test('does not wait for a device report that hangs', async () => {
    app.sendRequest.mockImplementation(request =>
      request.url === '/device-report'
        ? new Promise(() => {})
        : server.handleRequest(request),
    );

    android.pressButton('done');
    await jest.advanceTimersByTimeAsync(0);

    expect(server.batches).toMatchObject([ACKNOWLEDGEMENT_BATCH]);
  });

  describe('in a process that started with unreadable storage', () => {
    let readEntries: jest.SpyInstance;
    let store: AppStore;

    beforeEach(async () => {
      await app.storage.writeEntries([['preferences', '{"textScale":1.3}']]);
      jest.spyOn(console, 'error').mockImplementation();
      readEntries = jest
        .spyOn(app.storage, 'readEntries')
        .mockRejectedValue(new Error('storage is locked'));
      ({ store } = await app.startProcess('background'));
    });

    test('is sent once the storage is readable', async () => {
      readEntries.mockRestore();

      await android.pressButton('done');

      expect(server.batches).toMatchObject([ACKNOWLEDGEMENT_BATCH]);
    });

    test('keeps the stored preferences', async () => {
      readEntries.mockRestore();

      await android.pressButton('done');

      expect(store.getState().preferences.textScale).toBe(1.3);
    });

    test('says that it was not saved while the storage is unreadable', async () => {
      await android.pressButton('done');

      expect([...android.notifications.values()]).toMatchObject([
        { title: 'Tablets', body: expect.stringContaining('wasn’t saved') },
      ]);
    });
  });

  describe('without a network', () => {
    beforeEach(async () => {
      android.hasNetwork = false;
      await android.pressButton('done');
      android.hasNetwork = true;
    });

    test('shows "Not sent yet"', () => {
      expect(android.listNotificationTitles()).toEqual(['Not sent yet']);
    });

    test('is sent by a job when the network returns', async () => {
      await android.runNetworkJobs();

      expect(server.batches).toMatchObject([ACKNOWLEDGEMENT_BATCH]);
    });

    test('is sent by a second job if the first fails', async () => {
      await app.sendRequest.withImplementation(
        () => Promise.reject(new ApiError(null)),
        () => android.runNetworkJobs(),
      );

      await android.runNetworkJobs();

      expect(server.batches).toMatchObject([ACKNOWLEDGEMENT_BATCH]);
    });

    test('is retried later after each failed job', async () => {
      app.sendRequest.mockRejectedValue(new ApiError(null));

      await android.runNetworkJobs();
      await android.runNetworkJobs();

      expect([...android.jobs.values()].at(-1)?.delay).toBe(40_000);
    });

    test('removes "Not sent yet" once it is sent', async () => {
      await android.runNetworkJobs();

      expect(android.listNotificationTitles()).toEqual([]);
    });
  });
});
