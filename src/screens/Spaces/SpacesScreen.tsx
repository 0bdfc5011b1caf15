import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import {
  FloatingButton,
  GroupedRow,
  Icon,
  IconTile,
  ListRow,
  RecordList,
  RowCard,
  Screen,
  SyncedRow,
  TintedHeader,
} from '@/components';
import { createId } from '@/domain/ids';
import type { Space } from '@/domain/money/types';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectSharedSpaces } from '@/redux/money/spaces';
import { selectOwnBalance } from '@/redux/money/spending';
import { describeBalance } from '@/text/money/amounts';
import { getBalanceColor } from './balanceColor';
import { useMembers } from './useMembers';

export function SpacesScreen({ navigation }: ScreenProps<'Spaces'>) {
  const spaces = useAppSelector(selectSharedSpaces);
  const addSpace = () =>
    navigation.navigate('SpaceEditor', { spaceId: createId() });

  return (
    <Screen>
      <RecordList
        isGrouped
        header={
          <TintedHeader
            hasBackButton
            title="Shared spaces"
            subtitle="Split costs and see who owes what"
          >
            <RowCard>
              <ListRow
                hasChevron
                title="Join with a code"
                leading={<Icon icon={Ticket} color="accent" />}
                onPress={() => navigation.navigate('InvitationCode')}
              />
            </RowCard>
          </TintedHeader>
        }
        items={spaces.length > 0 ? ['Your spaces', ...spaces] : spaces}
        getKey={space => space.id}
        renderItem={space => (
          <SharedSpaceRow
            space={space}
            onPress={() =>
              navigation.navigate('SpaceDetail', { spaceId: space.id })
            }
          />
        )}
        emptyState={{
          icon: Users,
          title: 'Nothing shared yet',
          message: 'Make a space for your home, your partner or a trip.',
          action: { label: 'Create a space', onPress: addSpace },
        }}
      />
      <FloatingButton label="New space" onPress={addSpace} />
    </Screen>
  );
}

function SharedSpaceRow({ space, onPress }: { space: Space; onPress(): void }) {
  const balance = useAppSelector(state => selectOwnBalance(state, space.id));
  return (
    <GroupedRow>
      <SyncedRow
        recordId={space.id}
        title={space.name}
        subtitle={useMembers(space.id).summary}
        value={describeBalance(balance, space.currency)}
        valueColor={getBalanceColor(balance)}
        leading={<IconTile icon={Users} tone="purple" />}
        hasChevron
        onPress={onPress}
      />
    </GroupedRow>
  );
}
