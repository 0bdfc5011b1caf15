import { useMemo } from 'react';
import type { Note } from '@/domain/notes/content';
import { selectIsServerReachable } from '@/redux/sync/connectionSlice';
import { addKeywordResults, searchNotesByKeyword } from '@/text/notes';
import { useDebouncedResult } from './useDebouncedResult';
import { useDebouncedValue } from './useDebouncedValue';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

const SEARCH_DELAY_MS = 200;
/** The time after an edit by which the server has embedded the note, so that it matches by meaning again. */
const EMBEDDING_DELAY_MS = 5000;

/** Searches on the server, and again when `notes` changes. `results` is null if that fails. */
export function useNotesByMeaning(notes: Note[], typedQuery: string) {
  const { api } = useServices();
  const isReachable = useAppSelector(selectIsServerReachable);
  const query = typedQuery.trim();
  const editedNotes = useDebouncedValue(notes, SEARCH_DELAY_MS);
  const embeddedNotes = useDebouncedValue(notes, EMBEDDING_DELAY_MS);
  const searchKey = useMemo(
    () => (query ? { query, isReachable, editedNotes, embeddedNotes } : null),
    [query, isReachable, editedNotes, embeddedNotes],
  );

  return useDebouncedResult(searchKey, SEARCH_DELAY_MS, async () => {
    const results = isReachable
      ? await api
          .call('post', '/notes/search', { body: { query } })
          .catch(() => null)
      : null;
    return { query, results, isReachable };
  });
}

/** Searches by keyword on the device, and also by meaning if the server answers. */
export function useNoteSearch(notes: Note[], typedQuery: string) {
  const search = useNotesByMeaning(notes, typedQuery);
  return useMemo(() => {
    if (!search) {
      return null;
    }
    const { query, results, isReachable } = search;
    const keywordResults = searchNotesByKeyword(notes, query);
    return {
      isReachable,
      isKeywordOnly: results === null,
      results: results
        ? addKeywordResults(results, keywordResults)
        : keywordResults,
    };
  }, [search, notes]);
}
