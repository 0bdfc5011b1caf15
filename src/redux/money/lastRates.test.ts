import type { Space } from '@/domain/money/types';
import { buildExpenseCreate, SPACE_ID } from '@/testing/money';
import {
  createTestStore,
  rejectFirstMutation,
  TEST_NOW,
} from '@/testing/store';
import { buildExpense, createExpense } from './expenses';
import { selectLastRate } from './lastRates';

const state = createTestStore({
  spaces: [{ id: SPACE_ID, currency: 'EUR' } as Space],
  expenses: [
    { date: '2027-01-05', currency: 'AED', rate: '0.24' },
    { date: '2027-01-07', currency: 'AED', rate: '0.25' },
    { date: '2027-01-08', currency: 'EGP', rate: '0.02' },
  ].map(fields => buildExpense(buildExpenseCreate(1000, fields), TEST_NOW)),
}).getState();

test('the last rate is that of the latest expense in the currency', () => {
  expect(selectLastRate(state, 'AED', 'EUR')).toBe('0.25');
});

test('a rate to another base currency is not offered', () => {
  expect(selectLastRate(state, 'AED', 'GBP')).toBeUndefined();
});

test('the rate of a rejected expense is not offered', () => {
  const store = createTestStore({
    spaces: [{ id: SPACE_ID, currency: 'AED' } as Space],
  });
  store.dispatch(createExpense(buildExpenseCreate(1000)));

  rejectFirstMutation(store);

  expect(selectLastRate(store.getState(), 'EUR', 'AED')).toBeUndefined();
});
