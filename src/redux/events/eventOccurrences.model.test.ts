// Compares random sequences of edits of a weekly series with a list of weeks.
import type { AppStore } from '@/app/store';
import { createDateRange } from '@/domain/calendar/dateRanges';
import {
  getEditableOccurrence,
  listEditScopes,
} from '@/domain/calendar/editScopes';
import { listEventOccurrences } from '@/domain/calendar/eventSeries';
import { moveRuleStart } from '@/domain/calendar/seriesDates';
import type { EventChanges } from '@/domain/calendar/seriesEdits';
import { sortByNumber } from '@/domain/collections';
import { listPlannedOccurrences } from '@/domain/reminders/schedule';
import {
  addDays,
  combineDateAndTime,
  HOUR_MS,
  MINUTE_MS,
  toIsoInstant,
} from '@/domain/time';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { createLinkedStore } from '@/testing/linkedReminders';
import { SeededRandom } from '@/testing/SeededRandom';
import { deleteOccurrences, updateOccurrences } from './eventOccurrences';
import { eventSelectors } from './eventSelectors';

/** The clocks go forward in the fourth week. */
const FIRST_MONDAY = '2027-03-01';
const YEAR = createDateRange('2027-02-01', '2027-12-31');
const WEEK_COUNT = 10;
const STEP_COUNT = 20;
const VALUES = {
  title: ['Yoga', 'Pilates', 'Tennis'],
  time: ['07:00', '18:00', '20:00'],
  weekday: [0, 1, 2, 3, 4, 5, 6],
  leadMinutes: [10, 30, 60],
};
const NAMES = Object.keys(VALUES) as (keyof typeof VALUES)[];
const INITIAL_VALUES = {
  title: 'Yoga',
  time: '18:00',
  weekday: 4,
  leadMinutes: 30,
};

type Values = typeof INITIAL_VALUES;

/** `regular` has the values of the series in this week, and `actual` those of its occurrence. */
interface Week {
  index: number;
  regular: Values;
  actual: Values;
}

const getDate = ({ index, actual }: Week) =>
  addDays(FIRST_MONDAY, 7 * index + actual.weekday);
const getStartTime = (week: Week) =>
  combineDateAndTime(getDate(week), week.actual.time);

function listOccurrences(store: AppStore) {
  const occurrences = eventSelectors
    .selectAll(store.getState())
    .flatMap(event =>
      listEventOccurrences(event, YEAR).map(each => ({ ...each, event })),
    );
  return sortByNumber(occurrences, ({ startAt }) => startAt);
}

function listReminderTimes(store: AppStore): string[] {
  return reminderSelectors
    .selectAll(store.getState())
    .flatMap(reminder =>
      listPlannedOccurrences(reminder, YEAR.startAt, YEAR.endAt),
    )
    .map(({ scheduledAt }) => toIsoInstant(scheduledAt))
    .sort();
}

/** Makes the same edit in `store` and in `weeks`, and returns the resulting weeks. */
function applyRandomEdit(
  store: AppStore,
  weeks: Week[],
  random: SeededRandom,
): Week[] {
  const week = random.pickItem(weeks);
  const occurrence = listOccurrences(store)[weeks.indexOf(week)]!;
  const series = eventSelectors.selectAll(store.getState());
  const firstIndexes = { one: WEEK_COUNT, following: week.index, all: 0 };
  if (random.generateBoolean(15)) {
    const scope = random.pickItem(['one', 'one', 'following']);
    store.dispatch(deleteOccurrences(occurrence, scope));
    return weeks.filter(
      other => other !== week && other.index < firstIndexes[scope],
    );
  }

  const name = random.pickItem(NAMES);
  const value = random.pickItem<string | number>(
    VALUES[name].filter(
      each => each !== week.regular[name] && each !== week.actual[name],
    ),
  );
  const edited = { ...week, actual: { ...week.actual, [name]: value } };
  const times = {
    start_at: toIsoInstant(getStartTime(edited)),
    end_at: toIsoInstant(getStartTime(edited) + HOUR_MS),
  };
  const rule = getEditableOccurrence(series, occurrence).repeat_rule!;
  const changes: EventChanges = {
    title: { title: edited.actual.title },
    time: times,
    weekday: {
      ...times,
      repeat_rule: moveRuleStart(rule, occurrence.date, getDate(edited)),
    },
    leadMinutes: {},
  }[name];
  const timings =
    name === 'leadMinutes' ? [{ minutes: edited.actual.leadMinutes }] : null;
  const scope = random.pickItem(listEditScopes(series, occurrence, changes));
  store.dispatch(updateOccurrences(occurrence, scope, changes, timings));

  return weeks.map(other => {
    const { index, regular, actual } = other;
    const isInScope = index >= firstIndexes[scope];
    const takesValue =
      other === week || (isInScope && actual[name] === regular[name]);
    return {
      index,
      regular: isInScope ? { ...regular, [name]: value } : regular,
      actual: takesValue ? { ...actual, [name]: value } : actual,
    };
  });
}

describe.each(['FREQ=WEEKLY;COUNT=10', 'FREQ=WEEKLY;BYDAY=FR;UNTIL=20270507'])(
  '%s',
  repeat_rule => {
    test.each([...Array(5).keys()])(
      'random edits with seed %i match the reference model',
      seed => {
        const random = new SeededRandom(seed);
        const { store } = createLinkedStore(
          'event',
          {
            title: 'Yoga',
            start_at: '2027-03-05T18:00:00Z',
            end_at: '2027-03-05T19:00:00Z',
            repeat_rule,
          },
          { lead: { minutes: 30 } },
        );
        let weeks = Array.from({ length: WEEK_COUNT }, (_, index) => ({
          index,
          regular: INITIAL_VALUES,
          actual: INITIAL_VALUES,
        }));

        for (let step = 0; step < STEP_COUNT && weeks.length > 0; step += 1) {
          weeks = applyRandomEdit(store, weeks, random);

          expect(
            listOccurrences(store).map(({ startAt, event }) => [
              toIsoInstant(startAt),
              event.title,
            ]),
          ).toEqual(
            weeks.map(week => [
              toIsoInstant(getStartTime(week)),
              week.actual.title,
            ]),
          );
          expect(listReminderTimes(store)).toEqual(
            weeks.map(week =>
              toIsoInstant(
                getStartTime(week) - week.actual.leadMinutes * MINUTE_MS,
              ),
            ),
          );
        }
      },
    );
  },
);
