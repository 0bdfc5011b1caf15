import { describePeriod } from './periods';

test.each([
  ['2027-01-08', '2027-01-08', 'today'],
  ['2027-01-15', '2027-01-15', 'on Fri 15 Jan'],
  ['2026-12-28', '2027-01-03', 'last week'],
  ['2026-12-01', '2026-12-31', 'in December 2026'],
  ['2026-01-01', '2026-12-31', 'in 2026'],
  ['2027-01-05', '2027-01-08', 'from Tue 5 Jan to today'],
])('%s to %s is "%s"', (first_day, last_day, expectedText) => {
  expect(describePeriod({ first_day, last_day }, '2027-01-08')).toBe(
    expectedText,
  );
});
