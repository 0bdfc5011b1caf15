import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { SearchKind } from '@/redux/search/searchIndex';
import { IconButton } from './IconButton';

/** Opens the search over all records, with those of `firstKind` on top. */
export function SearchButton({ firstKind }: { firstKind?: SearchKind }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Search}
      label="Search"
      onPress={() => navigation.navigate('Search', { firstKind })}
    />
  );
}
