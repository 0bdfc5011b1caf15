import { createDateRange } from '@/domain/calendar/dateRanges';
import { listEventOccurrences } from '@/domain/calendar/eventSeries';
import type { EditScope, EventChanges } from '@/domain/calendar/seriesEdits';
import {
  predictAcknowledgement,
  predictSnooze,
} from '@/domain/reminders/occurrences';
import { listPlannedOccurrences } from '@/domain/reminders/schedule';
import { toIsoInstant } from '@/domain/time';
import { mutationDiscarded } from '@/redux/cache/cacheSlice';
import { buildEvent } from '@/testing/planRecords';
import {
  buildReminder,
  buildSentOccurrence,
  TEST_USER,
} from '@/testing/records';
import {
  createTestStore,
  listQueuedWrites,
  rejectFirstMutation,
  TEST_NOW,
} from '@/testing/store';
import { deleteOccurrences, updateOccurrences } from './eventOccurrences';
import { eventSelectors, updateEvent } from './events';
import { occurrenceSelectors } from '@/redux/reminders/occurrences';
import { reminderSelectors, updateReminder } from '@/redux/reminders/reminders';
import type { AppStore } from '@/app/store';
import type { Occurrence } from '@/services/api/types';
import { moveToTimeZone } from '@/redux/reminders/timeZoneChange';

const JANUARY = createDateRange('2027-01-01', '2027-01-31');
const series = buildEvent({ repeat_rule: 'FREQ=WEEKLY' });
const reminder = buildReminder({
  title: series.title,
  due_at: '2027-01-08T10:00:00Z',
  lead: { minutes: 30 },
  source_kind: 'event',
  source_id: series.id,
});
let store: AppStore;

const getWrites = () => listQueuedWrites(store);
const formatInstant = (instant: number) => toIsoInstant(instant).slice(8, 16);
const getOccurrence = (day: string) => ({
  event: eventSelectors.selectById(store.getState(), series.id)!,
  date: `2027-01-${day}`,
});
const buildAfternoon = (day: string) => ({
  start_at: `2027-01-${day}T14:30:00Z`,
  end_at: `2027-01-${day}T15:30:00Z`,
});
const updateOnDay = (day: string, scope: EditScope, changes: EventChanges) =>
  store.dispatch(updateOccurrences(getOccurrence(day), scope, changes));
const deleteOnDay = (day: string, scope: EditScope) =>
  store.dispatch(deleteOccurrences(getOccurrence(day), scope));

function createStoreWithOccurrence(occurrence: Occurrence) {
  return createTestStore({
    users: [TEST_USER],
    events: [series],
    reminders: [reminder],
    occurrences: [occurrence],
  });
}

function listStartTimes() {
  return eventSelectors
    .selectAll(store.getState())
    .flatMap(event => listEventOccurrences(event, JANUARY))
    .map(({ startAt }) => formatInstant(startAt))
    .sort();
}

function listReminderTimes() {
  const state = store.getState();
  return reminderSelectors
    .selectAll(state)
    .flatMap(record =>
      listPlannedOccurrences(record, JANUARY.startAt, JANUARY.endAt),
    )
    .map(({ scheduledAt }) => formatInstant(scheduledAt))
    .sort();
}

/** Expects occurrences at `startTimes`, each with one reminder 30 minutes earlier. */
function expectOccurrences(...startTimes: string[]) {
  expect(listStartTimes()).toEqual(startTimes);
  expect(listReminderTimes()).toEqual(
    startTimes.map(time => time.replace(':30', ':00')),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  store = createTestStore({
    users: [TEST_USER],
    events: [series],
    reminders: [reminder],
  });
});

test.each([
  ['one', ['08T10:30', '15T14:30', '22T10:30', '29T10:30']],
  ['following', ['08T10:30', '15T14:30', '22T14:30', '29T14:30']],
  ['all', ['08T14:30', '15T14:30', '22T14:30', '29T14:30']],
] as const)('a new time with the scope %s', (scope, expected) => {
  updateOnDay('15', scope, buildAfternoon('15'));

  expectOccurrences(...expected);
});

describe.each([
  ['one', ['08T10:30', '22T10:30', '29T10:30']],
  ['following', ['08T10:30']],
  ['all', []],
] as const)('a deletion with the scope %s', (scope, expected) => {
  test('removes its occurrences', () => {
    deleteOnDay('15', scope);

    expectOccurrences(...expected);
  });

  test('leaves no write after undo', () => {
    const undo = deleteOnDay('15', scope);

    undo();

    expect(getWrites()).toEqual([]);
  });
});

test('the writes of a deletion are one mutation', () => {
  deleteOnDay('15', 'one');

  expect(store.getState().cache.mutations).toHaveLength(1);
});

test.each([
  ['following', ['08T10:30', '15T14:30', '29T14:30']],
  ['all', ['08T14:30', '15T14:30', '29T14:30']],
] as const)(
  'a deleted occurrence stays deleted after a new time with the scope %s',
  (scope, expected) => {
    deleteOnDay('22', 'one');

    updateOnDay('15', scope, buildAfternoon('15'));

    expectOccurrences(...expected);
  },
);

test('a new date for the first occurrence moves the whole series', () => {
  updateOnDay('08', 'all', buildAfternoon('12'));

  expectOccurrences('12T14:30', '19T14:30', '26T14:30');
});

test('a series can be moved to start on a date that was deleted', () => {
  deleteOnDay('22', 'one');

  updateOnDay('08', 'all', buildAfternoon('22'));

  expectOccurrences('22T14:30', '29T14:30');
});

test('turning the repeat off keeps the edited occurrence', () => {
  deleteOnDay('08', 'one');

  updateOnDay('15', 'all', { repeat_rule: null });

  expectOccurrences('15T10:30');
});

test('discarding a rejected replacement restores the occurrence', () => {
  updateOnDay('15', 'one', buildAfternoon('15'));

  store.dispatch(mutationDiscarded(rejectFirstMutation(store)));

  expectOccurrences('08T10:30', '15T10:30', '22T10:30', '29T10:30');
});

test('a reminder with a new time still skips a deleted occurrence', () => {
  deleteOnDay('15', 'one');

  store.dispatch(updateReminder(reminder.id, { lead: { minutes: 75 } }));

  expect(listReminderTimes()).toEqual(['08T09:15', '22T09:15', '29T09:15']);
});

test.each(['one', 'all'] as const)(
  'a confirmed reminder is scheduled again for a later start with the scope %s',
  scope => {
    store = createStoreWithOccurrence(
      predictAcknowledgement(buildSentOccurrence(reminder), TEST_NOW),
    );

    updateOnDay('08', scope, buildAfternoon('08'));

    expect(occurrenceSelectors.selectAll(store.getState())).toMatchObject([
      { status: 'scheduled', scheduled_at: '2027-01-08T14:00:00Z' },
    ]);
  },
);

test('a contact who confirmed is reminded of a later start', () => {
  const occurrence = predictAcknowledgement(
    buildSentOccurrence(reminder),
    TEST_NOW,
  );
  occurrence.deliveries[0]!.is_owner = false;
  store = createStoreWithOccurrence(occurrence);

  updateOnDay('08', 'one', buildAfternoon('08'));

  expect(occurrenceSelectors.selectAll(store.getState())).toMatchObject([
    { status: 'scheduled', scheduled_at: '2027-01-08T14:00:00Z' },
  ]);
});

test.each([
  ['2027-01-08T10:15:00Z', null, '2027-01-08T14:00:00Z'],
  ['2027-01-08T14:15:00Z', '2027-01-08T14:15:00Z', '2027-01-08T14:15:00Z'],
])(
  'a lead that moves to 14:00 turns a snooze until %s into %s',
  (until, snoozed_until, due_at) => {
    store = createStoreWithOccurrence(
      predictSnooze(buildSentOccurrence(reminder), reminder, Date.parse(until)),
    );

    updateOnDay('08', 'one', buildAfternoon('08'));

    expect(occurrenceSelectors.selectAll(store.getState())).toMatchObject([
      { snoozed_until, deliveries: [{ due_at }] },
    ]);
  },
);

test('a lead that replaced a snooze follows a second move', () => {
  const until = Date.parse('2027-01-08T10:15:00Z');
  store = createStoreWithOccurrence(
    predictSnooze(buildSentOccurrence(reminder), reminder, until),
  );
  updateOnDay('08', 'all', buildAfternoon('08'));

  store.dispatch(updateEvent(series.id, { start_at: '2027-01-08T12:30:00Z' }));

  expect(occurrenceSelectors.selectAll(store.getState())).toMatchObject([
    { deliveries: [{ due_at: '2027-01-08T12:00:00Z' }] },
  ]);
});

describe('an event that returns to its date within its lead', () => {
  function moveAwayAndBack() {
    updateOnDay('08', 'all', buildAfternoon('09'));
    const start_at = '2027-01-08T09:15:00Z';
    const end_at = '2027-01-08T10:15:00Z';
    store.dispatch(updateEvent(series.id, { start_at, end_at }));
  }

  test('is announced at once if its reminder was snoozed', () => {
    const until = Date.parse('2027-01-08T10:15:00Z');
    store = createStoreWithOccurrence(
      predictSnooze(buildSentOccurrence(reminder), reminder, until),
    );

    moveAwayAndBack();

    expect(occurrenceSelectors.selectAll(store.getState())).toMatchObject([
      { status: 'sending', scheduled_at: toIsoInstant(TEST_NOW) },
    ]);
  });

  test('does not repeat a channel that was sent', () => {
    const sent = buildSentOccurrence(reminder);
    store = createStoreWithOccurrence(sent);

    moveAwayAndBack();

    expect(occurrenceSelectors.selectAll(store.getState())).toMatchObject([
      { deliveries: [{ next_channel: sent.deliveries[0]!.next_channel }] },
    ]);
  });
});

test('the reminder stays with its event when the account moves to another zone', () => {
  store.dispatch(moveToTimeZone(TEST_USER, 'Asia/Tokyo'));

  expectOccurrences('08T10:30', '15T10:30', '22T10:30', '29T10:30');
});

test('an edit replaces a rejected change of its series', () => {
  updateOnDay('15', 'following', { title: 'Rejected' });
  rejectFirstMutation(store);

  updateOnDay('15', 'following', { title: 'Corrected' });

  expect(getWrites().map(write => write.label)).toEqual(['Corrected']);
});
