import { RowCard } from '@/components';
import {
  previewOwedAmounts,
  type SplitEntry,
  type SplitSide,
  type SplitTotal,
  type SplitValues,
} from '@/forms/money/splitForm';
import type { EditorForm } from '@/hooks/editors/useEditorForm';
import { SplitEntryRow } from './SplitEntryRow';

interface SplitEntryListProps {
  editor: EditorForm<SplitValues>;
  side: SplitSide;
  total: SplitTotal;
}

export function SplitEntryList({
  editor: { values, setField },
  side,
  total,
}: SplitEntryListProps) {
  const owedAmounts = previewOwedAmounts(values, total);

  function updateEntry(updated: SplitEntry): void {
    setField(
      'entries',
      values.entries.map(entry =>
        entry.memberId === updated.memberId ? updated : entry,
      ),
    );
  }

  return (
    <RowCard>
      {values.entries.map(entry => (
        <SplitEntryRow
          key={entry.memberId}
          entry={entry}
          field={side === 'shares' ? values.mode : 'paid'}
          currency={total.currency}
          owedAmount={owedAmounts.get(entry.memberId)}
          onChange={updateEntry}
        />
      ))}
    </RowCard>
  );
}
