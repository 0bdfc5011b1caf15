import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { Banner } from '..';
import { groupBy } from '@/domain/collections';
import { listUnreachableContacts } from '@/domain/teams/reachability';
import type { Channel, Contact } from '@/services/api/types';
import { formatCount, formatNames } from '@/text/phrases';
import { describeUnreachability } from '@/text/teams/teams';

export function UnreachableBanner({
  contacts,
  channels,
}: {
  contacts: Contact[];
  channels: Channel[];
}) {
  const unreachableContacts = listUnreachableContacts(contacts, channels);
  if (channels.length === 0 || unreachableContacts.length === 0) {
    return null;
  }
  const contactsByReason = groupBy(unreachableContacts, contact =>
    describeUnreachability(contact, channels),
  );
  return (
    <Banner
      icon={UserRoundX}
      title={`${formatCount(unreachableContacts.length, 'person', 'people')} won’t get this`}
      message={[...contactsByReason]
        .map(
          ([reason, group]) =>
            `${reason}: ${formatNames(group.map(contact => contact.name))}`,
        )
        .join('\n')}
    />
  );
}
