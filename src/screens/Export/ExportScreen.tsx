import Calendar from 'lucide-react-native/icons/calendar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import {
  Banner,
  Button,
  Card,
  ChoiceRow,
  Column,
  FieldError,
  Icon,
  IconTile,
  OptionRow,
  PlainHeader,
  RowCard,
  Screen,
  ScrollArea,
  Text,
} from '@/components';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import { SpaceRow } from '@/components/money/SpaceRow';
import { getMonth } from '@/domain/money/months';
import { sumExpenses } from '@/domain/money/totals';
import type { Space } from '@/domain/money/types';
import { useToday } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { shareExport } from '@/redux/account/exports';
import {
  selectExpenseMonths,
  selectAcceptedMonthExpenses,
} from '@/redux/money/spending';
import type { Schemas } from '@/services/api/types';
import { formatMonthName } from '@/text/expenses';
import { formatMoney } from '@/text/money';
import { formatCount } from '@/text/phrases';

const FORMATS = [
  {
    value: 'pdf',
    title: 'PDF report',
    subtitle: 'Totals, a chart and every expense',
    leading: <IconTile icon={FileText} tone="pink" />,
  },
  {
    value: 'xlsx',
    title: 'Excel spreadsheet',
    subtitle: 'XLSX, with one row per expense',
    leading: <IconTile icon={FileSpreadsheet} tone="green" />,
  },
] as const;

export function ExportScreen(props: ScreenProps<'Export'>) {
  return (
    <SpaceBoundary spaceId={props.route.params?.spaceId}>
      {space => <ExportForm {...props} space={space} />}
    </SpaceBoundary>
  );
}

function ExportForm({
  navigation,
  route,
  space,
}: ScreenProps<'Export'> & { space: Space }) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const month = route.params?.month ?? getMonth(today);
  const [format, setFormat] = useState<Schemas['ExportFormat']>('pdf');
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const expenses = useAppSelector(state =>
    selectAcceptedMonthExpenses(state, space.id, month),
  );
  const expenseMonths = useAppSelector(state =>
    selectExpenseMonths(state, space.id),
  );
  const monthOptions = [...new Set([...expenseMonths, month])]
    .sort()
    .reverse()
    .map(value => ({ value, title: formatMonthName(value, today) }));
  const request = useRequest(() =>
    dispatch(shareExport({ space_id: space.id, month, format })),
  );

  return (
    <Screen
      footer={
        <>
          <FieldError message={request.errorMessage} />
          <Button
            icon={Share}
            label="Export and share"
            disabled={
              !isOnline || expenses.length === 0 || request.isRateLimited
            }
            isLoading={request.isRunning}
            onPress={() => request.run()}
          />
        </>
      }
    >
      <PlainHeader title="Export" />
      <ScrollArea isForm>
        {!isOnline && (
          <Banner
            tone="neutral"
            icon={CloudOff}
            title="You’re offline"
            message="Exporting needs a connection."
          />
        )}
        <Card>
          <Column gap={0} align="center">
            <Text variant="display" isTabular>
              {formatMoney(sumExpenses(expenses), space.currency)}
            </Text>
            <Text color="muted" align="center">
              {expenses.length > 0
                ? formatCount(expenses.length, 'expense')
                : 'Nothing to export'}{' '}
              in {formatMonthName(month, today)}
            </Text>
          </Column>
        </Card>
        <RowCard>
          <SpaceRow
            value={space.id}
            onChange={spaceId => navigation.setParams({ spaceId })}
          />
          <OptionRow
            title="Month"
            leading={<Icon icon={Calendar} />}
            options={monthOptions}
            value={month}
            onChange={value => navigation.setParams({ month: value })}
          />
        </RowCard>
        <RowCard>
          {FORMATS.map(({ value, ...row }) => (
            <ChoiceRow
              key={value}
              {...row}
              isChecked={value === format}
              onPress={() => setFormat(value)}
            />
          ))}
        </RowCard>
      </ScrollArea>
    </Screen>
  );
}
