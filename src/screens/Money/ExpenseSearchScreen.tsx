import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { RecordList, Screen, SearchField, TintedHeader } from '@/components';
import { getExpenseListProps } from '@/components/money/ExpenseRow';
import { MissingRateBanner } from '@/components/money/MissingRateBanner';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import { sortExpenses } from '@/domain/money/totals';
import type { Space } from '@/domain/money/types';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectScopeCategories } from '@/redux/money/scopes';
import {
  selectAcceptedTotal,
  selectSpaceExpenses,
} from '@/redux/money/spending';
import { createExpenseIndex, searchExpenses } from '@/text/money/expenseSearch';
import { formatMoney } from '@/text/money/amounts';
import { formatCount, joinDetails } from '@/text/phrases';

export function ExpenseSearchScreen({ route }: ScreenProps<'ExpenseSearch'>) {
  return (
    <SpaceBoundary spaceId={route.params.spaceId}>
      {space => <ExpenseSearch space={space} />}
    </SpaceBoundary>
  );
}

function ExpenseSearch({ space }: { space: Space }) {
  const today = useToday();
  const expenses = useAppSelector(state =>
    selectSpaceExpenses(state, space.id),
  );
  const categories = useAppSelector(state =>
    selectScopeCategories(state, space.id),
  );
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const index = useMemo(
    () => createExpenseIndex(sortExpenses(expenses), categories),
    [expenses, categories],
  );
  const matches = useMemo(
    () => searchExpenses(index, deferredQuery),
    [index, deferredQuery],
  );
  const total = useAppSelector(state =>
    selectAcceptedTotal(state, space.id, matches),
  );
  const listProps = useMemo(
    () => getExpenseListProps(matches, space, today),
    [matches, space, today],
  );

  return (
    <Screen>
      <TintedHeader
        hasBackButton
        title={space.name}
        subtitle={joinDetails(
          formatCount(matches.length, 'expense'),
          formatMoney(total, space.currency),
        )}
      >
        <SearchField
          label="Search expenses"
          autoFocus
          value={query}
          onChangeText={setQuery}
        />
      </TintedHeader>
      <RecordList
        {...listProps}
        emptyState={
          expenses.length > 0
            ? {
                icon: SearchX,
                title: 'Nothing found',
                message: 'Try another word, a category or an amount.',
              }
            : {
                icon: Search,
                title: 'No expenses yet',
                message: 'Once you add some, you can find any of them here.',
              }
        }
      >
        <MissingRateBanner expenses={matches} currency={space.currency} />
      </RecordList>
    </Screen>
  );
}
