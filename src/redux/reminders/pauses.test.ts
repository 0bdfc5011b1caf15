import { createDateRange } from '@/domain/calendar/dateRanges';
import { selectReminderItems } from '@/redux/calendar/sources/reminders';
import { updateContact } from '@/redux/contacts/contacts';
import { listSendableMutations } from '@/redux/sync/dependencies';
import { buildContact, buildReminder } from '@/testing/records';
import { createTestStore, rejectFirstMutation } from '@/testing/store';
import { pauseTarget, resumeTarget } from './pauses';

const dad = buildContact();
const reminder = buildReminder({
  repeat_rule: 'FREQ=DAILY',
  recipient_ids: [dad.id],
  includes_owner: false,
});
let store: ReturnType<typeof createTestStore>;

function listCalendarChips(): (string | undefined)[] {
  const query = {
    ...createDateRange('2027-01-08', '2027-01-10'),
    today: '2027-01-08',
    isOverview: false,
  };
  return selectReminderItems(store.getState(), query).map(
    item => item.chip?.label,
  );
}

beforeEach(() => {
  store = createTestStore({ contacts: [dad], reminders: [reminder] });
});

describe.each([
  ['contact', dad],
  ['reminder', reminder],
])('a queued pause of a %s', (_name, target) => {
  test('marks the calendar until its end', () => {
    store.dispatch(pauseTarget(target, Date.parse('2027-01-10T00:00:00Z')));

    expect(listCalendarChips()).toEqual(['Paused', 'Paused', undefined]);
  });

  test('ends with a queued resume', () => {
    store.dispatch(pauseTarget(target, Infinity));
    store.dispatch(resumeTarget(target));

    expect(listCalendarChips()).toEqual([undefined, undefined, undefined]);
  });
});

test('a pause does not wait for a rejected edit of its contact', () => {
  store.dispatch(updateContact(dad.id, { email: 'home@example.com' }));
  rejectFirstMutation(store);

  store.dispatch(pauseTarget(dad, Infinity));

  expect(listSendableMutations(store.getState().cache.mutations)).toMatchObject(
    [{ writes: [{ request: { url: `/contacts/${dad.id}/pause` } }] }],
  );
});

test('a resumption waits for a failing pause', () => {
  store.dispatch(pauseTarget(dad, Infinity));
  rejectFirstMutation(store, { status: 'failed' });

  store.dispatch(resumeTarget(dad));

  expect(listSendableMutations(store.getState().cache.mutations)).toEqual([]);
});
