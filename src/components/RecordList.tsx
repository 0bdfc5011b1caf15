import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '@/theme';
import { CardSegment } from './CardSegment';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FirstSyncBoundary } from './sync/FirstSyncBoundary';
import { Column } from './Layout';
import { StatusBarBackdrop, useSyncedScrollProps } from './Screen';
import { SectionHeader } from './SectionHeader';
import { SyncBanner } from './sync/SyncBanner';
import { Text } from './Text';

interface RecordListProps<Item extends object> {
  /** A string is a section title. */
  items: readonly (Item | string)[];
  /** Runs only for the section titles on screen. */
  formatTitle?(title: string): string;
  getKey(item: Item): string;
  /** Rows are recycled, so a row must not keep state of its own. */
  renderItem(item: Item): ReactElement;
  /** Makes each section one card, whose rows `renderItem` wraps in `GroupedRow`. */
  isGrouped?: boolean;
  /** Exempts an item from `isGrouped`. */
  hasOwnCard?(item: Item): boolean;
  /** With two columns, each item goes to the shorter one. */
  columnCount?: 1 | 2;
  /** Null if the header shows the empty state. */
  emptyState: EmptyStateProps | null;
  /** Scrolls with the list, without the side gutters. */
  header?: ReactNode;
  /** Content above the first item. */
  children?: ReactNode;
}

/** A virtualised list of synced records, with its loading, empty, error and offline states. */
export function RecordList<Item extends object>({
  items,
  formatTitle = title => title,
  getKey,
  renderItem,
  isGrouped = false,
  hasOwnCard,
  columnCount = 1,
  emptyState,
  header,
  children,
}: RecordListProps<Item>) {
  const { contentContainerStyle, ...scrollProps } = useSyncedScrollProps({
    isUnderStatusBar: Boolean(header),
  });
  const isInCard = (item: Item | string | undefined) =>
    isGrouped && typeof item === 'object' && !hasOwnCard?.(item);

  function renderRow(item: Item | string | undefined, index: number) {
    // FlashList still renders removed rows if the items change before its first rows are all drawn.
    if (item === undefined) {
      return null;
    }
    if (typeof item === 'string') {
      return (
        <View style={styles.item}>
          {isGrouped ? (
            <Text role="heading" variant="label" color="muted">
              {formatTitle(item)}
            </Text>
          ) : (
            <SectionHeader title={formatTitle(item)} />
          )}
        </View>
      );
    }
    if (!isInCard(item)) {
      return <View style={styles.item}>{renderItem(item)}</View>;
    }
    const isLast = !isInCard(items[index + 1]);
    return (
      <View style={[styles.item, !isLast && styles.joined]}>
        <CardSegment isFirst={!isInCard(items[index - 1])} isLast={isLast}>
          {renderItem(item)}
        </CardSegment>
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        masonry={columnCount > 1}
        numColumns={columnCount}
        overrideItemLayout={(layout, item) => {
          layout.span = typeof item === 'string' ? columnCount : 1;
        }}
        keyExtractor={item => (typeof item === 'string' ? item : getKey(item))}
        getItemType={item => (isInCard(item) ? 'cardSegment' : typeof item)}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListHeaderComponent={
          <View style={styles.fullWidth}>
            {header}
            <Column style={styles.gutters}>
              <SyncBanner />
              {children}
              {/* Adds a gap below the content above, and none if there is no content. */}
              <View />
            </Column>
          </View>
        }
        ListEmptyComponent={
          <View style={styles.item}>
            <FirstSyncBoundary>
              {emptyState && <EmptyState {...emptyState} />}
            </FirstSyncBoundary>
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        {...scrollProps}
        contentContainerStyle={[contentContainerStyle, styles.content]}
      />
      {header ? <StatusBarBackdrop /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: GUTTER },
  content: { paddingHorizontal: GUTTER - GAP / 2 },
  fullWidth: { marginHorizontal: GAP / 2 - GUTTER },
  item: { paddingHorizontal: GAP / 2, paddingBottom: GAP },
  joined: { paddingBottom: 0 },
});
