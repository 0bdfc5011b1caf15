import fc from 'fast-check';
import { RRule } from 'rrule';
import { joinRule, WEEKDAY_CODES } from './repeatRules';
import { MINUTE_MS } from './time';
import { visitWallClockTimes } from './wallClockRepeats';

const TIME_COUNT = 12;

const rules = fc
  .tuple(
    fc.oneof(
      fc.record({ FREQ: fc.constantFrom('HOURLY', 'DAILY', 'WEEKLY') }),
      fc
        .array(fc.constantFrom(...WEEKDAY_CODES), { minLength: 1 })
        .map(codes => ({ FREQ: 'WEEKLY', BYDAY: codes.join() })),
    ),
    fc.record({
      INTERVAL: fc.constantFrom(undefined, '2', '5', '365'),
      UNTIL: fc.constantFrom(undefined, '20271231', '20280229'),
    }),
  )
  .map(([frequency, limits]) => ({ ...frequency, ...limits }));

const starts = fc
  .nat(30 * 24 * 60)
  .map(minutes => Date.UTC(2027, 11, 15) + minutes * MINUTE_MS);

test('an hourly, daily or weekly rule has the same times as in RRule', () => {
  const property = fc.property(rules, starts, (parts, start) => {
    const UNTIL = parts.UNTIL && `${parts.UNTIL}T235959Z`;
    const expectedTimes = new RRule({
      ...RRule.parseString(joinRule({ ...parts, UNTIL })),
      dtstart: new Date(start),
    }).all((_, index) => index < TIME_COUNT);
    const times: number[] = [];

    visitWallClockTimes(
      parts,
      start,
      start,
      time => times.push(time) < TIME_COUNT,
    );

    expect(times).toEqual(expectedTimes.map(Number));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
