import { buildEvent } from '@/testing/planRecords';
import { listUpcomingDates } from './eventDates';

it('lists the next date of a repeat that is months away', () => {
  const checkUp = buildEvent({
    start_at: '2027-01-04T10:00:00Z',
    end_at: '2027-01-04T11:00:00Z',
    repeat_rule: 'FREQ=MONTHLY;INTERVAL=6',
  });

  const dates = listUpcomingDates(
    [checkUp],
    Date.parse('2027-01-08T09:00:00Z'),
  );

  expect(dates.map(({ date }) => date)).toEqual(['2027-07-04']);
});
