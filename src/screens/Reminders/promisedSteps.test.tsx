import { render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Provider } from 'react-redux';
import { Text } from '@/components';
import { EscalationCard } from '@/components/reminders/EscalationCard';
import {
  createPlannedOccurrence,
  predictSnooze,
} from '@/domain/reminders/occurrences';
import { listReminderItems } from '@/domain/reminders/reminderList';
import { usePlannedChannels } from '@/hooks/reminders/usePlannedChannels';
import { ServicesContext } from '@/hooks/useServices';
import { UserContext } from '@/hooks/useUser';
import type { Occurrence, Reminder } from '@/services/api/types';
import { disableWebSockets } from '@/testing/disableWebSockets';
import {
  buildContact,
  buildReminder,
  buildSentOccurrence,
  TEST_USER,
} from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import { TestDevice } from '@/testing/TestDevice';
import { ReminderDetailScreen } from './ReminderDetailScreen';
import { ReminderEditorScreen } from './ReminderEditorScreen';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
  useNavigation: () => ({}),
  usePreventRemove: () => {},
  useRoute: () => ({}),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const user = { ...TEST_USER, phone: '+447400100000' };
const dad = buildContact();
const pausedContact = buildContact({
  name: 'Mum',
  paused_at: '2027-01-01T00:00:00Z',
});

async function renderScreen<Props extends object>(
  ReminderScreen: ComponentType<Props>,
  reminder: Reminder,
  occurrences: Occurrence[] = [],
) {
  const device = new TestDevice();
  device.startProcess();
  await device.services.ready;
  await device.receiveRecords({
    users: [user],
    contacts: [dad, pausedContact],
    reminders: [reminder],
    occurrences,
  });
  const props = { route: { params: { reminderId: reminder.id } } } as Props;
  await render(
    <ServicesContext value={device.services}>
      <Provider store={device.services.store}>
        <UserContext value={user}>
          <ReminderScreen {...props} />
        </UserContext>
      </Provider>
    </ServicesContext>,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  disableWebSockets();
});

test('the editor shows each recipient’s own times', async () => {
  await renderScreen(
    ReminderEditorScreen,
    buildReminder({
      recipient_ids: [dad.id],
      channels: ['push', 'sms', 'voice'],
    }),
  );

  expect(screen.getByText('You at 10:10 · Dad at 10:00')).toBeTruthy();
  expect(screen.getByText('You at 10:20 · Dad at 10:10')).toBeTruthy();
});

test('the editor warns of a paused recipient', async () => {
  await renderScreen(
    ReminderEditorScreen,
    buildReminder({ recipient_ids: [pausedContact.id] }),
  );

  expect(
    screen.getByText('Mum’s reminders are paused until you resume'),
  ).toBeTruthy();
});

test('a team alert does not skip a paused member', async () => {
  const AlertSteps = () => (
    <EscalationCard
      sourceKind="team_alert"
      contacts={[pausedContact]}
      includesOwner={false}
      periods={[{ startAt: TEST_NOW }]}
      channels={{ value: ['sms'], onChange: jest.fn() }}
      channelsError={undefined}
      escalationMinutes={{ value: 10, onChange: jest.fn() }}
      isUrgent={{ value: false, onChange: jest.fn() }}
    />
  );

  await renderScreen(AlertSteps, buildReminder());

  expect(screen.queryByText(/paused/)).toBeNull();
});

test('the editor says that a repeat has ended', async () => {
  await renderScreen(
    ReminderEditorScreen,
    buildReminder({
      due_at: '2027-01-01T10:00:00Z',
      repeat_rule: 'FREQ=DAILY;COUNT=3',
    }),
  );

  expect(screen.getByText(/This repeat has ended/)).toBeTruthy();
});

describe('hourly, with three channels 30 minutes apart', () => {
  const reminder = buildReminder({
    due_at: '2027-01-08T09:00:00Z',
    repeat_rule: 'FREQ=HOURLY',
    channels: ['sms', 'whatsapp', 'voice'],
    escalation_minutes: 30,
  });

  test('the editor shows the call as skipped', async () => {
    await renderScreen(ReminderEditorScreen, reminder);

    expect(
      screen.getByLabelText(
        'Phone call, Skipped: the next reminder is due by then',
      ),
    ).toBeTruthy();
  });

  test('the next occurrence does not promise the call', async () => {
    await renderScreen(ReminderDetailScreen, reminder);

    expect(screen.getByText('Text › WhatsApp')).toBeTruthy();
  });

  test('the channels of a list row omit the call', async () => {
    const [item] = listReminderItems(
      [reminder],
      new Map(),
      'upcoming',
      TEST_NOW,
    );
    const RowChannels = () => <Text>{usePlannedChannels(item!).join()}</Text>;

    await renderScreen(RowChannels, reminder);

    expect(screen.getByText('sms,whatsapp')).toBeTruthy();
  });

  test('the delivery log does not promise the call', async () => {
    await renderScreen(ReminderDetailScreen, reminder, [
      buildSentOccurrence(reminder),
    ]);

    expect(screen.getByText('WhatsApp')).toBeTruthy();
    expect(screen.queryByText('Phone call')).toBeNull();
  });
});

test('only the escalating occurrence can be marked done', async () => {
  const reminder = buildReminder({
    due_at: '2027-01-08T09:00:00Z',
    next_due_at: '2027-01-08T13:00:00Z',
    repeat_rule: 'FREQ=HOURLY;INTERVAL=4',
  });

  await renderScreen(ReminderDetailScreen, reminder, [
    buildSentOccurrence(reminder),
  ]);

  expect(screen.getByText('Next: Today, 13:00')).toBeTruthy();
  expect(screen.getAllByText('Mark done')).toHaveLength(1);
});

test('a later occurrence that is snoozed does not displace the escalating one', async () => {
  const reminder = buildReminder({
    due_at: '2027-01-08T09:00:00Z',
    repeat_rule: 'FREQ=DAILY',
  });
  const laterOccurrence = createPlannedOccurrence(reminder, {
    key: { local_date: '2027-01-09', slot: 0 },
    scheduledAt: Date.parse('2027-01-09T09:00:00Z'),
  });

  await renderScreen(ReminderDetailScreen, reminder, [
    buildSentOccurrence(reminder),
    predictSnooze(
      laterOccurrence,
      reminder,
      Date.parse('2027-01-09T10:00:00Z'),
    ),
  ]);

  expect(screen.getByRole('heading', { name: 'Today, 09:00' })).toBeTruthy();
});

test('a superseded occurrence cannot be tried again', async () => {
  const reminder = buildReminder({
    due_at: '2027-01-08T04:00:00Z',
    repeat_rule: 'FREQ=HOURLY;INTERVAL=4',
  });

  await renderScreen(ReminderDetailScreen, reminder, [
    { ...buildSentOccurrence(reminder), status: 'exhausted' },
  ]);

  expect(screen.getByText('Mark done')).toBeTruthy();
  expect(screen.queryByText('Try again')).toBeNull();
});

test.each([
  { pausedAt: null, expectedCount: 1 },
  { pausedAt: '2027-01-08T08:15:00Z', expectedCount: 0 },
])(
  'with paused_at $pausedAt, an alerting occurrence has $expectedCount take-over buttons',
  async ({ pausedAt, expectedCount }) => {
    const reminder = buildReminder({
      due_at: '2027-01-08T08:00:00Z',
      recipient_ids: [dad.id],
      includes_owner: false,
      paused_at: pausedAt,
    });
    const occurrence = buildSentOccurrence(reminder);
    const delivery = { ...occurrence.deliveries[0]!, attempts: [] };
    const endedAt = '2027-01-08T08:10:00Z';
    occurrence.backup_deliveries = [
      { ...delivery, role: 'backup', sequence_start_at: endedAt },
    ];
    occurrence.deliveries = [
      { ...delivery, status: 'exhausted', ended_at: endedAt },
    ];

    await renderScreen(ReminderDetailScreen, reminder, [occurrence]);

    expect(screen.queryAllByText('I’ll check')).toHaveLength(expectedCount);
  },
);
