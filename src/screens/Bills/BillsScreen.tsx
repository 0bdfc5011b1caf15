import Receipt from 'lucide-react-native/icons/receipt';
import { shallowEqual } from 'react-redux';
import {
  FloatingButton,
  GroupedRow,
  hideToast,
  RecordList,
  Screen,
  TintedHeader,
} from '@/components';
import { BillRow } from '@/components/bills/BillRow';
import {
  DUE_SOON_DAY_COUNT,
  sumUnpaidAmounts,
  type Bill,
  type DueBill,
} from '@/domain/bills';
import { insertSectionTitles } from '@/domain/collections';
import { createId } from '@/domain/ids';
import { addDays } from '@/domain/time';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  billSelectors,
  selectDueBills,
  selectOwnDueBills,
} from '@/redux/bills/bills';
import { formatMoneySum } from '@/text/money/amounts';
import { PaymentSheet } from './components/PaymentSheet';

function getSectionTitle(dueDate: string | undefined, today: string): string {
  if (!dueDate) {
    return 'Done';
  }
  if (dueDate < today) {
    return 'Overdue';
  }
  return dueDate <= addDays(today, DUE_SOON_DAY_COUNT) ? 'Due soon' : 'Later';
}

function describeAmountDueSoon(dueBills: DueBill[], today: string): string {
  const amounts = sumUnpaidAmounts(
    dueBills,
    addDays(today, DUE_SOON_DAY_COUNT),
  );
  return `${formatMoneySum(amounts) || 'Nothing'} to pay in the next ${DUE_SOON_DAY_COUNT} days`;
}

export function BillsScreen({ navigation, route }: ScreenProps<'Bills'>) {
  const today = useToday();
  const dueBills = useAppSelector(selectDueBills);
  const ownDueBills = useAppSelector(selectOwnDueBills, shallowEqual);
  const unpaidBills = new Set(dueBills.map(({ bill }) => bill));
  const bills = useAppSelector(billSelectors.selectAll);
  const paidItems = bills
    .filter(bill => !unpaidBills.has(bill))
    .map(bill => ({ bill }));
  const items: { bill: Bill; dueDate?: string }[] = [...dueBills, ...paidItems];
  const selectedBill = bills.find(bill => bill.id === route.params?.billId);
  const selectBill = (billId?: string) => navigation.setParams({ billId });
  const openEditor = (billId: string) =>
    navigation.navigate('BillEditor', { billId });
  const addBill = () => openEditor(createId());

  function openBill(billId: string): void {
    // The toast of the previous payment would cover the sheet's buttons.
    hideToast();
    selectBill(billId);
  }

  return (
    <Screen>
      <RecordList
        isGrouped
        header={
          <TintedHeader
            hasBackButton
            title="Bills"
            subtitle={describeAmountDueSoon(ownDueBills, today)}
          />
        }
        items={insertSectionTitles(items, item =>
          getSectionTitle(item.dueDate, today),
        )}
        getKey={item => item.bill.id}
        renderItem={({ bill, dueDate }) => (
          <GroupedRow>
            <BillRow
              bill={bill}
              dueDate={dueDate}
              today={today}
              onPress={() => openBill(bill.id)}
            />
          </GroupedRow>
        )}
        emptyState={{
          icon: Receipt,
          title: 'No bills yet',
          message:
            'Add rent, energy or a subscription, and get reminded before it’s due.',
          action: { label: 'Add a bill', onPress: addBill },
        }}
      />
      <FloatingButton label="New bill" onPress={addBill} />
      {selectedBill && (
        <PaymentSheet
          key={selectedBill.id}
          bill={selectedBill}
          onEdit={() => openEditor(selectedBill.id)}
          onClose={() => selectBill()}
        />
      )}
    </Screen>
  );
}
