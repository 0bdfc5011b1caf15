import { useNavigation } from '@react-navigation/native';
import { Avatar, SyncedRow } from '@/components';
import { findCurrentDate } from '@/domain/teams/eventDates';
import { useAppSelector } from '@/hooks/useStore';
import { selectEventsByAttendeeId } from '@/redux/teams/attendance';
import type { Contact } from '@/services/api/types';
import { describeDateStart } from '@/text/teams/attendance';
import { joinDetails } from '@/text/phrases';

export function ClientRow({ client, now }: { client: Contact; now: number }) {
  const navigation = useNavigation();
  const appointments = useAppSelector(selectEventsByAttendeeId).get(client.id);
  const next = appointments && findCurrentDate(appointments, now);
  const params = { contactId: client.id };
  return (
    <SyncedRow
      hasChevron
      recordId={client.id}
      title={client.name}
      subtitle={
        next && next.endAt > now
          ? joinDetails(describeDateStart(next, now), next.event.title)
          : 'Nothing booked'
      }
      leading={<Avatar name={client.name} />}
      onPress={() => navigation.navigate('Person', params)}
      onEdit={() => navigation.navigate('ContactEditor', params)}
    />
  );
}
