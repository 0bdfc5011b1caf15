import { Banner } from '@/components';
import { listFormerMembers, type Bill } from '@/domain/bills';
import type { SpaceMember } from '@/domain/money/types';
import { formatNames } from '@/text/phrases';

interface FormerMembersBannerProps {
  bill: Pick<Bill, 'payer_member_id' | 'shares'>;
  members: SpaceMember[];
  onPress?(): void;
}

export function FormerMembersBanner({
  bill,
  members,
  onPress,
}: FormerMembersBannerProps) {
  const names = listFormerMembers(bill, members).map(member => member.name);
  return (
    names.length > 0 && (
      <Banner
        title={`${formatNames(names)} left this space`}
        message="Until you change who pays and shares, this bill is only recorded when someone taps Mark paid."
        onPress={onPress}
      />
    )
  );
}
