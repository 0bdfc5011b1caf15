import { createId } from '../ids';
import type { ChecklistItem } from './content';

const LIST_MARKER_PATTERN = /^\s*(?:[-*•] +)?(?:\[[ xX]\] +)?/;

export function createItem(text = '', isDone = false): ChecklistItem {
  return { id: createId(), text, is_done: isDone };
}

/** Returns the items that replace `item`: one per line of `text`, after Return or a pasted list. */
export function splitItem(item: ChecklistItem, text: string): ChecklistItem[] {
  const lines = text.split(/\r?\n\s*/);
  if (lines.length === 1) {
    return [{ ...item, text }];
  }
  return lines.map((line, index) => {
    const [marker = ''] = line.match(LIST_MARKER_PATTERN) ?? [];
    const lineItem = createItem(line.slice(marker.length), /x/i.test(marker));
    return index === 0
      ? { ...lineItem, id: item.id, is_done: item.is_done || lineItem.is_done }
      : lineItem;
  });
}
