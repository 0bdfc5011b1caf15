import { buildReminder } from '@/testing/records';
import {
  applyDecisions,
  findChangedDueTime,
  type ActionItemDecision,
} from './actionItems';

const suggestion = {
  text: 'call plumber Monday',
  title: 'Call plumber',
  due_at: '2027-01-11T09:00:00Z',
  has_time: false,
  repeat_rule: null,
};
const reminder = buildReminder({ next_due_at: '2027-01-15T14:00:00Z' });
const decision: ActionItemDecision = {
  id: '1',
  note_id: '2',
  title: 'Call Plumber',
  sentence: 'call Plumber Friday',
  state: 'converted',
  reminder_id: reminder.id,
};

test('a dismissed item stays dismissed when its date or case changes', () => {
  expect(
    applyDecisions([suggestion], [{ ...decision, state: 'dismissed' }]),
  ).toEqual([]);
});

test('a repeated sentence is offered once', () => {
  expect(applyDecisions([suggestion, suggestion], [])).toEqual([suggestion]);
});

test('a second sentence with the title of a converted one is offered', () => {
  const converted = { ...suggestion, text: decision.sentence! };

  expect(applyDecisions([converted, suggestion], [decision])).toEqual([
    { ...converted, decision },
    suggestion,
  ]);
});

test.each([
  ['a new day keeps the reminder’s time', {}, '2027-01-11T14:00:00Z'],
  ['a written time replaces it', { has_time: true }, '2027-01-11T09:00:00Z'],
])('%s', (_name, fields, expected) => {
  expect(
    findChangedDueTime({ ...suggestion, ...fields, decision }, reminder),
  ).toBe(Date.parse(expected));
});

test.each([
  ['the reminder was moved instead', { text: decision.sentence! }],
  ['only the wording changed', { due_at: '2027-01-15T09:00:00Z' }],
  ['the date was removed', { due_at: null }],
])('no move is offered if %s', (_name, fields) => {
  expect(
    findChangedDueTime({ ...suggestion, ...fields, decision }, reminder),
  ).toBeNull();
});
