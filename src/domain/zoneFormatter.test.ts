import { createZoneFormatter } from './zoneFormatter';

afterEach(() => jest.restoreAllMocks());

test('a renamed zone works with an older zone table', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Europe/Kyiv') {
      throw new RangeError('invalid time zone');
    }
    return new DateTimeFormat(locale, options);
  });

  const formatter = createZoneFormatter('Europe/Kyiv');

  expect(formatter.format(Date.parse('2027-01-08T09:00:00Z'))).toBe(
    '1/8/2027, 11:00',
  );
});

test('an unknown zone is an error', () => {
  expect(() => createZoneFormatter('Mars')).toThrow('timeZone=Mars');
});
