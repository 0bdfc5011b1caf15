import type { AppThunk } from '@/app/store';
import { updatePreferences } from '@/redux/account/preferences';
import { compareText } from '@/text/search';

const MAX_QUERY_COUNT = 6;

export function prependQuery(queries: string[], query: string): string[] {
  const otherQueries = queries.filter(other => compareText(other, query) !== 0);
  return [query, ...otherQueries].slice(0, MAX_QUERY_COUNT);
}

export function recordSearch(query: string): AppThunk {
  return (dispatch, getState) => {
    const { recentSearches } = getState().preferences;
    dispatch(
      updatePreferences({
        recentSearches: prependQuery(recentSearches, query),
      }),
    );
  };
}
