import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import {
  Banner,
  Button,
  DateTimeField,
  Row,
  showToast,
  Text,
} from '@/components';
import { AmountField } from '@/components/money/AmountField';
import { ConversionFields } from '@/components/money/ConversionFields';
import { getPaymentId, type DueBill } from '@/domain/bills';
import { findRate } from '@/domain/money/conversion';
import type { Space } from '@/domain/money/types';
import { useExchangeRates } from '@/hooks/money/useExchangeRates';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { payBill } from '@/redux/bills/billPayments';
import { expenseSelectors } from '@/redux/money/expenses';
import { selectSpaceMembers } from '@/redux/money/spaces';
import {
  formatAmountInput,
  getAmountError,
  parseAmountInput,
  parseRateInput,
} from '@/text/money/amountInput';
import { describeSharedPayment } from '@/text/money/bills';
import { formatMoney } from '@/text/money/amounts';
import { FormerMembersBanner } from './FormerMembersBanner';

interface PaymentFormProps {
  dueBill: DueBill;
  space: Space;
  onEdit(): void;
  onClose(): void;
}

export function PaymentForm({
  dueBill,
  space,
  onEdit,
  onClose,
}: PaymentFormProps) {
  const { bill } = dueBill;
  const { name, currency } = bill;
  const dispatch = useAppDispatch();
  const members = useAppSelector(state => selectSpaceMembers(state, space.id));
  const recordedExpense = useAppSelector(state =>
    expenseSelectors.selectById(state, getPaymentId(dueBill)),
  );
  const [amountText, setAmountText] = useState(
    formatAmountInput(bill.amount, currency),
  );
  const [date, setDate] = useState(useToday());
  const [rateText, setRateText] = useState<string | null>(null);
  const isShared = space.kind === 'shared';
  const isForeign = currency !== space.currency;
  const dailyRate = findRate(
    useExchangeRates(date, isForeign),
    currency,
    space.currency,
    date,
  );
  const amount = parseAmountInput(amountText, currency);
  const rate = rateText === null ? dailyRate : parseRateInput(rateText);

  function markPaid(): void {
    if (amount && rate) {
      onClose();
      showToast(
        `${name} paid and added to ${isShared ? space.name : 'your expenses'}`,
        dispatch(payBill(dueBill, { space, amount, rate, date })),
      );
    }
  }

  function skipDueDate(): void {
    onClose();
    showToast(`${name} skipped`, dispatch(payBill(dueBill, null)));
  }

  return (
    <>
      <FormerMembersBanner bill={bill} members={members} onPress={onEdit} />
      {recordedExpense && (
        <Banner
          title={`${formatMoney(recordedExpense.amount, recordedExpense.currency)} is already recorded for this date`}
          message="Marking it paid replaces that amount."
        />
      )}
      <AmountField
        label="Amount paid"
        selectTextOnFocus
        currency={currency}
        value={amountText}
        onChange={setAmountText}
        error={getAmountError(amountText, currency)}
      />
      {isForeign && (
        <ConversionFields
          amount={amount ?? 0}
          currency={currency}
          targetCurrency={space.currency}
          dailyRate={dailyRate}
          value={rateText}
          onChange={setRateText}
          error={rate ? undefined : 'Enter the exchange rate.'}
        />
      )}
      <DateTimeField
        mode="date"
        label="Paid on"
        value={date}
        onChange={setDate}
      />
      <Text variant="caption" color="muted">
        {isShared
          ? `Goes into ${space.name}, ${describeSharedPayment(bill, amount || bill.amount, members)}`
          : 'Goes into your personal expenses.'}
      </Text>
      <Button
        icon={Check}
        label="Mark paid"
        disabled={!amount || !rate}
        onPress={markPaid}
      />
      <Row>
        <Button
          grows
          isCompact
          variant="secondary"
          label="Skip this one"
          onPress={skipDueDate}
        />
        <Button
          grows
          isCompact
          variant="secondary"
          label="Edit bill"
          onPress={onEdit}
        />
      </Row>
    </>
  );
}
