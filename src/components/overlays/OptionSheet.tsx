import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDisclosure } from '@/hooks/useDisclosure';
import { filterByQuery, rankByTitle } from '@/text/search';
import { ChoiceRow } from '../fields/Checkbox';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from '../Text';
import { SearchField } from '../fields/TextField';

const MAX_OPTIONS_WITHOUT_SEARCH = 15;

export interface Option<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> {
  value: Value;
  /** Further text that the search matches. */
  keywords?: string;
}

interface OptionProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice. A long list gets a search field. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: OptionProps<Value> & Pick<SheetProps, 'title' | 'message' | 'onClose'>) {
  const [query, setQuery] = useState('');
  const insets = useSafeAreaInsets();

  const renderOption = (option: Option<Value>) => (
    <ChoiceRow
      key={String(option.value)}
      title={option.title}
      subtitle={option.subtitle}
      leading={option.leading}
      isChecked={option.value === value}
      onPress={() => {
        sheet.onClose();
        onChange(option.value);
      }}
    />
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheet}>
        <View>{options.map(renderOption)}</View>
      </Sheet>
    );
  }
  const matches = filterByQuery(options, query, option =>
    [option.title, option.subtitle, option.keywords].join(' '),
  );
  return (
    <Sheet isFullHeight {...sheet}>
      <SearchField label="Search" value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        data={rankByTitle(
          [
            ...matches.filter(option => option.value === value),
            ...matches.filter(option => option.value !== value),
          ],
          query,
        )}
        keyExtractor={(option: Option<Value>) => String(option.value)}
        renderItem={({ item }: { item: Option<Value> }) => renderOption(item)}
        ListEmptyComponent={
          <Text color="muted">Nothing matches your search.</Text>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Sheet>
  );
}

/** A row that shows the chosen option and opens the list. */
export function OptionRow<Value>({
  options,
  value,
  onChange,
  valueText,
  ...row
}: OptionProps<Value> &
  Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> & {
    valueText?: string;
  }) {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        {...row}
        value={
          valueText ?? options.find(option => option.value === value)?.title
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={row.title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
