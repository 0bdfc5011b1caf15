import { isInSeries, type CalendarEvent } from '@/domain/calendar/events';
import type { EditScope } from '@/domain/calendar/seriesEdits';
import { useAppSelector } from '@/hooks/useStore';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import { ConfirmDialog } from '../ConfirmDialog';

const SCOPE_TEXTS: Record<EditScope, string> = {
  one: 'this date is',
  following: 'this and all later dates are',
  all: 'all dates are',
};

interface CancellationDialogProps {
  event: CalendarEvent;
  scope: EditScope;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before the deletion of an event whose attendees then get a notice. */
export function CancellationDialog({
  event,
  scope,
  ...handlers
}: CancellationDialogProps) {
  const attendeeName = useAppSelector(state =>
    selectAttendeeNamesById(state).get(getAttendeeId(event)),
  );
  return (
    <ConfirmDialog
      title={`Cancel ${event.title}?`}
      message={`${attendeeName ?? 'They'} will be told straight away that ${isInSeries(event) ? SCOPE_TEXTS[scope] : 'it’s'} cancelled. This can’t be undone.`}
      confirmLabel="Cancel and tell them"
      cancelLabel="Keep it"
      {...handlers}
    />
  );
}
