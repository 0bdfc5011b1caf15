import Pencil from 'lucide-react-native/icons/pencil';
import Wallet from 'lucide-react-native/icons/wallet';
import {
  Card,
  FloatingButton,
  IconButton,
  RecordList,
  Screen,
  TintedHeader,
} from '@/components';
import { BudgetBar } from '@/components/money/BudgetBar';
import { getExpenseListProps } from '@/components/money/ExpenseRow';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import { createId } from '@/domain/ids';
import { getMonth, isMonth } from '@/domain/money/months';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { categorySelectors } from '@/redux/money/categories';
import {
  selectBudgetStatuses,
  selectCategoryTotals,
} from '@/redux/money/spending';
import {
  describeRemainingBudget,
  formatMonthName,
  NO_CATEGORY_NAME,
} from '@/text/expenses';
import { formatMoney, formatRoundedMoney } from '@/text/money';
import { joinDetails } from '@/text/phrases';

export function CategorySpendingScreen({
  route,
  navigation,
}: ScreenProps<'CategorySpending'>) {
  const { spaceId, categoryId } = route.params;
  const today = useToday();
  const month = isMonth(route.params.month)
    ? route.params.month
    : getMonth(today);
  const category = useAppSelector(state =>
    categorySelectors.selectById(state, categoryId),
  );
  const total = useAppSelector(state =>
    selectCategoryTotals(state, spaceId, month).find(
      other => other.category?.id === category?.id,
    ),
  );
  const status = useAppSelector(state =>
    selectBudgetStatuses(state, spaceId, month).find(
      other => other.category.id === categoryId,
    ),
  );
  const monthName = formatMonthName(month, today);

  function addExpense(): void {
    navigation.navigate('ExpenseEditor', {
      expenseId: createId(),
      draft: { space_id: spaceId, category_id: category?.id },
    });
  }

  return (
    <SpaceBoundary spaceId={spaceId}>
      {space => (
        <Screen>
          <RecordList
            {...getExpenseListProps(total?.expenses ?? [], space, today)}
            header={
              <TintedHeader
                hasBackButton
                title={category?.name ?? NO_CATEGORY_NAME}
                subtitle={joinDetails(
                  space.name,
                  `${formatMoney(total?.amount ?? 0, space.currency)} in ${monthName}`,
                )}
                actions={
                  category && (
                    <IconButton
                      icon={Pencil}
                      label="Edit category"
                      onPress={() =>
                        navigation.navigate('CategoryEditor', {
                          categoryId: category.id,
                        })
                      }
                    />
                  )
                }
              >
                {status && (
                  <Card>
                    <BudgetBar
                      title={describeRemainingBudget(
                        status,
                        space.currency,
                        month,
                        today,
                      )}
                      status={status}
                      formatTotal={amount =>
                        formatRoundedMoney(amount, space.currency)
                      }
                    />
                  </Card>
                )}
              </TintedHeader>
            }
            emptyState={{
              icon: Wallet,
              title: `Nothing here in ${monthName}`,
              message: 'Expenses in this category are listed here.',
              action: { label: 'Add an expense', onPress: addExpense },
            }}
          />
          <FloatingButton label="New expense" onPress={addExpense} />
        </Screen>
      )}
    </SpaceBoundary>
  );
}
