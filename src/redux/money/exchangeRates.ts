import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RateTable } from '@/domain/money/conversion';
import type { AppThunk } from '@/app/store';

/** Each entry holds a `RateTable`. Old dates are kept, because they convert the user's shares of those dates. */
const STORAGE_PREFIX = 'exchange-rates';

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
    const entries = await platform.storage.readEntries(STORAGE_PREFIX);
    const tables = entries.map(([, json]): RateTable => JSON.parse(json));
    dispatch(ratesReceived(Object.assign({}, ...tables)));
  };
}

/** Fetches and stores the rates for the dates from `start` to `end`. */
export function fetchExchangeRates(
  start: string,
  end: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, platform }) => {
    const days = await api.call('get', '/exchange-rates', {
      query: { start, end },
    });
    dispatch(
      ratesReceived(Object.fromEntries(days.map(day => [day.date, day.rates]))),
    );
    await platform.storage.writeEntries(
      days.map(({ date, rates }) => [
        `${STORAGE_PREFIX}/${date}`,
        JSON.stringify({ [date]: rates }),
      ]),
    );
  };
}
