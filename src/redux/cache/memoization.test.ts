import fc from 'fast-check';
import type { AppStore, RootState } from '@/app/store';
import {
  createDateRange,
  getWeekRange,
  intersectsInterval,
  listDates,
  type DateRange,
} from '@/domain/calendar/dateRanges';
import { listReminderItems } from '@/domain/reminders/reminderList';
import { HOUR_MS, MINUTE_MS, toIsoInstant } from '@/domain/time';
import type { CalendarItem } from '@/redux/calendar/calendarItem';
import {
  buildCalendarDay,
  buildCalendarDays,
  selectCalendarItems,
} from '@/redux/calendar/calendarItems';
import { updateEvent } from '@/redux/events/events';
import { buildNotificationPlan } from '@/redux/notifications/notificationPlan';
import {
  acknowledgeOccurrence,
  selectOccurrencesByReminderId,
  snoozeOccurrence,
} from '@/redux/reminders/occurrences';
import {
  createReminder,
  deleteReminder,
  reminderSelectors,
  updateReminder,
} from '@/redux/reminders/reminders';
import { completeTask } from '@/redux/tasks/taskCompletion';
import { updateTask } from '@/redux/tasks/tasks';
import { buildEvent, buildTask } from '@/testing/planRecords';
import { buildReminder, TEST_USER } from '@/testing/records';
import { buildSyncPage, createTestStore, TEST_NOW } from '@/testing/store';
import { mutationDiscarded, pageReceived } from './cacheSlice';

const TASK = buildTask({
  due_at: '2027-01-08T15:00:00Z',
  estimate_minutes: 90,
});
const EVENT = buildEvent({ repeat_rule: 'FREQ=DAILY' });
// Each is due at another minute of the hour, because the order of simultaneous triggers is unspecified.
const REMINDERS = [
  buildReminder({ due_at: '2027-01-08T12:00:00Z' }),
  buildReminder({ due_at: '2027-01-08T12:01:00Z', repeat_rule: 'FREQ=DAILY' }),
  buildReminder({
    source_kind: 'task',
    source_id: TASK.id,
    lead: { minutes: 30 },
  }),
  buildReminder({
    source_kind: 'task',
    source_id: TASK.id,
    lead: { minutes: 740 },
  }),
  buildReminder({
    source_kind: 'event',
    source_id: EVENT.id,
    lead: { minutes: 10 },
  }),
];
const QUERIES = [
  { ...createDateRange('2027-01-08', '2027-01-09'), isOverview: false },
  { ...getWeekRange('2027-01-08'), isOverview: true },
];

interface EditInputs {
  store: AppStore;
  reminderIndex: number;
  /** A whole hour. */
  instant: number;
}

function findUpcomingItem({ store, reminderIndex, instant }: EditInputs) {
  const state = store.getState();
  return listReminderItems(
    reminderSelectors.selectAll(state),
    selectOccurrencesByReminderId(state),
    'upcoming',
    instant,
  ).find(({ reminder }) => reminder.id === REMINDERS[reminderIndex]!.id);
}

function createEdits(inputs: EditInputs) {
  const {
    store: { dispatch, getState },
    reminderIndex,
    instant,
  } = inputs;
  const reminder = REMINDERS[reminderIndex]!;
  const item = findUpcomingItem(inputs);
  const ownInstant = instant + reminderIndex * MINUTE_MS;
  const lastMutation = getState().cache.mutations.at(-1);
  const due_at = toIsoInstant(instant);
  return {
    moveTask: () => dispatch(updateTask(TASK.id, { due_at })),
    completeTask: () => dispatch(completeTask(TASK.id)),
    pullTask: () =>
      dispatch(pageReceived(buildSyncPage({ tasks: [{ ...TASK, due_at }] }))),
    moveEvent: () =>
      dispatch(
        updateEvent(EVENT.id, {
          start_at: due_at,
          end_at: toIsoInstant(instant + 3 * HOUR_MS),
        }),
      ),
    moveReminder: () =>
      dispatch(
        updateReminder(reminder.id, {
          title: due_at,
          due_at: toIsoInstant(ownInstant),
        }),
      ),
    deleteReminder: () => dispatch(deleteReminder(reminder)),
    createReminder: () => dispatch(createReminder(reminder)),
    acknowledge: () => item && dispatch(acknowledgeOccurrence(item)),
    snooze: () => item && dispatch(snoozeOccurrence(item, ownInstant)),
    discard: () => lastMutation && dispatch(mutationDiscarded(lastMutation.id)),
  };
}

const steps = fc.array(
  fc.record({
    name: fc.constantFrom(
      'moveTask',
      'completeTask',
      'pullTask',
      'moveEvent',
      'moveReminder',
      'deleteReminder',
      'createReminder',
      'acknowledge',
      'snooze',
      'discard',
    ),
    reminderIndex: fc.nat(REMINDERS.length - 1),
    instant: fc
      .integer({ min: 1, max: 60 })
      .map(hours => TEST_NOW + hours * HOUR_MS),
  }),
  { minLength: 1 },
);

/** Drops functions, and shares no object with `value`, so that no cache that is keyed by identity applies to the copy. */
function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

/** `buildCalendarDays` has a cache that is keyed by date, which also applies to a copy of the state. */
function buildUncachedDays(range: DateRange, items: CalendarItem[]) {
  return listDates(range).map(date =>
    buildCalendarDay(
      date,
      items.filter(item => intersectsInterval(item, createDateRange(date))),
    ),
  );
}

function deriveViews(
  state: RootState,
  now: number,
  buildDays = buildCalendarDays,
) {
  return copyAsJson({
    reminders: reminderSelectors.selectAll(state),
    days: QUERIES.map(query =>
      buildDays(query, selectCalendarItems(state, query)),
    ),
    triggers: buildNotificationPlan(state, now).triggers,
  });
}

test('after any edits, reminders, calendar days and triggers equal those of a copy of the state', () => {
  const property = fc.property(steps, edits => {
    const store = createTestStore({
      users: [TEST_USER],
      tasks: [TASK],
      events: [EVENT],
      reminders: REMINDERS,
    });
    let now = TEST_NOW;
    let views = deriveViews(store.getState(), now);
    expect(views.triggers).not.toHaveLength(0);

    for (const { name, ...inputs } of edits) {
      createEdits({ store, ...inputs })[name]();
      now += HOUR_MS;
      views = deriveViews(store.getState(), now);
    }

    expect(views).toEqual(
      deriveViews(copyAsJson(store.getState()), now, buildUncachedDays),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});
