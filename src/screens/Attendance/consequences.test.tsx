// What the screens of an appointment say before a change, and what the change does to its fee.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { deriveId } from '@/domain/ids';
import { connectionChanged } from '@/redux/sync/connectionSlice';
import {
  ATTENDANCE_DEFAULTS,
  selectUnpaidFeesByClientId,
} from '@/redux/teams/attendanceRows';
import { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import {
  finishTransitions,
  launchApp,
  pressControl,
} from '@/testing/launchApp';
import { buildEvent } from '@/testing/planRecords';
import { buildContact, buildReminder } from '@/testing/records';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

const client = buildContact({
  name: 'Omar',
  phone: '+447400200002',
  is_client: true,
});
const appointment = buildEvent({
  contact_id: client.id,
  start_at: '2027-01-04T10:00:00Z',
  end_at: '2027-01-04T11:00:00Z',
  fee: { amount: 45000, currency: 'EUR' },
});
const unpaidRow = {
  ...ATTENDANCE_DEFAULTS,
  id: deriveId(appointment.series_id, `2027-01-04/${client.id}`),
  series_id: appointment.series_id,
  original_date: '2027-01-04',
  contact_id: client.id,
  start_at: appointment.start_at,
  fee: appointment.fee!,
  payment_status: 'unpaid' as const,
};
const paymentReminder = buildReminder({
  source_kind: 'fee',
  source_id: client.id,
  includes_owner: false,
  recipient_ids: [client.id],
  channels: ['sms'],
});
let app: Awaited<ReturnType<typeof launchApp>>;

function getLastRequest() {
  return app.store.getState().cache.mutations.at(-1)?.writes[0]?.request;
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchApp();
  await app.receiveRecords({
    contacts: [client],
    events: [appointment],
    attendances: [unpaidRow],
  });
});

afterEach(finishTransitions);

test('correcting the fee of an appointment corrects what is owed', async () => {
  await app.openLink(`events/${appointment.id}`);

  fireEvent.changeText(screen.getByLabelText('Fee in EUR'), '45');
  await pressControl('Save appointment');

  expect(
    selectUnpaidFeesByClientId(app.store.getState()).get(client.id),
  ).toMatchObject([{ fee: { amount: 4500 } }]);
});

test('deleting an unpaid appointment asks first', async () => {
  await app.openLink(`events/${appointment.id}/attendance`);

  await pressControl('Delete event');

  expect(screen.getByText(/The €450.00 they owe will leave/)).toBeOnTheScreen();
});

test('a deletion states when it was requested', async () => {
  await app.openLink(`events/${appointment.id}/attendance`);

  await pressControl('Delete event');
  await pressControl('Delete');

  expect(getLastRequest()?.body).toEqual({ requested_at: expect.any(String) });
});

describe('the editor of a booked client', () => {
  beforeEach(() => app.openLink(`contacts/${client.id}`));

  test('can keep their answers when the number changes', async () => {
    fireEvent.changeText(
      screen.getByLabelText('Phone number'),
      '+447400200009',
    );

    await pressControl(/Keep their answers/, 'switch');
    await pressControl('Save client');

    expect(getLastRequest()?.body).toEqual({
      phone: '+447400200009',
      keeps_answers: true,
    });
  });

  test('does not ask about answers when an address is added', async () => {
    fireEvent.changeText(
      screen.getByLabelText('E-mail address'),
      'omar@example.com',
    );

    expect(screen.queryByText('Keep their answers')).toBeNull();
  });
});

describe('a cancellation does not promise a notice', () => {
  const event = buildEvent({
    contact_id: client.id,
    reminder_lead_minutes: [60],
    reminder_channels: ['sms'],
  });

  async function openCancellationDialog(): Promise<void> {
    await app.receiveRecords({ events: [event] });
    await app.openLink(`events/${event.id}/attendance`);
    await pressControl('Delete event');
  }

  function mockForecast(forecast: Partial<Schemas['SendForecast']>): void {
    jest.spyOn(app.api, 'sendRequest').mockImplementation(async ({ url }) => {
      if (url !== '/send-forecasts') {
        throw new ApiError(null);
      }
      return { blocked_ids: [], shortfalls: [], ...forecast };
    });
    act(() => {
      app.store.dispatch(connectionChanged({ isOnline: true }));
    });
  }

  test('to a client who has opted out', async () => {
    await app.receiveRecords({
      contacts: [{ ...client, is_phone_opted_out: true }],
    });

    await openCancellationDialog();

    expect(screen.getByText(/^Belfry can’t reach Omar/)).toBeOnTheScreen();
  });

  test('to a blocked number', async () => {
    mockForecast({ blocked_ids: [client.id] });

    await openCancellationDialog();

    expect(screen.getByText(/^Belfry can’t reach Omar/)).toBeOnTheScreen();
  });

  test('to everyone if the daily limit allows only some', async () => {
    mockForecast({
      shortfalls: [{ channel: 'sms', message_count: 2, allowed_count: 1 }],
    });

    await openCancellationDialog();

    expect(screen.getByText(/may not get the message/)).toBeOnTheScreen();
  });

  test('after the daily limit', async () => {
    mockForecast({
      shortfalls: [{ channel: 'sms', message_count: 1, allowed_count: 0 }],
    });

    await openCancellationDialog();

    expect(screen.getByText(/^Belfry can’t reach Omar/)).toBeOnTheScreen();
  });
});

test('a payment reminder cannot be given to another person', async () => {
  await app.receiveRecords({
    reminders: [paymentReminder],
  });
  await app.openLink('business');
  await pressControl(/^1 client owes/);

  await pressControl('Edit reminder');

  expect(screen.getByText('Save reminder')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remind, Omar')).toBeNull();
});

test('a paused payment reminder has no next time', async () => {
  await app.receiveRecords({
    reminders: [{ ...paymentReminder, paused_at: '2027-01-01T00:00:00Z' }],
  });
  await app.openLink('business');

  await pressControl(/^1 client owes/);

  expect(screen.queryByText(/^Next reminder/)).toBeNull();
  expect(screen.getByText('1 appointment')).toBeOnTheScreen();
});

test('the question closes when another device cancels its date', async () => {
  const series = buildEvent({
    contact_id: client.id,
    start_at: '2027-01-15T10:00:00Z',
    end_at: '2027-01-15T11:00:00Z',
    repeat_rule: 'FREQ=WEEKLY',
    reminder_lead_minutes: [60],
  });
  await app.receiveRecords({ events: [series] });
  await app.openLink(`events/${series.id}/attendance?date=2027-01-15`);
  await pressControl('Delete event');

  await app.receiveRecords({
    events: [{ ...series, excluded_dates: ['2027-01-15'] }],
  });

  expect(screen.queryByText('Cancel and tell them')).toBeNull();
});

test('a series whose new start has passed says that later dates are announced', async () => {
  await app.receiveRecords({
    events: [{ ...appointment, repeat_rule: 'FREQ=WEEKLY' }],
  });
  await app.openLink(`events/${appointment.id}/attendance?date=2027-01-04`);
  await pressControl('Edit event');

  await pressControl('All day', 'switch');

  expect(
    screen.getByText(/only tells them about later dates/),
  ).toBeOnTheScreen();
});

test('Unpaid promises no reminder to a client who has opted out', async () => {
  await app.receiveRecords({
    contacts: [{ ...client, is_phone_opted_out: true }],
    reminders: [paymentReminder],
  });
  await app.openLink('business');

  await pressControl(/^1 client owes/);

  expect(screen.getByText('Opted out, so no reminders')).toBeOnTheScreen();
});
