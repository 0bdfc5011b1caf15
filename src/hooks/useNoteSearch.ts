import type { Note } from '@/domain/notes/content';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';
import { searchNotesByKeyword } from '@/text/notes';
import { useDebouncedResult } from './useDebouncedResult';

const SEARCH_DELAY_MS = 200;

/** Searches by meaning on the server, or by keyword on the device if that is not possible. */
export function useNoteSearch(notes: Note[], typedQuery: string) {
  const { api } = useServices();
  const isReachable = useAppSelector(
    ({ connection }) => connection.isOnline && !connection.hasSyncFailed,
  );
  const query = typedQuery.trim();

  return useDebouncedResult(
    query ? `${isReachable}:${query}` : null,
    SEARCH_DELAY_MS,
    async () => {
      const results = isReachable
        ? await api
            .call('post', '/notes/search', { body: { query } })
            .catch(() => null)
        : null;
      return {
        isKeywordOnly: results === null,
        results: results ?? searchNotesByKeyword(notes, query),
      };
    },
  );
}
