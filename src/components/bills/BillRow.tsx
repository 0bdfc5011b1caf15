import Receipt from 'lucide-react-native/icons/receipt';
import type { Bill } from '@/domain/bills';
import { BILL_REPEAT_OPTIONS, describeDueDate } from '@/text/bills';
import { formatMoney } from '@/text/money';
import { joinDetails } from '@/text/phrases';
import type { ToneName } from '@/theme';
import { IconTile } from '../IconTile';
import { SyncedRow } from '../SyncState';

interface BillRowProps {
  bill: Bill;
  /** Undefined once a bill that does not repeat is paid. */
  dueDate?: string;
  today: string;
  onPress(): void;
}

function getTone(dueDate: string | undefined, today: string): ToneName {
  if (!dueDate) {
    return 'neutral';
  }
  return dueDate < today ? 'danger' : 'warning';
}

export function BillRow({ bill, dueDate, today, onPress }: BillRowProps) {
  const repeat = BILL_REPEAT_OPTIONS.find(
    ({ value }) => value && value === bill.repeat_rule,
  );
  return (
    <SyncedRow
      recordId={bill.id}
      title={bill.name}
      subtitle={joinDetails(
        dueDate ? describeDueDate(dueDate, today) : 'Nothing left to pay',
        repeat?.title,
      )}
      value={formatMoney(bill.amount, bill.currency)}
      valueColor="text"
      leading={<IconTile icon={Receipt} tone={getTone(dueDate, today)} />}
      onPress={onPress}
    />
  );
}
