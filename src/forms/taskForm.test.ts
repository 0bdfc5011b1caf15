import { buildTask } from '@/testing/planRecords';
import { TEST_NOW } from '@/testing/store';
import {
  adaptTimings,
  createTaskFormValues,
  createTaskSchema,
  toTaskFields,
} from './taskForm';

const values = createTaskFormValues(
  buildTask({ due_date: '2027-02-01', repeat_rule: 'FREQ=MONTHLY' }),
);

test.each([
  [false, '2027-02-01'],
  [true, '2027-02-02'],
])(
  'with movesRepeats %s, a postponed task repeats from %s',
  (movesRepeats, expected) => {
    const fields = toTaskFields({
      ...values,
      movesRepeats,
      due: { date: '2027-02-02', time: null },
    });

    expect(fields.scheduled_date).toBe(expected);
  },
);

test.each([
  ['FREQ=WEEKLY;BYDAY=MO', 'FREQ=WEEKLY;BYDAY=TU'],
  ['FREQ=MONTHLY;BYMONTHDAY=1', 'FREQ=MONTHLY;BYMONTHDAY=2'],
])('with movesRepeats, %s follows the new date', (repeat_rule, expected) => {
  const fields = toTaskFields({
    ...createTaskFormValues(buildTask({ due_date: '2027-02-01', repeat_rule })),
    movesRepeats: true,
    due: { date: '2027-02-02', time: null },
  });

  expect(fields.repeat_rule).toBe(expected);
});

test('a repeat that ends before the due date is refused with the reason', () => {
  expect(() =>
    createTaskSchema(TEST_NOW).validateSync({
      ...values,
      repeatRule: 'FREQ=DAILY;UNTIL=20270131',
    }),
  ).toThrow('The repeat ends before the task is due');
});

test('a lead becomes a time of its own when the due date is removed', () => {
  expect(adaptTimings(values, [{ minutes: 30 }], null, TEST_NOW)).toEqual([
    { dueAt: Date.parse('2027-01-08T10:00:00Z') },
  ]);
});
