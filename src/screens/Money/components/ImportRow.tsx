import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import { IconTile, ListRow, RowCard } from '@/components';

export function ImportRow({ spaceId }: { spaceId: string }) {
  const navigation = useNavigation();
  return (
    <RowCard>
      <ListRow
        title="Import"
        subtitle="From a bank, a card or Splitwise"
        leading={<IconTile icon={Import} tone="blue" />}
        hasChevron
        onPress={() => navigation.navigate('Import', { spaceId })}
      />
    </RowCard>
  );
}
