import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import {
  FloatingButton,
  GroupedRow,
  RecordList,
  Screen,
  SyncedRow,
  TintedHeader,
} from '@/components';
import { CategoryTile } from '@/components/money/CategoryTile';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import { insertSectionTitles, sortByNumber } from '@/domain/collections';
import { createId } from '@/domain/ids';
import { sumAmounts } from '@/domain/money/amounts';
import { getMonth } from '@/domain/money/months';
import { getBudgetScopeId } from '@/domain/money/ownShares';
import type { Category, Space } from '@/domain/money/types';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectSpaceCategories } from '@/redux/money/categories';
import { selectCategoryTotals } from '@/redux/money/spending';
import { formatMoney } from '@/text/money/amounts';
import { joinDetails } from '@/text/phrases';
import { BudgetSettings } from './components/BudgetSettings';

export function BudgetsScreen({ route }: ScreenProps<'Budgets'>) {
  return (
    <SpaceBoundary spaceId={route.params?.spaceId}>
      {space => <CategoryList space={space} />}
    </SpaceBoundary>
  );
}

function CategoryList({ space }: { space: Space }) {
  const navigation = useNavigation();
  const month = getMonth(useToday(), space.month_start_day);
  const categories = useAppSelector(state =>
    selectSpaceCategories(state, space.id),
  );
  const totals = useAppSelector(state =>
    selectCategoryTotals(state, getBudgetScopeId(space), month),
  );
  const totalBudget = sumAmounts(
    categories.map(category => category.monthly_budget ?? 0),
  );
  const openEditor = (categoryId: string) =>
    navigation.navigate('CategoryEditor', { categoryId, spaceId: space.id });
  const addCategory = () => openEditor(createId());

  function renderCategory({
    id,
    name,
    icon,
    monthly_budget: budget,
  }: Category) {
    const spent = totals.find(total => total.category?.id === id)?.amount;
    return (
      <GroupedRow>
        <SyncedRow
          recordId={id}
          title={name}
          subtitle={
            spent
              ? `${formatMoney(spent, space.currency)} this month`
              : undefined
          }
          value={budget ? formatMoney(budget, space.currency) : 'Set budget'}
          valueColor={budget ? 'text' : 'accent'}
          leading={<CategoryTile icon={icon} />}
          onPress={() => openEditor(id)}
          onEdit={() => openEditor(id)}
        />
      </GroupedRow>
    );
  }

  return (
    <Screen>
      <RecordList
        isGrouped
        header={
          <TintedHeader
            hasBackButton
            title="Budgets"
            subtitle={joinDetails(
              space.name,
              totalBudget > 0 &&
                `${formatMoney(totalBudget, space.currency)} a month`,
            )}
          />
        }
        items={insertSectionTitles(
          sortByNumber(categories, category =>
            category.monthly_budget ? 0 : 1,
          ),
          category =>
            category.monthly_budget ? 'Monthly budgets' : 'Categories',
        )}
        getKey={category => category.id}
        renderItem={renderCategory}
        emptyState={{
          icon: Tag,
          title: 'No categories',
          message: 'Categories sort your spending, and each can have a budget.',
          action: { label: 'Add a category', onPress: addCategory },
        }}
      >
        <BudgetSettings space={space} />
      </RecordList>
      <FloatingButton label="New category" onPress={addCategory} />
    </Screen>
  );
}
