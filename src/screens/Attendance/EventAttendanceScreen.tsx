import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {
  IconButton,
  IconTile,
  ListRow,
  MissingRecordScreen,
  RowCard,
  Screen,
  SyncedRow,
  TintedHeader,
} from '@/components';
import { getAttendanceAppearance } from '@/theme/appearance/attendanceAppearance';
import { CancellationDialog } from '@/components/attendance/CancellationDialog';
import { RecipientList } from '@/components/attendance/RecipientList';
import { useDeleteEvent } from '@/components/attendance/useDeleteEvent';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import { eventSelectors } from '@/redux/events/events';
import { selectIsEventAnnounced } from '@/redux/teams/eventAnnouncements';
import { selectProgressBySourceId } from '@/redux/teams/recipientProgress';
import { describeEventStart } from '@/text/teams';
import { AttendeeReminders } from './components/AttendeeReminders';

/** A team event or an appointment: its reminders and who has confirmed. */
export function EventAttendanceScreen({
  navigation,
  route,
}: ScreenProps<'EventAttendance'>) {
  const { eventId } = route.params;
  const deleteEvent = useDeleteEvent();
  const now = useNow();
  const cancellationDialog = useDisclosure();
  const isAnnounced = useAppSelector(state =>
    selectIsEventAnnounced(state, eventId, now),
  );
  const event = useAppSelector(state =>
    eventSelectors.selectById(state, eventId),
  );
  const recipients = useAppSelector(state =>
    selectProgressBySourceId(state).get(eventId),
  );
  const attendeeName = useAppSelector(
    state => event && selectAttendeeNamesById(state).get(getAttendeeId(event)),
  );

  if (!event) {
    return (
      <MissingRecordScreen
        headerTitle="Event"
        icon={CalendarX}
        title="This event is gone"
        message="It was deleted, so its reminders won’t be sent."
      />
    );
  }

  const { chip, ...tile } = getAttendanceAppearance(event, recipients);
  const openEditor = () => navigation.navigate('EventEditor', { eventId });
  const openAttendee = () => {
    if (event.team_id) {
      navigation.navigate('TeamDetail', { teamId: event.team_id });
    } else if (event.contact_id) {
      navigation.navigate('ClientDetail', { contactId: event.contact_id });
    }
  };
  const removeEvent = () => {
    navigation.goBack();
    deleteEvent(event);
  };
  const header = (
    <TintedHeader
      hasBackButton
      title={event.title}
      subtitle={describeEventStart(event, now)}
      actions={
        <>
          <IconButton
            icon={Trash}
            label="Delete event"
            onPress={isAnnounced ? cancellationDialog.open : removeEvent}
          />
          <IconButton icon={Pencil} label="Edit event" onPress={openEditor} />
        </>
      }
    >
      <RowCard>
        {attendeeName ? (
          <SyncedRow
            hasChevron
            recordId={eventId}
            title={attendeeName}
            subtitle={event.team_id ? 'Team' : 'Client'}
            leading={<IconTile {...tile} />}
            chip={chip}
            onPress={openAttendee}
            onEdit={openEditor}
          />
        ) : (
          <ListRow
            title="Just you"
            subtitle="This event has no team or client."
          />
        )}
        {event.location ? (
          <ListRow
            title={event.location}
            leading={<IconTile icon={MapPin} tone="neutral" />}
          />
        ) : null}
      </RowCard>
    </TintedHeader>
  );

  return (
    <Screen>
      <RecipientList header={header} recipients={recipients}>
        <AttendeeReminders eventId={eventId} now={now} onEdit={openEditor} />
      </RecipientList>
      {cancellationDialog.isOpen && (
        <CancellationDialog
          event={event}
          onConfirm={removeEvent}
          onCancel={cancellationDialog.close}
        />
      )}
    </Screen>
  );
}
