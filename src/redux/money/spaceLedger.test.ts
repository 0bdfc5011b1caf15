import { createId } from '@/domain/ids';
import type { Space } from '@/domain/money/types';
import { buildExpenseCreate, SPACE_ID } from '@/testing/money';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { buildExpense } from './expenses';
import { createSettlement } from './settlements';
import { selectLedgerMonths, selectMonthLedger } from './spaceLedger';

test('repayments stay in date order when the month starts on the 25th', () => {
  const store = createTestStore({
    spaces: [{ id: SPACE_ID, currency: 'EUR', month_start_day: 25 } as Space],
    expenses: [
      buildExpense(buildExpenseCreate(900, { date: '2027-01-08' }), TEST_NOW),
    ],
  });

  store.dispatch(
    createSettlement({
      id: createId(),
      space_id: SPACE_ID,
      from_member_id: 'b',
      to_member_id: 'a',
      amount: 450,
      date: '2027-01-03',
    }),
  );

  const entries = selectLedgerMonths(store.getState(), SPACE_ID).flatMap(
    month => selectMonthLedger(store.getState(), SPACE_ID, month),
  );
  expect(entries.map(({ date }) => date)).toEqual(['2027-01-08', '2027-01-03']);
});
