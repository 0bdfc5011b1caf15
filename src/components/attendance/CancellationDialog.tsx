import type { CalendarEvent } from '@/domain/calendar/events';
import { useAppSelector } from '@/hooks/useStore';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import { ConfirmDialog } from '../ConfirmDialog';

interface CancellationDialogProps {
  event: CalendarEvent;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before the deletion of an event whose attendees then get a notice. */
export function CancellationDialog({
  event,
  ...handlers
}: CancellationDialogProps) {
  const attendeeName = useAppSelector(state =>
    selectAttendeeNamesById(state).get(getAttendeeId(event)),
  );
  return (
    <ConfirmDialog
      title={`Cancel ${event.title}?`}
      message={`${attendeeName ?? 'They'} will be told straight away that it’s cancelled. This can’t be undone.`}
      confirmLabel="Cancel and tell them"
      cancelLabel="Keep it"
      {...handlers}
    />
  );
}
