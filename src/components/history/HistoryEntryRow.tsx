import { useNavigation } from '@react-navigation/native';
import { ListRow } from '..';
import { LeadingTime } from '../reminders/LeadingTime';
import { openReminder } from '../reminders/sourceRoute';
import type { HistoryEntry } from '@/domain/reminders/history';
import { formatTime } from '@/text/dates';
import {
  describeEntryConfirmation,
  describeItemRepeat,
} from '@/text/reminders/history';
import { getMessageTitle } from '@/text/reminders/leads';
import { joinDetails } from '@/text/phrases';
import { getStatusChipProps } from '@/theme/appearance/occurrenceAppearance';
import { OUTCOME_CHIPS } from '@/theme/appearance/outcomeAppearance';

export function HistoryEntryRow({
  entry,
  timeZone,
}: {
  entry: HistoryEntry;
  timeZone: string | undefined;
}) {
  const { item, kind } = entry;
  const navigation = useNavigation();
  const title = getMessageTitle(item.reminder);
  const time = formatTime(item.dueAt, timeZone);
  const subtitle =
    describeEntryConfirmation(entry, timeZone) ?? describeItemRepeat(item);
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
