import Info from 'lucide-react-native/icons/info';
import { Banner, IconTile, ListRow, RowCard } from '@/components';
import { joinDetails } from '@/text/phrases';
import {
  describeDateRange,
  describeRowCounts,
  describeTotals,
} from '../importTexts';
import type { PreviewProps } from '../useImportPreview';
import { DateOrderChoice } from './DateOrderChoice';
import { DoubleCountBanner } from './DoubleCountBanner';
import { ImportSettings } from './ImportSettings';
import { PeopleSection } from './PeopleSection';
import { PreviewListRow } from './PreviewListRow';
import { RateRow } from './RateRow';
import { RowGroups } from './RowGroups';
import { SOURCES } from './sources';
import { StatementQuestions } from './StatementQuestions';

const EXAMPLE_ROW_COUNT = 3;
const AMOUNT_QUESTIONS = ['spending_sign', 'decimal_separator'];

export function Preview(props: PreviewProps) {
  const { preview } = props;
  const { statement, splitwise } = preview;
  const rows = preview.rows.filter(row => row.is_selected);
  const listText = `${preview.target_id ? 'Into your list' : 'Into a new list,'} ${preview.target_name}`;

  // Until these are answered, every count and total would be a guess.
  if (
    statement &&
    preview.questions.some(question => AMOUNT_QUESTIONS.includes(question))
  ) {
    return <StatementQuestions {...props} statement={statement} />;
  }
  return (
    <>
      <RowCard>
        <ListRow
          title={describeRowCounts(rows) || 'Nothing new to add'}
          subtitle={
            preview.kind === 'todoist'
              ? listText
              : joinDetails(
                  statement && describeTotals(rows),
                  describeDateRange(rows),
                )
          }
          leading={<IconTile {...SOURCES[preview.kind].tile} />}
        />
        {!splitwise &&
          rows
            .slice(0, EXAMPLE_ROW_COUNT)
            .map(row => <PreviewListRow key={row.number} row={row} />)}
      </RowCard>
      <DoubleCountBanner rows={rows} />
      {preview.sheet_name && (
        <Banner
          tone="neutral"
          icon={Info}
          title={`Only the sheet “${preview.sheet_name}” is read`}
        />
      )}
      {statement && <StatementQuestions {...props} statement={statement} />}
      <DateOrderChoice {...props} />
      {splitwise && <PeopleSection {...props} splitwise={splitwise} />}
      {preview.rates.length > 0 && (
        <RowCard>
          {preview.rates.map(rate => (
            <RateRow key={rate.currency} {...props} rate={rate} />
          ))}
        </RowCard>
      )}
      <RowGroups {...props} />
      {preview.kind !== 'todoist' && <ImportSettings {...props} />}
    </>
  );
}
