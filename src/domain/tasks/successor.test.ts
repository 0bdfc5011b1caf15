import vectors from '../../../test-vectors/task-successors.json';
import { buildTask } from '@/testing/planRecords';
import { createSuccessor } from './successor';

test.each(vectors.cases)(
  '$name',
  ({ task, done_at = vectors.done_at, expected }) => {
    expect(
      createSuccessor(
        buildTask({ ...task, id: vectors.task_id }),
        Date.parse(done_at),
      ),
    ).toEqual(
      expected
        ? expect.objectContaining({ ...expected, id: vectors.successor_id })
        : undefined,
    );
  },
);

test('two devices derive the same successor id', () => {
  const task = buildTask({ due_date: '2027-01-08', repeat_rule: 'FREQ=DAILY' });

  expect(createSuccessor(task, Date.parse('2027-01-08T10:00:00Z'))!.id).toBe(
    createSuccessor(task, Date.parse('2027-01-10T10:00:00Z'))!.id,
  );
});
