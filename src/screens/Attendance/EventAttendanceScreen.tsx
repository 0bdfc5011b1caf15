import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import {
  IconButton,
  MissingRecordScreen,
  RejectionNotice,
  Screen,
  TintedHeader,
} from '@/components';
import { CancellationDialog } from '@/components/attendance/CancellationDialog';
import { useDeleteEvent } from '@/components/attendance/useDeleteEvent';
import { isValidDate } from '@/domain/calendar/dateRanges';
import {
  findCurrentDate,
  findSeriesDate,
  getDateKey,
} from '@/domain/teams/eventDates';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { contactSelectors } from '@/redux/contacts/contacts';
import { eventSelectors, selectSeries } from '@/redux/events/eventSelectors';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import { selectNeedsDeletionQuestion } from '@/redux/teams/eventAnnouncements';
import { describeDateRepeat } from '@/text/teams/attendance';
import { joinDetails } from '@/text/phrases';
import { AppointmentDetails } from './components/AppointmentDetails';
import { DateCard } from './components/DateCard';
import { TeamAnswers } from './components/TeamAnswers';

/** One date of a team event or an appointment. */
export function EventAttendanceScreen({
  navigation,
  route,
}: ScreenProps<'EventAttendance'>) {
  const { eventId, date } = route.params;
  const deleteEvent = useDeleteEvent();
  const now = useNow();
  // If another device deletes the date, the dialog must not apply to the next one.
  const [dialogDateKey, setDialogDateKey] = useState<string>();
  const linkedSeriesId = useAppSelector(
    state => eventSelectors.selectById(state, eventId)?.series_id,
  );
  // An edit of the series can delete the linked event.
  const [initialSeriesId] = useState(linkedSeriesId);
  const series = useAppSelector(state =>
    selectSeries(state, linkedSeriesId ?? initialSeriesId ?? eventId),
  );
  const eventDate = useMemo(
    () =>
      (date && isValidDate(date) && findSeriesDate(series, date)) ||
      findCurrentDate(series, now),
    [series, date, now],
  );
  const needsQuestion = useAppSelector(state =>
    selectNeedsDeletionQuestion(state, eventDate?.event.id ?? eventId, now),
  );
  const client = useAppSelector(state =>
    contactSelectors.selectById(state, eventDate?.event.contact_id ?? null),
  );
  const attendeeNamesById = useAppSelector(selectAttendeeNamesById);

  if (!eventDate) {
    return (
      <MissingRecordScreen
        headerTitle="Event"
        icon={CalendarX}
        title="This event is gone"
        message="It was deleted, so its reminders won’t be sent."
      />
    );
  }

  const { event } = eventDate;
  const dateKey = getDateKey(eventDate);
  const openEditor = () =>
    navigation.navigate('EventEditor', {
      eventId: event.id,
      date: eventDate.date,
    });
  const removeDate = () => {
    navigation.goBack();
    deleteEvent(eventDate, 'one');
  };
  const header = (
    <TintedHeader
      hasBackButton
      title={event.title}
      subtitle={joinDetails(
        describeDateRepeat(eventDate),
        client ? 'Appointment' : attendeeNamesById.get(getAttendeeId(event)),
      )}
      actions={
        <>
          <IconButton
            icon={Trash}
            label="Delete event"
            onPress={
              needsQuestion ? () => setDialogDateKey(dateKey) : removeDate
            }
          />
          <IconButton icon={Pencil} label="Edit event" onPress={openEditor} />
        </>
      }
    >
      <DateCard
        series={series}
        eventDate={eventDate}
        now={now}
        onChange={other => navigation.setParams({ date: other.date })}
      />
      <RejectionNotice recordId={event.id} onEdit={openEditor} />
    </TintedHeader>
  );

  return (
    <Screen>
      {client ? (
        <AppointmentDetails
          header={header}
          eventDate={eventDate}
          client={client}
          now={now}
        />
      ) : (
        <TeamAnswers header={header} eventDate={eventDate} now={now} />
      )}
      {dialogDateKey === dateKey && (
        <CancellationDialog
          occurrence={eventDate}
          scope="one"
          onConfirm={removeDate}
          onCancel={() => setDialogDateKey(undefined)}
        />
      )}
    </Screen>
  );
}
