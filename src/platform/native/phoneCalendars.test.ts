import { PermissionsAndroid, Platform } from 'react-native';
import { createDateRange, getMonthRange } from '@/domain/calendar/dateRanges';
import { phoneCalendars } from './phoneCalendars';

const mockListEvents = jest.fn();
const mockGetAttendees = jest.fn();

// The package ships no mock, so its JavaScript runs on this one of its native module.
jest.mock('expo', () => ({
  isRunningInExpoGo: () => false,
  createPermissionHook: jest.fn(),
  requireNativeModule: () => ({
    ExpoCalendar: class {
      listEvents() {
        return mockListEvents();
      }
    },
    ExpoCalendarEvent: class {
      getAttendees() {
        return mockGetAttendees();
      }
    },
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    getCalendarPermissions: async () => ({ granted: false }),
    getCalendars: async () => [
      { id: 'ios', title: 'Home', source: { name: 'iCloud' } },
      {
        id: 'android',
        title: 'Work',
        source: { name: 'Google' },
        ownerAccount: 'maya@example.com',
        isVisible: true,
      },
      { id: 'hidden', title: 'Old', isVisible: false },
    ],
  }),
}));
jest.mock('expo-modules-core', () => jest.requireMock('expo'));

function readEvents(calendarId: string, ...events: object[]) {
  mockListEvents.mockResolvedValue(
    events.map(fields => ({
      id: '7',
      title: 'Review',
      startDate: '2027-07-08T10:00:00.000Z',
      endDate: '2027-07-08T11:00:00.000Z',
      allDay: false,
      availability: 'busy',
      ...fields,
    })),
  );
  return phoneCalendars.listEvents([calendarId], getMonthRange('2027-07-01'));
}

beforeEach(() => {
  Platform.OS = 'ios';
  mockGetAttendees.mockReset().mockResolvedValue([]);
});

test('only visible calendars are offered', async () => {
  expect(await phoneCalendars.listCalendars()).toEqual([
    { id: 'ios', name: 'Home', accountName: 'iCloud' },
    { id: 'android', name: 'Work', accountName: 'Google' },
  ]);
});

test('only the chosen calendar is read', async () => {
  expect(await readEvents('ios', {})).toEqual([
    {
      id: '7',
      calendarName: 'Home',
      title: 'Review',
      location: null,
      startAt: Date.parse('2027-07-08T10:00:00Z'),
      endAt: Date.parse('2027-07-08T11:00:00Z'),
      isAllDay: false,
      availability: 'busy',
    },
  ]);
});

test.each([
  ['android', '2027-07-08T00:00:00.000Z', '2027-07-09T00:00:00.000Z'],
  ['ios', '2027-07-07T23:00:00.000Z', '2027-07-08T22:59:59.000Z'],
] as const)(
  'an all-day event on %s covers its local date',
  async (system, startDate, endDate) => {
    Platform.OS = system;
    const { startAt, endAt } = createDateRange('2027-07-08');

    expect(
      await readEvents(system, { allDay: true, startDate, endDate }),
    ).toMatchObject([{ startAt, endAt }]);
  },
);

test.each([
  ['ios', { isCurrentUser: true }, 'declined'],
  ['ios', { isCurrentUser: false }, 'busy'],
  ['android', { email: 'Maya@example.com' }, 'declined'],
  ['android', { email: 'tom@example.com' }, 'busy'],
])(
  'on %s, a refusal by %j makes the event %s',
  async (calendarId, attendee, availability) => {
    mockGetAttendees.mockResolvedValue([{ ...attendee, status: 'declined' }]);

    expect(await readEvents(calendarId, {})).toMatchObject([{ availability }]);
  },
);

test('an event that is marked free stays so', async () => {
  expect(await readEvents('ios', { availability: 'free' })).toMatchObject([
    { availability: 'free' },
  ]);
});

test.each([
  ['android', 'canceled'],
  ['ios', 'cancelled'],
])(
  'on %s, an event with the status %s is left out',
  async (calendarId, status) => {
    expect(await readEvents(calendarId, { status })).toEqual([]);
  },
);

test('a date in Arabic-Indic digits is parsed', async () => {
  const startDate = '٢٠٢٧-٠٧-٠٨T١٠:٣٠:٠٠.٠٠٠Z';

  expect(await readEvents('android', { startDate })).toMatchObject([
    { startAt: Date.parse('2027-07-08T10:30:00Z') },
  ]);
});

test('the attendees of a repeating event are read once', async () => {
  await readEvents('ios', {}, { startDate: '2027-07-08T09:00:00.000Z' });

  expect(mockGetAttendees).toHaveBeenCalledTimes(1);
});

test('iOS reports the library’s permission', async () => {
  expect(await phoneCalendars.hasPermission()).toBe(false);
});

test('Android is asked only for read access', async () => {
  Platform.OS = 'android';
  const request = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('granted');

  await phoneCalendars.requestPermission();

  expect(request.mock.calls).toEqual([['android.permission.READ_CALENDAR']]);
});
