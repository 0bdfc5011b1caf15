import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Card, Row, SectionHeader, Text, Touchable } from '@/components';
import { getMonth, listMonths } from '@/domain/money/months';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectMonthTotal } from '@/redux/money/spending';
import { formatDate } from '@/text/dates';
import { describeMonth } from '@/text/money/expenses';
import { sumAmounts } from '@/domain/money/amounts';
import type { DashboardView } from '../dashboardView';
import { MAX_BAR_HEIGHT, useStyles } from './TrendSection.styles';

const MONTH_COUNT = 6;

interface TrendSectionProps {
  view: DashboardView;
  onSelectMonth(month: string): void;
}

export function TrendSection({ view, onSelectMonth }: TrendSectionProps) {
  const styles = useStyles();
  const today = useToday();
  const startDay = view.space.month_start_day;
  const recentMonths = listMonths(getMonth(today, startDay), MONTH_COUNT);
  const months = recentMonths.includes(view.month)
    ? recentMonths
    : listMonths(view.month, MONTH_COUNT);
  const totals = useAppSelector(
    state => months.map(month => selectMonthTotal(state, view.space.id, month)),
    shallowEqual,
  );
  const positiveTotals = totals.filter(total => total > 0);
  if (positiveTotals.length === 0) {
    return null;
  }
  const average = Math.round(
    sumAmounts(positiveTotals) / positiveTotals.length,
  );
  const getTotal = (month: string) => totals[months.indexOf(month)] ?? 0;
  const describeTotal = (month: string) =>
    `${view.formatTotal(getTotal(month))} ${describeMonth(month, today, startDay)}`;

  return (
    <>
      <SectionHeader title="Six months" />
      <Card>
        <Row wraps justify="space-between" gap={4}>
          <Text variant="row">{describeTotal(view.month)}</Text>
          <Text variant="caption" color="muted">
            Average {view.formatTotal(average)}
          </Text>
        </Row>
        <Row gap={0} align="stretch" style={styles.chart}>
          {months.map(month => (
            <Touchable
              key={month}
              label={describeTotal(month)}
              style={styles.column}
              onPress={() => onSelectMonth(month)}
            >
              <View
                style={[
                  styles.bar,
                  month === view.month && styles.selectedBar,
                  {
                    height:
                      (Math.max(getTotal(month), 0) / Math.max(...totals)) *
                      MAX_BAR_HEIGHT,
                  },
                ]}
              />
              <Text
                variant="chip"
                color={month === view.month ? 'accent' : 'muted'}
                numberOfLines={1}
              >
                {formatDate(`${month}-01`, { month: 'short' })}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Card>
    </>
  );
}
