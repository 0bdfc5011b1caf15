import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import {
  Button,
  DateTimeField,
  Row,
  Sheet,
  showToast,
  Text,
} from '@/components';
import { AmountField } from '@/components/money/AmountField';
import { LastRateButton } from '@/components/money/LastRateButton';
import { RateField } from '@/components/money/RateField';
import type { DueBill } from '@/domain/bills';
import { findRate } from '@/domain/money/conversion';
import type { Space } from '@/domain/money/types';
import { useExchangeRates } from '@/hooks/useExchangeRates';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { payBill } from '@/redux/bills/billPayments';
import { selectBillSpace } from '@/redux/bills/bills';
import {
  formatAmountInput,
  formatDecimalInput,
  getAmountError,
  parseAmountInput,
  parseRateInput,
} from '@/text/amountInput';
import { describeDueDate } from '@/text/bills';

interface PaymentSheetProps {
  dueBill: DueBill;
  onEdit(): void;
  onClose(): void;
}

export function PaymentSheet(props: PaymentSheetProps) {
  // The sheet keeps its due date, so that a second tap cannot pay the next one.
  const [dueBill] = useState(props.dueBill);
  const today = useToday();
  const space = useAppSelector(state =>
    selectBillSpace(state, dueBill.bill.space_id),
  );
  return (
    <Sheet
      title={dueBill.bill.name}
      message={describeDueDate(dueBill.dueDate, today)}
      onClose={props.onClose}
    >
      {space && <PaymentForm {...props} dueBill={dueBill} space={space} />}
    </Sheet>
  );
}

function PaymentForm({
  dueBill,
  space,
  onEdit,
  onClose,
}: PaymentSheetProps & { space: Space }) {
  const { name, currency } = dueBill.bill;
  const dispatch = useAppDispatch();
  const [amountText, setAmountText] = useState(
    formatAmountInput(dueBill.bill.amount, currency),
  );
  const [date, setDate] = useState(useToday());
  const [editedRateText, setEditedRateText] = useState<string>();
  const isForeign = currency !== space.currency;
  const dailyRate = findRate(
    useExchangeRates(date, isForeign),
    currency,
    space.currency,
    date,
  );
  const rateText = editedRateText ?? formatDecimalInput(dailyRate ?? '');
  const amount = parseAmountInput(amountText, currency);
  const rate = parseRateInput(rateText);

  function markPaid(): void {
    if (amount && rate) {
      onClose();
      showToast(
        `${name} paid and added to your expenses`,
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
      <AmountField
        label="Amount paid"
        selectTextOnFocus
        currency={currency}
        value={amountText}
        onChange={setAmountText}
        error={getAmountError(amountText, currency)}
      />
      {isForeign && (
        <RateField
          currency={currency}
          targetCurrency={space.currency}
          value={rateText}
          onChangeText={setEditedRateText}
          error={rate ? undefined : 'Enter the exchange rate.'}
        />
      )}
      {!dailyRate && !rate && (
        <LastRateButton
          currency={currency}
          targetCurrency={space.currency}
          onSelect={setEditedRateText}
        />
      )}
      <DateTimeField
        mode="date"
        label="Paid on"
        value={date}
        onChange={setDate}
      />
      <Text variant="caption" color="muted">
        {space.kind === 'shared'
          ? `Goes into ${space.name}, paid by you and split equally.`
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
          onPress={() => {
            onClose();
            onEdit();
          }}
        />
      </Row>
    </>
  );
}
