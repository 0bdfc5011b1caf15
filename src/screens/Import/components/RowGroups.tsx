import { useState } from 'react';
import { Icon, ListRow, RowCard } from '@/components';
import { describeSkippedRow } from '../importTexts';
import { listRowGroups, listSkippedGroups } from '../rowGroups';
import type { PreviewProps } from '../useImportPreview';
import { GroupSheet } from './GroupSheet';
import { SelectionSheet } from './SelectionSheet';

export function RowGroups(props: PreviewProps) {
  const [openKey, setOpenKey] = useState<string | null>(null);
  const rowGroups = listRowGroups(props.preview);
  const skippedGroups = listSkippedGroups(props.preview);
  const groups = [...rowGroups, ...skippedGroups];
  const openRowGroup = rowGroups.find(({ key }) => key === openKey);
  const openSkippedGroup = skippedGroups.find(({ key }) => key === openKey);
  const closeSheet = () => setOpenKey(null);

  return (
    <>
      {groups.length > 0 && (
        <RowCard>
          {groups.map(({ key, title, subtitle, icon }) => (
            <ListRow
              key={key}
              title={title}
              subtitle={subtitle}
              leading={
                <Icon
                  icon={icon}
                  color={key === 'unreadable' ? 'warning' : 'text'}
                />
              }
              hasChevron
              onPress={() => setOpenKey(key)}
            />
          ))}
        </RowCard>
      )}
      {openRowGroup && (
        <SelectionSheet {...props} group={openRowGroup} onClose={closeSheet} />
      )}
      {openSkippedGroup && (
        <GroupSheet
          title={openSkippedGroup.title}
          message="These are left out of the import."
          rows={openSkippedGroup.rows}
          renderRow={row => (
            <ListRow title={describeSkippedRow(row)} subtitle={row.text} />
          )}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
