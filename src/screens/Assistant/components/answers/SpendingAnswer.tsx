import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button, IconTile, ListRow, RowCard, Text } from '@/components';
import { CategoryTile } from '@/components/money/CategoryTile';
import {
  listCategoryTotals,
  sortExpenses,
  sumExpenses,
  sumMemberShares,
} from '@/domain/money/totals';
import type { Space } from '@/domain/money/types';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import {
  categorySelectors,
  selectSpaceCategories,
} from '@/redux/money/categories';
import {
  selectOwnMember,
  selectSharedSpaces,
  spaceSelectors,
} from '@/redux/money/spaces';
import { selectAcceptedExpenses } from '@/redux/money/spending';
import type { RootState } from '@/app/store';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { formatRelativeDate } from '@/text/dates';
import { getExpenseTitle, NO_CATEGORY_NAME } from '@/text/expenses';
import { formatMoney } from '@/text/money';
import { describePeriod, type Period } from '@/text/periods';
import { formatCount } from '@/text/phrases';
import { AnswerList, type AnswerProps } from './AnswerList';

/** Takes `(state, spaceId, period)`. A category's name identifies it across spaces. */
const selectPeriodTotals = createSelector(
  [
    selectAcceptedExpenses,
    selectSpaceCategories,
    (_state: RootState, _spaceId: string, period: Period) => period,
  ],
  (expenses, categories, { first_day, last_day }) =>
    listCategoryTotals(
      expenses.filter(({ date }) => date >= first_day && date <= last_day),
      categories,
    ).map(total => ({
      ...total,
      name: total.category?.name ?? NO_CATEGORY_NAME,
    })),
);

/** `expenses` are those of the category named `categoryName`, or all of them. */
function useSpending(
  spaceId: string,
  period: Period,
  categoryName: string | undefined,
) {
  const totals = useAppSelector(state =>
    selectPeriodTotals(state, spaceId, period),
  ).filter(({ name }) => !categoryName || name === categoryName);
  return { totals, expenses: totals.flatMap(total => total.expenses) };
}

export function SpendingAnswer({ query, now }: AnswerProps<'spending'>) {
  const navigation = useNavigation();
  const space = useAppSelector(state =>
    spaceSelectors.selectById(state, query.space_id),
  );
  const sharedSpaces = useAppSelector(selectSharedSpaces);
  const queriedName = useAppSelector(
    state => categorySelectors.selectById(state, query.category_id)?.name,
  );
  const [selectedName, setSelectedName] = useState<string>();
  const categoryName = selectedName ?? queriedName;
  const { totals, expenses } = useSpending(
    query.space_id,
    query.period,
    categoryName,
  );
  if (!space) {
    return <Text>{getErrorCodeMessage('not_found')}</Text>;
  }

  const today = getLocalDate(now);
  const summary = [
    `${space.kind === 'shared' ? space.name : 'You'} spent`,
    formatMoney(sumExpenses(expenses), space.currency),
    categoryName &&
      `on ${categoryName === NO_CATEGORY_NAME ? 'uncategorised expenses' : categoryName}`,
    `${describePeriod(query.period, today)}.`,
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <>
      {categoryName ? (
        <AnswerList
          key={categoryName}
          summary={summary}
          items={sortExpenses(expenses)}
          renderItem={expense => (
            <ListRow
              key={expense.id}
              title={getExpenseTitle(expense, totals[0]?.category)}
              subtitle={formatRelativeDate(expense.date, today)}
              value={formatMoney(expense.base_amount, space.currency)}
              valueColor="text"
              leading={<CategoryTile icon={totals[0]?.category?.icon} />}
              onPress={() =>
                navigation.navigate('ExpenseEditor', { expenseId: expense.id })
              }
            />
          )}
        />
      ) : (
        <AnswerList
          summary={summary}
          items={totals}
          renderItem={total => (
            <ListRow
              key={total.name}
              title={total.name}
              subtitle={formatCount(total.expenses.length, 'expense')}
              value={formatMoney(total.amount, space.currency)}
              valueColor="text"
              leading={<CategoryTile icon={total.category?.icon} />}
              hasChevron
              onPress={() => setSelectedName(total.name)}
            />
          )}
        />
      )}
      {space.kind === 'personal' &&
        sharedSpaces.map(sharedSpace => (
          <OwnShareRow
            key={sharedSpace.id}
            space={sharedSpace}
            period={query.period}
            categoryName={categoryName}
          />
        ))}
      {selectedName !== undefined && (
        <Button
          variant="text"
          label="All categories"
          onPress={() => setSelectedName(undefined)}
        />
      )}
    </>
  );
}

interface OwnShareRowProps {
  space: Space;
  period: Period;
  categoryName: string | undefined;
}

function OwnShareRow({ space, period, categoryName }: OwnShareRowProps) {
  const navigation = useNavigation();
  const member = useAppSelector(state => selectOwnMember(state, space.id));
  const { expenses } = useSpending(space.id, period, categoryName);
  const share = sumMemberShares(expenses, member?.id);
  return (
    share !== 0 && (
      <RowCard>
        <ListRow
          title={space.name}
          subtitle="Your share, on top"
          value={formatMoney(share, space.currency)}
          valueColor="text"
          leading={<IconTile icon={Users} tone="purple" />}
          hasChevron
          onPress={() =>
            navigation.navigate('SpaceDetail', { spaceId: space.id })
          }
        />
      </RowCard>
    )
  );
}
