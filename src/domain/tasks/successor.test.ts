import { buildTask } from '../../testing/planRecords';
import { createSuccessor } from './successor';

const TODAY = '2027-01-08';

test('an overdue task repeats after today', () => {
  const task = buildTask({ due_date: '2027-01-02', repeat_rule: 'FREQ=DAILY' });

  expect(createSuccessor(task, TODAY)?.due_date).toBe('2027-01-09');
});

test('the wall-clock time survives a daylight-saving change', () => {
  const task = buildTask({
    due_at: '2027-03-27T09:00:00Z',
    repeat_rule: 'FREQ=DAILY',
  });

  expect(createSuccessor(task, TODAY)?.due_at).toBe('2027-03-28T08:00:00Z');
});

test('a monthly task returns to the 31st after February', () => {
  const january = buildTask({
    due_date: '2027-01-31',
    repeat_rule: 'FREQ=MONTHLY',
  });

  const february = createSuccessor(january, TODAY)!;

  expect([
    february.due_date,
    createSuccessor(february, TODAY)?.due_date,
  ]).toEqual(['2027-02-28', '2027-03-31']);
});

test('the last task of a counted repeat has no successor', () => {
  const firstTask = buildTask({
    due_date: TODAY,
    repeat_rule: 'FREQ=DAILY;COUNT=2',
  });

  expect(
    createSuccessor(createSuccessor(firstTask, TODAY)!, TODAY),
  ).toBeUndefined();
});

test('two devices derive the same successor id', () => {
  const task = buildTask({ due_date: TODAY, repeat_rule: 'FREQ=DAILY' });

  expect(createSuccessor(task, TODAY)!.id).toBe(
    createSuccessor(task, '2027-01-10')!.id,
  );
});
