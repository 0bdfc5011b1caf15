import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { IconTile, ListRow, RowCard, SectionHeader } from '@/components';
import { ChannelSequence } from '@/components/reminders/channelAppearance';
import { sortByNumber } from '@/domain/collections';
import { isManagedReminder } from '@/domain/reminders/sources';
import { useAppSelector } from '@/hooks/useStore';
import { selectOccurrencesByReminderId } from '@/redux/reminders/occurrences';
import { selectRemindersBySourceId } from '@/redux/reminders/reminders';
import { selectUnsentMutation } from '@/redux/sync/writeQueue';
import type { Reminder } from '@/services/api/types';
import { formatDateAndTime } from '@/text/dates';
import { describeOutcome } from '@/text/deliveries';

interface AttendeeRemindersProps {
  eventId: string;
  now: number;
  onEdit(): void;
}

export function AttendeeReminders({
  eventId,
  now,
  onEdit,
}: AttendeeRemindersProps) {
  const sourceReminders =
    useAppSelector(selectRemindersBySourceId).get(eventId) ?? [];
  const occurrencesByReminderId = useAppSelector(selectOccurrencesByReminderId);
  const hasUnsentWrite = useAppSelector(
    state => selectUnsentMutation(state, eventId) !== undefined,
  );
  const getSendTime = ({ id, next_due_at, due_at }: Reminder) =>
    Date.parse(
      occurrencesByReminderId.get(id)?.[0]?.scheduled_at ??
        next_due_at ??
        due_at,
    );
  const reminders = sortByNumber(
    sourceReminders.filter(isManagedReminder),
    getSendTime,
  );

  return (
    <>
      <SectionHeader
        title="Reminders"
        action={{ label: 'Change', onPress: onEdit }}
      />
      <RowCard>
        {hasUnsentWrite && (
          <ListRow
            title="Waiting to sync"
            subtitle="The reminders are set once your change is saved."
            leading={<IconTile icon={CloudOff} tone="neutral" />}
          />
        )}
        {!hasUnsentWrite && reminders.length === 0 && (
          <ListRow
            title="Nobody is reminded"
            leading={<IconTile icon={BellOff} tone="neutral" />}
          />
        )}
        {reminders.map(reminder => {
          const occurrence = occurrencesByReminderId.get(reminder.id)?.[0];
          return (
            <ListRow
              key={reminder.id}
              title={formatDateAndTime(getSendTime(reminder), now)}
              subtitle={occurrence ? describeOutcome(occurrence) : 'Scheduled'}
              leading={
                <IconTile
                  icon={BellRing}
                  tone={occurrence ? 'neutral' : 'accent'}
                />
              }
              detail={<ChannelSequence channels={reminder.channels} />}
            />
          );
        })}
      </RowCard>
    </>
  );
}
