import { buildEvent } from '@/testing/planRecords';
import { listEditScopes } from './seriesEdits';

const event = buildEvent({ repeat_rule: 'FREQ=WEEKLY' });

test.each([
  ['a title', { title: 'Physio' }, ['one', 'following', 'all']],
  ['a time', { start_at: '2027-01-15T09:00:00Z' }, ['one', 'following', 'all']],
  ['a date', { start_at: '2027-01-14T10:30:00Z' }, ['one', 'following']],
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
    expect(listEditScopes({ event, date: '2027-01-15' }, changes)).toEqual(
      expected,
    );
  },
);

test('the first remaining occurrence offers all events instead of the following ones', () => {
  const series = { ...event, excluded_dates: ['2027-01-08'] };

  expect(listEditScopes({ event: series, date: '2027-01-15' })).toEqual([
    'one',
    'all',
  ]);
});

test('the only remaining occurrence stands for its whole series', () => {
  const series = buildEvent({
    repeat_rule: 'FREQ=WEEKLY;COUNT=2',
    excluded_dates: ['2027-01-15'],
  });

  expect(listEditScopes({ event: series, date: '2027-01-08' })).toEqual([
    'all',
  ]);
});

test('a rule that only follows the new date can still apply to one occurrence', () => {
  const series = buildEvent({ repeat_rule: 'FREQ=WEEKLY;BYDAY=FR' });
  const changes = {
    start_at: '2027-01-14T10:30:00Z',
    repeat_rule: 'FREQ=WEEKLY;BYDAY=TH',
  };

  expect(
    listEditScopes({ event: series, date: '2027-01-15' }, changes),
  ).toEqual(['one', 'following']);
});
