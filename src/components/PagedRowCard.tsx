import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { RowCard } from './Card';

const PAGE_SIZE = 10;

interface PagedRowCardProps<Item> {
  items: Item[];
  /** Returns a row with a `key`. */
  renderItem(item: Item): ReactElement;
}

/** A card of rows for a scroll view, which shows a long list page by page. */
export function PagedRowCard<Item>({
  items,
  renderItem,
}: PagedRowCardProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <RowCard>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowCard>
  );
}
