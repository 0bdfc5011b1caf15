import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button, ListRow, Text } from '@/components';
import { CategoryTile } from '@/components/money/CategoryTile';
import { MissingRateBanner } from '@/components/money/MissingRateBanner';
import {
  sortExpenses,
  sumExpenses,
  type CategoryTotal,
} from '@/domain/money/totals';
import type { Space } from '@/domain/money/types';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectScope } from '@/redux/money/scopes';
import { selectPersonalSpace, selectSortedSpaces } from '@/redux/money/spaces';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { formatRelativeDate } from '@/text/dates';
import { getExpenseTitle, NO_CATEGORY_NAME } from '@/text/money/expenses';
import { formatMoney } from '@/text/money/amounts';
import { describePeriod } from '@/text/money/periods';
import {
  formatCount,
  formatNames,
  joinDetails,
  joinWithCommas,
  joinWords,
} from '@/text/phrases';
import {
  describeExpenseFilter,
  getScopeId,
  selectSpending,
  type SpendingQuery,
} from '../../spending';
import { AnswerList, type AnswerProps } from './AnswerList';

const getCategoryName = ({ category }: CategoryTotal) =>
  category?.name ?? NO_CATEGORY_NAME;

const formatSharedNames = (spaces: Space[]) =>
  formatNames(
    spaces.filter(({ kind }) => kind === 'shared').map(({ name }) => name),
  );

export function SpendingAnswer({ query, now }: AnswerProps<'spending'>) {
  const navigation = useNavigation();
  const scope = useAppSelector(state => selectScope(state, getScopeId(query)));
  const spaces = useAppSelector(selectSortedSpaces).filter(({ id }) =>
    query.space_ids.includes(id),
  );
  const { expenses, totals, excludedCount } = useAppSelector(state =>
    selectSpending(state, query),
  );
  const [selectedName, setSelectedName] = useState<string>();
  if (!scope) {
    return <Text>{getErrorCodeMessage('not_found')}</Text>;
  }

  const today = getLocalDate(now);
  const includedText = describeExpenseFilter(query.included);
  const excludedText = describeExpenseFilter(query.excluded);
  const hasShares = query.space_ids.length > 1;
  const hasPersonalSpace = spaces.some(({ kind }) => kind === 'personal');
  const selectedTotal = totals.find(
    total => getCategoryName(total) === selectedName,
  );
  const clauses = [
    joinWords(
      `${scope.kind === 'shared' ? scope.name : 'You'} spent`,
      formatMoney(sumExpenses(expenses), scope.currency),
      includedText && `on ${includedText}`,
      describePeriod(query.period, today),
    ),
    hasShares &&
      `${hasPersonalSpace ? 'with' : 'counting only'} your share of ${formatSharedNames(spaces)}`,
    excludedText &&
      `not counting ${excludedText}${excludedCount === 0 ? ' (there were none)' : ''}`,
  ];
  const summary = joinWords(
    `${joinWithCommas(...clauses)}.`,
    selectedTotal &&
      `${selectedName}: ${formatMoney(selectedTotal.amount, scope.currency)}.`,
  );

  return (
    <>
      {includedText || selectedTotal ? (
        <AnswerList
          key="expenses"
          summary={summary}
          items={sortExpenses(selectedTotal?.expenses ?? expenses)}
          renderItem={expense => {
            const category = totals.find(
              total => total.category?.id === expense.category_id,
            )?.category;
            const space = spaces.find(({ id }) => id === expense.space_id);
            return (
              <ListRow
                key={expense.id}
                title={getExpenseTitle(expense, category)}
                subtitle={joinDetails(
                  formatRelativeDate(expense.date, today),
                  hasShares && space?.kind === 'shared' && 'Your share',
                )}
                value={formatMoney(expense.base_amount, scope.currency)}
                valueColor="text"
                leading={<CategoryTile icon={category?.icon} />}
                onPress={() =>
                  navigation.navigate('ExpenseEditor', {
                    expenseId: expense.id,
                  })
                }
              />
            );
          }}
        />
      ) : (
        <AnswerList
          summary={summary}
          items={totals}
          renderItem={total => (
            <ListRow
              key={getCategoryName(total)}
              title={getCategoryName(total)}
              subtitle={formatCount(total.expenses.length, 'expense')}
              value={formatMoney(total.amount, scope.currency)}
              valueColor="text"
              leading={<CategoryTile icon={total.category?.icon} />}
              hasChevron
              onPress={() => setSelectedName(getCategoryName(total))}
            />
          )}
        />
      )}
      {selectedTotal && (
        <Button
          variant="text"
          label="All categories"
          onPress={() => setSelectedName(undefined)}
        />
      )}
      {hasShares ? (
        <MissingRateBanner expenses={expenses} currency={scope.currency} />
      ) : (
        <OwnShareNote query={query} space={scope} />
      )}
    </>
  );
}

/** States the user's share of a shared `space`, or the shares that a personal total leaves out. */
function OwnShareNote({
  query,
  space,
}: {
  query: SpendingQuery;
  space: Space;
}) {
  const spaces = useAppSelector(selectSortedSpaces);
  const currency = useAppSelector(selectPersonalSpace)?.currency;
  const widerQuery = useMemo(
    () => ({ ...query, space_ids: spaces.map(({ id }) => id) }),
    [query, spaces],
  );
  const shares = useAppSelector(state =>
    selectSpending(state, widerQuery),
  ).expenses.filter(
    ({ isShare, space_id }) =>
      isShare && (space.kind === 'personal' || space_id === space.id),
  );
  if (shares.length === 0 || !currency) {
    return null;
  }
  const amountText = formatMoney(sumExpenses(shares), currency);
  const shareSpaces = spaces.filter(({ id }) =>
    shares.some(share => share.space_id === id),
  );
  return (
    <>
      <Text variant="caption" color="muted">
        {space.kind === 'shared'
          ? `Your share of that is ${amountText}.`
          : `Your share of ${formatSharedNames(shareSpaces)} is ${amountText} on top.`}
      </Text>
      <MissingRateBanner expenses={shares} currency={currency} />
    </>
  );
}
