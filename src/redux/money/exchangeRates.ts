import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RateTable } from '@/domain/money/conversion';
import type { AppThunk } from '@/app/store';

const STORAGE_KEY = 'exchange-rates';
const MAX_STORED_DAY_COUNT = 120;

/** The daily rates are the same for every account, so they are fetched and stored apart from the sync cache. */
export const exchangeRatesSlice = createSlice({
  name: 'exchangeRates',
  initialState: {} as RateTable,
  reducers: {
    ratesReceived: (state, action: PayloadAction<RateTable>) =>
      Object.assign(state, action.payload),
  },
});

const { ratesReceived } = exchangeRatesSlice.actions;

export function restoreExchangeRates(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    for (const [, json] of await platform.storage.readEntries(STORAGE_KEY)) {
      dispatch(ratesReceived(JSON.parse(json)));
    }
  };
}

/** Fetches and stores the rates for the dates from `start` to `end`. */
export function fetchExchangeRates(
  start: string,
  end: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, platform }) => {
    const days = await api.call('get', '/exchange-rates', {
      query: { start, end },
    });
    dispatch(
      ratesReceived(Object.fromEntries(days.map(day => [day.date, day.rates]))),
    );
    const table = getState().exchangeRates;
    const latestDays = Object.keys(table)
      .sort()
      .slice(-MAX_STORED_DAY_COUNT)
      .map(date => [date, table[date]]);
    await platform.storage.writeEntries([
      [STORAGE_KEY, JSON.stringify(Object.fromEntries(latestDays))],
    ]);
  };
}
