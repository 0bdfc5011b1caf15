import vectors from '../../test-vectors/bill-dates.json';
import { buildBill } from '@/testing/money';
import {
  findNextDueDate,
  listDueBills,
  listDueDates,
  sumUnpaidAmounts,
} from './bills';

describe.each(vectors.cases)('$name', ({ bill, expected }) => {
  test('due dates', () => {
    expect(listDueDates(bill, vectors.first_date, vectors.last_date)).toEqual(
      expected.due_dates,
    );
  });

  test('next due date', () => {
    expect(findNextDueDate(bill) ?? null).toBe(expected.next_due_date);
  });
});

test('a weekly 15.00 bill with five unpaid dates has 75.00 to pay', () => {
  const bill = buildBill({
    amount: 1500,
    first_due_date: '2026-12-10',
    repeat_rule: 'FREQ=WEEKLY',
  });

  expect(sumUnpaidAmounts(listDueBills([bill]), '2027-01-08')).toEqual([
    { amount: 7500, currency: 'EUR' },
  ]);
});
