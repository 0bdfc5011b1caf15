import { toIsoInstant } from '../time';
import { getNextMorning } from './snooze';

test.each([
  ['2027-01-09T00:20:00Z', '2027-01-09T09:00:00Z'],
  ['2027-01-09T08:00:00Z', '2027-01-10T09:00:00Z'],
  ['2027-01-09T23:40:00Z', '2027-01-10T09:00:00Z'],
])('the morning after %s is %s', (now, expected) => {
  expect(toIsoInstant(getNextMorning(Date.parse(now)))).toBe(expected);
});
