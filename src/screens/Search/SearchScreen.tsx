import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import {
  Button,
  ChipButton,
  GroupedRow,
  HeaderChipRow,
  RecordList,
  Screen,
  SearchField,
  TintedHeader,
  type EmptyStateProps,
} from '@/components';
import { getLocalDate } from '@/domain/time';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useNotesByMeaning } from '@/hooks/useNoteSearch';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectActiveNotes } from '@/redux/notes/notes';
import {
  searchRecords,
  selectSearchIndex,
  type SearchKind,
} from '@/redux/search/searchIndex';
import { describeSearchFailure } from '@/text/notes';
import { RecentSearches } from './components/RecentSearches';
import { SearchResult } from './components/SearchResult';
import {
  addNotesByMeaning,
  KIND_TITLES,
  listMatchedKinds,
  listSearchRows,
} from './searchRows';

const MAX_QUERY_LENGTH = 200;

const INTRODUCTION: EmptyStateProps = {
  icon: Search,
  title: 'Find anything',
  message:
    'Reminders, tasks, events, notes, expenses and people, also when you’re offline.',
};

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const now = useNow();
  const today = getLocalDate(now);
  const [typedQuery, setTypedQuery] = useState('');
  const [chosenKind, setChosenKind] = useState<SearchKind>();
  const query = useDeferredValue(typedQuery.trim());
  const index = useFocusedSelector(state => selectSearchIndex(state, today));
  const notes = useFocusedSelector(selectActiveNotes);
  const recentQueries = useAppSelector(
    state => state.preferences.recentSearches,
  );
  const noteSearch = useNotesByMeaning(notes, query);
  const isSettled = noteSearch?.query === query;
  const noteResults = isSettled ? noteSearch.results : null;

  const { matches, kinds, shownKind, rows } = useMemo(() => {
    const matches = query
      ? addNotesByMeaning(searchRecords(index, query), notes, noteResults ?? [])
      : undefined;
    const kinds = matches
      ? listMatchedKinds(matches, route.params?.firstKind)
      : [];
    const shownKind = kinds.find(kind => kind === chosenKind);
    const rows = matches
      ? listSearchRows(matches, shownKind ? [shownKind] : kinds)
      : [];
    return { matches, kinds, shownKind, rows };
  }, [index, query, notes, noteResults, route.params, chosenKind]);

  const hasRecentQueries = recentQueries.length > 0;
  const introduction = hasRecentQueries ? null : INTRODUCTION;
  const noMatches = isSettled
    ? {
        icon: SearchX,
        title: 'Nothing found',
        message: noteResults
          ? 'Try fewer words, a name or an amount.'
          : `Try other words. ${describeSearchFailure(noteSearch.isReachable)}`,
      }
    : null;
  return (
    <Screen>
      <TintedHeader hasBackButton title="Search">
        <SearchField
          autoFocus
          label="Search everything"
          maxLength={MAX_QUERY_LENGTH}
          value={typedQuery}
          onChangeText={setTypedQuery}
        />
        {matches && kinds.length > 1 && (
          <HeaderChipRow>
            <ChipButton
              label="All"
              isSelected={!shownKind}
              onPress={() => setChosenKind(undefined)}
            />
            {kinds.map(kind => (
              <ChipButton
                key={kind}
                label={`${KIND_TITLES[kind]} ${matches[kind].length}`}
                isSelected={kind === shownKind}
                onPress={() => setChosenKind(kind)}
              />
            ))}
          </HeaderChipRow>
        )}
      </TintedHeader>
      <RecordList
        key={shownKind}
        isGrouped
        items={rows}
        getKey={row =>
          'record' in row ? `${row.kind}:${row.record.id}` : row.kind
        }
        renderItem={row => (
          <GroupedRow>
            {'record' in row ? (
              <SearchResult
                row={row}
                query={query}
                now={now}
                noteResults={noteResults}
              />
            ) : (
              <Button
                variant="text"
                label={`Show all ${row.matchCount} ${KIND_TITLES[row.kind].toLowerCase()}`}
                onPress={() => setChosenKind(row.kind)}
              />
            )}
          </GroupedRow>
        )}
        emptyState={query ? noMatches : introduction}
      >
        {!query && hasRecentQueries && (
          <RecentSearches queries={recentQueries} onSelect={setTypedQuery} />
        )}
      </RecordList>
    </Screen>
  );
}
