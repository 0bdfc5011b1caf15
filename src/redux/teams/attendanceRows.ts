import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/app/store';
import { isInSeries } from '@/domain/calendar/events';
import type {
  EditScope,
  OccurrenceReference,
} from '@/domain/calendar/seriesEdits';
import { groupBy, sortByNumber } from '@/domain/collections';
import { deriveId } from '@/domain/ids';
import { listDateMemberIds, type Attendance } from '@/domain/teams/attendance';
import { hasClientDate } from '@/domain/teams/droppedRows';
import {
  findSeriesDate,
  getDateTimes,
  type EventDate,
} from '@/domain/teams/eventDates';
import { toIsoInstant } from '@/domain/time';
import { createIncrementalGroupBy } from '@/redux/cache/createIncrementalGroupBy';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import { selectSeries } from '@/redux/events/eventSelectors';
import { selectReminderOccurrences } from '@/redux/reminders/occurrences';
import { queueWrite } from '@/redux/sync/writeQueue';
import { buildRequest } from '@/services/api/requests';
import type { Contact, Schemas } from '@/services/api/types';
import { selectAttendeeContacts, selectEventsByAttendeeId } from './attendance';
import { teamSelectors } from './teams';

export type AttendanceChanges = Partial<
  Pick<Attendance, keyof Schemas['AttendanceUpdate']>
>;

export interface UnpaidFee {
  eventDate: EventDate;
  fee: Schemas['Fee'];
}

const NO_ROWS: Attendance[] = [];
export const ATTENDANCE_DEFAULTS = {
  is_cancelled: false,
  answer: null,
  answered_at: null,
  answer_method: null,
  comment: null,
  told_start_at: null,
  reminder_id: null,
  outcome: null,
  note: null,
  fee: null,
  payment_status: null,
};

const attendanceSelectors = createEntitySelectors('attendances');

export const selectRowsBySeriesId = createSingleEntrySelector(
  [attendanceSelectors.selectCollection],
  createIncrementalGroupBy(
    (row: Attendance) => row.series_id,
    row => Date.parse(row.start_at),
  ),
);

const groupRowsByDate = weakMapMemoize((seriesRows: Attendance[]) =>
  groupBy(seriesRows, row => row.original_date),
);

const listActiveRows = weakMapMemoize((seriesRows: Attendance[]) =>
  seriesRows.filter(row => !row.is_cancelled),
);

/** The rows of a single event have its previous date until the server has seen a move. */
export function listDateRows(
  seriesRows: Attendance[] | undefined,
  { event, date }: OccurrenceReference,
): Attendance[] {
  const rows = seriesRows ?? NO_ROWS;
  return (
    groupRowsByDate(rows).get(date) ??
    (isInSeries(event) ? NO_ROWS : listActiveRows(rows))
  );
}

export function selectDateRows(
  state: RootState,
  occurrence: OccurrenceReference,
): Attendance[] {
  return listDateRows(
    selectRowsBySeriesId(state).get(occurrence.event.series_id),
    occurrence,
  );
}

export function selectAttendance(
  state: RootState,
  occurrence: OccurrenceReference,
  contactId: string | null,
): Attendance | undefined {
  return selectDateRows(state, occurrence).find(
    row => row.contact_id === contactId,
  );
}

export function selectDateAttendees(
  state: RootState,
  eventDate: EventDate,
  now: number,
): Contact[] {
  const team = teamSelectors.selectById(state, eventDate.event.team_id);
  if (!team) {
    return selectAttendeeContacts(state, eventDate.event);
  }
  const rows = selectDateRows(state, eventDate);
  const memberIds = new Set(
    listDateMemberIds(eventDate, team.member_ids, rows, now),
  );
  return selectSortedContacts(state).filter(({ id }) => memberIds.has(id));
}

export function selectRowsWithNoteOrDebt(
  state: RootState,
  seriesId: string,
): Attendance[] {
  const series = selectSeries(state, seriesId);
  return (selectRowsBySeriesId(state).get(seriesId) ?? NO_ROWS).filter(
    row =>
      (row.note || row.payment_status === 'unpaid') &&
      hasClientDate(series, row),
  );
}

/** Returns the occurrence that delivers the latest message about `row`. */
export function selectLatestMessage(
  state: RootState,
  row: Attendance | undefined,
) {
  return row?.reminder_id
    ? selectReminderOccurrences(state, row.reminder_id)[0]
    : undefined;
}

/** Each client's fees are oldest first. */
export const selectUnpaidFeesByClientId = createSelector(
  [attendanceSelectors.selectAll, selectEventsByAttendeeId],
  (rows, eventsByAttendeeId) => {
    const fees = rows
      .filter(row => row.payment_status === 'unpaid')
      .flatMap(({ series_id, original_date, contact_id, fee }): UnpaidFee[] => {
        const series = eventsByAttendeeId
          .get(contact_id)
          ?.filter(event => event.series_id === series_id);
        const eventDate = findSeriesDate(series ?? [], original_date);
        return eventDate && fee ? [{ eventDate, fee }] : [];
      });
    return groupBy(
      sortByNumber(fees, ({ eventDate }) => eventDate.startAt),
      ({ eventDate }) => eventDate.event.contact_id!,
    );
  },
);

/** A new fee for one date corrects what was charged for it. A new price for several dates does not. */
export function correctChargedFee(
  occurrence: OccurrenceReference,
  scope: EditScope,
  fee: Attendance['fee'] | undefined,
): AppThunk {
  return (dispatch, getState) => {
    const { event } = occurrence;
    const row = selectAttendance(getState(), occurrence, event.contact_id);
    if (
      fee !== undefined &&
      row?.payment_status &&
      (scope === 'one' || !isInSeries(event))
    ) {
      dispatch(
        updateAttendance(
          occurrence,
          row.contact_id,
          fee ? { fee } : { fee, payment_status: null },
        ),
      );
    }
  };
}

export function updateAttendance(
  eventDate: OccurrenceReference,
  contactId: string,
  changes: AttendanceChanges,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const { event, date } = eventDate;
    const row = selectAttendance(getState(), eventDate, contactId);
    const id = row?.id ?? deriveId(event.series_id, `${date}/${contactId}`);
    const fields: Partial<Attendance> = { ...changes };
    const { start_at } = getDateTimes(eventDate);
    if (changes.answer !== undefined) {
      fields.start_at = start_at;
      fields.answer_method = changes.answer && 'app';
      fields.answered_at = changes.answer && toIsoInstant(platform.clock.now());
      fields.comment = row?.answer ? null : (row?.comment ?? null);
    }
    const key = {
      id,
      series_id: event.series_id,
      original_date: date,
      contact_id: contactId,
    };
    dispatch(
      queueWrite({
        label: event.title,
        request: buildRequest('post', '/events/{event_id}/attendance', {
          path: { event_id: event.series_id },
          body: {
            original_date: date,
            day_offset: event.day_offset,
            contact_id: contactId,
            changes,
            known_answer:
              changes.answer === undefined
                ? null
                : { start_at, answered_at: row?.answered_at ?? null },
          },
        }),
        changes: [
          row
            ? { entity: 'attendances', id, kind: 'update', fields }
            : {
                entity: 'attendances',
                id,
                kind: 'create',
                record: { ...ATTENDANCE_DEFAULTS, ...key, start_at, ...fields },
              },
        ],
        requiredIds: [event.id, contactId],
      }),
    );
  };
}
