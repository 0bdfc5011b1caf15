import type { ComponentProps } from 'react';
import { Checkbox, Column, Row, SyncedRow } from '@/components';

interface CheckableRowProps extends ComponentProps<typeof SyncedRow> {
  isChecked: boolean;
  onToggle(): void;
}

/** A row that opens its record, with a checkbox beside it. */
export function CheckableRow({
  isChecked,
  onToggle,
  ...row
}: CheckableRowProps) {
  return (
    <Row>
      <Column flex={1} gap={0}>
        <SyncedRow {...row} />
      </Column>
      <Checkbox label={row.title} isChecked={isChecked} onPress={onToggle} />
    </Row>
  );
}
