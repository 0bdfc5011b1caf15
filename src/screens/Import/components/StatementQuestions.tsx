import { Banner, ChoiceRow } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatCount, formatList } from '@/text/phrases';
import {
  ColumnsSheet,
  SEPARATOR_OPTIONS,
  SIGN_OPTIONS,
  type StatementProps,
} from './ColumnsSheet';
import { Section } from './Section';

const EXAMPLE_COUNT = 2;

/** An answered question stays, so that the answer can be changed. */
export function StatementQuestions(props: StatementProps) {
  const { preview, options, statement, onChange } = props;
  const { layout } = options;
  const columnsSheet = useDisclosure();
  const feeQuestion =
    statement.roles.fee === null
      ? ''
      : ' Are its fees charged on top of the amounts?';
  const directionQuestion =
    statement.guessed_directions.length === 0
      ? ''
      : ' Which rows are money coming in?';

  function describeExamples(sign: typeof statement.spending_sign): string {
    const rowSign = sign === statement.spending_sign ? 1 : -1;
    const rows = preview.rows.filter(
      row => Math.sign(row.amount ?? 0) === rowSign,
    );
    const names = rows
      .filter(row => row.description)
      .slice(0, EXAMPLE_COUNT)
      .map(row => row.description);
    return names.length > 0
      ? `Such as ${formatList(names)}`
      : formatCount(rows.length, 'row');
  }

  return (
    <>
      {preview.questions.includes('columns') && (
        <Banner
          title="Check the columns"
          message={`This file can be read in more than one way.${feeQuestion}${directionQuestion}`}
          onPress={columnsSheet.open}
        />
      )}
      {(preview.questions.includes('spending_sign') ||
        layout?.spending_sign) && (
        <Section title="Which amounts are spending?">
          {SIGN_OPTIONS.map(({ value, title }) => (
            <ChoiceRow
              key={value}
              title={title}
              subtitle={describeExamples(value)}
              isChecked={layout?.spending_sign === value}
              onPress={() =>
                onChange({
                  layout: { ...layout, spending_sign: value },
                  selections: {},
                })
              }
            />
          ))}
        </Section>
      )}
      {(preview.questions.includes('decimal_separator') ||
        layout?.decimal_separator) && (
        <Section title="How does this bank write amounts?">
          {SEPARATOR_OPTIONS.map(({ value, ...row }) => (
            <ChoiceRow
              key={value}
              {...row}
              isChecked={layout?.decimal_separator === value}
              onPress={() =>
                onChange({ layout: { ...layout, decimal_separator: value } })
              }
            />
          ))}
        </Section>
      )}
      {columnsSheet.isOpen && (
        <ColumnsSheet {...props} onClose={columnsSheet.close} />
      )}
    </>
  );
}
