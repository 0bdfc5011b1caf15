import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { Avatar, IconTile, ListRow } from '@/components';
import { getLocalDate } from '@/domain/time';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { recordSearch } from '@/redux/search/recentSearches';
import { findNextEventDate } from '@/redux/search/searchIndex';
import { getAttendeeId } from '@/redux/teams/attendance';
import { RECORD_APPEARANCES } from '@/theme/appearance/recordAppearance';
import { describeMatch, type MatchContext } from '../describeMatch';
import type { MatchRow } from '../searchRows';

const TILE_SIZE = 40;

export function SearchResult({
  row,
  ...context
}: MatchContext & { row: MatchRow }) {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const texts = useAppSelector(
    state => describeMatch(state, row, context),
    shallowEqual,
  );

  function openRecord(): void {
    dispatch(recordSearch(context.query));
    const { id } = row.record;
    switch (row.kind) {
      case 'person':
        return navigate('Person', { contactId: id });
      case 'reminder':
        return navigate('ReminderDetail', { reminderId: id });
      case 'task':
        return navigate('TaskEditor', { taskId: id });
      case 'event': {
        const date =
          row.record.original_date ??
          findNextEventDate(row.record, getLocalDate(context.now));
        return navigate(
          getAttendeeId(row.record) ? 'EventAttendance' : 'EventEditor',
          { eventId: id, date },
        );
      }
      case 'habit':
        return navigate('HabitDetail', { habitId: id });
      case 'note':
        return navigate('NoteDetail', { noteId: id });
      case 'expense':
        return navigate('ExpenseEditor', { expenseId: id });
      case 'bill':
        return navigate('BillEditor', { billId: id });
    }
  }

  return (
    <ListRow
      {...texts}
      leading={
        row.kind === 'person' ? (
          <Avatar name={row.record.name} />
        ) : (
          <IconTile {...RECORD_APPEARANCES[row.kind]} size={TILE_SIZE} />
        )
      }
      valueColor="text"
      onPress={openRecord}
    />
  );
}
