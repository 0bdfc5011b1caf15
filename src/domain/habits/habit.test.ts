import { buildHabit } from '@/testing/planRecords';
import { findOpenPreviousDate, isDueOn } from './habit';

const FRIDAY_NIGHT = Date.parse('2027-01-08T00:30:00Z');
const START = { start_date: '2027-01-01' };

test('yesterday is open at 00:30', () => {
  expect(findOpenPreviousDate(buildHabit(START), FRIDAY_NIGHT)).toBe(
    '2027-01-07',
  );
});

test('yesterday is not offered in the morning', () => {
  const morning = Date.parse('2027-01-08T07:00:00Z');

  expect(findOpenPreviousDate(buildHabit(START), morning)).toBeUndefined();
});

test.each([
  ['done', { done_dates: ['2027-01-07'] }],
  ['skipped', { skipped_dates: ['2027-01-07'] }],
  ['not scheduled', { weekdays: [4] }],
  ['before the habit started', { start_date: '2027-01-08' }],
])('yesterday is not offered if it is %s', (_name, fields) => {
  expect(
    findOpenPreviousDate(buildHabit({ ...START, ...fields }), FRIDAY_NIGHT),
  ).toBeUndefined();
});

test('a habit is not due before its start date', () => {
  expect(isDueOn(buildHabit(START), '2026-12-31')).toBe(false);
});
