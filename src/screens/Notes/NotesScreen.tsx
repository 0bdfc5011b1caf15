import { useIsFocused, useNavigation } from '@react-navigation/native';
import Image from 'lucide-react-native/icons/image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LayoutList from 'lucide-react-native/icons/layout-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  ChipButton,
  FloatingButton,
  HeaderChipRow,
  IconButton,
  RecordList,
  Screen,
  SearchField,
  Text,
  TintedHeader,
} from '@/components';
import { AssistantButton } from '@/components/assistant/AssistantButton';
import { toggleItem } from '@/domain/collections';
import { createId } from '@/domain/ids';
import type { Note } from '@/domain/notes/content';
import { useBackHandler } from '@/hooks/device/useBackHandler';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useNoteSearch } from '@/hooks/useNoteSearch';
import { useNow } from '@/hooks/useNow';
import { useRelativeWidth } from '@/hooks/layout/useRelativeWidth';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { updatePreferences } from '@/redux/account/preferences';
import { selectActiveNotes, selectPinsByNoteId } from '@/redux/notes/notes';
import { describeSearchFailure } from '@/text/notes';
import { formatCount } from '@/text/phrases';
import { NoteCard } from './components/NoteCard';
import { styles } from './NotesScreen.styles';
import { listNoteRows } from './noteRows';

const MAX_QUERY_LENGTH = 200;
/** Below this relative width, a line of a half-width card holds only a word or two. */
const MIN_TWO_COLUMN_WIDTH = 290;

const FILTERS = [
  {
    label: 'Shared',
    icon: Users,
    matchesNote: (note: Note) => note.collaborators.length > 0,
  },
  {
    label: 'Checklists',
    icon: ListChecks,
    matchesNote: (note: Note) => note.checklist.length > 0,
  },
  {
    label: 'Images',
    icon: Image,
    matchesNote: (note: Note) => note.image_ids.length > 0,
  },
];

export function NotesScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const fitsTwoColumns = useRelativeWidth() >= MIN_TWO_COLUMN_WIDTH;
  const columnCount = useAppSelector(state =>
    fitsTwoColumns ? state.preferences.noteColumnCount : 1,
  );
  const notes = useFocusedSelector(selectActiveNotes);
  const pinsByNoteId = useAppSelector(selectPinsByNoteId);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<typeof FILTERS>([]);
  const search = useNoteSearch(notes, query);
  useBackHandler(() => setQuery(''), useIsFocused() && query !== '');

  const rows = useMemo(
    () => listNoteRows(notes, pinsByNoteId, filters, search?.results),
    [notes, pinsByNoteId, filters, search],
  );

  const addNote = () =>
    navigation.navigate('NoteEditor', { noteId: createId() });

  return (
    <Screen>
      <TintedHeader
        title="Notes"
        subtitle={formatCount(notes.length, 'note')}
        actions={
          <>
            <IconButton
              icon={Trash}
              label="Trash"
              onPress={() => navigation.navigate('NoteTrash')}
            />
            {fitsTwoColumns && (
              <IconButton
                icon={columnCount === 2 ? LayoutList : LayoutGrid}
                label={
                  columnCount === 2 ? 'Show one column' : 'Show two columns'
                }
                onPress={() =>
                  dispatch(
                    updatePreferences({
                      noteColumnCount: columnCount === 2 ? 1 : 2,
                    }),
                  )
                }
              />
            )}
            <AssistantButton />
          </>
        }
      >
        <SearchField
          label="Search notes"
          placeholder="Search by meaning"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </TintedHeader>
      <RecordList
        key={`${search ? 'results' : 'all'}:${columnCount}`}
        columnCount={columnCount}
        items={rows}
        getKey={row => row.note.id}
        renderItem={row => (
          <NoteCard
            {...row}
            isPinned={pinsByNoteId.has(row.note.id)}
            now={now}
          />
        )}
        emptyState={
          search || filters.length > 0
            ? {
                icon: SearchX,
                title: 'No notes found',
                message: 'Try other words, or fewer filters.',
              }
            : {
                icon: NotebookPen,
                title: 'No notes yet',
                message: 'Keep ideas, lists and receipts here.',
                action: { label: 'Write a note', onPress: addNote },
              }
        }
      >
        {(notes.length > 0 || filters.length > 0) && (
          <View style={styles.filters}>
            <HeaderChipRow>
              {FILTERS.map(filter => (
                <ChipButton
                  key={filter.label}
                  label={filter.label}
                  icon={filter.icon}
                  isSelected={filters.includes(filter)}
                  onPress={() => setFilters(toggleItem(filters, filter))}
                />
              ))}
            </HeaderChipRow>
          </View>
        )}
        {search?.isKeywordOnly && (
          <Text role="status" variant="caption" color="muted">
            Matching exact words only.{' '}
            {describeSearchFailure(search.isReachable)}
          </Text>
        )}
      </RecordList>
      <FloatingButton label="New note" onPress={addNote} />
    </Screen>
  );
}
