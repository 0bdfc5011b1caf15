import { buildEvent } from '@/testing/planRecords';
import { buildRebooking } from './rebooking';

const fields = {
  title: 'Physio',
  start_at: '2027-01-12T15:00:00Z',
  end_at: '2027-01-12T15:45:00Z',
  time_zone: 'Europe/London',
  fee: { amount: 4500, currency: 'EUR' },
};

it('copies a past appointment to the next week, at its wall-clock time', () => {
  const draft = buildRebooking(
    [buildEvent(fields)],
    Date.parse('2027-04-01T09:00:00Z'),
  )!;

  expect([draft.title, draft.fee]).toEqual([fields.title, fields.fee]);
  expect(Date.parse(draft.start_at)).toBe(Date.parse('2027-04-06T14:00:00Z'));
});

it('continues after the last date of a series', () => {
  const series = buildEvent({ ...fields, repeat_rule: 'FREQ=WEEKLY;COUNT=3' });

  const draft = buildRebooking([series], Date.parse('2027-01-08T09:00:00Z'))!;

  expect(Date.parse(draft.start_at)).toBe(Date.parse('2027-02-02T15:00:00Z'));
});

it('proposes tomorrow beside a series that never ends', () => {
  const series = buildEvent({ ...fields, repeat_rule: 'FREQ=WEEKLY' });

  const draft = buildRebooking([series], Date.parse('2027-01-08T09:00:00Z'))!;

  expect(draft.start_at).toBe('2027-01-09T15:00:00Z');
});
