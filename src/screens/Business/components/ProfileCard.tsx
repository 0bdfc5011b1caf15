import { Card, RejectionNotice, Row } from '@/components';
import { Statistic } from '@/components/Statistic';
import { splitUpcomingEvents } from '@/domain/teams/attendedEvents';
import { countConfirmations } from '@/domain/teams/recipientProgress';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectAppointments } from '@/redux/teams/attendance';
import { selectClients } from '@/redux/teams/business';
import { selectProgressBySourceId } from '@/redux/teams/recipientProgress';

export function ProfileCard({
  profileId,
  onEdit,
}: {
  profileId: string;
  onEdit(): void;
}) {
  const clientCount = useAppSelector(selectClients).length;
  const { upcomingEvents } = splitUpcomingEvents(
    useAppSelector(selectAppointments),
    useNow(),
  );
  const progressByEventId = useAppSelector(selectProgressBySourceId);
  const confirmedCount = countConfirmations(
    upcomingEvents.flatMap(event => progressByEventId.get(event.id) ?? []),
  );
  return (
    <Card>
      <Row wraps justify="space-around" gap={6}>
        <Statistic
          value={clientCount}
          label={clientCount === 1 ? 'Client' : 'Clients'}
        />
        <Statistic value={upcomingEvents.length} label="Booked" />
        <Statistic value={confirmedCount} label="Confirmed" />
      </Row>
      <RejectionNotice recordId={profileId} onEdit={onEdit} />
    </Card>
  );
}
