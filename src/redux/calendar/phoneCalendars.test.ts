import { Services } from '@/app/services';
import { createDateRange } from '@/domain/calendar/dateRanges';
import type { PhoneEvent } from '@/domain/calendar/phoneEvents';
import { signOut } from '@/redux/account/session';
import { pageReceived } from '@/redux/cache/cacheSlice';
import { updateEvent } from '@/redux/events/events';
import { connectionChanged } from '@/redux/sync/connectionSlice';
import { ApiError } from '@/services/api/ApiError';
import { changeAppState } from '@/testing/changeAppState';
import { disableWebSockets } from '@/testing/disableWebSockets';
import {
  buildPhoneEvent,
  MemoryPhoneCalendars,
  WORK_CALENDAR,
} from '@/testing/MemoryPhoneCalendars';
import { buildEvent, buildInterval } from '@/testing/planRecords';
import { createTestPlatform } from '@/testing/platform';
import { buildSyncPage } from '@/testing/store';
import { buildCalendarDay, selectCalendarItems } from './calendarItems';
import {
  choosePhoneCalendars,
  loadPhoneEvents,
  refreshPhoneCalendars,
  selectPhoneCalendarIds,
  selectPhoneEventsByKey,
} from './phoneCalendars';

const DATE = '2027-01-08';
let phoneCalendars: MemoryPhoneCalendars;
let services: Services;
let sendRequest: jest.SpyInstance;

function getDay() {
  const query = { ...createDateRange(DATE), isOverview: false };
  return buildCalendarDay(
    DATE,
    selectCalendarItems(services.store.getState(), query),
  );
}

function listPhoneTitles(): string[] {
  return [...selectPhoneEventsByKey(services.store.getState()).values()].map(
    event => event.title,
  );
}

async function resumeWithEvents(events: PhoneEvent[]): Promise<void> {
  phoneCalendars.events = events;
  await changeAppState('active');
}

beforeEach(async () => {
  jest.useFakeTimers().clearAllMocks();
  disableWebSockets();
  phoneCalendars = new MemoryPhoneCalendars();
  services = new Services(createTestPlatform({ phoneCalendars }));
  sendRequest = jest
    .spyOn(services.api, 'sendRequest')
    .mockRejectedValue(new ApiError(null));
  await services.ready;
  const { dispatch } = services.store;
  dispatch(pageReceived(buildSyncPage({ events: [buildEvent()] })));
  await dispatch(choosePhoneCalendars([WORK_CALENDAR.id]));
  await dispatch(loadPhoneEvents(DATE, DATE));
});

test.each<[Partial<PhoneEvent>, number]>([
  [{ availability: 'busy' }, 1],
  [{ availability: 'free' }, 0],
  [{ availability: 'declined' }, 0],
  [{ isAllDay: true }, 0],
])('a phone event with %j causes %d conflicts', async (fields, expected) => {
  await resumeWithEvents([buildPhoneEvent(fields)]);

  expect(getDay().conflicts).toHaveLength(expected);
});

test('two phone events do not conflict with each other', async () => {
  await resumeWithEvents(
    ['first', 'second'].map(id =>
      buildPhoneEvent({ id, ...buildInterval('15:00', '16:00') }),
    ),
  );

  expect(getDay().conflicts).toEqual([]);
});

test('a return to the foreground reads the events again', async () => {
  await resumeWithEvents([buildPhoneEvent({ title: 'Lunch' })]);

  expect(listPhoneTitles()).toEqual(['Lunch']);
});

test('an event that spans two months is listed once', async () => {
  await resumeWithEvents([
    buildPhoneEvent({ endAt: Date.parse('2027-02-02T10:00:00Z') }),
  ]);

  await services.store.dispatch(loadPhoneEvents(DATE, '2027-02-01'));

  expect(listPhoneTitles()).toEqual(['Board meeting']);
});

test('a revoked permission removes the events', async () => {
  phoneCalendars.isPermitted = false;

  await changeAppState('active');

  expect(listPhoneTitles()).toEqual([]);
});

test('a read that follows a failure restores every month', async () => {
  jest.spyOn(phoneCalendars, 'listEvents').mockRejectedValueOnce(new Error());
  await services.store.dispatch(refreshPhoneCalendars());

  await services.store.dispatch(loadPhoneEvents('2027-03-01', '2027-03-01'));

  expect(listPhoneTitles()).toEqual(['Board meeting']);
});

test('no request, queued write or stored entry holds a phone event', async () => {
  const { store, accountSync, platform } = services;
  const { earlierItem } = getDay().conflicts[0]!;
  store.dispatch(
    updateEvent(earlierItem.recordId, { end_at: '2027-01-08T14:00:00Z' }),
  );
  store.dispatch(connectionChanged({ isOnline: true }));
  await accountSync.syncNow();
  await changeAppState('background');

  for (const output of [
    sendRequest.mock.calls,
    store.getState().cache,
    await platform.storage.readEntries(''),
  ]) {
    const json = JSON.stringify(output);
    expect(json).toContain('2027-01-08T14:00:00Z');
    expect(json).not.toMatch(/Board meeting|Room 4|phone-event-1/);
  }
});

test('a sign-out removes the events and the choice of calendars', async () => {
  await services.store.dispatch(signOut());

  expect(listPhoneTitles()).toEqual([]);
  expect(selectPhoneCalendarIds(services.store.getState())).toEqual([]);
});

test('a read that ends after a sign-out is discarded', async () => {
  jest.spyOn(phoneCalendars, 'listEvents').mockImplementationOnce(async () => {
    await services.store.dispatch(signOut());
    return [buildPhoneEvent()];
  });

  await services.store.dispatch(refreshPhoneCalendars());

  expect(listPhoneTitles()).toEqual([]);
});
