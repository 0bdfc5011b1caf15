import { Text } from '@/components';
import {
  findLastPaidDate,
  findNextDueDate,
  getPaymentId,
  type Bill,
} from '@/domain/bills';
import { useAppSelector } from '@/hooks/useStore';
import { billSelectors } from '@/redux/bills/bills';
import { expenseSelectors } from '@/redux/money/expenses';
import { formatDateInSentence } from '@/text/dates';
import { describePeriod } from '@/text/money/periods';
import { joinWords } from '@/text/phrases';
import { filterByQuery } from '@/text/search';

interface BillStatusesProps {
  searchText: string;
  today: string;
}

/** Says whether each bill that matches `searchText` is paid. An agenda has only due dates. */
export function BillStatuses({ searchText, today }: BillStatusesProps) {
  const bills = useAppSelector(billSelectors.selectAll);
  return filterByQuery(bills, searchText, bill => bill.name).map(bill => (
    <BillStatus key={bill.id} bill={bill} today={today} />
  ));
}

function BillStatus({ bill, today }: { bill: Bill; today: string }) {
  const lastDueDate = findLastPaidDate(bill);
  const nextDueDate = findNextDueDate(bill);
  const paymentId = lastDueDate && getPaymentId({ bill, dueDate: lastDueDate });
  const payment = useAppSelector(state =>
    expenseSelectors.selectById(state, paymentId),
  );
  const describeStatus = (dueDate: string, status: string) =>
    `${bill.name} due ${formatDateInSentence(dueDate, today)} is ${status}.`;
  const lastStatus = payment
    ? `recorded as paid ${describePeriod({ first_day: payment.date, last_day: payment.date }, today)}`
    : 'marked paid or skipped, with no expense';
  return (
    <Text>
      {joinWords(
        lastDueDate && describeStatus(lastDueDate, lastStatus),
        nextDueDate && describeStatus(nextDueDate, 'not marked paid'),
      )}
    </Text>
  );
}
