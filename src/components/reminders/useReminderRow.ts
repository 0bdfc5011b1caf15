import { useNavigation } from '@react-navigation/native';
import { usePendingChip } from '..';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { useRemainingSteps } from '@/hooks/reminders/useRemainingSteps';
import { useAppSelector } from '@/hooks/useStore';
import { selectContactsById } from '@/redux/contacts/contacts';
import { describeRecipients } from '@/text/reminders/deliveries';
import { getMessageTitle } from '@/text/reminders/leads';
import { getProgressChipProps } from '@/theme/appearance/occurrenceAppearance';
import { openReminder } from './sourceRoute';

/** Returns what every row of `item` has in common: props of `SyncedRow`, and the recipients in words. */
export function useReminderRow(
  { reminder, occurrence }: ReminderItem,
  now: number,
) {
  const navigation = useNavigation();
  const recipients = useAppSelector(state =>
    describeRecipients(reminder, selectContactsById(state)),
  );
  const steps = useRemainingSteps(occurrence);
  const pendingChip = usePendingChip((occurrence ?? reminder).id);
  const rowProps = {
    recordId: reminder.id,
    title:
      (reminder.source_kind === 'team_alert' && reminder.body) ||
      getMessageTitle(reminder),
    chip:
      occurrence &&
      (pendingChip ?? getProgressChipProps(occurrence, steps, now)),
    onPress: () => openReminder(navigation, reminder),
    onEdit: () =>
      navigation.navigate('ReminderEditor', { reminderId: reminder.id }),
  };
  return { rowProps, recipients };
}
