import { Avatar, SyncedRow } from '@/components';
import type { EventDate } from '@/domain/teams/eventDates';
import type { Contact } from '@/services/api/types';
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
  const { row, description, hasFailed, canSend } = useAttendee(
    eventDate,
    contact,
    now,
  );
  // A team's list has a section per answer.
  const answerChip = eventDate.event.team_id
    ? undefined
    : getClientChip(eventDate, row, now);
  return (
    <SyncedRow
      recordId={row?.id ?? contact.id}
      title={contact.name}
      subtitle={hasFailed && canSend ? 'Tap to send it again' : description}
      leading={<Avatar name={contact.name} />}
      chip={hasFailed ? RECIPIENT_CHIPS.unreached : answerChip}
      onPress={onPress}
    />
  );
}
