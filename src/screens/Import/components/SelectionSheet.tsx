import { useState } from 'react';
import { Checkbox, Column, OptionSheet, Row } from '@/components';
import { listCategoryOptions } from '@/components/money/CategoryRow';
import { useAppSelector } from '@/hooks/useStore';
import type { PreviewRow } from '@/redux/imports/imports';
import { selectSpaceCategories } from '@/redux/money/categories';
import type { RowGroup } from '../rowGroups';
import { buildSelectionChanges, mergeSelectionChanges } from '../selections';
import type { PreviewProps } from '../useImportPreview';
import { GroupSheet } from './GroupSheet';
import { PreviewListRow } from './PreviewListRow';

interface SelectionSheetProps extends PreviewProps {
  group: RowGroup<PreviewRow>;
  onClose(): void;
}

/** Collects ticks and categories, and asks for one new preview when it closes. */
export function SelectionSheet({
  preview,
  options,
  group,
  onChange,
  onClose,
}: SelectionSheetProps) {
  const categories = useAppSelector(state =>
    selectSpaceCategories(state, preview.target_id ?? ''),
  );
  // A tick must not carry over to a row that becomes a duplicate while the sheet is open.
  const [initialRows] = useState(preview.rows);
  const [changes, setChanges] = useState<Record<number, boolean>>({});
  const [categoryIds, setCategoryIds] = useState(options.category_ids);
  const [editedRow, setEditedRow] = useState<PreviewRow | null>(null);

  function applyChanges(): void {
    onClose();
    if (
      Object.keys(changes).length > 0 ||
      categoryIds !== options.category_ids
    ) {
      onChange({
        ...mergeSelectionChanges(initialRows, options, changes),
        category_ids: categoryIds,
      });
    }
  }

  function chooseCategory(categoryId: string | null): void {
    const rows = group.rows.filter(
      row => row.description === editedRow?.description,
    );
    setCategoryIds({
      ...categoryIds,
      ...Object.fromEntries(rows.map(row => [row.number, categoryId])),
    });
  }

  function renderRow(previewRow: PreviewRow) {
    const categoryId = categoryIds?.[previewRow.number];
    const row =
      categoryId === undefined
        ? previewRow
        : { ...previewRow, category_id: categoryId };
    const isSelected = changes[row.number] ?? row.is_selected;
    const hasCategories = row.kind === 'expense' && categories.length > 0;
    return (
      <Row>
        <Checkbox
          label={`Import row ${row.number}, ${row.description}`}
          isChecked={isSelected}
          onPress={() =>
            setChanges({
              ...changes,
              ...buildSelectionChanges(preview.rows, row, !isSelected),
            })
          }
        />
        <Column flex={1}>
          <PreviewListRow
            row={row}
            onPress={hasCategories ? () => setEditedRow(row) : undefined}
          />
        </Column>
      </Row>
    );
  }

  return (
    <>
      <GroupSheet
        hasDoneButton
        title={group.title}
        message={`Ticked rows are imported.${getHint(preview.kind, categories.length)}`}
        rows={group.rows}
        renderRow={renderRow}
        onClose={applyChanges}
      />
      {editedRow && (
        <OptionSheet
          title="Category"
          message="For every row here with this description."
          options={listCategoryOptions(categories)}
          value={editedRow.category_id ?? null}
          onChange={chooseCategory}
          onClose={() => setEditedRow(null)}
        />
      )}
    </>
  );
}

function getHint(
  kind: PreviewProps['preview']['kind'],
  categoryCount: number,
): string {
  if (kind === 'todoist') {
    return ' Unticking a task leaves out its subtasks too.';
  }
  return categoryCount > 0 ? ' Tap one to change its category.' : '';
}
