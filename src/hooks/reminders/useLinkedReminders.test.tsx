import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import type { Services } from '@/app/services';
import { createEventSource } from '@/domain/reminders/reminderSource';
import type { Occurrence } from '@/services/api/types';
import { buildEvent } from '@/testing/planRecords';
import { buildReminder, buildSentOccurrence } from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { ServicesContext } from '../useServices';
import { useLinkedReminders } from './useLinkedReminders';

const services = {
  platform: { device: { getTimeZone: () => 'Europe/London' } },
} as Services;

const event = buildEvent();
const reminder = buildReminder({
  due_at: '2027-01-08T10:00:00Z',
  lead: { minutes: 30 },
  source_kind: 'event',
  source_id: event.id,
});

/** Returns `nextAt` for an edit that starts the event at 09:15, within its lead. */
function renderNextTime(occurrence: Occurrence): number | undefined {
  const store = createTestStore({
    events: [event],
    reminders: [reminder],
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
  const occurrence = buildSentOccurrence({
    ...reminder,
    due_at: '2027-01-08T08:55:00Z',
    channels: ['sms', 'voice'],
    escalation_minutes: 10,
  });

  expect(renderNextTime(occurrence)).toBe(Date.parse('2027-01-08T09:05:00Z'));
});
