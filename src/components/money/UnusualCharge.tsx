import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Trash from 'lucide-react-native/icons/trash';
import type { Expense } from '@/domain/money/types';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { categorySelectors } from '@/redux/money/categories';
import { deleteExpense, dismissUnusualCharge } from '@/redux/money/expenses';
import { formatDate } from '@/text/dates';
import { describeUnusualReason, getExpenseTitle } from '@/text/money/expenses';
import { formatMoney } from '@/text/money/amounts';
import { joinDetails } from '@/text/phrases';
import { ActionSheet } from '../overlays/ActionSheet';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { showToast } from '../overlays/Toast';

interface UnusualChargeProps {
  expense: Expense;
  tileSize?: number;
}

export function UnusualCharge({ expense, tileSize }: UnusualChargeProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sheet = useDisclosure();
  const category = useAppSelector(state =>
    categorySelectors.selectById(state, expense.category_id),
  );
  const title = joinDetails(
    getExpenseTitle(expense, category),
    formatMoney(expense.amount, expense.currency),
  );
  const reason = describeUnusualReason(expense, category);
  return (
    <>
      <ListRow
        title={title}
        subtitle={reason}
        leading={<IconTile icon={ScanSearch} tone="danger" size={tileSize} />}
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ActionSheet
          title={title}
          message={joinDetails(formatDate(expense.date), reason)}
          onClose={sheet.close}
          actions={[
            {
              title: 'This is fine',
              icon: Check,
              tone: 'accent',
              run: () =>
                showToast(
                  'Marked as fine',
                  dispatch(dismissUnusualCharge(expense)),
                ),
            },
            {
              title: 'Edit expense',
              icon: Pencil,
              run: () =>
                navigation.navigate('ExpenseEditor', { expenseId: expense.id }),
            },
            {
              title: 'Delete expense',
              icon: Trash,
              tone: 'danger',
              run: () =>
                showToast('Expense deleted', dispatch(deleteExpense(expense))),
            },
          ]}
        />
      )}
    </>
  );
}
