import { shallowEqual } from 'react-redux';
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
import { selectRowsWithNoteOrDebt } from '@/redux/teams/attendanceRows';
import {
  selectIsScopeAnnounced,
  selectScopeEvents,
} from '@/redux/teams/eventAnnouncements';
import { joinWords } from '@/text/phrases';
import { describeRowLoss, describeUnreached } from '@/text/teams/attendance';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { useNoticeReach } from './useNoticeReach';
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
  const events = useAppSelector(
    state => selectScopeEvents(state, occurrence, scope),
    shallowEqual,
  );
  const reach = useNoticeReach(events, { text: event.title });
  const lossText = useAppSelector(state =>
    describeRowLoss(
      selectRowsWithNoteOrDebt(state, event.series_id).filter(row =>
        isDateInScope(row.original_date, occurrence, scope),
      ),
    ),
  );
  const datesText = isInSeries(event)
    ? `${scope === 'one' ? 'this date' : 'these dates'} of `
    : '';
  const { sentences, ...texts } = sendsCancellation
    ? {
        title: `Cancel ${event.title}?`,
        sentences: [
          reach.reachesAnyone &&
            `${attendeeName ?? 'They'} will be told ${sendTiming} that ${isInSeries(event) ? SCOPE_TEXTS[scope] : 'it’s'} cancelled.`,
          describeUnreached(reach),
          lossText,
          'This can’t be undone.',
        ],
        confirmLabel: reach.reachesAnyone
          ? 'Cancel and tell them'
          : 'Cancel it',
      }
    : {
        title: `Delete ${datesText}${event.title}?`,
        sentences: [lossText, `${attendeeName ?? 'They'} won’t get a message.`],
        confirmLabel: 'Delete',
      };
  return (
    <ConfirmDialog
      {...texts}
      message={joinWords(...sentences)}
      cancelLabel="Keep it"
      {...handlers}
    />
  );
}
