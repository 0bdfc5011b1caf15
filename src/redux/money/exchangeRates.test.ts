import { createStore, type ThunkServices } from '@/app/store';
import { addDays } from '@/domain/time';
import { createTestPlatform } from '@/testing/platform';
import { fetchExchangeRates, restoreExchangeRates } from './exchangeRates';

test('a year of rates is available after a restart', async () => {
  const days = Array.from({ length: 365 }, (_, index) => ({
    date: addDays('2026-01-01', index),
    rates: { EUR: '1', GBP: '0.85' },
  }));
  const services = {
    platform: createTestPlatform(),
    api: { call: async () => days },
  } as unknown as ThunkServices;
  await createStore(services).dispatch(
    fetchExchangeRates('2026-01-01', '2026-12-31'),
  );

  const store = createStore(services);
  await store.dispatch(restoreExchangeRates());

  expect(Object.keys(store.getState().exchangeRates)).toHaveLength(365);
});
