import { useEffect } from 'react';
import type { RateTable } from '@/domain/money/conversion';
import { addDays } from '@/domain/time';
import {
  fetchExchangeRates,
  restoreExchangeRates,
} from '@/redux/money/exchangeRates';
import { useToday } from './useNow';
import { useAppDispatch, useAppSelector } from './useStore';

const PREFETCHED_DAY_COUNT = 31;

function useRateFetch(start: string, end: string, isNeeded: boolean): void {
  const dispatch = useAppDispatch();
  const isReachable = useAppSelector(
    ({ connection }) => connection.isOnline && !connection.hasSyncFailed,
  );
  useEffect(() => {
    if (isNeeded && isReachable) {
      // After a failure the stored rates apply, and a screen asks the user for a missing one.
      dispatch(fetchExchangeRates(start, end)).catch(error =>
        console.warn('exchange rate fetch failed', error),
      );
    }
  }, [dispatch, isNeeded, isReachable, start, end]);
}

/** Keeps the recent daily rates on the phone, for entering expenses offline. */
export function useExchangeRatePrefetch(): void {
  const dispatch = useAppDispatch();
  const today = useToday();
  useEffect(() => {
    dispatch(restoreExchangeRates());
  }, [dispatch]);
  useRateFetch(addDays(today, -PREFETCHED_DAY_COUNT), today, true);
}

/** Returns the known rates, and refreshes those of `date` while `isNeeded`. */
export function useExchangeRates(date: string, isNeeded: boolean): RateTable {
  useRateFetch(date, date, isNeeded);
  return useAppSelector(state => state.exchangeRates);
}
