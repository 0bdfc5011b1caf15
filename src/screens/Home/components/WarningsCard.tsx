import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Button, RowCard } from '@/components';
import { UnusualCharge } from '@/components/money/UnusualCharge';
import { usePermissionWarning } from '@/components/notifications/PermissionBanner';
import type { DueBill } from '@/domain/bills';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedSpaces } from '@/redux/money/spaces';
import {
  selectBudgetWarnings,
  selectCurrentUnusualCharges,
} from '../moneyWarnings';
import {
  BudgetRow,
  DueBillRow,
  OverdueTasksRow,
  TILE_SIZE,
  WarningRow,
} from './WarningRows';

interface WarningsCardProps {
  dueBills: DueBill[];
  overdueTaskCount: number;
  today: string;
}

/** One card for due bills, overdue tasks and warnings. Until it is expanded, it has the first row of each group. */
export function WarningsCard({
  dueBills,
  overdueTaskCount,
  today,
}: WarningsCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const permissionWarning = usePermissionWarning();
  const spaces = useAppSelector(selectSortedSpaces);
  const budgetWarnings = useAppSelector(
    state => selectBudgetWarnings(state, today),
    shallowEqual,
  );
  const unusualCharges = useAppSelector(
    state => selectCurrentUnusualCharges(state, today),
    shallowEqual,
  );

  const billRows = dueBills.map(dueBill => (
    <DueBillRow key={dueBill.bill.id} {...dueBill} today={today} />
  ));
  const taskRows =
    overdueTaskCount > 0
      ? [<OverdueTasksRow key="tasks" taskCount={overdueTaskCount} />]
      : [];
  const permissionRows = permissionWarning
    ? [<WarningRow key="permission" {...permissionWarning} />]
    : [];
  const moneyRows = [
    ...budgetWarnings.map(status => (
      <BudgetRow
        key={status.category.id}
        status={status}
        space={spaces.find(({ id }) => id === status.category.space_id)!}
        today={today}
      />
    )),
    ...unusualCharges.map(expense => (
      <UnusualCharge key={expense.id} expense={expense} tileSize={TILE_SIZE} />
    )),
  ];

  const groups = [billRows, taskRows, permissionRows, moneyRows];
  const rows = groups.flat();
  const firstRows = groups.flatMap(group => group.slice(0, 1));
  const hiddenCount = rows.length - firstRows.length;
  // The button is as high as a row, so hiding a single one saves no space.
  const isCollapsed = !isExpanded && hiddenCount > 1;
  if (rows.length === 0) {
    return null;
  }
  return (
    <RowCard>
      {isCollapsed ? firstRows : rows}
      {isCollapsed && (
        <Button
          variant="text"
          label={`Show ${hiddenCount} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowCard>
  );
}
