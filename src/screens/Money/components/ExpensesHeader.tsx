import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import { IconTile, ListRow, RowCard, SectionHeader } from '@/components';

interface ExpensesHeaderProps {
  spaceId: string;
  hasExpenses: boolean;
}

/** Import has a row of its own only in a month without expenses. */
export function ExpensesHeader({ spaceId, hasExpenses }: ExpensesHeaderProps) {
  const navigation = useNavigation();
  const openImport = () => navigation.navigate('Import', { spaceId });
  if (hasExpenses) {
    return (
      <SectionHeader
        title="Expenses"
        action={{ label: 'Import', onPress: openImport }}
      />
    );
  }
  return (
    <>
      <SectionHeader title="Expenses" />
      <RowCard>
        <ListRow
          title="Import"
          subtitle="From a bank, a card or Splitwise"
          leading={<IconTile icon={Import} tone="blue" />}
          hasChevron
          onPress={openImport}
        />
      </RowCard>
    </>
  );
}
