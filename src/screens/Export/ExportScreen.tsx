import Calendar from 'lucide-react-native/icons/calendar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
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
import { LargeAmount } from '@/components/money/LargeAmount';
import { MissingRateBanner } from '@/components/money/MissingRateBanner';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import { buildSpaceOption } from '@/components/money/SpaceRow';
import {
  getMonth,
  getMonthPeriod,
  type DatePeriod,
} from '@/domain/money/months';
import { EVERYTHING_ID } from '@/domain/money/ownShares';
import { sumExpenses } from '@/domain/money/totals';
import type { Space } from '@/domain/money/types';
import { useToday } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { shareExport } from '@/redux/account/exports';
import { selectScopes } from '@/redux/money/scopes';
import {
  selectAcceptedExpenses,
  selectExpenseMonths,
} from '@/redux/money/spending';
import type { Schemas } from '@/services/api/types';
import { formatDateWithYear } from '@/text/dates';
import { describeMonth, formatMonthName } from '@/text/money/expenses';
import { formatCount } from '@/text/phrases';
import { PeriodFields } from './components/PeriodFields';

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
  const startDay = space.month_start_day;
  const month = route.params?.month ?? getMonth(today, startDay);
  const [customPeriod, setCustomPeriod] = useState<DatePeriod>();
  const { firstDate, lastDate } =
    customPeriod ?? getMonthPeriod(month, startDay);
  const scopes = useAppSelector(selectScopes);
  const [format, setFormat] = useState<Schemas['ExportFormat']>('pdf');
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const allExpenses = useAppSelector(state =>
    selectAcceptedExpenses(state, space.id),
  );
  const expenses = useMemo(
    () =>
      allExpenses.filter(({ date }) => date >= firstDate && date <= lastDate),
    [allExpenses, firstDate, lastDate],
  );
  const expenseMonths = useAppSelector(state =>
    selectExpenseMonths(state, space.id),
  );
  const monthOptions = [...new Set([...expenseMonths, month])]
    .sort()
    .reverse()
    .map(value => ({ value, title: formatMonthName(value, today, startDay) }));
  const request = useRequest(() =>
    dispatch(
      shareExport({
        space_id: space.id === EVERYTHING_ID ? null : space.id,
        first_date: firstDate,
        last_date: lastDate,
        format,
      }),
    ),
  );

  function choosePeriod(chosenMonth: string | null): void {
    setCustomPeriod(chosenMonth ? undefined : { firstDate, lastDate });
    navigation.setParams({ month: chosenMonth ?? month });
  }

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
            <LargeAmount
              amount={sumExpenses(expenses)}
              currency={space.currency}
            />
            <Text color="muted" align="center">
              {expenses.length > 0
                ? formatCount(expenses.length, 'expense')
                : 'Nothing to export'}{' '}
              {customPeriod
                ? `from ${formatDateWithYear(firstDate)} to ${formatDateWithYear(lastDate)}`
                : describeMonth(month, today, startDay)}
            </Text>
          </Column>
        </Card>
        <MissingRateBanner expenses={expenses} currency={space.currency} />
        <RowCard>
          <OptionRow
            title="Space"
            leading={<Icon icon={Users} />}
            options={scopes.map(buildSpaceOption)}
            value={space.id}
            onChange={spaceId => navigation.setParams({ spaceId })}
          />
          <OptionRow
            title="Period"
            leading={<Icon icon={Calendar} />}
            options={[{ value: null, title: 'Custom dates' }, ...monthOptions]}
            value={customPeriod ? null : month}
            onChange={choosePeriod}
          />
        </RowCard>
        {customPeriod && (
          <PeriodFields value={customPeriod} onChange={setCustomPeriod} />
        )}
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
