import { act, fireEvent, screen } from '@testing-library/react-native';
import type { CalendarEvent } from '@/domain/calendar/events';
import { createId } from '@/domain/ids';
import type { Attendance } from '@/domain/teams/attendance';
import { pageReceived } from '@/redux/cache/cacheSlice';
import { choosePhoneCalendars } from '@/redux/calendar/phoneCalendars';
import { finishTransitions, launchApp } from '@/testing/launchApp';
import {
  buildPhoneEvent,
  MemoryPhoneCalendars,
  WORK_CALENDAR,
} from '@/testing/MemoryPhoneCalendars';
import { buildEvent, buildTask } from '@/testing/planRecords';
import { SAMPLE_ACCOUNT } from '@/testing/sampleAccount';
import {
  buildSyncPage,
  listQueuedWrites,
  type RecordsByEntity,
} from '@/testing/store';
import { ConflictSheet } from './ConflictSheet';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

const CONCERT = {
  title: 'Concert',
  start_at: '2027-01-20T19:00:00Z',
  end_at: '2027-01-20T22:30:00Z',
};
const DINNER = {
  title: 'Dinner',
  start_at: '2027-01-20T18:30:00Z',
  end_at: '2027-01-20T21:00:00Z',
};
const APPOINTMENT: Partial<CalendarEvent> = {
  ...CONCERT,
  contact_id: SAMPLE_ACCOUNT.contacts[0].id,
  reminder_lead_minutes: [120],
  reminder_channels: ['sms'],
};
let app: Awaited<ReturnType<typeof launchApp>>;
let phoneCalendars: MemoryPhoneCalendars;

async function receiveRecords(records: RecordsByEntity) {
  await act(async () =>
    app.store.dispatch(pageReceived(buildSyncPage(records))),
  );
  await finishTransitions();
}

async function openCalendar(period: string, records: RecordsByEntity) {
  await receiveRecords(records);
  await app.openLink(`plan?date=2027-01-20&period=${period}`);
}

async function pressControl(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await finishTransitions();
}

async function moveItem(label: RegExp, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await finishTransitions();
}

beforeEach(async () => {
  jest.useFakeTimers();
  phoneCalendars = new MemoryPhoneCalendars();
  app = await launchApp({ phoneCalendars });
});

test('a day of the month says how full it is', async () => {
  await openCalendar('month', { events: [CONCERT, DINNER].map(buildEvent) });

  expect(
    screen.getByLabelText(/20 January, 2 items, 4 h busy, 1 overlap/),
  ).toBeTruthy();
});

test('an overlap in the month list opens the sheet with earlier slots', async () => {
  await openCalendar('month', { events: [CONCERT, DINNER].map(buildEvent) });

  await pressControl(/^Concert/);

  expect(screen.getByLabelText('15:00 – 18:30, Move here')).toBeTruthy();
});

test('the overlap sheet offers to move the row that was pressed', async () => {
  await openCalendar('month', { events: [CONCERT, DINNER].map(buildEvent) });

  await pressControl(/^Dinner/);

  expect(screen.getByText('Move Dinner?')).toBeTruthy();
});

test('the overlap sheet closes when another device resolves the overlap', async () => {
  const dinner = buildEvent(DINNER);
  await openCalendar('day', { events: [buildEvent(CONCERT), dinner] });
  await pressControl('1 overlap');

  await receiveRecords({ events: [{ ...dinner, end_at: CONCERT.start_at }] });

  // The sheet's text remains during its closing animation, which does not end in Jest.
  expect(screen.UNSAFE_queryByType(ConflictSheet)).toBeNull();
});

test('the overlap sheet asks before a move that reminds a team at once', async () => {
  const concert = buildEvent({
    ...CONCERT,
    team_id: SAMPLE_ACCOUNT.teams[0].id,
    reminder_lead_minutes: [14 * 24 * 60],
    reminder_channels: ['sms'],
  });
  await openCalendar('day', { events: [concert, buildEvent(DINNER)] });

  await pressControl('1 overlap');
  await pressControl('15:00 – 18:30, Move here');

  expect(
    screen.getByText(/will get a reminder once you’re back online/),
  ).toBeTruthy();
});

test('an overlap with a phone event offers to move only the user’s own', async () => {
  phoneCalendars.events = [
    buildPhoneEvent({
      startAt: Date.parse(CONCERT.start_at),
      endAt: Date.parse(CONCERT.end_at),
    }),
  ];
  await act(() => app.store.dispatch(choosePhoneCalendars([WORK_CALENDAR.id])));
  await openCalendar('day', { events: [buildEvent(DINNER)] });

  await pressControl('1 overlap');

  expect(screen.getByText('Move Dinner?')).toBeTruthy();
  expect(screen.queryByText('Move the other')).toBeNull();
});

test('Home shows an overlap with a phone event', async () => {
  const [{ start_at, end_at }] = SAMPLE_ACCOUNT.events;
  phoneCalendars.events = [
    buildPhoneEvent({
      startAt: Date.parse(start_at),
      endAt: Date.parse(end_at),
    }),
  ];

  await act(() => app.store.dispatch(choosePhoneCalendars([WORK_CALENDAR.id])));
  await finishTransitions();

  expect(screen.getByLabelText(/Board meeting/)).toHaveTextContent(/Overlap/);
});

test('a timed task moves without a gesture', async () => {
  await openCalendar('day', {
    tasks: [buildTask({ title: 'Taxes', due_at: CONCERT.start_at })],
  });

  await moveItem(/^Taxes, 19:00/, 'later');

  expect(listQueuedWrites(app.store)).toMatchObject([
    { request: { body: { due_at: '2027-01-20T19:15:00Z' } } },
  ]);
});

test('a move of a repeating event applies the chosen scope', async () => {
  const event = buildEvent({
    title: 'Choir',
    start_at: '2027-01-13T19:00:00Z',
    end_at: '2027-01-13T20:00:00Z',
    repeat_rule: 'FREQ=WEEKLY;BYDAY=WE',
  });
  await openCalendar('day', { events: [event] });

  await moveItem(/^Choir/, 'later');
  await pressControl(/^This and following events/);

  expect(listQueuedWrites(app.store)).toMatchObject([
    {
      request: {
        body: {
          scope: 'following',
          original_date: '2027-01-20',
          changes: { start_at: '2027-01-20T19:15:00Z' },
        },
      },
    },
  ]);
});

test('a move of an appointment into the past says that the client is not told', async () => {
  await receiveRecords({
    events: [
      buildEvent({
        ...APPOINTMENT,
        start_at: '2027-01-08T19:00:00Z',
        end_at: '2027-01-08T20:00:00Z',
      }),
    ],
  });
  await app.openLink('plan?date=2027-01-08');

  await moveItem(/^Concert/, 'previousDay');

  expect(screen.getByText(/won’t be told/)).toBeTruthy();
});

/** Returns an appointment at `times`, whose client was last told `toldStartAt`. */
function buildToldAppointment(
  times: Pick<CalendarEvent, 'start_at' | 'end_at'>,
  toldStartAt: string,
) {
  const event = buildEvent({ ...APPOINTMENT, ...times });
  const attendance = {
    id: createId(),
    series_id: event.series_id,
    contact_id: event.contact_id,
    original_date: event.start_at.slice(0, 10),
    start_at: event.start_at,
    told_start_at: toldStartAt,
  } as Attendance;
  return { events: [event], attendances: [attendance] };
}

test('a move back from the past says that the client already has the time', async () => {
  const times = {
    start_at: '2027-01-07T19:00:00Z',
    end_at: '2027-01-07T20:00:00Z',
  };
  await receiveRecords(buildToldAppointment(times, '2027-01-08T19:00:00Z'));
  await app.openLink('plan?date=2027-01-07');

  await moveItem(/^Concert/, 'nextDay');

  expect(screen.getByText(/already has this time/)).toBeTruthy();
});

test('the overlap sheet says that the client already has the chosen slot', async () => {
  const times = {
    start_at: '2027-01-08T08:00:00Z',
    end_at: '2027-01-08T12:00:00Z',
  };
  const course = buildEvent({
    start_at: '2027-01-08T07:00:00Z',
    end_at: '2027-01-08T17:00:00Z',
  });
  await receiveRecords(buildToldAppointment(times, course.end_at));
  await receiveRecords({ events: [course] });
  await app.openLink('plan?date=2027-01-08&period=month');

  await pressControl(/^Concert/);
  await pressControl('17:00 – 21:00, Move here');

  expect(screen.getByText(/already has this time/)).toBeTruthy();
});

describe('a move of a confirmed appointment', () => {
  const event = buildEvent(APPOINTMENT);

  beforeEach(async () => {
    await openCalendar('day', { events: [event] });
    await moveItem(/^Concert/, 'later');
  });

  test('asks before it writes', () => {
    expect(screen.getByText(/will be told the new time/)).toBeTruthy();
    expect(listQueuedWrites(app.store)).toEqual([]);
  });

  test('does not overwrite an end that another device has set meanwhile', async () => {
    await receiveRecords({
      events: [{ ...event, end_at: '2027-01-20T23:00:00Z' }],
    });

    await pressControl('Move it');

    expect(listQueuedWrites(app.store)).toEqual([]);
  });

  test('is written without Undo once confirmed', async () => {
    await pressControl('Move it');

    expect(listQueuedWrites(app.store)).toHaveLength(1);
    expect(screen.queryByText('Undo')).toBeNull();
  });
});
