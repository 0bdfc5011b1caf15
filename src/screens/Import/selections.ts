import type { PreviewRow } from '@/redux/imports/imports';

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
