import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Users from 'lucide-react-native/icons/users';
import { IconTile, ListRow, RowCard, SectionHeader } from '@/components';
import { BalanceRow } from '@/components/money/BalanceRow';
import { createId } from '@/domain/ids';
import { EVERYTHING_ID, sumUnconvertedShares } from '@/domain/money/ownShares';
import { sumExpenses } from '@/domain/money/totals';
import { useAppSelector } from '@/hooks/useStore';
import { selectSharedSpaces } from '@/redux/money/spaces';
import { selectMonthShares } from '@/redux/money/spending';
import { formatMoneySum } from '@/text/money/amounts';
import type { DashboardView } from '../dashboardView';

/** The user's balance in the selected shared space, or in all of them on the personal dashboard. */
export function SharedSection({
  view: { space, month },
}: {
  view: DashboardView;
}) {
  const navigation = useNavigation();
  const sharedSpaces = useAppSelector(selectSharedSpaces);
  const shares = useAppSelector(state => selectMonthShares(state, month));
  const isEverything = space.id === EVERYTHING_ID;
  const ownShareText = formatMoneySum(
    [
      { amount: sumExpenses(shares), currency: space.currency },
      ...(isEverything ? [] : sumUnconvertedShares(shares)),
    ].filter(({ amount }) => amount !== 0),
  );
  const isPersonal = space.kind === 'personal';
  const openSpaces = () => navigation.navigate('Spaces');

  return (
    <>
      <SectionHeader
        title="Shared"
        action={{ label: 'See all', onPress: openSpaces }}
      />
      <RowCard>
        {sharedSpaces.length === 0 && (
          <ListRow
            title="Split costs with others"
            subtitle="For a home, a couple or a trip"
            leading={<IconTile icon={Users} tone="purple" />}
            hasChevron
            onPress={() =>
              navigation.navigate('SpaceEditor', { spaceId: createId() })
            }
          />
        )}
        {(isPersonal ? sharedSpaces : [space]).map(sharedSpace => (
          <BalanceRow key={sharedSpace.id} space={sharedSpace} />
        ))}
        {isPersonal && ownShareText ? (
          <ListRow
            title="Your share"
            subtitle={
              isEverything ? 'Included in your total' : 'On top of your total'
            }
            value={ownShareText}
            valueColor="text"
            leading={<IconTile icon={ChartPie} tone="neutral" />}
          />
        ) : null}
      </RowCard>
    </>
  );
}
