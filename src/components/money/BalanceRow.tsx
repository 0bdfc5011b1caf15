import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { Space } from '@/domain/money/types';
import { useAppSelector } from '@/hooks/useStore';
import { selectOwnBalance } from '@/redux/money/spending';
import { describeBalance } from '@/text/money/amounts';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

/** The user's balance in a shared space. */
export function BalanceRow({ space }: { space: Space }) {
  const navigation = useNavigation();
  const balance = useAppSelector(state => selectOwnBalance(state, space.id));
  return (
    <ListRow
      title={space.name}
      subtitle={describeBalance(balance, space.currency)}
      leading={<IconTile icon={Users} tone="purple" />}
      hasChevron
      onPress={() => navigation.navigate('SpaceDetail', { spaceId: space.id })}
    />
  );
}
