import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Avatar, Button, ListRow, Row, RowCard, showToast } from '@/components';
import { createId } from '@/domain/ids';
import { MESSAGE_CHANNELS } from '@/domain/messages/channels';
import { isContactReachable } from '@/domain/reminders/escalation';
import { isUnreachable } from '@/domain/teams/reachability';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectNextSentOccurrence } from '@/redux/reminders/pauses';
import { selectRemindersBySourceId } from '@/redux/reminders/reminders';
import { makeUndoable } from '@/redux/sync/writeQueue';
import { updateAttendance, type UnpaidFee } from '@/redux/teams/attendanceRows';
import type { Contact } from '@/services/api/types';
import { describeDateStart, formatFeeTotal } from '@/text/teams/attendance';
import { describeUnreachability } from '@/text/teams/teams';
import { formatDateAndTime } from '@/text/dates';
import { formatCount } from '@/text/phrases';

interface UnpaidCardProps {
  client: Contact;
  fees: UnpaidFee[];
  now: number;
}

export function UnpaidCard({ client, fees, now }: UnpaidCardProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const availableChannels = useAppSelector(
    state => state.cache.availableChannels,
  );
  const reminder = useAppSelector(state =>
    selectRemindersBySourceId(state)
      .get(client.id)
      ?.find(({ next_due_at }) => next_due_at),
  );
  const nextSendTime = useAppSelector(
    state =>
      reminder && selectNextSentOccurrence(state, reminder, now)?.scheduledAt,
  );

  function describeReminder(): string {
    if (!reminder || !nextSendTime) {
      return formatCount(fees.length, 'appointment');
    }
    return isUnreachable(client, reminder.channels)
      ? `${describeUnreachability(client, reminder.channels)}, so no reminders`
      : `Next reminder: ${formatDateAndTime(nextSendTime, now)}`;
  }

  function openReminder(): void {
    navigation.navigate('ReminderEditor', {
      reminderId: reminder?.id ?? createId(),
      draft: {
        title: 'Payment reminder',
        repeat_rule: 'FREQ=WEEKLY',
        channels: MESSAGE_CHANNELS.filter(
          channel =>
            availableChannels.includes(channel) &&
            isContactReachable(client, channel),
        ),
        includes_owner: false,
        recipient_ids: [client.id],
        source_kind: 'fee',
        source_id: client.id,
      },
    });
  }

  function markPaid(): void {
    const undo = dispatch(
      makeUndoable(() =>
        fees.forEach(({ eventDate }) =>
          dispatch(
            updateAttendance(eventDate, client.id, { payment_status: 'paid' }),
          ),
        ),
      ),
    );
    showToast(`${client.name} has paid`, undo);
  }

  return (
    <RowCard>
      <ListRow
        title={client.name}
        subtitle={describeReminder()}
        leading={<Avatar name={client.name} />}
        value={formatFeeTotal(fees.map(({ fee }) => fee))}
        valueColor="warning"
      />
      {fees.map(({ eventDate, fee }) => (
        <ListRow
          key={`${eventDate.event.id}:${eventDate.date}`}
          hasChevron
          title={eventDate.event.title}
          subtitle={describeDateStart(eventDate, now)}
          value={fees.length > 1 ? formatFeeTotal([fee]) : undefined}
          valueColor="muted"
          onPress={() =>
            navigation.navigate('EventAttendance', {
              eventId: eventDate.event.id,
              date: eventDate.date,
            })
          }
        />
      ))}
      <Row wraps style={styles.buttons}>
        <Button
          isCompact
          grows
          icon={BellRing}
          label={reminder ? 'Edit reminder' : 'Remind'}
          onPress={openReminder}
        />
        <Button
          isCompact
          grows
          variant="secondary"
          icon={Check}
          label="Mark paid"
          onPress={markPaid}
        />
      </Row>
    </RowCard>
  );
}

const styles = StyleSheet.create({ buttons: { paddingVertical: 12 } });
