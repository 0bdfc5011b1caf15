import { Banner } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyncedExpense } from '@/redux/money/expenses';
import { spaceSelectors } from '@/redux/money/spaces';
import { selectSaveErrorCode } from '@/redux/sync/writeQueue';
import { formatMoney } from '@/text/money/amounts';
import { formatCount } from '@/text/phrases';

export function ConflictBanner({ expenseId }: { expenseId: string }) {
  const hasConflict = useAppSelector(
    state => selectSaveErrorCode(state, expenseId) === 'expense_conflict',
  );
  const syncedExpense = useAppSelector(state =>
    selectSyncedExpense(state, expenseId),
  );
  const spaceName = useAppSelector(
    state => spaceSelectors.selectById(state, syncedExpense?.space_id)?.name,
  );
  if (!hasConflict || !syncedExpense) {
    return null;
  }
  const { amount, currency, shares } = syncedExpense;
  return (
    <Banner
      title="Someone else changed this expense"
      message={`Theirs is ${formatMoney(amount, currency)} for ${formatCount(shares.length, 'person', 'people')}, in ${spaceName}. Saving replaces it with yours.`}
    />
  );
}
