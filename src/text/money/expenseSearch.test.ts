import { buildExpense } from '@/redux/money/expenses';
import { buildCategory, buildExpenseCreate } from '@/testing/money';
import { TEST_NOW } from '@/testing/store';
import { createExpenseIndex, searchExpenses } from './expenseSearch';

const dining = buildCategory();
const expenses = [
  buildExpenseCreate(450, { note: 'Café Nero', category_id: dining.id }),
  buildExpenseCreate(1250, { note: 'Pizza', category_id: dining.id }),
  buildExpenseCreate(1250, { note: 'Taxi' }),
].map(body => buildExpense(body, TEST_NOW));

test.each([
  [' CAFE ', ['Café Nero']],
  ['din', ['Café Nero', 'Pizza']],
  ['12,5', ['Pizza', 'Taxi']],
  ['dining €12.50', ['Pizza']],
])('%j finds %j', (query, expectedNotes) => {
  expect(
    searchExpenses(createExpenseIndex(expenses, [dining]), query).map(
      ({ note }) => note,
    ),
  ).toEqual(expectedNotes);
});
