import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider, Sheet, type SheetProps } from '@/components';

interface GroupSheetProps<Row> extends Omit<SheetProps, 'children'> {
  rows: Row[];
  renderRow(row: Row): ReactElement;
}

export function GroupSheet<Row extends { number: number }>({
  rows,
  renderRow,
  ...sheet
}: GroupSheetProps<Row>) {
  const insets = useSafeAreaInsets();
  return (
    <Sheet isFullHeight {...sheet}>
      <BottomSheetFlatList
        data={rows}
        keyExtractor={(row: Row) => String(row.number)}
        renderItem={({ item }: { item: Row }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        tabIndex={0}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Sheet>
  );
}
