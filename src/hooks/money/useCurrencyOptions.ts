import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { sortCurrencies } from '@/domain/money/currencies';
import { selectRecentCurrencies } from '@/redux/money/lastCurrencies';
import { useAppSelector } from '../useStore';

/** Returns the options of a currency picker, with the recent and the common currencies first. */
export function useCurrencyOptions() {
  const recentCodes = useAppSelector(selectRecentCurrencies, shallowEqual);
  return useMemo(
    () =>
      sortCurrencies(recentCodes).map(({ code, currency, countries }) => ({
        value: code,
        title: code,
        subtitle: currency,
        keywords: countries.join(' '),
      })),
    [recentCodes],
  );
}
