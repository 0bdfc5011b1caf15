import { createId } from '@/domain/ids';
import type { ActionItemDecision } from '@/domain/notes/actionItems';
import { toIsoInstant } from '@/domain/time';
import type { Occurrence, Reminder } from '@/services/api/types';
import {
  buildOccurrence,
  buildReminder,
  buildSentOccurrence,
} from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import {
  selectActionItemDecisions,
  selectNextReminderTime,
} from './noteReminders';

const noteId = createId();
const reminder = buildReminder({ source_kind: 'note', source_id: noteId });
const doneOccurrence: Occurrence = {
  ...buildOccurrence(reminder),
  status: 'acknowledged',
};
const decision: ActionItemDecision = {
  id: createId(),
  note_id: noteId,
  title: 'Call plumber',
  sentence: 'call plumber Friday',
  state: 'converted',
  reminder_id: reminder.id,
};

function buildState(fields: Partial<Reminder>, occurrences: Occurrence[]) {
  return createTestStore({
    reminders: [{ ...reminder, ...fields }],
    occurrences,
    action_item_decisions: [decision],
  }).getState();
}

describe.each([
  ['has finished', { next_due_at: null }, []],
  ['was done early', {}, [doneOccurrence]],
  ['is paused', { paused_at: toIsoInstant(TEST_NOW) }, []],
])('a reminder that %s', (_name, fields, occurrences) => {
  const state = buildState(fields, occurrences);

  test('has its sentence offered again', () => {
    expect(selectActionItemDecisions(state, noteId, TEST_NOW)).toEqual([]);
  });

  test('is not shown on the note’s card', () => {
    expect(selectNextReminderTime(state, noteId, TEST_NOW)).toBeUndefined();
  });
});

test('a sentence stays converted while its reminder escalates', () => {
  const state = buildState({ next_due_at: null }, [
    buildSentOccurrence(reminder),
  ]);

  expect(selectActionItemDecisions(state, noteId, TEST_NOW)).toEqual([
    decision,
  ]);
});
