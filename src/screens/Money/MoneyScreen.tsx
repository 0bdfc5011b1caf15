import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import {
  Card,
  FloatingButton,
  IconButton,
  RecordList,
  Screen,
  TintedHeader,
} from '@/components';
import { AssistantButton } from '@/components/assistant/AssistantButton';
import { UpcomingBills } from '@/components/bills/UpcomingBills';
import { SpaceWarnings } from '@/components/money/BudgetWarnings';
import { getExpenseListProps } from '@/components/money/ExpenseRow';
import { MissingRateBanner } from '@/components/money/MissingRateBanner';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import { convertAmount, findRate } from '@/domain/money/conversion';
import { getMonth } from '@/domain/money/months';
import type { Space } from '@/domain/money/types';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { TabRoutes } from '@/navigation/routes';
import { selectScopes, selectScopeSpace } from '@/redux/money/scopes';
import { selectMonthExpenses, selectMonthTotal } from '@/redux/money/spending';
import { describeMonth } from '@/text/money/expenses';
import {
  allowLineBreak,
  formatMoney,
  formatRoundedMoney,
} from '@/text/money/amounts';
import { BudgetSection } from './components/BudgetSection';
import { CategoryChart } from './components/CategoryChart';
import {
  DashboardSelectors,
  type Selection,
} from './components/DashboardSelectors';
import { EmptyMonth } from './components/EmptyMonth';
import { ExpensesHeader } from './components/ExpensesHeader';
import { SharedSection } from './components/SharedSection';
import { TrendSection } from './components/TrendSection';
import type { DashboardView } from './dashboardView';
import { styles } from './MoneyScreen.styles';
import { useAddExpense } from './useAddExpense';

/** A longer total would break between its digits in a narrow header. */
const MAX_EXACT_TOTAL_LENGTH = 15;

export function MoneyScreen() {
  const [selection, setSelection] = useState<Partial<Selection>>({});
  const { params } = useRoute<RouteProp<TabRoutes, 'Money'>>();
  useEffect(() => {
    if (params?.month) {
      setSelection({ month: params.month });
    }
  }, [params]);
  const scopes = useAppSelector(selectScopes);
  const scope = scopes.find(({ id }) => id === selection.spaceId) ?? scopes[0];
  return (
    <SpaceBoundary spaceId={scope?.id} header={<TintedHeader title="Money" />}>
      {space => (
        <Dashboard
          space={space}
          selection={selection}
          onSelect={changes => setSelection({ ...selection, ...changes })}
        />
      )}
    </SpaceBoundary>
  );
}

interface DashboardProps {
  space: Space;
  selection: Partial<Selection>;
  onSelect(changes: Partial<Selection>): void;
}

function Dashboard({ space, selection, onSelect }: DashboardProps) {
  const navigation = useNavigation();
  const today = useToday();
  const {
    month = getMonth(today, space.month_start_day),
    currency: selectedCurrency = space.currency,
  } = selection;
  const expenses = useAppSelector(state =>
    selectMonthExpenses(state, space.id, month),
  );
  const total = useAppSelector(state =>
    selectMonthTotal(state, space.id, month),
  );
  const rates = useAppSelector(state => state.exchangeRates);
  const rate = findRate(rates, space.currency, selectedCurrency, today);
  const currency = rate ? selectedCurrency : space.currency;
  const convertTotal = (amount: number) =>
    rate ? convertAmount(amount, space.currency, rate, currency) : amount;
  const recordSpace = useAppSelector(
    state => selectScopeSpace(state, space.id) ?? space,
  );
  const view: DashboardView = {
    space,
    recordSpace,
    month,
    formatTotal: amount => formatRoundedMoney(convertTotal(amount), currency),
  };
  const exactTotalText = formatMoney(convertTotal(total), currency);
  const totalText =
    exactTotalText.length > MAX_EXACT_TOTAL_LENGTH
      ? view.formatTotal(total)
      : exactTotalText;
  const monthText = describeMonth(month, today, space.month_start_day);
  const openEditor = useAddExpense(space.id, month, onSelect);
  const addExpense = () => openEditor({ space_id: recordSpace.id });

  return (
    <Screen>
      <RecordList
        {...getExpenseListProps(expenses, space, today)}
        header={
          <TintedHeader
            title="Money"
            subtitle={`${allowLineBreak(totalText)} ${monthText}`}
            actions={
              <>
                <IconButton
                  icon={Search}
                  label="Search expenses"
                  onPress={() =>
                    navigation.navigate('ExpenseSearch', { spaceId: space.id })
                  }
                />
                <IconButton
                  icon={Share}
                  label="Export"
                  onPress={() =>
                    navigation.navigate('Export', { spaceId: space.id, month })
                  }
                />
                <AssistantButton />
              </>
            }
          >
            <Card style={styles.summary}>
              <DashboardSelectors
                space={space}
                month={month}
                currency={currency}
                onSelect={onSelect}
              />
              <CategoryChart view={view} />
              {expenses.length === 0 && total === 0 && (
                <EmptyMonth monthText={monthText} onAddExpense={addExpense} />
              )}
            </Card>
          </TintedHeader>
        }
        emptyState={null}
      >
        <MissingRateBanner expenses={expenses} currency={space.currency} />
        <SpaceWarnings space={space} month={month} />
        <BudgetSection view={view} />
        <SharedSection view={view} />
        <UpcomingBills space={recordSpace} />
        <TrendSection
          view={view}
          onSelectMonth={chosenMonth => onSelect({ month: chosenMonth })}
        />
        <ExpensesHeader
          spaceId={recordSpace.id}
          hasExpenses={expenses.length > 0}
        />
      </RecordList>
      <FloatingButton label="New expense" onPress={addExpense} />
    </Screen>
  );
}
