import Receipt from 'lucide-react-native/icons/receipt';
import {
  countUnpaidDates,
  DUE_SOON_DAY_COUNT,
  type Bill,
} from '@/domain/bills';
import { addDays } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { memberSelectors, spaceSelectors } from '@/redux/money/spaces';
import { BILL_REPEAT_OPTIONS, describeDueDate } from '@/text/money/bills';
import { formatMoney } from '@/text/money/amounts';
import { joinDetails } from '@/text/phrases';
import type { ToneName } from '@/theme';
import { IconTile } from '../IconTile';
import { SyncedRow } from '../sync/SyncState';

interface BillRowProps {
  bill: Bill;
  /** Undefined once a bill that does not repeat is paid. */
  dueDate?: string;
  today: string;
  onPress(): void;
}

function getTone(dueDate: string | undefined, today: string): ToneName {
  if (!dueDate || dueDate > addDays(today, DUE_SOON_DAY_COUNT)) {
    return 'neutral';
  }
  return dueDate < today ? 'danger' : 'warning';
}

export function BillRow({ bill, dueDate, today, onPress }: BillRowProps) {
  const repeat = BILL_REPEAT_OPTIONS.find(
    ({ value }) => value && value === bill.repeat_rule,
  );
  const space = useAppSelector(state =>
    spaceSelectors.selectById(state, bill.space_id),
  );
  const user = useUser();
  const payer = useAppSelector(state =>
    memberSelectors.selectById(state, bill.payer_member_id),
  );
  const paymentCount =
    dueDate && dueDate < today ? countUnpaidDates({ bill, dueDate }, today) : 1;
  return (
    <SyncedRow
      recordId={bill.id}
      title={bill.name}
      subtitle={joinDetails(
        dueDate ? describeDueDate(dueDate, today) : 'Nothing left to pay',
        paymentCount > 1 &&
          `${paymentCount} × ${formatMoney(bill.amount, bill.currency)}`,
        repeat?.title,
        bill.is_automatic && 'Automatic',
        space?.kind === 'shared' && space.name,
        payer && payer.user_id !== user.id && `${payer.name} pays`,
      )}
      value={formatMoney(bill.amount * paymentCount, bill.currency)}
      valueColor="text"
      leading={<IconTile icon={Receipt} tone={getTone(dueDate, today)} />}
      onPress={onPress}
    />
  );
}
