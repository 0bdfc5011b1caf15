import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { memo } from 'react';
import { GroupedRow, IconTile, SyncedRow } from '@/components';
import type { Settlement, Space } from '@/domain/money/types';
import { formatMoney } from '@/text/money/amounts';
import { useMembers } from '../useMembers';

export const SettlementRow = memo(function SettlementRow({
  settlement,
  space,
}: {
  settlement: Settlement;
  space: Space;
}) {
  const navigation = useNavigation();
  const { names } = useMembers(space.id);
  const openEditor = () =>
    navigation.navigate('SettlementEditor', {
      settlementId: settlement.id,
      spaceId: space.id,
    });
  return (
    <GroupedRow>
      <SyncedRow
        recordId={settlement.id}
        title={`${names.getSubject(settlement.from_member_id)} paid ${names.getObject(settlement.to_member_id)}`}
        showsFullTitle
        subtitle="Repayment"
        value={formatMoney(settlement.amount, space.currency)}
        valueColor="green"
        leading={<IconTile icon={HandCoins} tone="green" />}
        onPress={openEditor}
        onEdit={openEditor}
      />
    </GroupedRow>
  );
});
