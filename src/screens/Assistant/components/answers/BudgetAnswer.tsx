import { useNavigation } from '@react-navigation/native';
import { Button, Text, Touchable } from '@/components';
import { BudgetBar } from '@/components/money/BudgetBar';
import { getMonth } from '@/domain/money/months';
import type { BudgetStatus } from '@/domain/money/totals';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectSharedSpaces, spaceSelectors } from '@/redux/money/spaces';
import { selectBudgetStatuses } from '@/redux/money/spending';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import {
  describeBudgetWarning,
  describeMonth,
  describeRemainingBudget,
} from '@/text/money/expenses';
import { formatRoundedMoney } from '@/text/money/amounts';
import { formatNames, joinWords } from '@/text/phrases';
import { useStyles } from '../../AssistantScreen.styles';
import { AnswerList, type AnswerProps } from './AnswerList';

/** `statuses` must not be empty. */
function summarizeBudgets(
  statuses: BudgetStatus[],
  subject: string,
  monthText: string,
  namesCategories: boolean,
): string {
  const exceededNames = statuses
    .filter(({ spent, budget }) => spent > budget)
    .map(({ category }) => category.name);
  if (exceededNames.length > 0) {
    return `${subject} over budget on ${formatNames(exceededNames)} ${monthText}.`;
  }
  const categoryText =
    namesCategories &&
    `on ${formatNames(statuses.map(({ category }) => category.name))}`;
  return `${joinWords(subject, 'within budget', categoryText, monthText)}. ${describeBudgetWarning(statuses[0]!)}.`;
}

export function BudgetAnswer({ query, now }: AnswerProps<'budget'>) {
  const { space_id: spaceId, category_names: categoryNames, period } = query;
  const styles = useStyles();
  const navigation = useNavigation();
  const today = getLocalDate(now);
  const {
    currency,
    kind,
    name: spaceName,
    month_start_day: startDay,
  } = useAppSelector(state => spaceSelectors.selectById(state, spaceId)) ?? {};
  // Months that start on a payday are counted from the one that includes today.
  const month = getMonth(
    getMonth(period.first_day) + today.slice(-3),
    startDay,
  );
  const monthText = describeMonth(month, today, startDay ?? 1);
  const statuses = useAppSelector(state =>
    selectBudgetStatuses(state, spaceId, month),
  ).filter(
    ({ category }) =>
      categoryNames.length === 0 || categoryNames.includes(category.name),
  );
  const hasSharedSpaces = useAppSelector(selectSharedSpaces).length > 0;
  const spaceText =
    hasSharedSpaces &&
    `in ${kind === 'shared' ? spaceName : 'your own spending'}`;

  if (!currency) {
    return <Text>{getErrorCodeMessage('not_found')}</Text>;
  }
  if (statuses.length === 0) {
    return (
      <>
        <Text>
          {joinWords(
            'You haven’t set a budget',
            categoryNames.length > 0 && `for ${formatNames(categoryNames)}`,
            spaceText,
            'yet.',
          )}
        </Text>
        <Button
          isCompact
          variant="secondary"
          label="Set a budget"
          onPress={() => navigation.navigate('Budgets', { spaceId })}
        />
      </>
    );
  }
  return (
    <AnswerList
      summary={summarizeBudgets(
        statuses,
        month < getMonth(today, startDay) ? 'You were' : 'You’re',
        joinWords(monthText, spaceText),
        categoryNames.length > 0,
      )}
      items={statuses}
      renderItem={status => {
        const { id, name } = status.category;
        const remainderText = describeRemainingBudget(
          status,
          currency,
          month,
          today,
          startDay,
        );
        return (
          <Touchable
            key={id}
            label={`${name}, ${remainderText}`}
            style={styles.budgetRow}
            onPress={() =>
              navigation.navigate('CategorySpending', {
                spaceId,
                month,
                categoryId: id,
              })
            }
          >
            <BudgetBar
              title={name}
              status={status}
              formatTotal={amount => formatRoundedMoney(amount, currency)}
            />
            <Text variant="caption" color="muted">
              {remainderText}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}
