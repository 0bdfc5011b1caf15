import { useNavigation } from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import { createId } from '@/domain/ids';
import type { Space } from '@/domain/money/types';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectDueBills } from '@/redux/bills/bills';
import { RowCard } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { BillRow } from './BillRow';

const MAX_ROW_COUNT = 2;

/** The next bills of a shared space, or of all spaces for the personal one. */
export function UpcomingBills({ space }: { space: Space }) {
  const navigation = useNavigation();
  const today = useToday();
  const dueBills = useAppSelector(selectDueBills).filter(
    ({ bill }) => space.kind === 'personal' || bill.space_id === space.id,
  );
  return (
    <>
      <SectionHeader
        title="Bills"
        action={{
          label: 'All bills',
          onPress: () => navigation.navigate('Bills'),
        }}
      />
      <RowCard>
        {dueBills.slice(0, MAX_ROW_COUNT).map(dueBill => (
          <BillRow
            key={dueBill.bill.id}
            {...dueBill}
            today={today}
            onPress={() =>
              navigation.navigate('Bills', { billId: dueBill.bill.id })
            }
          />
        ))}
        {dueBills.length === 0 && (
          <ListRow
            hasChevron
            title="Add a bill"
            subtitle="Get reminded before it’s due"
            leading={<IconTile icon={Receipt} tone="warning" />}
            onPress={() =>
              navigation.navigate('BillEditor', {
                billId: createId(),
                draft: { space_id: space.id },
              })
            }
          />
        )}
      </RowCard>
    </>
  );
}
