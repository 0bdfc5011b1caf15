import vectors from '../../../test-vectors/own-spending.json';
import { createId } from '@/domain/ids';
import { getMonth, getMonthPeriod } from '@/domain/money/months';
import { EVERYTHING_ID } from '@/domain/money/ownShares';
import { buildEqualSplit } from '@/domain/money/splits';
import type { Category, ExpenseCreate, Space } from '@/domain/money/types';
import { sessionSlice } from '@/redux/account/session';
import {
  buildCategory,
  buildExpenseCreate,
  buildMember,
  buildSpace,
} from '@/testing/money';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { updateCategory } from './categories';
import { exchangeRatesSlice } from './exchangeRates';
import { buildExpense, createExpense } from './expenses';
import {
  selectAcceptedExpenses,
  selectBudgetStatuses,
  selectCategoryTotals,
  selectMonthTotal,
} from './spending';

const PERSONAL_ID = createId();
const MONTH = '2027-01';
const personalDining = buildCategory({
  space_id: PERSONAL_ID,
  monthly_budget: 20000,
});
const sharedDining = buildCategory();
const ownMeal = buildExpenseCreate(3700, {
  space_id: PERSONAL_ID,
  category_id: personalDining.id,
});
const sharedMeal = buildExpenseCreate(10000, {
  id: '00000000-0000-4000-8000-000000000001',
  category_id: sharedDining.id,
});

function createStore({
  settings = {} as Partial<Space>,
  sharedCurrency = 'EUR',
  categories = [personalDining, sharedDining],
  expenses = [ownMeal, sharedMeal] as ExpenseCreate[],
} = {}) {
  const store = createTestStore({
    spaces: [
      buildSpace({ id: PERSONAL_ID, kind: 'personal', ...settings }),
      buildSpace({ currency: sharedCurrency }),
    ],
    space_members: [buildMember({ id: 'a', user_id: 'maya' })],
    categories,
    expenses: expenses.map(body => buildExpense(body, TEST_NOW)),
  });
  store.dispatch(sessionSlice.actions.userChanged('maya'));
  store.dispatch(exchangeRatesSlice.actions.ratesReceived(vectors.daily_rates));
  return store;
}

test.each(vectors.months)(
  'with start day $start_day, $date is in the month from $first_date',
  ({ date, start_day, first_date, last_date }) => {
    expect(getMonthPeriod(getMonth(date, start_day), start_day)).toEqual({
      firstDate: first_date,
      lastDate: last_date,
    });
  },
);

test.each(vectors.shares)('$name', vector => {
  const category = buildCategory(vector.category as Category);
  const personalCategories = vectors.personal_categories.map(fields =>
    buildCategory({ ...(fields as Category), space_id: PERSONAL_ID }),
  );
  const body = buildExpenseCreate(vector.amount, {
    date: vector.date,
    currency: vector.currency,
    rate: vector.rate,
    base_currency: vector.space_currency,
    category_id: category.id,
    split_mode: 'shares',
    payments: [{ member_id: 'b', amount: vector.amount }],
    shares: vector.weights.map((weight, index) => ({
      member_id: index === 0 ? 'a' : 'b',
      weight,
    })),
  });

  const state = createStore({
    sharedCurrency: vector.space_currency,
    categories: [category, ...personalCategories],
    expenses: [body],
  }).getState();

  const [share] = selectAcceptedExpenses(state, EVERYTHING_ID);
  const [total] = selectCategoryTotals(state, EVERYTHING_ID, MONTH);
  expect({
    category: total?.category?.name,
    amount: share?.unconvertedShare ? null : total?.amount,
  }).toEqual(vector.expected);
});

test('the total is the personal expenses plus the shares', () => {
  expect(selectMonthTotal(createStore().getState(), EVERYTHING_ID, MONTH)).toBe(
    8700,
  );
});

test('an expense that the user only paid for others is not their spending', () => {
  const store = createStore({
    expenses: [buildExpenseCreate(500, buildEqualSplit(500, 'a', ['b']))],
  });

  expect(selectAcceptedExpenses(store.getState(), EVERYTHING_ID)).toEqual([]);
});

describe.each([
  ['Everything', EVERYTHING_ID],
  ['the personal space', PERSONAL_ID],
])('in %s', (_name, scopeId) => {
  test.each([
    [false, 3700],
    [true, 8700],
  ])('with budgets_include_shares=%s a budget counts %i', (isOn, spent) => {
    const store = createStore({ settings: { budgets_include_shares: isOn } });

    expect(
      selectBudgetStatuses(store.getState(), scopeId, MONTH),
    ).toMatchObject([{ spent }]);
  });
});

test('shares follow the user’s payday', () => {
  const store = createStore({ settings: { month_start_day: 25 } });

  expect(selectMonthTotal(store.getState(), EVERYTHING_ID, '2026-12')).toBe(
    8700,
  );
});

test.each([
  [
    'a new expense',
    createExpense({ ...ownMeal, id: '00000000-0000-4000-8000-000000000002' }),
  ],
  ['a new budget', updateCategory(personalDining.id, { monthly_budget: 100 })],
])('%s does not recompute the shares', (_name, action) => {
  const store = createStore({ expenses: [sharedMeal] });
  const [share] = selectAcceptedExpenses(store.getState(), EVERYTHING_ID);

  store.dispatch(action);

  expect(selectAcceptedExpenses(store.getState(), EVERYTHING_ID)).toContain(
    share,
  );
});
