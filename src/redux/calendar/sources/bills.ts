import Check from 'lucide-react-native/icons/check';
import Receipt from 'lucide-react-native/icons/receipt';
import { listDueDates, type Bill } from '@/domain/bills';
import { createDateRange } from '@/domain/calendar/dateRanges';
import { createMultiEntrySelector } from '@/redux/cache/createMultiEntrySelector';
import { billSelectors } from '@/redux/bills/bills';
import { formatMoney } from '@/text/money/amounts';
import { joinDetails } from '@/text/phrases';
import {
  selectQuery,
  type CalendarItem,
  type CalendarSource,
} from '../calendarItem';

function createBillItem(bill: Bill, dueDate: string): CalendarItem {
  const { startAt, endAt } = createDateRange(dueDate);
  const isDone = bill.paid_through !== null && dueDate <= bill.paid_through;
  return {
    kind: 'bill',
    recordId: bill.id,
    title: bill.name,
    caption: joinDetails('Bill due', formatMoney(bill.amount, bill.currency)),
    icon: Receipt,
    tone: 'warning',
    chip: isDone ? { label: 'Done', tone: 'green', icon: Check } : undefined,
    startAt,
    endAt,
    isAllDay: true,
    isDone,
    open: navigation =>
      navigation.navigate('Bills', isDone ? undefined : { billId: bill.id }),
  };
}

export const selectBillItems: CalendarSource = createMultiEntrySelector(
  [billSelectors.selectAll, selectQuery],
  (bills, { firstDate, lastDate }) =>
    bills.flatMap(bill =>
      listDueDates(bill, firstDate, lastDate).map(dueDate =>
        createBillItem(bill, dueDate),
      ),
    ),
);
