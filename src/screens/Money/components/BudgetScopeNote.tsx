import { Text } from '@/components';
import { getBudgetScopeId } from '@/domain/money/ownShares';
import { useAppSelector } from '@/hooks/useStore';
import { selectScopeSpace } from '@/redux/money/scopes';

/** Says why a budget differs from the spending that is shown with it. */
export function BudgetScopeNote({ scopeId }: { scopeId: string }) {
  const space = useAppSelector(state => selectScopeSpace(state, scopeId));
  if (!space || getBudgetScopeId(space) === scopeId) {
    return null;
  }
  return (
    <Text variant="caption" color="muted">
      {space.budgets_include_shares
        ? 'Your budgets also count your share of shared spaces.'
        : 'Your budgets don’t count your share of shared spaces.'}
    </Text>
  );
}
