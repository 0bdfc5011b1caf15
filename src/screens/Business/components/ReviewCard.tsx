import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Card, ListRow } from '@/components';
import { listPastDates } from '@/domain/teams/eventDates';
import { DAY_MS } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectContactsById } from '@/redux/contacts/contacts';
import { selectAppointments } from '@/redux/teams/attendance';
import { selectAttendance } from '@/redux/teams/attendanceRows';
import { describeDateStart, formatFeeTotal } from '@/text/teams/attendance';
import { joinDetails } from '@/text/phrases';
import { OutcomeButtons } from './OutcomeButtons';

const REVIEW_PERIOD_MS = 14 * DAY_MS;

/** Asks for the outcome of the latest appointment that has none. */
export function ReviewCard({ now }: { now: number }) {
  const navigation = useNavigation();
  const appointments = useAppSelector(selectAppointments);
  const pastDates = useMemo(
    () => listPastDates(appointments, now, REVIEW_PERIOD_MS),
    [appointments, now],
  );
  const eventDate = useAppSelector(state =>
    pastDates.find(candidate => {
      const row = selectAttendance(
        state,
        candidate,
        candidate.event.contact_id,
      );
      return !row?.outcome && row?.answer !== 'not_going';
    }),
  );
  const client = useAppSelector(selectContactsById).get(
    eventDate?.event.contact_id ?? '',
  );

  if (!eventDate || !client) {
    return null;
  }
  const { event, date } = eventDate;
  return (
    <Card style={styles.card}>
      <ListRow
        title={client.name}
        subtitle={joinDetails(
          'How did it go?',
          describeDateStart(eventDate, now),
          event.fee && formatFeeTotal([event.fee]),
        )}
        leading={<Avatar name={client.name} />}
        onPress={() =>
          navigation.navigate('EventAttendance', { eventId: event.id, date })
        }
      />
      <OutcomeButtons eventDate={eventDate} clientName={client.name} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 6 },
});
