import vectors from '../../test-vectors/bill-dates.json';
import { findNextDueDate, listDueDates } from './bills';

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
