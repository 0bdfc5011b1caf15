import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import type { Expense, Space } from '@/domain/money/types';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { categorySelectors } from '@/redux/money/categories';
import { deleteExpense } from '@/redux/money/expenses';
import { selectSpaceMembers } from '@/redux/money/spaces';
import { formatRelativeDate } from '@/text/dates';
import {
  describeOwnPart,
  describePayers,
  getExpenseTitle,
} from '@/text/expenses';
import { formatMoney } from '@/text/money';
import { joinDetails } from '@/text/phrases';
import { RowCard } from '../Card';
import { SwipeRow } from '../SwipeRow';
import { SyncedRow } from '../SyncState';
import { showToast } from '../Toast';
import { CategoryTile } from './CategoryTile';
import { insertDateTitles } from './dateTitles';

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  space,
}: {
  expense: Expense;
  space: Space;
}) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const category = useAppSelector(state =>
    categorySelectors.selectById(state, expense.category_id),
  );
  const members = useAppSelector(state => selectSpaceMembers(state, space.id));
  const ownMember = members.find(member => member.user_id === user.id);
  const isRefund = expense.amount < 0;
  const openEditor = () =>
    navigation.navigate('ExpenseEditor', { expenseId: expense.id });

  return (
    <SwipeRow
      itemKey={expense.id}
      rightAction={{
        label: 'Delete',
        icon: Trash,
        tone: 'danger',
        run: () =>
          showToast('Expense deleted', dispatch(deleteExpense(expense))),
      }}
    >
      <RowCard>
        <SyncedRow
          recordId={expense.id}
          title={getExpenseTitle(expense, category)}
          subtitle={joinDetails(
            isRefund && 'Refund',
            space.kind === 'shared'
              ? describePayers(expense, members, user.id)
              : expense.note && category?.name,
            expense.currency !== space.currency &&
              formatMoney(expense.amount, expense.currency),
            ownMember && describeOwnPart(expense, ownMember.id, space.currency),
          )}
          value={formatMoney(expense.base_amount, space.currency)}
          valueColor={isRefund ? 'green' : 'text'}
          leading={<CategoryTile icon={category?.icon} />}
          onPress={openEditor}
          onEdit={openEditor}
        />
      </RowCard>
    </SwipeRow>
  );
});

/** Returns the props that make a `RecordList` show sorted `expenses` under their dates. */
export function getExpenseListProps(
  expenses: Expense[],
  space: Space,
  today: string,
) {
  return {
    items: insertDateTitles(expenses),
    formatTitle: (date: string) => formatRelativeDate(date, today),
    getKey: (expense: Expense) => expense.id,
    renderItem: (expense: Expense) => (
      <ExpenseRow expense={expense} space={space} />
    ),
  };
}
