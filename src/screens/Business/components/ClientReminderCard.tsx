import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo } from 'react';
import { IconTile, RowCard, SyncedRow } from '@/components';
import { ChannelSequence } from '@/components/reminders/channelAppearance';
import { getProgressChipProps } from '@/theme/appearance/occurrenceAppearance';
import { openReminder } from '@/components/reminders/sourceRoute';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { useRemainingSteps } from '@/hooks/useRemainingSteps';
import { formatDateAndTime } from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import { describeReminderRepeat } from '@/text/repeatRules';

export const ClientReminderCard = memo(function ClientReminderCard({
  item: { reminder, occurrence, dueAt },
  now,
}: {
  item: ReminderItem;
  now: number;
}) {
  const navigation = useNavigation();
  const steps = useRemainingSteps(occurrence);
  return (
    <RowCard>
      <SyncedRow
        recordId={reminder.id}
        title={reminder.title}
        subtitle={joinDetails(
          formatDateAndTime(dueAt, now),
          describeReminderRepeat(reminder),
        )}
        leading={
          <IconTile icon={BellRing} tone={occurrence ? 'neutral' : 'accent'} />
        }
        chip={occurrence && getProgressChipProps(occurrence, steps, now)}
        detail={<ChannelSequence channels={reminder.channels} />}
        onPress={() => openReminder(navigation, reminder)}
        onEdit={() =>
          navigation.navigate('ReminderEditor', { reminderId: reminder.id })
        }
      />
    </RowCard>
  );
});
