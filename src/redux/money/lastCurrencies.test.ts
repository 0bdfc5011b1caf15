import { preferencesSlice } from '@/redux/account/preferences';
import { buildExpenseCreate, buildSpace, SPACE_ID } from '@/testing/money';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { buildExpense } from './expenses';
import {
  selectInitialCurrency,
  selectRecentCurrencies,
} from './lastCurrencies';

test.each([
  ['is offered again', 'EUR', '2027-01-22', { currency: 'AED', rate: '0.25' }],
  ['expires', 'EUR', '2027-01-23', { currency: 'EUR' }],
  ['ends with the base currency', 'GBP', '2027-01-08', { currency: 'GBP' }],
])('the last currency and rate %s', (_name, currency, today, expected) => {
  const store = createTestStore();
  store.dispatch(
    preferencesSlice.actions.preferencesChanged({
      lastCurrenciesBySpaceId: {
        [SPACE_ID]: {
          currency: 'AED',
          baseCurrency: 'EUR',
          rate: '0.25',
          enteredOn: '2027-01-08',
        },
      },
    }),
  );

  expect(
    selectInitialCurrency(store.getState(), buildSpace({ currency }), today),
  ).toEqual(expected);
});

test('recent currencies start with the one used last', () => {
  const store = createTestStore({
    spaces: [buildSpace()],
    expenses: [
      { currency: 'PLN', date: '2026-12-01' },
      { currency: 'THB', date: '2027-01-02' },
    ].map(fields => buildExpense(buildExpenseCreate(100, fields), TEST_NOW)),
  });

  expect(selectRecentCurrencies(store.getState())).toEqual([
    'THB',
    'PLN',
    'EUR',
  ]);
});
