import { buildDecision, type ActionItem } from '@/domain/notes/actionItems';
import { buildReminder } from '@/testing/records';
import { proposeMove } from './reminderMove';

const NOW = Date.parse('2027-01-08T15:00:00Z');
const reminder = buildReminder({ due_at: '2027-01-15T14:00:00Z' });
const weeklyReminder = {
  ...reminder,
  repeat_rule: 'FREQ=WEEKLY;BYDAY=FR;COUNT=4',
};
const suggestion = {
  text: 'call plumber Friday',
  title: 'Call plumber',
  due_at: '2027-01-15T09:00:00Z',
  has_time: false,
  repeat_rule: null,
};
const item: ActionItem = {
  ...suggestion,
  text: 'call plumber Monday',
  due_at: '2027-01-11T09:00:00Z',
  decision: buildDecision('1', suggestion, reminder.id),
};

test.each([
  ['a new day keeps the reminder’s time', {}, '2027-01-11T14:00:00Z'],
  ['a written time replaces it', { has_time: true }, '2027-01-11T09:00:00Z'],
  [
    'a time that has passed today is not kept',
    { due_at: '2027-01-08T18:00:00Z' },
    '2027-01-08T18:00:00Z',
  ],
])('%s', (_name, fields, expected) => {
  expect(proposeMove({ ...item, ...fields }, reminder, NOW)?.dueTime).toBe(
    Date.parse(expected),
  );
});

test.each([
  ['the reminder was moved instead', { text: suggestion.text }],
  ['only the wording changed', { due_at: suggestion.due_at }],
  ['the date was removed', { due_at: null }],
])('no move is offered if %s', (_name, fields) => {
  expect(proposeMove({ ...item, ...fields }, reminder, NOW)).toBeNull();
});

test('no move is offered to a day that the repeat leaves out', () => {
  expect(proposeMove(item, weeklyReminder, NOW)).toBeNull();
});

test('a new repeat keeps the end of the old one', () => {
  const weeklyItem = { ...item, repeat_rule: 'FREQ=WEEKLY;BYDAY=MO' };

  expect(
    proposeMove(weeklyItem, weeklyReminder, NOW)?.schedule.repeatRule,
  ).toBe('FREQ=WEEKLY;BYDAY=MO;COUNT=4');
});
