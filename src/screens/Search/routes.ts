import type { ScreenTable } from '@/navigation/routes';
import type { SearchKind } from '@/redux/search/searchIndex';
import { SearchScreen } from './SearchScreen';

export type SearchRoutes = { Search: { firstKind?: SearchKind } | undefined };

export const SEARCH_SCREENS: ScreenTable<SearchRoutes> = {
  Search: { component: SearchScreen, path: 'search' },
};
