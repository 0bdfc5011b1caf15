import { useNavigation } from '@react-navigation/native';
import { SectionHeader, SyncedRow } from '@/components';
import { PagedRowCard } from '@/components/PagedRowCard';
import { openReminder } from '@/components/reminders/sourceRoute';
import { sortByNumber } from '@/domain/collections';
import { isRecipient } from '@/domain/reminders/history';
import { hasCurrentPause } from '@/domain/reminders/pauses';
import { useAppSelector } from '@/hooks/useStore';
import { selectPersonReminders } from '@/redux/reminders/personReminders';
import type { Contact } from '@/services/api/types';
import { getMessageTitle } from '@/text/reminders/leads';
import { describeReminderSchedule } from '@/text/repeatRules';
import { PAUSED_CHIP } from '@/theme/appearance/occurrenceAppearance';

/** The reminders that `contact` will still get, soonest first. */
export function PersonReminders({
  contact,
  now,
}: {
  contact: Contact;
  now: number;
}) {
  const navigation = useNavigation();
  const reminders = useAppSelector(state =>
    selectPersonReminders(state, contact),
  )
    .map(([reminder]) => reminder)
    .filter(reminder => reminder.next_due_at && isRecipient(reminder, contact));
  if (reminders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Reminders" />
      <PagedRowCard
        items={sortByNumber(reminders, reminder =>
          Date.parse(reminder.next_due_at!),
        )}
        renderItem={reminder => (
          <SyncedRow
            key={reminder.id}
            hasChevron
            recordId={reminder.id}
            title={getMessageTitle(reminder)}
            subtitle={describeReminderSchedule(reminder, now)}
            chip={hasCurrentPause(reminder, now) && PAUSED_CHIP}
            onPress={() => openReminder(navigation, reminder)}
          />
        )}
      />
    </>
  );
}
