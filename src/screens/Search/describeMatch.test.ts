import { buildEvent } from '@/testing/planRecords';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { describeMatch } from './describeMatch';

test('an ended repeat is dated by its first date that was not deleted', () => {
  const record = buildEvent({
    start_at: '2027-01-01T10:00:00Z',
    end_at: '2027-01-01T11:00:00Z',
    repeat_rule: 'FREQ=DAILY;COUNT=2',
    excluded_dates: ['2027-01-01'],
  });

  const { subtitle } = describeMatch(
    createTestStore({ events: [record] }).getState(),
    { kind: 'event', record },
    { query: 'dentist', now: TEST_NOW, noteResults: null },
  );

  expect(subtitle).toContain('2 Jan');
});
