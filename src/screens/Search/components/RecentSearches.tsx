import Clock from 'lucide-react-native/icons/clock';
import { Icon, ListRow, RowCard, SectionHeader } from '@/components';
import { useAppDispatch } from '@/hooks/useStore';
import { updatePreferences } from '@/redux/account/preferences';

interface RecentSearchesProps {
  queries: string[];
  onSelect(query: string): void;
}

export function RecentSearches({ queries, onSelect }: RecentSearchesProps) {
  const dispatch = useAppDispatch();
  const clearQueries = () =>
    dispatch(updatePreferences({ recentSearches: [] }));
  return (
    <>
      <SectionHeader
        title="Recent"
        action={{ label: 'Clear', onPress: clearQueries }}
      />
      <RowCard>
        {queries.map(query => (
          <ListRow
            key={query}
            title={query}
            leading={<Icon icon={Clock} color="muted" />}
            onPress={() => onSelect(query)}
          />
        ))}
      </RowCard>
    </>
  );
}
