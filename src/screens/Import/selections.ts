import type { ImportOptions, PreviewRow } from '@/redux/imports/imports';

type SelectableRow = Pick<PreviewRow, 'number' | 'status' | 'parent_number'>;

/** Returns the ticks that change with that of `row`. A subtask needs its task, unless an earlier import added that. */
export function buildSelectionChanges(
  rows: SelectableRow[],
  row: SelectableRow,
  isSelected: boolean,
): Record<number, boolean> {
  const changes = { [row.number]: isSelected };
  const parent = rows.find(({ number }) => number === row.parent_number);
  if (isSelected && parent && parent.status !== 'duplicate') {
    changes[parent.number] = true;
  }
  for (const { number, status, parent_number } of rows) {
    if (parent_number === row.number) {
      changes[number] =
        isSelected || (row.status === 'duplicate' && status === 'new');
    }
  }
  return changes;
}

/** Keeps the ticks of duplicates apart, so that the server can drop the tick of a row that becomes one. */
export function mergeSelectionChanges(
  rows: SelectableRow[],
  options: ImportOptions,
  changes: Record<number, boolean>,
): ImportOptions {
  const selections = { ...options.selections };
  const duplicateSelections = { ...options.duplicate_selections };
  for (const { number, status } of rows) {
    const isSelected = changes[number];
    if (isSelected !== undefined) {
      const isDuplicate = status === 'duplicate' || status === 'changed';
      (isDuplicate ? duplicateSelections : selections)[number] = isSelected;
    }
  }
  return { selections, duplicate_selections: duplicateSelections };
}
