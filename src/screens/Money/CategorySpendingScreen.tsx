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
import { MissingRateBanner } from '@/components/money/MissingRateBanner';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import { getMonth, isMonth } from '@/domain/money/months';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { categorySelectors } from '@/redux/money/categories';
import { selectScopeSpace } from '@/redux/money/scopes';
import {
  selectBudgetStatuses,
  selectCategoryExpenses,
  selectCategoryTotals,
} from '@/redux/money/spending';
import {
  describeMonth,
  describeRemainingBudget,
  NO_CATEGORY_NAME,
} from '@/text/money/expenses';
import { formatMoney, formatRoundedMoney } from '@/text/money/amounts';
import { joinDetails } from '@/text/phrases';
import { BudgetScopeNote } from './components/BudgetScopeNote';
import { useAddExpense } from './useAddExpense';

export function CategorySpendingScreen({
  route,
  navigation,
}: ScreenProps<'CategorySpending'>) {
  const { spaceId, categoryId } = route.params;
  const today = useToday();
  const recordSpace = useAppSelector(state => selectScopeSpace(state, spaceId));
  const startDay = recordSpace?.month_start_day ?? 1;
  const month = isMonth(route.params.month)
    ? route.params.month
    : getMonth(today, startDay);
  const category = useAppSelector(state =>
    categorySelectors.selectById(state, categoryId),
  );
  const total = useAppSelector(state =>
    selectCategoryTotals(state, spaceId, month).find(
      other => other.category?.id === category?.id,
    ),
  );
  const expenses = useAppSelector(state =>
    selectCategoryExpenses(state, spaceId, month, category?.id),
  );
  const status = useAppSelector(state =>
    selectBudgetStatuses(state, spaceId, month).find(
      other => other.category.id === categoryId,
    ),
  );
  const monthText = describeMonth(month, today, startDay);
  const openEditor = useAddExpense(spaceId, month, changes => {
    // Another space does not have this category.
    if (!changes.spaceId) {
      navigation.setParams(changes);
    }
  });
  const addExpense = () =>
    openEditor({
      space_id: category?.space_id ?? recordSpace?.id,
      category_id: category?.id,
    });

  return (
    <SpaceBoundary spaceId={spaceId}>
      {space => (
        <Screen>
          <RecordList
            {...getExpenseListProps(expenses, space, today, {
              hidesCategory: true,
            })}
            header={
              <TintedHeader
                hasBackButton
                title={category?.name ?? NO_CATEGORY_NAME}
                subtitle={joinDetails(
                  space.name,
                  `${formatMoney(total?.amount ?? 0, space.currency)} ${monthText}`,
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
                        startDay,
                      )}
                      status={status}
                      formatTotal={amount =>
                        formatRoundedMoney(amount, space.currency)
                      }
                    />
                    <BudgetScopeNote scopeId={spaceId} />
                  </Card>
                )}
              </TintedHeader>
            }
            emptyState={{
              icon: Wallet,
              title: `Nothing here ${monthText}`,
              message: 'Expenses in this category are listed here.',
              action: { label: 'Add an expense', onPress: addExpense },
            }}
          >
            <MissingRateBanner expenses={expenses} currency={space.currency} />
          </RecordList>
          <FloatingButton label="New expense" onPress={addExpense} />
        </Screen>
      )}
    </SpaceBoundary>
  );
}
