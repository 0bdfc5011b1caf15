// What a screen says will happen to other people and to dependent records.
import { act, screen } from '@testing-library/react-native';
import { findSeriesDate } from '@/domain/teams/eventDates';
import { toIsoInstant } from '@/domain/time';
import { mutationsUpdated } from '@/redux/cache/cacheSlice';
import { replaceNoteContent } from '@/redux/notes/noteEdits';
import { connectionChanged } from '@/redux/sync/connectionSlice';
import { selectMutations } from '@/redux/sync/writeQueue';
import { updateAttendance } from '@/redux/teams/attendanceRows';
import { updateTeamAlert } from '@/redux/teams/teamAlerts';
import {
  finishTransitions,
  launchApp,
  pressControl,
} from '@/testing/launchApp';
import { buildEvent } from '@/testing/planRecords';
import {
  buildContact,
  buildOccurrence,
  buildReminder,
} from '@/testing/records';
import { SAMPLE_ACCOUNT } from '@/testing/sampleAccount';
import { rejectFirstMutation, TEST_NOW } from '@/testing/store';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

let app: Awaited<ReturnType<typeof launchApp>>;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchApp();
});

afterEach(finishTransitions);

test('offline, the editor of a scheduled alert says that it is sent unchanged', async () => {
  const [alert] = SAMPLE_ACCOUNT.team_alerts;
  await app.receiveRecords({
    team_alerts: [
      { ...alert, is_draft: false, send_at: '2027-01-08T12:00:00Z' },
    ],
  });
  await app.openLink(`team-alerts/${alert.id}`);

  await pressControl('Edit alert');

  expect(screen.getByText(/goes out without your changes/)).toBeOnTheScreen();
});

describe('an alert whose edit was refused because it had been sent', () => {
  const alert = {
    ...SAMPLE_ACCOUNT.team_alerts[0],
    is_draft: false,
    send_at: toIsoInstant(TEST_NOW),
  };

  beforeEach(async () => {
    await app.receiveRecords({
      team_alerts: [alert],
      occurrences: [buildOccurrence(buildReminder({ id: alert.id }), TEST_NOW)],
    });
    await act(async () => {
      app.store.dispatch(
        updateTeamAlert(alert, { message: 'Rehearsal is off' }),
      );
      rejectFirstMutation(app.store, {
        errorStatus: 409,
        errorCode: 'alert_already_sent',
      });
    });
    await app.openLink(`team-alerts/${alert.id}`);
  });

  test('shows the message that was sent', () => {
    expect(screen.getByText(alert.message)).toBeOnTheScreen();
  });

  test('offers the edit as a new alert', async () => {
    await pressControl('Review');

    expect(screen.getByText('New alert')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Rehearsal is off')).toBeOnTheScreen();
  });
});

test('offline, a cancellation says that the client is told later', async () => {
  const [event] = SAMPLE_ACCOUNT.events;
  await app.receiveRecords({
    events: [{ ...event, reminder_lead_minutes: [60] }],
  });
  await app.openLink(`events/${event.id}/attendance`);

  await pressControl('Delete event');

  expect(
    screen.getByText(
      /told once you’re back online \(if that’s before the start\)/,
    ),
  ).toBeOnTheScreen();
});

test('a cancellation says that the appointment’s note is deleted', async () => {
  const event = { ...SAMPLE_ACCOUNT.events[0], reminder_lead_minutes: [60] };
  await app.receiveRecords({ events: [event] });
  const eventDate = findSeriesDate([event], event.start_at.slice(0, 10))!;
  await act(async () =>
    app.store.dispatch(
      updateAttendance(eventDate, event.contact_id!, {
        note: 'Allergic to latex',
      }),
    ),
  );
  await app.openLink(`events/${event.id}/attendance`);

  await pressControl('Delete event');

  expect(screen.getByText(/private note is deleted too/)).toBeOnTheScreen();
});

test('deleting a client who owes a fee asks first', async () => {
  const client = buildContact({ name: 'Omar', phone: '+447400200002' });
  const appointment = buildEvent({
    contact_id: client.id,
    start_at: '2027-01-04T10:00:00Z',
    end_at: '2027-01-04T11:00:00Z',
  });
  await app.receiveRecords({ contacts: [client], events: [appointment] });
  await act(async () =>
    app.store.dispatch(
      updateAttendance(
        findSeriesDate([appointment], '2027-01-04')!,
        client.id,
        {
          payment_status: 'unpaid',
          fee: { amount: 4500, currency: 'EUR' },
        },
      ),
    ),
  );
  await app.openLink(`contacts/${client.id}`);

  await pressControl('Delete');

  expect(screen.getByText(/The €45.00 they owe will leave/)).toBeOnTheScreen();
});

test('a note whose edit failed on the server says that it waits to sync', async () => {
  const [note] = SAMPLE_ACCOUNT.notes;
  const { dispatch, getState } = app.store;
  await app.openLink(`notes/${note.id}`);

  act(() => {
    dispatch(replaceNoteContent(note, { body: 'For Monday' }));
    const { id } = selectMutations(getState())[0]!;
    dispatch(mutationsUpdated([{ id, status: 'failed' }]));
    dispatch(connectionChanged({ isOnline: true, hasSyncFailed: false }));
  });

  expect(
    screen.getByText('Saved on this phone, waiting to sync'),
  ).toBeOnTheScreen();
});
