import type { RootState } from '@/app/store';
import { deleteEventDates } from '@/components/attendance/useDeleteEvent';
import { createDateRange } from '@/domain/calendar/dateRanges';
import {
  getEditableOccurrence,
  listEditScopes,
} from '@/domain/calendar/editScopes';
import { type CalendarEvent } from '@/domain/calendar/events';
import { moveInterval } from '@/domain/calendar/moves';
import {
  findCurrentDate,
  findSeriesDate,
  listDatesInInterval,
  type EventDate,
} from '@/domain/teams/eventDates';
import { addDays, combineDateAndTime, getLocalDate } from '@/domain/time';
import {
  createEventFormValues,
  hasStartPassed,
  isAttendeeRemindedOnSave,
  type EventFormValues,
} from '@/forms/eventForm';
import { planEventMove } from '@/forms/eventMove';
import { updateOccurrences } from '@/redux/events/eventOccurrences';
import { selectSeries } from '@/redux/events/eventSelectors';
import { makeUndoable } from '@/redux/sync/writeQueue';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import {
  selectIsEventAnnounced,
  selectIsMoveAnnounced,
  selectIsReturnToToldTime,
  selectNeedsDeletionQuestion,
} from '@/redux/teams/eventAnnouncements';
import { formatDatedInterval } from '@/text/planner/calendar';
import { formatDate } from '@/text/dates';
import { OWNER_ONLY_LABEL } from '../recipients';
import {
  addToast,
  ALREADY_MOVED,
  DELETED,
  moveDue,
  TIME_PASSED,
  toDateAndTime,
  type ChangeCard,
  type PlanContext,
  type PlanResult,
} from './changePlan';

function findTargetDate(
  series: CalendarEvent[],
  card: ChangeCard,
  { now, occurrenceKey, requestedAt = now }: PlanContext,
): EventDate | undefined {
  if (occurrenceKey) {
    return findSeriesDate(series, occurrenceKey);
  }
  return card.date
    ? listDatesInInterval(series, createDateRange(card.date))[0]
    : findCurrentDate(series, requestedAt);
}

function describeTimes(values: EventFormValues): string {
  const [firstDate, lastDate] = [values.startAt, values.endAt - 1].map(
    instant => formatDate(getLocalDate(instant)),
  );
  if (values.isAllDay) {
    return firstDate === lastDate
      ? `${firstDate}, all day`
      : `${firstDate} – ${lastDate}`;
  }
  return formatDatedInterval(values);
}

/** Keeps the event's length unless `card` states an end. */
function moveTimes(values: EventFormValues, card: ChangeCard) {
  const { date, time } = moveDue(toDateAndTime(values.startAt), card);
  const startAt = combineDateAndTime(date, time!);
  return {
    startAt,
    endAt: card.new_end_time
      ? combineDateAndTime(
          card.new_end_time > time! ? date : addDays(date, 1),
          card.new_end_time,
        )
      : moveInterval(values, startAt).endAt,
    isAllDay: values.isAllDay && !card.new_time,
  };
}

export function planEventChange(
  state: RootState,
  card: ChangeCard,
  context: PlanContext,
): PlanResult {
  const { now, timeZone } = context;
  const series = selectSeries(state, card.target_id);
  if (series.length === 0) {
    return DELETED;
  }
  const occurrence = findTargetDate(series, card, context);
  if (!occurrence) {
    return { reason: 'It isn’t in your calendar on that date.' };
  }
  const { event } = occurrence;
  const saved = createEventFormValues(
    getEditableOccurrence(series, occurrence),
    { now, timeZone },
  );
  const isMoveAnnounced = selectIsMoveAnnounced(state, occurrence, 'one', now);
  const isAnnounced =
    isMoveAnnounced || selectIsEventAnnounced(state, event.id, now);
  const attendeeName = selectAttendeeNamesById(state).get(getAttendeeId(event));
  const subject = {
    recordId: event.id,
    occurrenceKey: occurrence.date,
    title: event.title,
    before: describeTimes(saved),
    recipients: attendeeName ?? OWNER_ONLY_LABEL,
  };
  const questions = { occurrence, date: getLocalDate(saved.startAt) };

  if (card.action !== 'move') {
    const scopes = listEditScopes(series, occurrence);
    return {
      ...subject,
      after: attendeeName ? 'Cancelled' : 'Deleted',
      eventQuestions: {
        ...questions,
        action: 'delete',
        scopes: card.action === 'skip' ? scopes.slice(0, 1) : scopes,
        confirmsCancellation: selectNeedsDeletionQuestion(state, event.id, now),
      },
      buildAction: scope => deleteEventDates(occurrence, scope),
    };
  }

  const times = moveTimes(saved, card);
  const { values, changes, errorMessage, scopeQuestion } = planEventMove(
    series,
    occurrence,
    saved,
    times,
    timeZone,
  );
  if (errorMessage) {
    return { reason: errorMessage };
  }
  if (Object.keys(changes).length === 0) {
    return ALREADY_MOVED;
  }
  if (hasStartPassed(values, now)) {
    return TIME_PASSED;
  }
  const move = { from: saved.startAt, to: values.startAt };
  const sendsReminder =
    Boolean(attendeeName) && isAttendeeRemindedOnSave(values, saved, now);
  return {
    ...subject,
    after: describeTimes(values),
    notes: [
      sendsReminder &&
        !isAnnounced &&
        'It starts so soon that one reminder goes out when you confirm.',
    ],
    eventQuestions: {
      ...questions,
      ...scopeQuestion,
      announcesMove:
        isMoveAnnounced &&
        !selectIsReturnToToldTime(state, occurrence, move, now),
      newInterval: values.isAllDay ? undefined : times,
    },
    buildAction(scope) {
      const update = updateOccurrences(occurrence, scope, changes);
      // A message that has gone out cannot be undone.
      return addToast(
        'Event moved',
        isAnnounced || sendsReminder ? update : makeUndoable(update),
      );
    },
    openEditor: navigation =>
      navigation.navigate('EventEditor', {
        eventId: event.id,
        date: occurrence.date,
        proposedValues: { ...times, repeatRule: values.repeatRule },
      }),
  };
}
