import { showToast } from '@/components';
import { restoreItems } from '@/domain/notes/checklist';
import type { ChecklistItem, NoteContent } from '@/domain/notes/content';
import type { Splice, TextKey } from '@/domain/notes/NoteDocument';
import type { NoteSession } from '@/redux/notes/NoteSession';
import { findLimitMessage } from '@/text/notes';

/** Applies the fields that `getFields` returns for the latest content. Returns false if they exceed a limit. */
export function changeContent(
  session: NoteSession,
  getFields: (content: NoteContent) => Partial<NoteContent>,
): boolean {
  const fields = getFields(session.document.content);
  const isValid = validateLimits(fields);
  if (isValid) {
    session.writeContent(fields);
  }
  return isValid;
}

/** Applies `splice`, which results in `text`. Returns false if that exceeds a limit. */
export function spliceText(
  session: NoteSession,
  textKey: TextKey,
  splice: Splice,
  text: string,
): boolean {
  const isValid = validateLimits(
    textKey === 'title' || textKey === 'body'
      ? { [textKey]: text }
      : { checklist: [{ id: textKey, text, is_done: false }] },
  );
  if (isValid) {
    session.spliceText(textKey, splice);
  }
  return isValid;
}

export function deleteItemsWithUndo(
  session: NoteSession,
  isDeleted: (item: ChecklistItem) => boolean,
): void {
  const previousItems = session.document.content.checklist;
  const deletedItems = previousItems.filter(isDeleted);
  session.writeContent({
    checklist: previousItems.filter(item => !isDeleted(item)),
  });
  showToast(
    deletedItems.length === 1
      ? 'Item deleted'
      : `${deletedItems.length} items deleted`,
    () =>
      changeContent(session, ({ checklist }) => ({
        checklist: restoreItems(checklist, deletedItems, previousItems),
      })),
  );
}

export function setItemsDone(
  session: NoteSession,
  itemIds: string[],
  isDone: boolean,
): void {
  session.writeContent({
    checklist: session.document.content.checklist.map(item =>
      itemIds.includes(item.id) ? { ...item, is_done: isDone } : item,
    ),
  });
}

/** Tells the user about an exceeded limit. */
function validateLimits(fields: Partial<NoteContent>): boolean {
  const message = findLimitMessage(fields);
  if (message) {
    showToast(message);
  }
  return !message;
}
