import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ListRow, SectionHeader } from '@/components';
import { PagedRowCard } from '@/components/PagedRowCard';
import { LeadingTime } from '@/components/reminders/LeadingTime';
import { openReminder } from '@/components/reminders/sourceRoute';
import {
  listHistoryEntries,
  type HistoryEntry,
} from '@/domain/reminders/history';
import { isConfirmed } from '@/domain/reminders/occurrences';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectPersonReminders } from '@/redux/reminders/personReminders';
import type { Contact } from '@/services/api/types';
import { formatTime } from '@/text/dates';
import { describeAcknowledgement } from '@/text/deliveries';
import { describeItemRepeat } from '@/text/history';
import { getMessageTitle } from '@/text/leads';
import { joinDetails } from '@/text/phrases';
import { getStatusChipProps } from '@/theme/appearance/occurrenceAppearance';
import { OUTCOME_CHIPS } from '@/theme/appearance/outcomeAppearance';

/** A person's day, in their time zone. `contact` is undefined for the owner. */
export function TodaySchedule({
  contact,
  now,
}: {
  contact: Contact | undefined;
  now: number;
}) {
  const reminders = useAppSelector(state =>
    selectPersonReminders(state, contact),
  );
  const today = getLocalDate(now, contact?.time_zone);
  const entries = useMemo(
    () => listHistoryEntries(reminders, contact, today, today),
    [reminders, contact, today],
  );
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Today" />
      <PagedRowCard
        items={entries}
        renderItem={entry => (
          <EntryRow
            key={`${entry.item.reminder.id}:${entry.item.scheduledAt}`}
            entry={entry}
            timeZone={contact?.time_zone}
          />
        )}
      />
    </>
  );
}

function EntryRow({
  entry: { item, delivery, kind },
  timeZone,
}: {
  entry: HistoryEntry;
  timeZone: string | undefined;
}) {
  const navigation = useNavigation();
  const title = getMessageTitle(item.reminder);
  const time = formatTime(item.dueAt, timeZone);
  const subtitle =
    delivery?.ended_at && isConfirmed(delivery)
      ? `${describeAcknowledgement(delivery)} at ${formatTime(delivery.ended_at, timeZone)}`
      : describeItemRepeat(item);
  return (
    <ListRow
      label={`${title}, ${joinDetails(time, subtitle)}`}
      title={title}
      subtitle={subtitle}
      leading={<LeadingTime time={time} isMuted={kind === 'paused'} />}
      chip={
        kind === 'pending'
          ? item.occurrence && getStatusChipProps(item.occurrence)
          : OUTCOME_CHIPS[kind]
      }
      onPress={() => openReminder(navigation, item.reminder)}
    />
  );
}
