import { useState } from 'react';
import { getEditableOccurrence } from '@/domain/calendar/editScopes';
import { resolveOccurrenceDate } from '@/forms/eventForm';
import { useEditedRecord } from '@/hooks/editors/useEditedRecord';
import { useAppSelector } from '@/hooks/useStore';
import {
  eventSelectors,
  selectOccurrenceEvent,
  selectSeries,
} from '@/redux/events/eventSelectors';

/** Follows the occurrence that the editor opened, which another device may move to another event of its series. */
export function useEditedOccurrence(
  eventId: string,
  requestedDate: string | undefined,
  now: number,
) {
  const linkedEvent = useAppSelector(state =>
    eventSelectors.selectById(state, eventId),
  );
  const [opened] = useState(
    () =>
      linkedEvent && {
        event: linkedEvent,
        date: resolveOccurrenceDate(linkedEvent, requestedDate, now),
      },
  );
  const series = useAppSelector(state =>
    selectSeries(state, opened?.event.series_id ?? eventId),
  );
  const [initialEvent] = useState(
    () => opened && getEditableOccurrence(series, opened),
  );
  const { record, recordId, recordStatus } = useEditedRecord(
    {
      ...eventSelectors,
      selectById: state => opened && selectOccurrenceEvent(state, opened),
    },
    eventId,
  );
  return {
    series,
    occurrence: opened && record && { event: record, date: opened.date },
    initialEvent,
    recordId,
    recordStatus,
  };
}
