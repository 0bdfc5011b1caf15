import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import type { CountedExpense } from '@/domain/money/ownShares';
import type { Expense, Space } from '@/domain/money/types';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { categorySelectors } from '@/redux/money/categories';
import { deleteExpense } from '@/redux/money/expenses';
import { selectSpaceMembers, spaceSelectors } from '@/redux/money/spaces';
import { formatRelativeDate } from '@/text/dates';
import {
  describeOwnPart,
  describePayers,
  getExpenseTitle,
} from '@/text/money/expenses';
import { formatMoney } from '@/text/money/amounts';
import { joinDetails } from '@/text/phrases';
import { GroupedRow } from '../CardSegment';
import { SwipeRow } from '../SwipeRow';
import { SyncedRow } from '../sync/SyncState';
import { showToast } from '../overlays/Toast';
import { CategoryTile } from './CategoryTile';
import { insertDateTitles } from './dateTitles';

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  space,
  hidesCategory,
}: {
  expense: CountedExpense;
  /** The expense's space, or Everything. */
  space: Space;
  hidesCategory?: boolean;
}) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const category = useAppSelector(state =>
    categorySelectors.selectById(state, expense.category_id),
  );
  const members = useAppSelector(state => selectSpaceMembers(state, space.id));
  const ownMember = members.find(member => member.user_id === user.id);
  const spaceName = useAppSelector(
    state => spaceSelectors.selectById(state, expense.space_id)?.name,
  );
  const isRefund = expense.amount < 0;
  const fullAmountText = formatMoney(expense.amount, expense.currency);
  const { amount, currency } = expense.unconvertedShare ?? {
    amount: expense.base_amount,
    currency: space.currency,
  };
  const details = expense.isShare
    ? [spaceName, `your share of ${fullAmountText}`]
    : [
        space.kind === 'shared'
          ? describePayers(expense, members, user.id)
          : !hidesCategory && expense.note && category?.name,
        expense.currency !== space.currency && fullAmountText,
        ownMember && describeOwnPart(expense, ownMember.id, space.currency),
      ];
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
      <GroupedRow>
        <SyncedRow
          recordId={expense.id}
          title={getExpenseTitle(expense, category)}
          subtitle={joinDetails(isRefund && 'Refund', ...details)}
          value={formatMoney(amount, currency)}
          valueColor={isRefund ? 'green' : 'text'}
          leading={<CategoryTile icon={category?.icon} />}
          onPress={openEditor}
          onEdit={openEditor}
        />
      </GroupedRow>
    </SwipeRow>
  );
});

/** Returns the props that make a `RecordList` show sorted `expenses` under their dates. */
export function getExpenseListProps(
  expenses: Expense[],
  space: Space,
  today: string,
  { hidesCategory = false } = {},
) {
  return {
    isGrouped: true,
    items: insertDateTitles(expenses),
    formatTitle: (date: string) => formatRelativeDate(date, today),
    getKey: (expense: Expense) => expense.id,
    renderItem: (expense: Expense) => (
      <ExpenseRow
        expense={expense}
        space={space}
        hidesCategory={hidesCategory}
      />
    ),
  };
}
