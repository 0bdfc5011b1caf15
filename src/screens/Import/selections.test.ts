import { buildSelectionChanges, mergeSelectionChanges } from './selections';

const task = { number: 2, status: 'new' } as const;
const subtask = { number: 3, status: 'new', parent_number: 2 } as const;
const rows = [task, subtask, { ...task, number: 4 }];

test('deselecting a task deselects its subtasks', () => {
  expect(buildSelectionChanges(rows, task, false)).toEqual({
    2: false,
    3: false,
  });
});

test('selecting a subtask selects its task', () => {
  expect(buildSelectionChanges(rows, subtask, true)).toEqual({
    2: true,
    3: true,
  });
});

test('selecting a subtask does not import its existing task again', () => {
  expect(
    buildSelectionChanges(
      [{ ...task, status: 'duplicate' }, subtask],
      subtask,
      true,
    ),
  ).toEqual({ 3: true });
});

test('the selection of a duplicate is sent apart from the others', () => {
  expect(
    mergeSelectionChanges(
      [{ ...task, status: 'duplicate' }, subtask],
      { selections: { 4: false } },
      { 2: true, 3: true },
    ),
  ).toEqual({
    selections: { 3: true, 4: false },
    duplicate_selections: { 2: true },
  });
});
