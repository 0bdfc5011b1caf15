import { useState } from 'react';
import { View } from 'react-native';
import { Button, OptionRow, Sheet, type Option } from '@/components';
import type { Schemas } from '@/services/api/types';
import { joinDetails } from '@/text/phrases';
import type { PreviewProps } from '../useImportPreview';

type Role = keyof Schemas['ColumnRoles'];

export interface StatementProps extends PreviewProps {
  statement: Schemas['StatementPreview'];
}

export const SIGN_OPTIONS: Option<Schemas['SpendingSign']>[] = [
  { value: 'negative', title: 'With a minus' },
  { value: 'positive', title: 'Without a minus' },
];

export const SEPARATOR_OPTIONS: Option<Schemas['DecimalSeparator']>[] = [
  { value: '.', title: '1,234.56', subtitle: 'A point before the decimals' },
  { value: ',', title: '1.234,56', subtitle: 'A comma before the decimals' },
];

const DIRECTION_OPTIONS: Option<'spending' | 'credit'>[] = [
  { value: 'spending', title: 'Spending' },
  { value: 'credit', title: 'Money coming in' },
];

const ROLES: { role: Role; title: string; optionalHint?: string }[] = [
  { role: 'date', title: 'Date' },
  {
    role: 'description',
    title: 'Description',
    optionalHint: 'The shop or person',
  },
  {
    role: 'details',
    title: 'More details',
    optionalHint: 'Added to the description',
  },
  { role: 'amount', title: 'Amount spent' },
  {
    role: 'credit',
    title: 'Money in',
    optionalHint: 'If it has its own column',
  },
  {
    role: 'direction',
    title: 'In or out',
    optionalHint: 'If a column says debit or credit',
  },
  {
    role: 'fee',
    title: 'Extra fee',
    optionalHint: 'If it is charged on top of the amount',
  },
];

export function ColumnsSheet({
  statement,
  options,
  onChange,
  onClose,
}: StatementProps & { onClose(): void }) {
  const [layout, setLayout] = useState({
    ...options.layout,
    roles: statement.roles,
    spending_by_direction: Object.fromEntries(
      statement.guessed_directions.map(({ key, is_spending }) => [
        key,
        is_spending,
      ]),
    ),
  });
  const { roles, spending_by_direction } = layout;
  const columnOptions: Option<number | null>[] = statement.columns.map(
    ({ header, examples }, index) => ({
      value: index,
      title: header || `Column ${index + 1}`,
      subtitle: joinDetails(...examples) || 'Empty',
    }),
  );

  return (
    <Sheet
      title="Columns"
      message="Once you import, they are remembered for files like this one."
      onClose={onClose}
    >
      <View>
        {ROLES.map(({ role, title, optionalHint }) => (
          <OptionRow
            key={role}
            title={title}
            subtitle={
              columnOptions.find(({ value }) => value === roles[role])
                ?.subtitle ?? optionalHint
            }
            options={
              optionalHint
                ? [...columnOptions, { value: null, title: 'None' }]
                : columnOptions
            }
            value={roles[role] ?? null}
            onChange={index =>
              setLayout({ ...layout, roles: { ...roles, [role]: index } })
            }
          />
        ))}
        {roles.direction === statement.roles.direction &&
          statement.guessed_directions.map(({ key, text }) => (
            <OptionRow
              key={key}
              title={text ? `“${text}” means` : 'Blank means'}
              options={DIRECTION_OPTIONS}
              value={spending_by_direction[key] ? 'spending' : 'credit'}
              onChange={meaning =>
                setLayout({
                  ...layout,
                  spending_by_direction: {
                    ...spending_by_direction,
                    [key]: meaning === 'spending',
                  },
                })
              }
            />
          ))}
        {roles.credit === null && roles.direction === null && (
          <OptionRow
            title="Spending is written"
            options={SIGN_OPTIONS}
            value={layout.spending_sign ?? statement.spending_sign}
            onChange={sign => setLayout({ ...layout, spending_sign: sign })}
          />
        )}
      </View>
      <Button
        label="Use these columns"
        onPress={() => {
          onClose();
          onChange({ layout });
        }}
      />
    </Sheet>
  );
}
