import { Card, Column, RejectionNotice, Row, Text } from '../../../components';
import { splitUpcomingEvents } from '../../../domain/teams/attendedEvents';
import { countConfirmations } from '../../../domain/teams/recipientProgress';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useStore';
import { selectAppointments } from '../../../redux/attendance';
import { selectClients } from '../../../redux/business';
import { selectProgressBySourceId } from '../../../redux/recipientProgress';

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
          count={clientCount}
          label={clientCount === 1 ? 'Client' : 'Clients'}
        />
        <Statistic count={upcomingEvents.length} label="Booked" />
        <Statistic count={confirmedCount} label="Confirmed" />
      </Row>
      <RejectionNotice recordId={profileId} onEdit={onEdit} />
    </Card>
  );
}

function Statistic({ count, label }: { count: number; label: string }) {
  return (
    <Column accessible align="center" gap={0}>
      <Text isTabular variant="title">
        {count}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Column>
  );
}
