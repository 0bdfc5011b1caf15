import { createId } from '../ids';
import type { ChecklistItem } from './content';

const LIST_MARKER_PATTERN = /^\s*(?:[-*•] +)?(?:(?:\[[ xX]\]|[☐☑]) +)?/;

export function createItem(text = '', isDone = false): ChecklistItem {
  return { id: createId(), text, is_done: isDone };
}

/**
 * Returns the items that replace `item`: one per line of `text`, after Return or a pasted list.
 * The first line that has text keeps the id and the tick.
 */
export function splitItem(item: ChecklistItem, text: string): ChecklistItem[] {
  const lines = text.split(/\r?\n\s*/);
  const keptIndex = Math.max(0, lines.findIndex(Boolean));
  return lines.map((line, index) => {
    const [marker = ''] = line.match(LIST_MARKER_PATTERN) ?? [];
    const lineItem = createItem(
      line.slice(marker.length),
      /[x☑]/i.test(marker),
    );
    return index === keptIndex
      ? { ...lineItem, id: item.id, is_done: item.is_done || lineItem.is_done }
      : lineItem;
  });
}

/** Inserts `deletedItems` at their indexes in `previousItems`. They keep their ids, to which others' edits refer. */
export function restoreItems(
  items: ChecklistItem[],
  deletedItems: ChecklistItem[],
  previousItems: ChecklistItem[],
): ChecklistItem[] {
  const restoredItems = [...items];
  for (const item of deletedItems) {
    if (!items.some(({ id }) => id === item.id)) {
      restoredItems.splice(previousItems.indexOf(item), 0, item);
    }
  }
  return restoredItems;
}

export function sortDoneLast(items: ChecklistItem[]): ChecklistItem[] {
  return [
    ...items.filter(item => !item.is_done),
    ...items.filter(item => item.is_done),
  ];
}
