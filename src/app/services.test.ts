import { createDateRange } from '@/domain/calendar/dateRanges';
import type { Task } from '@/domain/tasks/task';
import { overridePhoneTimeZone } from '@/domain/time';
import type { PlatformServices } from '@/platform';
import { recordReceived } from '@/redux/cache/cacheSlice';
import { selectCalendarItems } from '@/redux/calendar/calendarItems';
import { selectTaskProgress } from '@/redux/tasks/taskProgress';
import { selectTaskSections } from '@/redux/tasks/taskSections';
import {
  listReminderRows,
  selectRowSources,
} from '@/screens/Reminders/reminderRows';
import { changeAppState } from '@/testing/changeAppState';
import { disableWebSockets } from '@/testing/disableWebSockets';
import { buildTask } from '@/testing/planRecords';
import { createTestPlatform } from '@/testing/platform';
import { buildReminder, TEST_USER } from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import { formatTime } from '@/text/dates';
import { Services } from './services';
import type { RootState } from './store';

let platform: PlatformServices;

async function startProcess() {
  const { store } = new Services(platform);
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  disableWebSockets();
  overridePhoneTimeZone(undefined);
  platform = createTestPlatform();
});

test('times follow a zone that changed in the background', async () => {
  await startProcess();
  platform.device.getTimeZone = () => 'Asia/Tokyo';

  await changeAppState('active');

  expect(formatTime(TEST_NOW)).toBe('18:00');
});

describe('after the phone moves from London to Tokyo', () => {
  const TODAY = '2027-01-08';
  const DUE_TONIGHT = { due_at: '2027-01-08T20:00:00Z' };

  /** Calls `selectValue` in both zones, and returns its second result. */
  async function selectAfterMove<Value>(
    taskFields: Partial<Task>,
    selectValue: (state: RootState) => Value,
  ): Promise<Value> {
    const store = await startProcess();
    const record = buildTask(taskFields);
    store.dispatch(recordReceived({ entity: 'tasks', record }));
    selectValue(store.getState());
    platform.device.getTimeZone = () => 'Asia/Tokyo';
    await changeAppState('active');
    return selectValue(store.getState());
  }

  test('a task is listed only under its new date', async () => {
    const sections = await selectAfterMove(DUE_TONIGHT, state =>
      selectTaskSections(state, 'all', 'dueDate', TODAY),
    );

    expect(sections.map(({ key }) => key)).toEqual(['2027-01-09']);
  });

  test('the progress counts the tasks of the new day', async () => {
    const { day } = await selectAfterMove(DUE_TONIGHT, state =>
      selectTaskProgress(state, TODAY),
    );

    expect(day.dueCount).toBe(0);
  });

  test('a reminder is listed only under its new date', async () => {
    const store = await startProcess();
    const record = buildReminder(DUE_TONIGHT);
    const listRows = () =>
      listReminderRows(
        selectRowSources(store.getState()),
        'upcoming',
        TEST_NOW,
      );
    store.dispatch(recordReceived({ entity: 'reminders', record }));
    listRows();
    platform.device.getTimeZone = () => 'Asia/Tokyo';

    await changeAppState('active');

    expect(listRows()).toMatchObject(['2027-01-09', { reminder: record }]);
  });

  test('a task without a time starts at the new midnight', async () => {
    const [item] = await selectAfterMove({ due_date: TODAY }, state =>
      selectCalendarItems(state, {
        ...createDateRange(TODAY),
        isOverview: false,
      }),
    );

    expect(item?.startAt).toBe(Date.parse('2027-01-07T15:00:00Z'));
  });
});

test('times follow a clock format that changed in the background', async () => {
  await startProcess();
  platform.device.uses24HourClock = false;

  await changeAppState('active');

  expect(formatTime(TEST_NOW)).toMatch(/^9:00\sam$/);
});

test('corrupt preferences do not prevent the start', async () => {
  await platform.storage.writeEntries([['preferences', '{"accentN']]);

  const store = await startProcess();

  expect(store.getState().session.userId).toBe(TEST_USER.id);
});

describe('if the keychain is unreadable at the start', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    jest
      .spyOn(platform.credentialStore, 'readCredentials')
      .mockRejectedValueOnce(new Error('keychain is locked'));
  });

  test('the scheduled notifications stay', async () => {
    await platform.notificationCenter.scheduleTrigger({
      notification: { id: 'tablets', title: 'Tablets', body: '', link: '' },
      fireAt: TEST_NOW + 1,
      isExact: true,
    });

    await startProcess();

    expect(await platform.notificationCenter.listTriggerIds()).toEqual([
      'tablets',
    ]);
  });

  test('resuming restores the session', async () => {
    const store = await startProcess();

    await changeAppState('active');

    expect(store.getState().session.userId).toBe(TEST_USER.id);
  });
});
