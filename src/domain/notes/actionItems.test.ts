import { applyDecisions } from './actionItems';

const suggestion = {
  text: 'call plumber Monday',
  title: 'Call plumber',
  due_at: null,
  repeat_rule: null,
};

test('a dismissed item stays dismissed when its date or case changes', () => {
  const decision = {
    id: '1',
    note_id: '2',
    title: 'Call Plumber',
    state: 'dismissed',
    reminder_id: null,
  } as const;

  expect(applyDecisions([suggestion], [decision])).toEqual([]);
});

test('a repeated sentence is offered once', () => {
  expect(applyDecisions([suggestion, suggestion], [])).toEqual([
    { ...suggestion, reminderId: null },
  ]);
});
