import { Avatar, SyncedRow } from '@/components';
import type { EventDate } from '@/domain/teams/eventDates';
import type { Contact } from '@/services/api/types';
import { describeAttendee } from '@/text/attendance';
import {
  getClientChip,
  RECIPIENT_CHIPS,
} from '@/theme/appearance/attendanceAppearance';
import { useAttendee } from './useAttendee';

interface AttendeeRowProps {
  eventDate: EventDate;
  contact: Contact;
  now: number;
  onPress(): void;
}

export function AttendeeRow({
  eventDate,
  contact,
  now,
  onPress,
}: AttendeeRowProps) {
  const { row, delivery, hasFailed } = useAttendee(eventDate, contact.id);
  // A team's list has a section per answer.
  const answerChip = eventDate.event.team_id
    ? undefined
    : getClientChip(eventDate, row, now);
  return (
    <SyncedRow
      recordId={row?.id ?? contact.id}
      title={contact.name}
      subtitle={
        hasFailed
          ? 'Tap to send it again'
          : describeAttendee(eventDate, row, delivery, now)
      }
      leading={<Avatar name={contact.name} />}
      chip={hasFailed ? RECIPIENT_CHIPS.unreached : answerChip}
      onPress={onPress}
    />
  );
}
