import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/app/store';
import { groupBy, sortByNumber } from '@/domain/collections';
import { deriveId } from '@/domain/ids';
import type { Attendance } from '@/domain/teams/attendance';
import {
  findSeriesDate,
  getDateTimes,
  type EventDate,
} from '@/domain/teams/eventDates';
import { toIsoInstant } from '@/domain/time';
import { createIncrementalGroupBy } from '@/redux/cache/createIncrementalGroupBy';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { selectOccurrencesByReminderId } from '@/redux/reminders/occurrences';
import { queueWrite } from '@/redux/sync/writeQueue';
import { buildRequest } from '@/services/api/requests';
import type { Schemas } from '@/services/api/types';
import { selectEventsByAttendeeId } from './attendance';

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

export function listDateRows(
  seriesRows: Attendance[] | undefined,
  date: string,
): Attendance[] {
  return groupRowsByDate(seriesRows ?? NO_ROWS).get(date) ?? NO_ROWS;
}

export function selectDateRows(
  state: RootState,
  { event, date }: EventDate,
): Attendance[] {
  return listDateRows(selectRowsBySeriesId(state).get(event.series_id), date);
}

export function selectAttendance(
  state: RootState,
  eventDate: EventDate,
  contactId: string | null,
): Attendance | undefined {
  return selectDateRows(state, eventDate).find(
    row => row.contact_id === contactId,
  );
}

/** Returns the occurrence that delivers the latest message about `row`. */
export function selectLatestMessage(
  state: RootState,
  row: Attendance | undefined,
) {
  return row?.reminder_id
    ? selectOccurrencesByReminderId(state).get(row.reminder_id)?.[0]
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

export function updateAttendance(
  eventDate: EventDate,
  contactId: string,
  changes: AttendanceChanges,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const { event, date } = eventDate;
    const id = deriveId(event.series_id, `${date}/${contactId}`);
    const row = attendanceSelectors.selectById(getState(), id);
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
