import { moveRuleStart } from './seriesDates';

test.each([
  ['FREQ=WEEKLY;BYDAY=FR', '16', 'FREQ=WEEKLY;BYDAY=SA'],
  [
    'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
    '16',
    'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,SA',
  ],
  ['FREQ=WEEKLY;BYDAY=MO,FR', '18', 'FREQ=WEEKLY;BYDAY=MO,FR'],
  ['FREQ=MONTHLY;BYMONTHDAY=1,15', '16', 'FREQ=MONTHLY;BYMONTHDAY=1,16'],
  ['FREQ=WEEKLY;UNTIL=20270129', '16', 'FREQ=WEEKLY;UNTIL=20270130'],
  ['FREQ=WEEKLY;UNTIL=20270129', '22', 'FREQ=WEEKLY;UNTIL=20270129'],
])('%s, moved from Friday 15 to %s January, is %s', (rule, day, expected) => {
  expect(moveRuleStart(rule, '2027-01-15', `2027-01-${day}`)).toBe(expected);
});
