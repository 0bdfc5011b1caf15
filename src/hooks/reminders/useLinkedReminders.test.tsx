import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import type { Services } from '@/app/services';
import { createEventSource } from '@/domain/reminders/reminderSource';
import { buildEvent } from '@/testing/planRecords';
import { buildReminder, buildSentOccurrence } from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { ServicesContext } from '../useServices';
import { useLinkedReminders } from './useLinkedReminders';

const services = {
  platform: { device: { getTimeZone: () => 'Europe/London' } },
} as Services;

test('a postponed occurrence is due on Save if its event moves within the lead', () => {
  const event = buildEvent();
  const reminder = buildReminder({
    due_at: '2027-01-08T10:00:00Z',
    lead: { minutes: 30 },
    source_kind: 'event',
    source_id: event.id,
  });
  const store = createTestStore({
    events: [event],
    reminders: [reminder],
    occurrences: [{ ...buildSentOccurrence(reminder), status: 'scheduled' }],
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

  expect(result.current.nextAt).toBe(TEST_NOW);
});
