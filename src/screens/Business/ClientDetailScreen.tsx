import BellRing from 'lucide-react-native/icons/bell-ring';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {
  IconButton,
  MissingRecordScreen,
  RecordList,
  RejectionNotice,
  Screen,
  TintedHeader,
} from '@/components';
import { ClientAppointments } from '@/components/attendance/ClientAppointments';
import { OptOutBanners } from '@/components/contacts/OptOutBanners';
import { getOffsetMs } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { contactSelectors } from '@/redux/contacts/contacts';
import { formatTime, formatTimeZone } from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import { ClientCard } from './components/ClientCard';
import { ClientReminderCard } from './components/ClientReminderCard';
import { useClientActivity } from './useClientActivity';

export function ClientDetailScreen({
  navigation,
  route,
}: ScreenProps<'ClientDetail'>) {
  const { contactId } = route.params;
  const now = useNow();
  const client = useAppSelector(state =>
    contactSelectors.selectById(state, contactId),
  );
  const items = useClientActivity(contactId, now);

  if (!client) {
    return (
      <MissingRecordScreen
        headerTitle="Client"
        icon={UserRoundX}
        title="This client is gone"
        message="They were deleted from your contacts."
      />
    );
  }

  const openEditor = () => navigation.navigate('ContactEditor', { contactId });
  const isInOtherZone = getOffsetMs(now, client.time_zone) !== getOffsetMs(now);
  const header = (
    <TintedHeader
      hasBackButton
      title={client.name}
      subtitle={joinDetails(
        'Client',
        isInOtherZone &&
          `${formatTime(now, client.time_zone)} in ${formatTimeZone(client.time_zone)}`,
      )}
      actions={
        <IconButton icon={Pencil} label="Edit client" onPress={openEditor} />
      }
    >
      <ClientCard client={client} />
    </TintedHeader>
  );

  return (
    <Screen>
      <RecordList
        header={header}
        items={items}
        getKey={item => `${item.reminder.id}:${item.scheduledAt}`}
        renderItem={item => <ClientReminderCard item={item} now={now} />}
        emptyState={{
          icon: BellRing,
          title: 'No reminders',
          message: 'Their reminders will show here.',
        }}
      >
        <RejectionNotice recordId={contactId} onEdit={openEditor} />
        <OptOutBanners contacts={[client]} />
        <ClientAppointments contactId={contactId} />
      </RecordList>
    </Screen>
  );
}
