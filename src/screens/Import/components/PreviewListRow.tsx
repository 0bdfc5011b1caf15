import { ListRow, type ListRowProps } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import type { PreviewRow } from '@/redux/imports/imports';
import { categorySelectors } from '@/redux/money/categories';
import { formatDateWithYear } from '@/text/dates';
import { formatMoney } from '@/text/money/amounts';
import { joinDetails } from '@/text/phrases';
import { describeMatch } from '../importTexts';

export function PreviewListRow({
  row,
  ...listRow
}: { row: PreviewRow } & Pick<ListRowProps, 'onPress'>) {
  const category = useAppSelector(state =>
    categorySelectors.selectById(state, row.category_id),
  );
  const { amount, currency } = row;
  return (
    <ListRow
      title={row.description || 'No description'}
      subtitle={joinDetails(
        row.kind === 'subtask' && 'Subtask',
        row.date && formatDateWithYear(row.date),
        row.remarks.includes('repeats') && 'Repeats',
        row.kind === 'settlement' && 'Repayment',
        describeMatch(row) ?? category?.name,
        `Row\u00a0${row.number}`,
      )}
      value={
        amount && currency
          ? `${amount < 0 ? '+' : ''}${formatMoney(Math.abs(amount), currency)}`
          : undefined
      }
      valueColor="text"
      {...listRow}
    />
  );
}
