import { useMemo } from 'react';
import { ChipRow } from '@/components';
import { buildSpaceOption } from '@/components/money/SpaceRow';
import { listConvertibleCurrencies } from '@/domain/money/conversion';
import { getMonth } from '@/domain/money/months';
import type { Space } from '@/domain/money/types';
import { useCurrencyOptions } from '@/hooks/money/useCurrencyOptions';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectScopes } from '@/redux/money/scopes';
import { selectExpenseMonths } from '@/redux/money/spending';
import { formatMonthName } from '@/text/money/expenses';
import { OptionChip } from './OptionChip';

export interface Selection {
  spaceId: string;
  month: string;
  currency: string;
}

interface DashboardSelectorsProps extends Omit<Selection, 'spaceId'> {
  space: Space;
  onSelect(changes: Partial<Selection>): void;
}

export function DashboardSelectors({
  space,
  month,
  currency,
  onSelect,
}: DashboardSelectorsProps) {
  const today = useToday();
  const spaces = useAppSelector(selectScopes);
  const expenseMonths = useAppSelector(state =>
    selectExpenseMonths(state, space.id),
  );
  const rates = useAppSelector(state => state.exchangeRates);
  const months = [
    ...new Set([
      ...expenseMonths,
      month,
      getMonth(today, space.month_start_day),
    ]),
  ]
    .sort()
    .reverse();
  const allOptions = useCurrencyOptions();
  const currencyOptions = useMemo(() => {
    const currencies = listConvertibleCurrencies(rates, space.currency, today);
    return allOptions.filter(option => currencies.has(option.value));
  }, [allOptions, rates, space.currency, today]);

  function chooseSpace(spaceId: string): void {
    const hasSameMonths =
      spaces.find(({ id }) => id === spaceId)?.month_start_day ===
      space.month_start_day;
    onSelect({
      spaceId,
      currency: undefined,
      ...(!hasSameMonths && { month: undefined }),
    });
  }

  return (
    <ChipRow>
      <OptionChip
        title="Space"
        options={spaces.map(buildSpaceOption)}
        value={space.id}
        onChange={chooseSpace}
      />
      <OptionChip
        title="Month"
        options={months.map(value => ({
          value,
          title: formatMonthName(value, today, space.month_start_day),
        }))}
        value={month}
        onChange={value => onSelect({ month: value })}
      />
      <OptionChip
        title="Currency"
        message="Shows the totals at today’s rate. Your expenses stay as they are."
        options={currencyOptions}
        value={currency}
        onChange={value => onSelect({ currency: value })}
      />
    </ChipRow>
  );
}
