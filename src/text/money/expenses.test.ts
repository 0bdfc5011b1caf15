import { buildEqualSplit, computeCost } from '@/domain/money/splits';
import type { Expense } from '@/domain/money/types';
import { buildExpenseCreate } from '@/testing/money';
import { describeOwnPart } from './expenses';

test.each([
  [2000, 'maya', 'you lent €10.00'],
  [2000, 'jonas', 'you borrowed €10.00'],
  [-2000, 'maya', '€10.00 for others'],
  [-2000, 'jonas', '€10.00 for you'],
])('Maya’s part of %i paid by %s is "%s"', (amount, payerId, expected) => {
  const split = buildEqualSplit(amount, payerId, ['maya', 'jonas']);
  const expense = computeCost(buildExpenseCreate(amount, split)) as Expense;

  expect(describeOwnPart(expense, 'maya', 'EUR')).toBe(expected);
});
