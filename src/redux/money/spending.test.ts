import fc from 'fast-check';
import { createId } from '@/domain/ids';
import { sumAmounts } from '@/domain/money/amounts';
import type { ExpenseCreate } from '@/domain/money/types';
import { buildCategory, buildExpenseCreate, SPACE_ID } from '@/testing/money';
import {
  createTestStore,
  rejectFirstMutation,
  TEST_NOW,
} from '@/testing/store';
import { buildExpense, expenseSelectors, saveExpense } from './expenses';
import { createSettlement } from './settlements';
import {
  selectBalances,
  selectBudgetStatuses,
  selectCategoryExpenses,
  selectCategoryTotals,
  selectMonthExpenses,
  selectMonthTotal,
} from './spending';

const EXPENSE_IDS = Array.from({ length: 5 }, createId);
const dining = buildCategory({ monthly_budget: 20000 });

const memberIdArbitrary = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const partsArbitrary = fc.uniqueArray(
  fc.tuple(memberIdArbitrary, fc.integer({ min: 1, max: 10 ** 7 })),
  {
    minLength: 1,
    selector: ([memberId]) => memberId,
  },
);
const expenseArbitrary = fc
  .record({
    id: fc.constantFrom(...EXPENSE_IDS),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    rate: fc
      .integer({ min: 1, max: 10 ** 8 })
      .map(micros => (micros / 10 ** 6).toFixed(6)),
    sign: fc.constantFrom(1, -1),
    paid: partsArbitrary,
    weights: partsArbitrary,
  })
  .map(({ sign, paid, weights, ...fields }) =>
    buildExpenseCreate(sign * sumAmounts(paid.map(([, amount]) => amount)), {
      ...fields,
      split_mode: 'shares',
      payments: paid.map(([id, amount]) => ({
        member_id: id,
        amount: sign * amount,
      })),
      shares: weights.map(([id, weight]) => ({ member_id: id, weight })),
    }),
  );

function createStoreWithExpenses(...bodies: ExpenseCreate[]) {
  return createTestStore({
    categories: [dining],
    expenses: bodies.map(body => buildExpense(body, TEST_NOW)),
  });
}

function createRepayment(fromId: string, toId: string, amount: number) {
  return createSettlement({
    id: createId(),
    space_id: SPACE_ID,
    from_member_id: fromId,
    to_member_id: toId,
    amount,
    date: '2027-01-08',
  });
}

test('shares sum to the amount before and after conversion', () => {
  const property = fc.property(expenseArbitrary, body => {
    const { shares, amount, base_amount } = buildExpense(body, TEST_NOW);
    expect(sumAmounts(shares.map(share => share.amount))).toBe(amount);
    expect(sumAmounts(shares.map(share => share.base_amount))).toBe(
      base_amount,
    );
  });

  fc.assert(property, { seed: 5, numRuns: 500 });
});

test('balances sum to zero after every expense, edit and settlement', () => {
  const stepArbitrary = fc.tuple(
    expenseArbitrary,
    memberIdArbitrary,
    memberIdArbitrary,
    fc.nat(),
  );
  const property = fc.property(fc.array(stepArbitrary), steps => {
    const { dispatch, getState } = createTestStore();
    for (const [body, fromId, toId, amount] of steps) {
      dispatch(
        saveExpense(body, expenseSelectors.selectById(getState(), body.id)),
      );
      dispatch(createRepayment(fromId, toId, amount));
      expect(
        sumAmounts([...selectBalances(getState(), SPACE_ID).values()]),
      ).toBe(0);
    }
  });

  fc.assert(property, { seed: 5 });
});

test('a partial settlement lowers the debt', () => {
  const store = createStoreWithExpenses(buildExpenseCreate(2000));

  store.dispatch(createRepayment('b', 'a', 400));

  expect(
    Object.fromEntries(selectBalances(store.getState(), SPACE_ID)),
  ).toEqual({ a: 600, b: -600 });
});

test.each([
  [15999, 'normal'],
  [16000, 'warning'],
  [19999, 'warning'],
  [20000, 'exhausted'],
])('%i of a budget of 20000 is at level %s', (amount, level) => {
  const store = createStoreWithExpenses(
    buildExpenseCreate(amount, { category_id: dining.id }),
  );

  expect(
    selectBudgetStatuses(store.getState(), SPACE_ID, '2027-01'),
  ).toMatchObject([{ level }]);
});

test('a budget counts the base amounts of its own month', () => {
  const store = createStoreWithExpenses(
    buildExpenseCreate(50000, {
      category_id: dining.id,
      currency: 'CNY',
      rate: '0.13',
    }),
    buildExpenseCreate(1000, { category_id: dining.id, date: '2026-12-31' }),
  );

  expect(
    selectBudgetStatuses(store.getState(), SPACE_ID, '2027-01'),
  ).toMatchObject([{ spent: 6500 }]);
});

test('expenses of a deleted category count with those that have none', () => {
  const store = createStoreWithExpenses(
    buildExpenseCreate(100),
    buildExpenseCreate(200, { category_id: createId() }),
  );

  expect(
    selectCategoryTotals(store.getState(), SPACE_ID, '2027-01'),
  ).toMatchObject([{ category: undefined, amount: 300 }]);
});

describe('after an edit is rejected', () => {
  const body = buildExpenseCreate(6000);
  const store = createStoreWithExpenses(body);

  beforeAll(() => {
    store.dispatch(
      saveExpense(
        buildExpenseCreate(9000, { id: body.id }),
        buildExpense(body, TEST_NOW),
      ),
    );
    rejectFirstMutation(store);
  });

  test('totals and balances have the server’s amount', () => {
    expect(selectMonthTotal(store.getState(), SPACE_ID, '2027-01')).toBe(6000);
    expect(selectBalances(store.getState(), SPACE_ID).get('a')).toBe(3000);
  });

  test('the list has the edited amount', () => {
    expect(
      selectMonthExpenses(store.getState(), SPACE_ID, '2027-01'),
    ).toMatchObject([{ amount: 9000 }]);
  });
});

test('a category lists its latest expense first', () => {
  const dates = ['2027-01-02', '2027-01-07', '2027-01-04'];
  const store = createStoreWithExpenses(
    ...dates.map(date =>
      buildExpenseCreate(100, { id: createId(), date, category_id: dining.id }),
    ),
  );

  const expenses = selectCategoryExpenses(
    store.getState(),
    SPACE_ID,
    '2027-01',
    dining.id,
  );

  expect(expenses.map(({ date }) => date)).toEqual([
    '2027-01-07',
    '2027-01-04',
    '2027-01-02',
  ]);
});
