import { createDateRange } from '@/domain/calendar/dateRanges';
import { selectReminderItems } from '@/redux/calendar/sources/reminders';
import { buildContact, buildReminder } from '@/testing/records';
import { createTestStore } from '@/testing/store';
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
