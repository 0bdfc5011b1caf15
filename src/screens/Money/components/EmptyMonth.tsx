import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { Button, IconTile, ListRow } from '@/components';

interface EmptyMonthProps {
  monthName: string;
  onAddExpense(): void;
}

/** Replaces the chart, because the list of expenses starts below the first screenful. */
export function EmptyMonth({ monthName, onAddExpense }: EmptyMonthProps) {
  return (
    <>
      <ListRow
        title={`No expenses in ${monthName}`}
        subtitle="Add what you spend and see where it goes."
        leading={<IconTile icon={Wallet} />}
      />
      <Button
        isCompact
        icon={Plus}
        label="Add an expense"
        onPress={onAddExpense}
      />
    </>
  );
}
