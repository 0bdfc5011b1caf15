import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { RateTable } from '@/domain/money/conversion';
import type { DatePeriod } from '@/domain/money/months';
import { addDays } from '@/domain/time';
import {
  fetchExchangeRates,
  restoreExchangeRates,
} from '@/redux/money/exchangeRates';
import { selectRateYears } from '@/redux/money/spending';
import { selectIsServerReachable } from '@/redux/sync/connectionSlice';
import { ApiError } from '@/services/api/ApiError';
import { useToday } from '../useNow';
import { useAppDispatch, useAppSelector } from '../useStore';

const PREFETCHED_DAY_COUNT = 31;

function useRateFetch(periods: DatePeriod[]): void {
  const dispatch = useAppDispatch();
  const isReachable = useAppSelector(selectIsServerReachable);
  useEffect(() => {
    for (const { firstDate, lastDate } of isReachable ? periods : []) {
      // After a failure the stored rates apply, and a screen asks the user for a missing one.
      dispatch(fetchExchangeRates(firstDate, lastDate)).catch(error => {
        if (!(error instanceof ApiError)) {
          console.error('exchange rate fetch failed', error);
        }
      });
    }
  }, [dispatch, isReachable, periods]);
}

/** Fetches the recent daily rates, for entering expenses offline, and those that convert the user's shares. */
export function useExchangeRatePrefetch(): void {
  const dispatch = useAppDispatch();
  const today = useToday();
  useEffect(() => {
    dispatch(restoreExchangeRates());
  }, [dispatch]);
  const years = useAppSelector(selectRateYears, shallowEqual);
  useRateFetch(
    useMemo(
      () => [
        { firstDate: addDays(today, -PREFETCHED_DAY_COUNT), lastDate: today },
        ...years.map(year => ({
          firstDate: `${year}-01-01`,
          lastDate: `${year}-12-31`,
        })),
      ],
      [today, years],
    ),
  );
}

/** Returns the known rates, and refreshes those of `date` while `isNeeded`. */
export function useExchangeRates(date: string, isNeeded: boolean): RateTable {
  useRateFetch(
    useMemo(
      () => (isNeeded ? [{ firstDate: date, lastDate: date }] : []),
      [date, isNeeded],
    ),
  );
  return useAppSelector(state => state.exchangeRates);
}
