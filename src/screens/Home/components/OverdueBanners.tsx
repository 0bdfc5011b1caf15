import { useNavigation } from '@react-navigation/native';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Receipt from 'lucide-react-native/icons/receipt';
import { Banner } from '@/components';
import type { DueBill } from '@/domain/bills';
import { useAppDispatch } from '@/hooks/useStore';
import { updatePreferences } from '@/redux/account/preferences';
import { describeDueDate } from '@/text/bills';
import { formatCount } from '@/text/phrases';

const MAX_BILL_COUNT = 2;

interface OverdueBannersProps {
  bills: DueBill[];
  taskCount: number;
  today: string;
}

export function OverdueBanners({
  bills,
  taskCount,
  today,
}: OverdueBannersProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hiddenBillCount = bills.length - MAX_BILL_COUNT;

  function openOverdueTasks(): void {
    dispatch(updatePreferences({ taskFilter: 'today' }));
    navigation.navigate('Tabs', { screen: 'Plan', params: { view: 'tasks' } });
  }

  return (
    <>
      {bills.slice(0, MAX_BILL_COUNT).map(({ bill, dueDate }) => (
        <Banner
          key={bill.id}
          tone="danger"
          icon={Receipt}
          title={`${bill.name} is ${describeDueDate(dueDate, today)}`}
          actionLabel="Mark paid"
          onPress={() => navigation.navigate('Bills', { billId: bill.id })}
        />
      ))}
      {hiddenBillCount > 0 && (
        <Banner
          tone="danger"
          icon={Receipt}
          title={`${formatCount(hiddenBillCount, 'more bill is', 'more bills are')} overdue`}
          onPress={() => navigation.navigate('Bills')}
        />
      )}
      {taskCount > 0 && (
        <Banner
          tone="danger"
          icon={ListTodo}
          title={`${formatCount(taskCount, 'task is', 'tasks are')} overdue`}
          actionLabel="Review"
          onPress={openOverdueTasks}
        />
      )}
    </>
  );
}
