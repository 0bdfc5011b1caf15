import { isInSeries } from '@/domain/calendar/events';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import { useAppSelector } from '@/hooks/useStore';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import { selectUnpaidFeesByClientId } from '@/redux/teams/attendanceRows';
import { formatFeeTotal } from '@/text/attendance';
import { ConfirmDialog } from '../ConfirmDialog';

const SCOPE_TEXTS: Record<EditScope, string> = {
  one: 'this date is',
  following: 'this and all later dates are',
  all: 'all dates are',
};

interface CancellationDialogProps {
  occurrence: OccurrenceReference;
  scope: EditScope;
  onConfirm(): void;
  onCancel(): void;
}

function isInScope(
  date: string,
  selectedDate: string,
  scope: EditScope,
): boolean {
  return scope === 'one'
    ? date === selectedDate
    : scope === 'all' || date >= selectedDate;
}

/** Asks before the deletion of an event whose attendees then get a notice. */
export function CancellationDialog({
  occurrence: { event, date },
  scope,
  ...handlers
}: CancellationDialogProps) {
  const attendeeName = useAppSelector(state =>
    selectAttendeeNamesById(state).get(getAttendeeId(event)),
  );
  const clientFees = useAppSelector(selectUnpaidFeesByClientId).get(
    event.contact_id ?? '',
  );
  const deletedFees = (clientFees ?? [])
    .filter(({ eventDate }) => eventDate.event.series_id === event.series_id)
    .filter(
      ({ eventDate }) =>
        !isInSeries(event) || isInScope(eventDate.date, date, scope),
    )
    .map(({ fee }) => fee);
  const feeWarning =
    deletedFees.length > 0
      ? ` The ${formatFeeTotal(deletedFees)} they owe will leave your Unpaid list.`
      : '';
  return (
    <ConfirmDialog
      title={`Cancel ${event.title}?`}
      message={`${attendeeName ?? 'They'} will be told straight away that ${isInSeries(event) ? SCOPE_TEXTS[scope] : 'it’s'} cancelled.${feeWarning} This can’t be undone.`}
      confirmLabel="Cancel and tell them"
      cancelLabel="Keep it"
      {...handlers}
    />
  );
}
