import { buildEvent } from '@/testing/planRecords';
import { listDroppedOverrides, listEditScopes } from './editScopes';
import type { CalendarEvent } from './events';
import type { EventChanges } from './seriesEdits';

function listScopes(
  fields: Partial<CalendarEvent>,
  date: string,
  changes?: EventChanges,
) {
  const event = buildEvent({ repeat_rule: 'FREQ=WEEKLY', ...fields });
  return listEditScopes([event], { event, date }, changes);
}

test.each([
  ['a title', { title: 'Physio' }, ['one', 'following', 'all']],
  ['a time', { start_at: '2027-01-15T09:00:00Z' }, ['one', 'following', 'all']],
  ['a date', { start_at: '2027-01-14T10:30:00Z' }, ['one', 'following']],
  ['the date of an earlier one', { start_at: '2027-01-08T12:00:00Z' }, ['one']],
  [
    'an end date',
    { repeat_rule: 'FREQ=WEEKLY;UNTIL=20270301' },
    ['following', 'all'],
  ],
  ['a pattern', { repeat_rule: 'FREQ=DAILY' }, ['following']],
  ['no repeat', { repeat_rule: null }, ['following']],
])(
  'the scopes for giving a later occurrence %s',
  (_name, changes, expected) => {
    expect(listScopes({}, '2027-01-15', changes)).toEqual(expected);
  },
);

test('the first remaining occurrence offers all events instead of the following ones', () => {
  const fields = { excluded_dates: ['2027-01-08'] };

  expect(listScopes(fields, '2027-01-15')).toEqual(['one', 'all']);
});

test('the only remaining occurrence stands for its whole series', () => {
  const fields = {
    repeat_rule: 'FREQ=WEEKLY;COUNT=2',
    excluded_dates: ['2027-01-15'],
  };

  expect(listScopes(fields, '2027-01-08')).toEqual(['all']);
});

test('a rule that only follows the new date can still apply to one occurrence', () => {
  const changes = {
    start_at: '2027-01-14T10:30:00Z',
    repeat_rule: 'FREQ=WEEKLY;BYDAY=TH',
  };

  expect(
    listScopes({ repeat_rule: 'FREQ=WEEKLY;BYDAY=FR' }, '2027-01-15', changes),
  ).toEqual(['one', 'following']);
});

test.each([
  ['FREQ=WEEKLY;INTERVAL=2', 1],
  ['FREQ=WEEKLY;UNTIL=20270110', 1],
  [null, 1],
  ['FREQ=DAILY', 0],
])(
  'a change to repeat_rule=%s drops %d of the second week’s overrides',
  (repeat_rule, expectedCount) => {
    const event = buildEvent({
      repeat_rule: 'FREQ=WEEKLY',
      excluded_dates: ['2027-01-15'],
    });
    const override = {
      ...buildEvent({
        id: 'override',
        start_at: '2027-01-15T14:00:00Z',
        end_at: '2027-01-15T15:00:00Z',
      }),
      series_id: event.series_id,
      original_date: '2027-01-15',
    };

    expect(
      listDroppedOverrides(
        [event, override],
        { event, date: '2027-01-08' },
        'all',
        { repeat_rule },
      ),
    ).toHaveLength(expectedCount);
  },
);
