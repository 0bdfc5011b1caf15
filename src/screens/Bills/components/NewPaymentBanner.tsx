import { Banner } from '@/components';
import { findNextDueDate, type BillTiming } from '@/domain/bills';
import { formatDate } from '@/text/dates';

interface NewPaymentBannerProps {
  openedBill: BillTiming;
  bill: BillTiming;
  changes: Partial<BillTiming>;
}

/** Warns a user who is moving a due date that was paid after the editor opened. */
export function NewPaymentBanner({
  openedBill,
  bill,
  changes,
}: NewPaymentBannerProps) {
  const paidDate = bill.paid_through ?? '';
  const isPaidMeanwhile = paidDate > (openedBill.paid_through ?? '');
  const nextDueDate =
    isPaidMeanwhile &&
    changes.first_due_date &&
    findNextDueDate({ ...bill, ...changes });
  return nextDueDate ? (
    <Banner
      title={`${formatDate(paidDate)} has just been paid or skipped`}
      message={`If you save, ${formatDate(nextDueDate)} is due as another payment.`}
    />
  ) : null;
}
