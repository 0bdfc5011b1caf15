import type { AppThunk, RootState } from '@/app/store';
import type { ScopeRequest } from '@/components/calendar/EditScopeSheet';
import { createDateRange, type Interval } from '@/domain/calendar/dateRanges';
import { getEditableOccurrence } from '@/domain/calendar/editScopes';
import { isInSeries } from '@/domain/calendar/events';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import { hasBookingConfirmation } from '@/domain/teams/announcements';
import { getLocalDate, toIsoInstant } from '@/domain/time';
import {
  createEventFormValues,
  isAttendeeRemindedOnSave,
} from '@/forms/eventForm';
import { planEventMove } from '@/forms/eventMove';
import { getItemKey, type CalendarItem } from '@/redux/calendar/calendarItem';
import { selectEventItems } from '@/redux/calendar/sources/events';
import { selectTaskItems } from '@/redux/calendar/sources/tasks';
import { updateOccurrences } from '@/redux/events/eventOccurrences';
import { selectSeries } from '@/redux/events/eventSelectors';
import { updateTask } from '@/redux/tasks/tasks';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import {
  selectIsEventAnnounced,
  selectIsMoveAnnounced,
  selectIsReturnToToldTime,
  selectNoticeReach,
  selectScopeEvents,
} from '@/redux/teams/eventAnnouncements';
import { selectIsServerReachable } from '@/redux/sync/connectionSlice';
import { joinWords } from '@/text/phrases';
import { describeSendTiming, describeUnreached } from '@/text/teams/attendance';

const NO_UNDO_TEXT = 'A message can’t be taken back.';

interface MoveContext {
  now: number;
  timeZone: string;
}

interface ItemMove {
  errorMessage?: string | null;
  scopeQuestion: Omit<ScopeRequest, 'applyScope'>;
  /** Returns what the user must confirm about attendees, or null if the move does not affect them. */
  describeNotice(scope: EditScope): string | null;
  buildAction(scope: EditScope): AppThunk;
}

/** Returns undefined if `shownItem` was deleted, completed or given other times since it was rendered. */
export function planItemMove(
  state: RootState,
  shownItem: CalendarItem,
  slot: Interval,
  context: MoveContext,
): ItemMove | undefined {
  const selectItems = shownItem.occurrence ? selectEventItems : selectTaskItems;
  const item = selectItems(state, {
    ...createDateRange(getLocalDate(shownItem.startAt)),
    isOverview: false,
  }).find(candidate => getItemKey(candidate) === getItemKey(shownItem));
  if (!item?.isMovable || item.endAt !== shownItem.endAt) {
    return undefined;
  }
  return item.occurrence
    ? planOccurrenceMove(state, item.occurrence, slot, context)
    : planTaskMove(item.recordId, slot);
}

function planTaskMove(taskId: string, { startAt }: Interval): ItemMove {
  return {
    scopeQuestion: { action: 'save', scopes: ['one'] },
    describeNotice: () => null,
    buildAction: () => updateTask(taskId, { due_at: toIsoInstant(startAt) }),
  };
}

function planOccurrenceMove(
  state: RootState,
  occurrence: OccurrenceReference,
  { startAt, endAt }: Interval,
  { now, timeZone }: MoveContext,
): ItemMove {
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
    const sendTiming = describeSendTiming(selectIsServerReachable(state));
    const isAnnounced = selectIsMoveAnnounced(state, occurrence, scope, now);
    const movesOneDate = scope === 'one' || !isInSeries(event);
    if (startAt <= now && movesOneDate) {
      return isAnnounced
        ? `That time has already passed, so ${name} won’t be told.`
        : null;
    }
    const move = { from: saved.startAt, to: startAt };
    if (
      movesOneDate &&
      selectIsReturnToToldTime(state, occurrence, move, now)
    ) {
      return `${name} already has this time, and only gets the usual reminders.`;
    }
    const reach = selectNoticeReach(
      state,
      selectScopeEvents(state, occurrence, scope),
      now,
    );
    const describeSend = (sendText: string) =>
      joinWords(
        reach.reachesAnyone && `${sendText} ${NO_UNDO_TEXT}`,
        describeUnreached(reach),
      );
    if (startAt > now && isAnnounced) {
      return describeSend(`${name} will be told the new time ${sendTiming}.`);
    }
    if (isAttendeeRemindedOnSave(values, saved, now)) {
      return describeSend(
        `It starts so soon that ${name} will get a reminder ${sendTiming}.`,
      );
    }
    return selectIsEventAnnounced(state, event.id, now) ||
      hasBookingConfirmation(event)
      ? `${name} may get a message about the change. ${NO_UNDO_TEXT}`
      : null;
  }

  return {
    errorMessage,
    scopeQuestion,
    describeNotice,
    buildAction: scope => updateOccurrences(occurrence, scope, changes),
  };
}
