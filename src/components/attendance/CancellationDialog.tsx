import { isDateInScope } from '@/domain/calendar/editScopes';
import { isInSeries } from '@/domain/calendar/events';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import {
  selectRowsBySeriesId,
  selectUnpaidFeesByClientId,
} from '@/redux/teams/attendanceRows';
import { selectIsScopeAnnounced } from '@/redux/teams/eventAnnouncements';
import { describeFeeLoss } from '@/text/teams/attendance';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { useSendTiming } from './useSendTiming';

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

/** Asks before the deletion of dates of an announced event, and says whether its attendees get a notice. */
export function CancellationDialog({
  occurrence,
  scope,
  ...handlers
}: CancellationDialogProps) {
  const { event } = occurrence;
  const now = useNow();
  const sendTiming = useSendTiming();
  const sendsCancellation = useAppSelector(state =>
    selectIsScopeAnnounced(state, occurrence, scope, now),
  );
  const attendeeName = useAppSelector(state =>
    selectAttendeeNamesById(state).get(getAttendeeId(event)),
  );
  const clientFees = useAppSelector(selectUnpaidFeesByClientId).get(
    event.contact_id ?? '',
  );
  const deletedFees = (clientFees ?? [])
    .filter(({ eventDate }) => eventDate.event.series_id === event.series_id)
    .filter(({ eventDate }) => isDateInScope(eventDate.date, occurrence, scope))
    .map(({ fee }) => fee);
  const feeWarning =
    deletedFees.length > 0 ? ` ${describeFeeLoss(deletedFees)}` : '';
  const hasNote = useAppSelector(selectRowsBySeriesId)
    .get(event.series_id)
    ?.some(
      row => row.note && isDateInScope(row.original_date, occurrence, scope),
    );
  const noteWarning = hasNote ? ' Your private note is deleted too.' : '';
  const texts = sendsCancellation
    ? {
        title: `Cancel ${event.title}?`,
        message: `${attendeeName ?? 'They'} will be told ${sendTiming} that ${isInSeries(event) ? SCOPE_TEXTS[scope] : 'it’s'} cancelled.${feeWarning}${noteWarning} This can’t be undone.`,
        confirmLabel: 'Cancel and tell them',
      }
    : {
        title: `Delete ${scope === 'one' ? 'this date' : 'these dates'} of ${event.title}?`,
        message: `${attendeeName ?? 'They'} won’t get a message. Belfry only sends one for an upcoming date that it has already told them about.${feeWarning}${noteWarning}`,
        confirmLabel: 'Delete',
      };
  return <ConfirmDialog {...texts} cancelLabel="Keep it" {...handlers} />;
}
