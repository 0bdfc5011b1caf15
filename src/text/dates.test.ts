import { formatDate } from './dates';
import { configureLocale } from './locale';

test.each([
  ['fa-IR', 'ژانویه ۲۰۲۷'],
  ['th-TH', 'มกราคม 2027'],
])('%s names the Gregorian month and year', (locale, expected) => {
  configureLocale({ locale, uses24HourClock: true });

  expect(
    formatDate('2027-01-08', { month: 'long', year: 'numeric' }).replace(
      '\u0654',
      '',
    ),
  ).toBe(expected);
});
