import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { Button, IconTile, ListRow } from '@/components';

interface EmptyMonthProps {
  /** Such as "in January". */
  monthText: string;
  onAddExpense(): void;
}

/** Replaces the chart, because the list of expenses starts below the first screenful. */
export function EmptyMonth({ monthText, onAddExpense }: EmptyMonthProps) {
  return (
    <>
      <ListRow
        title={`No expenses ${monthText}`}
        subtitle="See where your money goes."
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
