import { useNavigation } from '@react-navigation/native';
import { getBudgetScopeId } from '@/domain/money/ownShares';
import type { BudgetStatus } from '@/domain/money/totals';
import type { Space } from '@/domain/money/types';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectScopeSpace } from '@/redux/money/scopes';
import {
  selectBudgetStatuses,
  selectUnusualCharges,
} from '@/redux/money/spending';
import {
  describeBudgetWarning,
  describeRemainingBudget,
} from '@/text/money/expenses';
import { joinDetails } from '@/text/phrases';
import { Banner, type BannerProps } from '../Banner';
import { RowCard } from '../Card';
import { UnusualCharge } from './UnusualCharge';

export const BUDGET_TONES = {
  normal: 'green',
  warning: 'warning',
  exhausted: 'danger',
} as const;

interface SpaceWarningsProps {
  space: Space;
  month: string;
}

interface BudgetWarningProps extends SpaceWarningsProps {
  status: BudgetStatus;
}

export function useBudgetWarning({
  status,
  space,
  month,
}: BudgetWarningProps): BannerProps {
  const navigation = useNavigation();
  const today = useToday();
  const budgetSpace = useAppSelector(
    state => selectScopeSpace(state, space.id) ?? space,
  );
  return {
    tone: BUDGET_TONES[status.level],
    title: describeBudgetWarning(status),
    message: joinDetails(
      space.kind === 'shared' && space.name,
      describeRemainingBudget(
        status,
        space.currency,
        month,
        today,
        space.month_start_day,
      ),
    ),
    onPress: () =>
      navigation.navigate('CategorySpending', {
        spaceId: getBudgetScopeId(budgetSpace),
        month,
        categoryId: status.category.id,
      }),
  };
}

function BudgetBanner(props: BudgetWarningProps) {
  return <Banner {...useBudgetWarning(props)} />;
}

export function SpaceWarnings({ space, month }: SpaceWarningsProps) {
  const statuses = useAppSelector(state =>
    selectBudgetStatuses(state, space.id, month),
  );
  const unusualCharges = useAppSelector(state =>
    selectUnusualCharges(state, space.id, month),
  );
  const warnings = statuses.filter(status => status.level !== 'normal');
  return (
    <>
      {warnings.map(status => (
        <BudgetBanner
          key={status.category.id}
          status={status}
          space={space}
          month={month}
        />
      ))}
      {unusualCharges.length > 0 && (
        <RowCard>
          {unusualCharges.map(expense => (
            <UnusualCharge key={expense.id} expense={expense} />
          ))}
        </RowCard>
      )}
    </>
  );
}
