import { useMemo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components';
import { HistoryEntryRow } from '@/components/history/HistoryEntryRow';
import { isTimeInHours } from '@/domain/calendar/hours';
import {
  listHistoryEntries,
  type HistoryEntry,
} from '@/domain/reminders/history';
import { getLocalDate, getLocalTime } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { contactSelectors } from '@/redux/contacts/contacts';
import { selectPersonReminders } from '@/redux/reminders/personReminders';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { formatRelativeDate } from '@/text/dates';
import { describeOutcomeCounts } from '@/text/reminders/history';
import { getMessageTitle } from '@/text/reminders/leads';
import { describeFilter } from '@/text/money/periods';
import { filterByQuery } from '@/text/search';
import { useStyles } from '../../AssistantScreen.styles';
import { AnswerList, type AnswerProps } from './AnswerList';

/** Says what became of a contact's reminders. Days and times are on their clock. */
export function PersonAnswer({ query, now }: AnswerProps<'person'>) {
  const { period, hours, search_text: searchText } = query;
  const styles = useStyles();
  const contact = useAppSelector(state =>
    contactSelectors.selectById(state, query.contact_id),
  );
  const reminders = useAppSelector(
    state => contact && selectPersonReminders(state, contact),
  );
  const timeZone = contact?.time_zone;
  const today = getLocalDate(now);
  const entries = useMemo(() => {
    const matches = filterByQuery(
      reminders ?? [],
      searchText ?? '',
      ([reminder]) => getMessageTitle(reminder),
    );
    const listed = listHistoryEntries(
      matches,
      contact,
      period.first_day,
      period.last_day,
    ).filter(({ item }) =>
      isTimeInHours(getLocalTime(item.scheduledAt, timeZone), hours),
    );
    return period.first_day < today ? listed.reverse() : listed;
  }, [reminders, searchText, contact, period, hours, timeZone, today]);
  if (!contact) {
    return <Text>{getErrorCodeMessage('not_found')}</Text>;
  }

  const getDate = (entry: HistoryEntry | undefined) =>
    entry && getLocalDate(entry.item.dueAt, timeZone);
  const filterText = describeFilter(query, today);
  return (
    <AnswerList
      summary={
        entries.length > 0
          ? `${contact.name}’s reminders ${filterText}: ${describeOutcomeCounts(entries, now)}.`
          : `I found no reminders for ${contact.name} ${filterText}.`
      }
      items={entries}
      renderItem={(entry, index) => (
        <View key={`${entry.item.reminder.id}:${entry.item.scheduledAt}`}>
          {period.first_day !== period.last_day &&
            getDate(entry) !== getDate(entries[index - 1]) && (
              <Text variant="label" color="muted" style={styles.sectionTitle}>
                {formatRelativeDate(getDate(entry)!, today)}
              </Text>
            )}
          <HistoryEntryRow entry={entry} timeZone={timeZone} />
        </View>
      )}
    />
  );
}
