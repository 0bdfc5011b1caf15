import { useNavigation } from '@react-navigation/native';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Receipt from 'lucide-react-native/icons/receipt';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { IconTile, ListRow, type BannerProps } from '@/components';
import { useBudgetWarning } from '@/components/money/BudgetWarnings';
import type { DueBill } from '@/domain/bills';
import { getMonth } from '@/domain/money/months';
import type { BudgetStatus } from '@/domain/money/totals';
import type { Space } from '@/domain/money/types';
import { useNow } from '@/hooks/useNow';
import { useRemainingSteps } from '@/hooks/reminders/useRemainingSteps';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { updatePreferences } from '@/redux/account/preferences';
import { selectSentItems } from '@/redux/reminders/reminderLists';
import { describeDueDate } from '@/text/money/bills';
import { describeNextStep } from '@/text/reminders/deliveries';
import { formatCount, joinDetails } from '@/text/phrases';

export const TILE_SIZE = 32;

/** Shows the content of a banner as a row, in which only the icon has the tone. */
export function WarningRow({
  title,
  message,
  tone = 'warning',
  icon = TriangleAlert,
  actionLabel,
  onPress,
}: BannerProps) {
  return (
    <ListRow
      showsFullTitle
      title={title}
      subtitle={message}
      value={actionLabel}
      leading={<IconTile icon={icon} tone={tone} size={TILE_SIZE} />}
      hasChevron={!actionLabel}
      onPress={onPress}
    />
  );
}

export function DueBillRow({
  bill,
  dueDate,
  today,
}: DueBill & { today: string }) {
  const navigation = useNavigation();
  const now = useNow();
  const occurrence = useAppSelector(
    state =>
      selectSentItems(state, now).find(
        ({ reminder, key }) =>
          reminder.source_id === bill.id && key.local_date <= today,
      )?.occurrence,
  );
  const [nextStep] = useRemainingSteps(occurrence);
  return (
    <WarningRow
      tone={dueDate < today ? 'danger' : 'warning'}
      icon={Receipt}
      title={bill.name}
      message={joinDetails(
        nextStep && describeNextStep(nextStep, now),
        describeDueDate(dueDate, today),
      )}
      actionLabel="Mark paid"
      onPress={() => navigation.navigate('Bills', { billId: bill.id })}
    />
  );
}

export function OverdueTasksRow({ taskCount }: { taskCount: number }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function openOverdueTasks(): void {
    dispatch(updatePreferences({ taskFilter: 'today' }));
    navigation.navigate('Tabs', { screen: 'Plan', params: { view: 'tasks' } });
  }

  return (
    <WarningRow
      tone="danger"
      icon={ListTodo}
      title={`${formatCount(taskCount, 'task is', 'tasks are')} overdue`}
      actionLabel="Review"
      onPress={openOverdueTasks}
    />
  );
}

interface BudgetRowProps {
  status: BudgetStatus;
  space: Space;
  today: string;
}

export function BudgetRow({ status, space, today }: BudgetRowProps) {
  const month = getMonth(today, space.month_start_day);
  return <WarningRow {...useBudgetWarning({ status, space, month })} />;
}
