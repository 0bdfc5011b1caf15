import { applyDecisions, type ActionItemDecision } from './actionItems';

const suggestion = {
  text: 'call plumber Monday',
  title: 'Call plumber',
  due_at: '2027-01-11T09:00:00Z',
  has_time: false,
  repeat_rule: null,
};
const decision: ActionItemDecision = {
  id: '1',
  note_id: '2',
  title: 'Call Plumber',
  sentence: 'call Plumber Friday',
  state: 'converted',
  reminder_id: '3',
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

test('of two sentences with one title, only the edited one keeps the reminder', () => {
  const edited = { ...suggestion, text: 'call plumber Friday 3pm' };

  expect(applyDecisions([suggestion, edited], [decision])).toEqual([
    suggestion,
    { ...edited, decision },
  ]);
});

test('an edited sentence keeps its own reminder when another with its title is deleted', () => {
  const edited = { ...suggestion, text: 'call plumber Monday 3pm' };
  const ownDecision = { ...decision, id: '4', sentence: suggestion.text };

  expect(applyDecisions([edited], [decision, ownDecision])).toEqual([
    { ...edited, decision: ownDecision },
  ]);
});
