import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  Button,
  Column,
  IconTile,
  ListRow,
  Row,
  showToast,
} from '@/components';
import { getPaymentId, type DueBill } from '@/domain/bills';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { markBillUnpaid } from '@/redux/bills/billPayments';
import { expenseSelectors } from '@/redux/money/expenses';
import { formatDate } from '@/text/dates';
import { formatMoney } from '@/text/money/amounts';

interface LastPaymentProps {
  paidBill: DueBill;
  onClose(): void;
}

/** The latest paid or skipped date of a bill, and the ways to correct it. */
export function LastPayment({ paidBill, onClose }: LastPaymentProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const expense = useAppSelector(state =>
    expenseSelectors.selectById(state, getPaymentId(paidBill)),
  );

  function editPayment(): void {
    onClose();
    navigation.navigate('ExpenseEditor', { expenseId: getPaymentId(paidBill) });
  }

  function markUnpaid(): void {
    onClose();
    showToast(
      `${paidBill.bill.name} is unpaid again${expense ? ', and its expense is deleted' : ''}`,
      dispatch(markBillUnpaid(paidBill)),
    );
  }

  return (
    <Column gap={4}>
      <ListRow
        title={
          expense
            ? `Last paid ${formatMoney(expense.amount, expense.currency)}`
            : 'No payment recorded here'
        }
        subtitle={`For ${formatDate(paidBill.dueDate)}`}
        leading={
          <IconTile icon={CircleCheck} tone={expense ? 'green' : 'neutral'} />
        }
      />
      <Row wraps>
        {expense && (
          <Button
            grows
            isCompact
            variant="secondary"
            label="Edit payment"
            onPress={editPayment}
          />
        )}
        <Button
          grows
          isCompact
          variant="secondary"
          label="Mark unpaid"
          onPress={markUnpaid}
        />
      </Row>
    </Column>
  );
}
