import { mutationsUpdated, pageReceived } from '@/redux/cache/cacheSlice';
import { acknowledgeOccurrence } from '@/redux/reminders/occurrences';
import { buildOccurrenceTarget, buildReminder } from '@/testing/records';
import { buildSyncPage, createTestStore } from '@/testing/store';

const reminder = buildReminder({});

test.each([
  ['its reminder', 'pending', reminder],
  ['another reminder', 'rejected', buildReminder({})],
])(
  'after a pull of %s, a refused Mark done is %s',
  (_name, expectedStatus, pulledReminder) => {
    const store = createTestStore({ reminders: [reminder] });
    const getMutation = () => store.getState().cache.mutations[0]!;
    store.dispatch(
      acknowledgeOccurrence(buildOccurrenceTarget(reminder, reminder.due_at)),
    );
    store.dispatch(
      mutationsUpdated([
        { id: getMutation().id, status: 'rejected', errorCode: 'not_found' },
      ]),
    );

    store.dispatch(
      pageReceived(buildSyncPage({ reminders: [pulledReminder] })),
    );

    expect(getMutation().status).toBe(expectedStatus);
  },
);
