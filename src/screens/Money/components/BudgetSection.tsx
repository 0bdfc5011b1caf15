import { useNavigation } from '@react-navigation/native';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { Card, IconTile, ListRow, RowCard, SectionHeader } from '@/components';
import { BudgetBar } from '@/components/money/BudgetBar';
import { useAppSelector } from '@/hooks/useStore';
import { selectBudgetStatuses } from '@/redux/money/spending';
import type { DashboardView } from '../dashboardView';
import { BudgetScopeNote } from './BudgetScopeNote';

export function BudgetSection({
  view: { space, recordSpace, month, formatTotal },
}: {
  view: DashboardView;
}) {
  const navigation = useNavigation();
  const statuses = useAppSelector(state =>
    selectBudgetStatuses(state, space.id, month),
  );
  const openBudgets = () =>
    navigation.navigate('Budgets', { spaceId: recordSpace.id });

  if (statuses.length === 0) {
    return (
      <RowCard>
        <ListRow
          title="Set a budget"
          subtitle="Get a warning before you overspend"
          leading={<IconTile icon={PiggyBank} />}
          hasChevron
          onPress={openBudgets}
        />
      </RowCard>
    );
  }
  return (
    <>
      <SectionHeader
        title="Budgets"
        action={{ label: 'Edit', onPress: openBudgets }}
      />
      <Card>
        {statuses.map(status => (
          <BudgetBar
            key={status.category.id}
            title={status.category.name}
            status={status}
            formatTotal={formatTotal}
          />
        ))}
        <BudgetScopeNote scopeId={space.id} />
      </Card>
    </>
  );
}
