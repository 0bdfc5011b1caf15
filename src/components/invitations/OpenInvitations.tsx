import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { formatAddress } from '@/domain/addresses';
import type { Invitation } from '@/domain/invitations';
import { getLocalDate } from '@/domain/time';
import { useAppDispatch } from '@/hooks/useStore';
import { revokeInvitation } from '@/redux/invitations/invitations';
import { formatDate, formatTime } from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

export function OpenInvitations({
  invitations,
}: {
  invitations: Invitation[];
}) {
  return (
    invitations.length > 0 && (
      <View>
        <Text variant="label" color="muted">
          Your open invitations
        </Text>
        {invitations.map(invitation => (
          <InvitationRow key={invitation.id} invitation={invitation} />
        ))}
      </View>
    )
  );
}

function InvitationRow({ invitation }: { invitation: Invitation }) {
  const dispatch = useAppDispatch();
  const { address, acceptance_count, expires_at } = invitation;
  const title = address ? formatAddress(address) : 'Invite link';
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        acceptance_count > 0 && `${acceptance_count} joined`,
        `Works until ${formatDate(getLocalDate(Date.parse(expires_at)))}, ${formatTime(expires_at)}`,
      )}
      leading={<IconTile icon={address ? Send : Link} tone="blue" size={40} />}
      trailing={
        <IconButton
          icon={X}
          variant="plain"
          label={`Withdraw ${title}`}
          onPress={() => dispatch(revokeInvitation(invitation))}
        />
      }
    />
  );
}
