import { Banner } from '@/components';
import type { PreviewRow } from '@/redux/imports/imports';
import { formatCount } from '@/text/phrases';
import { describeRecords } from '../importTexts';

export function DoubleCountBanner({ rows }: { rows: PreviewRow[] }) {
  const expenses = rows
    .filter(row => row.remarks.includes('in_personal_space'))
    .flatMap(row => row.match ?? []);
  if (expenses.length === 0) {
    return null;
  }
  return (
    <Banner
      title={`${formatCount(expenses.length, 'payment')} may count twice`}
      message={`Personal also has ${describeRecords(expenses)}. After this import, delete any double there. If you haven’t edited them, you can instead undo their statement and import it again.`}
    />
  );
}
