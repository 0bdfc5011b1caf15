import { useMemo, useState } from 'react';
import { Button, Column, ListRow, RowCard, SectionHeader } from '..';
import {
  getDateKey,
  listPastDates,
  listUpcomingDates,
} from '@/domain/teams/eventDates';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectEventsByAttendeeId } from '@/redux/teams/attendance';
import { EventDateRow } from './EventDateRow';
import { useBookEvent } from './useBookEvent';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

export function ClientAppointments({ contactId }: { contactId: string }) {
  const now = useNow();
  const bookEvent = useBookEvent();
  const events = useAppSelector(selectEventsByAttendeeId).get(contactId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const sections = useMemo(
    () =>
      events
        ? [listUpcomingDates(events, now), listPastDates(events, now, now)]
        : [],
    [events, now],
  );
  const [upcomingRows = [], pastRows = []] = sections.map(dates =>
    dates
      .slice(0, rowCount)
      .map(eventDate => (
        <EventDateRow
          key={getDateKey(eventDate)}
          eventDate={eventDate}
          now={now}
        />
      )),
  );

  return (
    <Column>
      <SectionHeader
        title="Appointments"
        action={{
          label: events ? 'Book again' : 'Book',
          onPress: () => bookEvent({ contact_id: contactId }),
        }}
      />
      <RowCard>
        {upcomingRows.length > 0 ? (
          upcomingRows
        ) : (
          <ListRow title="Nothing booked" />
        )}
      </RowCard>
      {pastRows.length > 0 && (
        <>
          <SectionHeader title="Past appointments" />
          <RowCard>{pastRows}</RowCard>
        </>
      )}
      {sections.some(dates => dates.length > rowCount) && (
        <Button
          variant="text"
          label="Show more appointments"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
