import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import type { Services } from '@/app/services';
import { predictAcknowledgement } from '@/domain/reminders/occurrences';
import { predictAlignment } from '@/domain/reminders/scheduleChanges';
import { createEventSource } from '@/domain/reminders/reminderSource';
import type { Occurrence, Reminder } from '@/services/api/types';
import { buildEvent } from '@/testing/planRecords';
import {
  buildContact,
  buildReminder,
  buildSentOccurrence,
} from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { ServicesContext } from '../useServices';
import { useLinkedReminders } from './useLinkedReminders';

const services = {
  platform: { device: { getTimeZone: () => 'Europe/London' } },
} as Services;

const event = buildEvent();
const dad = buildContact();
const tom = buildContact({ name: 'Tom' });
const reminder = buildReminder({
  due_at: '2027-01-08T10:00:00Z',
  lead: { minutes: 30 },
  source_kind: 'event',
  source_id: event.id,
  channels: ['sms', 'voice'],
  escalation_minutes: 10,
  includes_owner: false,
  recipient_ids: [dad.id],
});
const reminderWithBackup: Reminder = {
  ...reminder,
  channels: ['sms'],
  backups: [{ contact_id: tom.id, channels: ['sms'] }],
};

const buildOccurrenceSentAt = (time: string, record = reminder) =>
  buildSentOccurrence({ ...record, due_at: `2027-01-08T${time}:00Z` });

function withdrawOccurrence(occurrence: Occurrence): Occurrence {
  const source = createEventSource({
    ...event,
    start_at: '2027-01-09T09:15:00Z',
  });
  const moved = { ...reminder, source: { ...source, leads: [] } };
  return predictAlignment(occurrence, moved, [occurrence], TEST_NOW)!;
}

/** Returns `nextAt` for an edit that starts the event at 09:15, within its lead. */
function renderNextTime(
  occurrence: Occurrence,
  record = reminder,
): number | undefined {
  const store = createTestStore({
    events: [event],
    reminders: [record],
    contacts: [dad, tom],
    occurrences: [occurrence],
  });
  const source = createEventSource({
    ...event,
    start_at: '2027-01-08T09:15:00Z',
  });

  const { result } = renderHook(
    () => useLinkedReminders(source, null, TEST_NOW),
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <ServicesContext.Provider value={services}>
          <Provider store={store}>{children}</Provider>
        </ServicesContext.Provider>
      ),
    },
  );

  return result.current.nextAt;
}

test('a postponed occurrence is due on Save if its event moves within the lead', () => {
  const occurrence = buildSentOccurrence(reminder);

  expect(renderNextTime({ ...occurrence, status: 'scheduled' })).toBe(TEST_NOW);
});

test('the next channel of a running escalation is the next send', () => {
  const occurrence = buildOccurrenceSentAt('08:55');

  expect(renderNextTime(occurrence)).toBe(Date.parse('2027-01-08T09:05:00Z'));
});

test('the alert to a backup is the next send after the last channel', () => {
  const occurrence = buildOccurrenceSentAt('08:55', reminderWithBackup);

  expect(renderNextTime(occurrence, reminderWithBackup)).toBe(
    Date.parse('2027-01-08T09:05:00Z'),
  );
});

test.each([
  ['another start is reminded on Save', '2027-01-08T09:20:00Z', TEST_NOW],
  ['the same start is not reminded', '2027-01-08T09:15:00Z', undefined],
])('a contact who confirmed %s', (_name, announcedStart, expected) => {
  const occurrence = buildOccurrenceSentAt('08:50');
  occurrence.deliveries[0]!.attempts[0]!.announced_start = announcedStart;

  expect(renderNextTime(predictAcknowledgement(occurrence, TEST_NOW))).toBe(
    expected,
  );
});

describe('when the event returns to its date', () => {
  test('an overdue channel is due on Save', () => {
    const occurrence = withdrawOccurrence(buildOccurrenceSentAt('08:30'));

    expect(renderNextTime(occurrence)).toBeLessThanOrEqual(TEST_NOW);
  });

  test('an overdue backup is due on Save', () => {
    const occurrence = withdrawOccurrence(
      buildOccurrenceSentAt('08:30', reminderWithBackup),
    );

    expect(renderNextTime(occurrence, reminderWithBackup)).toBeLessThanOrEqual(
      TEST_NOW,
    );
  });

  test.each([
    ['channel', reminder],
    ['backup', reminderWithBackup],
  ])('a %s that is over two hours late is not sent', (_step, record) => {
    const occurrence = withdrawOccurrence(
      buildOccurrenceSentAt('06:30', record),
    );

    expect(
      renderNextTime(occurrence, { ...record, is_urgent: true }),
    ).toBeUndefined();
  });
});
