import fc from 'fast-check';
import vectors from '../../test-vectors/bill-dates.json';
import {
  findNextDueDate,
  findReminderTime,
  getBillReminderSchedule,
  listDueDates,
  type BillTiming,
} from './bills';
import { listOccurrences } from './recurrence';
import { addDays, getLocalDate } from './time';

const RENT: BillTiming = {
  first_due_date: '2027-01-31',
  repeat_rule: 'FREQ=MONTHLY',
  paid_through: null,
  reminder_lead_days: 1,
};

describe.each(vectors.cases)('$name', ({ bill, expected }) => {
  test('due dates', () => {
    expect(
      listDueDates({ ...RENT, ...bill }, vectors.first_date, vectors.last_date),
    ).toEqual(expected.due_dates);
  });

  test('next due date', () => {
    expect(findNextDueDate({ ...RENT, ...bill }) ?? null).toBe(
      expected.next_due_date,
    );
  });
});

test('the day before the 1st is the last day of each month', () => {
  const schedule = getBillReminderSchedule(
    { ...RENT, first_due_date: '2027-03-01' },
    '09:00',
    'Europe/London',
  );

  expect(
    listOccurrences(schedule, 0, Infinity, 3).map(time => getLocalDate(time)),
  ).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

test('every due date has a reminder within the lead days', () => {
  const arbitraryBill = fc.record({
    first_due_date: fc
      .nat(730)
      .map(dayCount => addDays('2027-01-01', dayCount)),
    repeat_rule: fc.constantFrom(
      null,
      'FREQ=WEEKLY',
      'FREQ=MONTHLY',
      'FREQ=MONTHLY;INTERVAL=3',
    ),
    paid_through: fc.constant(null),
    reminder_lead_days: fc.constantFrom(0, 1, 3, 7),
  });
  fc.assert(
    fc.property(arbitraryBill, bill => {
      const schedule = getBillReminderSchedule(
        bill,
        '09:00',
        'America/New_York',
      );

      expect(
        listDueDates(
          bill,
          bill.first_due_date,
          addDays(bill.first_due_date, 400),
        ).filter(
          dueDate =>
            !findReminderTime(schedule, dueDate, bill.reminder_lead_days),
        ),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
