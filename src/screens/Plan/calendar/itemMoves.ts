import type { AppThunk, RootState } from '@/app/store';
import type { ScopeRequest } from '@/components/calendar/EditScopeSheet';
import type { Interval } from '@/domain/calendar/dateRanges';
import { getEditableOccurrence } from '@/domain/calendar/editScopes';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import { hasBookingConfirmation } from '@/domain/teams/attendance';
import {
  createEventFormValues,
  isAttendeeRemindedOnSave,
} from '@/forms/eventForm';
import { planEventMove } from '@/forms/eventMove';
import { updateOccurrences } from '@/redux/events/eventOccurrences';
import { selectSeries } from '@/redux/events/eventSelectors';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import {
  selectIsEventAnnounced,
  selectSendsCancellation,
} from '@/redux/teams/eventAnnouncements';

interface OccurrenceMove {
  errorMessage: string | null | undefined;
  scopeQuestion: Omit<ScopeRequest, 'applyScope'>;
  /** Says who is messaged. Returns null if nobody is. */
  describeNotice(scope: EditScope): string | null;
  buildAction(scope: EditScope): AppThunk;
}

export function planOccurrenceMove(
  state: RootState,
  occurrence: OccurrenceReference,
  { startAt, endAt }: Interval,
  { now, timeZone }: { now: number; timeZone: string },
): OccurrenceMove {
  const { event } = occurrence;
  const series = selectSeries(state, event.series_id);
  const saved = createEventFormValues(
    getEditableOccurrence(series, occurrence),
    { now, timeZone },
  );
  const { values, changes, errorMessage, scopeQuestion } = planEventMove(
    series,
    occurrence,
    saved,
    { startAt, endAt, isAllDay: false },
    timeZone,
  );

  function describeNotice(scope: EditScope): string | null {
    const name = selectAttendeeNamesById(state).get(getAttendeeId(event));
    if (!name) {
      return null;
    }
    // Attendees hear of a move on the same dates on which they would hear of a cancellation.
    if (
      startAt > now &&
      selectSendsCancellation(state, occurrence, scope, now)
    ) {
      return `${name} will be told the new time straight away.`;
    }
    if (isAttendeeRemindedOnSave(values, saved, now)) {
      return `It starts so soon that ${name} will get a reminder straight away.`;
    }
    return selectIsEventAnnounced(state, event.id, now) ||
      hasBookingConfirmation(event)
      ? `${name} may get a message about the change.`
      : null;
  }

  return {
    errorMessage,
    scopeQuestion,
    describeNotice,
    buildAction: scope => updateOccurrences(occurrence, scope, changes),
  };
}
