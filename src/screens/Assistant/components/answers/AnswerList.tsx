import { useState, type ReactElement } from 'react';
import { Button, RowCard, Text } from '@/components';
import type { AssistantQuery } from '@/redux/assistant/assistant';

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 20;

export interface AnswerProps<Kind = AssistantQuery['kind']> {
  query: Extract<AssistantQuery, { kind: Kind }>;
  now: number;
}

interface AnswerListProps<Item> {
  summary: string;
  items: readonly Item[];
  /** The element needs a key. */
  renderItem(item: Item, index: number): ReactElement;
}

/** The answer as a sentence, above the first rows that support it. */
export function AnswerList<Item>({
  summary,
  items,
  renderItem,
}: AnswerListProps<Item>) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <>
      <Text>{summary}</Text>
      {items.length > 0 && (
        <RowCard>
          {items.slice(0, rowCount).map(renderItem)}
          {hiddenCount > 0 && (
            <Button
              variant="text"
              label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          )}
        </RowCard>
      )}
    </>
  );
}
