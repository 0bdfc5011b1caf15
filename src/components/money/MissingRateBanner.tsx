import { memo } from 'react';
import {
  sumUnconvertedShares,
  type CountedExpense,
} from '@/domain/money/ownShares';
import { formatMoneySum } from '@/text/money/amounts';
import { Banner } from '../Banner';

interface MissingRateBannerProps {
  expenses: CountedExpense[];
  currency: string;
}

/** States the shares that a total of `expenses` leaves out. */
export const MissingRateBanner = memo(function MissingRateBanner({
  expenses,
  currency,
}: MissingRateBannerProps) {
  const shares = sumUnconvertedShares(expenses);
  return (
    shares.length > 0 && (
      <Banner
        title={`${formatMoneySum(shares)} isn’t in this total`}
        message={`This phone has no exchange rate to ${currency} for that part of your share.`}
      />
    )
  );
});
