import HandCoins from 'lucide-react-native/icons/hand-coins';
import { Banner } from '@/components';
import type { SettlementFields } from '@/domain/money/settlements';
import type { Settlement, Space } from '@/domain/money/types';
import { useAppSelector } from '@/hooks/useStore';
import { selectDebts } from '@/redux/money/spaceLedger';
import { formatMoney } from '@/text/money/amounts';
import { describeDebt, describeSettlement } from '@/text/money/spaces';
import { useMembers } from '../useMembers';

interface SettlementBannerProps {
  space: Space;
  fields: SettlementFields;
  isNew: boolean;
  /** Another repayment that `fields` would repeat. */
  duplicate: Settlement | undefined;
  /** The server's version, if it made the user's correction fail. */
  conflictingVersion: Settlement | undefined;
}

function describeRemainder(remainder: number, currency: string): string {
  if (remainder === 0) {
    return 'This settles it.';
  }
  const amount = formatMoney(Math.abs(remainder), currency);
  return remainder > 0
    ? `${amount} will be left to pay.`
    : `This is ${amount} more than that.`;
}

/** Says what saving the repayment would do. */
export function SettlementBanner({
  space,
  fields,
  isNew,
  duplicate,
  conflictingVersion,
}: SettlementBannerProps) {
  const { currency } = space;
  const { names } = useMembers(space.id);
  const debt = useAppSelector(state => selectDebts(state, space.id)).find(
    ({ debtorId, creditorId }) =>
      debtorId === fields.from_member_id && creditorId === fields.to_member_id,
  );

  if (conflictingVersion) {
    return (
      <Banner
        title="Someone else corrected this repayment"
        message={`It now says: ${describeSettlement(conflictingVersion, currency, names)}. Saving replaces that with yours.`}
      />
    );
  }
  if (duplicate) {
    return (
      <Banner
        title="This is already recorded"
        message={`${describeSettlement(duplicate, currency, names)}. Record another only if it was paid twice.`}
      />
    );
  }
  return debt && isNew ? (
    <Banner
      icon={HandCoins}
      tone={fields.amount > debt.amount ? 'warning' : 'accent'}
      title={`${describeDebt(debt.debtorId, debt.creditorId, names)} ${formatMoney(debt.amount, currency)}`}
      message={describeRemainder(debt.amount - fields.amount, currency)}
    />
  ) : null;
}
