import { configureLocale } from '../locale';
import { formatInterval } from './calendar';

beforeEach(() => configureLocale({ locale: 'en-GB', uses24HourClock: true }));

test.each([
  ['2027-01-08', '00:30 – 01:30'],
  ['2027-03-28', '00:30 – 02:30 (1 h, clocks go forward)'],
  ['2027-10-31', '01:30 – 01:30 (1 h, clocks go back)'],
])('an hour from 00:30 UTC on %s is "%s"', (date, expected) => {
  const startAt = Date.parse(`${date}T00:30:00Z`);
  const endAt = Date.parse(`${date}T01:30:00Z`);

  expect(formatInterval({ startAt, endAt })).toBe(expected);
});
