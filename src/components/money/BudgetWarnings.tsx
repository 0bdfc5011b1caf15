import { useNavigation } from '@react-navigation/native';
import { getMonth } from '@/domain/money/months';
import { getBudgetScopeId } from '@/domain/money/ownShares';
import type { Space } from '@/domain/money/types';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectScopeSpace } from '@/redux/money/scopes';
import { selectSortedSpaces } from '@/redux/money/spaces';
import {
  selectBudgetStatuses,
  selectUnusualCharges,
} from '@/redux/money/spending';
import {
  describeBudgetWarning,
  describeRemainingBudget,
} from '@/text/expenses';
import { joinDetails } from '@/text/phrases';
import { Banner } from '../Banner';
import { UnusualCharge } from './UnusualCharge';

const MAX_SUMMARY_COUNT = 2;

export const BUDGET_TONES = {
  normal: 'green',
  warning: 'warning',
  exhausted: 'danger',
} as const;

/** The current month's most pressing budget warnings and unusual charges, of every space. */
export function BudgetWarnings() {
  const today = useToday();
  return useAppSelector(selectSortedSpaces).map(space => (
    <SpaceWarnings
      key={space.id}
      space={space}
      month={getMonth(today, space.month_start_day)}
      maxCount={MAX_SUMMARY_COUNT}
    />
  ));
}

interface SpaceWarningsProps {
  space: Space;
  month: string;
  /** Limits the budget warnings and the unusual charges, each. */
  maxCount?: number;
}

export function SpaceWarnings({ space, month, maxCount }: SpaceWarningsProps) {
  const navigation = useNavigation();
  const today = useToday();
  const budgetSpace = useAppSelector(
    state => selectScopeSpace(state, space.id) ?? space,
  );
  const statuses = useAppSelector(state =>
    selectBudgetStatuses(state, space.id, month),
  );
  const unusualCharges = useAppSelector(state =>
    selectUnusualCharges(state, space.id, month),
  );
  const warnings = statuses.filter(status => status.level !== 'normal');
  return (
    <>
      {warnings.slice(0, maxCount).map(status => (
        <Banner
          key={status.category.id}
          tone={BUDGET_TONES[status.level]}
          title={describeBudgetWarning(status)}
          message={joinDetails(
            space.kind === 'shared' && space.name,
            describeRemainingBudget(
              status,
              space.currency,
              month,
              today,
              space.month_start_day,
            ),
          )}
          onPress={() =>
            navigation.navigate('CategorySpending', {
              spaceId: getBudgetScopeId(budgetSpace),
              month,
              categoryId: status.category.id,
            })
          }
        />
      ))}
      {unusualCharges.slice(0, maxCount).map(expense => (
        <UnusualCharge key={expense.id} expense={expense} />
      ))}
    </>
  );
}
