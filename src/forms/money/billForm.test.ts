import { findNextDueDate } from '@/domain/bills';
import { buildBill, buildSpace } from '@/testing/money';
import { TEST_NOW } from '@/testing/store';
import { buildBillFields, buildBillValues, type BillValues } from './billForm';

const space = buildSpace();
const paidBill = buildBill({
  first_due_date: '2027-01-05',
  repeat_rule: null,
  paid_through: '2027-01-05',
});

function findDueDateAfterEdit(edits: Partial<BillValues>) {
  const values = {
    ...buildBillValues({}, space, {
      bill: paidBill,
      now: TEST_NOW,
      members: [],
      channels: [],
    }),
    ...edits,
  };
  return findNextDueDate(buildBillFields(values, paidBill));
}

test('a paid due date stays paid when the bill is made to repeat', () => {
  expect(findDueDateAfterEdit({ repeatRule: 'FREQ=MONTHLY' })).toBe(
    '2027-02-05',
  );
});

test('a newly chosen due date is unpaid, even before the paid one', () => {
  expect(findDueDateAfterEdit({ dueDate: '2027-01-04' })).toBe('2027-01-04');
});
