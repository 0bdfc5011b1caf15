import vectors from '../../../test-vectors/task-successors.json';
import { buildTask } from '@/testing/planRecords';
import { createSuccessor } from './successor';

const TODAY = vectors.today;

test.each(vectors.cases)('$name', ({ task, expected }) => {
  expect(
    createSuccessor(buildTask({ ...task, id: vectors.task_id }), TODAY),
  ).toEqual(
    expected
      ? expect.objectContaining({ ...expected, id: vectors.successor_id })
      : undefined,
  );
});

test('two devices derive the same successor id', () => {
  const task = buildTask({ due_date: TODAY, repeat_rule: 'FREQ=DAILY' });

  expect(createSuccessor(task, TODAY)!.id).toBe(
    createSuccessor(task, '2027-01-10')!.id,
  );
});
