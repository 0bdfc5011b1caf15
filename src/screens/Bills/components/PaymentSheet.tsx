import { useState } from 'react';
import { Button, Sheet } from '@/components';
import { findLastPaidDate, findNextDueDate, type Bill } from '@/domain/bills';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { spaceSelectors } from '@/redux/money/spaces';
import { describeNextPayment } from '@/text/money/bills';
import { LastPayment } from './LastPayment';
import { PaymentForm } from './PaymentForm';

interface PaymentSheetProps {
  bill: Bill;
  onEdit(): void;
  onClose(): void;
}

export function PaymentSheet({ bill, onEdit, onClose }: PaymentSheetProps) {
  // The sheet keeps its due date, so that a second tap, or one after another member's, cannot pay the next one.
  const [dueDate] = useState(findNextDueDate(bill));
  const today = useToday();
  const space = useAppSelector(state =>
    spaceSelectors.selectById(state, bill.space_id),
  );
  const lastPaidDate = findLastPaidDate(bill);
  const dueBill =
    dueDate && dueDate === findNextDueDate(bill)
      ? { bill, dueDate }
      : undefined;

  function editBill(): void {
    onClose();
    onEdit();
  }

  return (
    <Sheet
      title={bill.name}
      message={dueBill && describeNextPayment(dueBill, today)}
      onClose={onClose}
    >
      {space && dueBill ? (
        <PaymentForm
          dueBill={dueBill}
          space={space}
          onEdit={editBill}
          onClose={onClose}
        />
      ) : (
        <Button
          isCompact
          variant="secondary"
          label="Edit bill"
          onPress={editBill}
        />
      )}
      {lastPaidDate && (
        <LastPayment
          paidBill={{ bill, dueDate: lastPaidDate }}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
