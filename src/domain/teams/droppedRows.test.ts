import { ATTENDANCE_DEFAULTS } from '@/redux/teams/attendanceRows';
import { buildEvent } from '@/testing/planRecords';
import type { EditScope, EventChanges } from '../calendar/seriesEdits';
import { listDroppedRows } from './droppedRows';

const event = buildEvent({
  contact_id: 'ana',
  start_at: '2027-01-04T10:00:00Z',
  end_at: '2027-01-04T11:00:00Z',
  repeat_rule: 'FREQ=WEEKLY',
});
const rows = ['2027-01-04', '2027-01-11', '2027-01-18'].map(date => ({
  ...ATTENDANCE_DEFAULTS,
  id: date,
  series_id: event.series_id,
  original_date: date,
  contact_id: 'ana',
  start_at: `${date}T10:00:00Z`,
}));
const TUESDAY = {
  start_at: '2027-01-12T10:00:00Z',
  end_at: '2027-01-12T11:00:00Z',
};

test.each<[string, EditScope, EventChanges, string[]]>([
  ['a new title', 'all', { title: 'Physio' }, []],
  ['another weekday', 'following', TUESDAY, []],
  ['another client', 'one', { contact_id: 'ben' }, ['2027-01-11']],
  ['no client', 'all', { contact_id: null }, rows.map(row => row.id)],
  ['no repeat', 'following', { repeat_rule: null }, ['2027-01-18']],
  [
    'a longer interval',
    'following',
    { repeat_rule: 'FREQ=WEEKLY;INTERVAL=2' },
    ['2027-01-18'],
  ],
])('%s with scope %s', (_description, scope, changes, expectedDates) => {
  const occurrence = { event, date: '2027-01-11' };

  const droppedRows = listDroppedRows(
    rows,
    [event],
    occurrence,
    scope,
    changes,
  );

  expect(droppedRows.map(row => row.original_date)).toEqual(expectedDates);
});
