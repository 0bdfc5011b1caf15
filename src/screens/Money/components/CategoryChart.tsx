import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { Button, Column, Row, Text, Touchable } from '@/components';
import { CATEGORY_APPEARANCES } from '@/components/money/CategoryTile';
import { sumAmounts } from '@/domain/money/amounts';
import type { CountedExpense } from '@/domain/money/ownShares';
import type { CategoryTotal } from '@/domain/money/totals';
import { useAppSelector } from '@/hooks/useStore';
import { selectCategoryTotals } from '@/redux/money/spending';
import { NO_CATEGORY_NAME } from '@/text/money/expenses';
import { allowLineBreak } from '@/text/money/amounts';
import { useTheme, type ToneName } from '@/theme';
import { ACCENT_NAMES } from '@/theme/colors';
import type { DashboardView } from '../dashboardView';
import {
  CHART_RADIUS,
  DIGIT_WIDTH,
  MAX_CHART_RADIUS,
  MIN_LEGEND_WIDTH,
  RING_WIDTH,
  styles,
} from './CategoryChart.styles';

const COLLAPSED_ROW_COUNT = 4;
const MAX_LARGE_TOTAL_LENGTH = 7;
const MAX_MEDIUM_TOTAL_LENGTH = 10;

interface Slice extends CategoryTotal {
  tone: ToneName;
}

/** Gives each slice its category's tone, or a free one if a larger slice has taken that. */
function assignTones(totals: CategoryTotal[]): Slice[] {
  const freeTones = new Set<ToneName>([...ACCENT_NAMES, 'danger']);
  return totals.map(total => {
    const ownTone = total.category
      ? CATEGORY_APPEARANCES[total.category.icon].tone
      : 'neutral';
    const [freeTone = 'neutral'] = freeTones;
    const tone =
      ownTone === 'neutral' || freeTones.has(ownTone) ? ownTone : freeTone;
    freeTones.delete(tone);
    return { ...total, tone };
  });
}

/** A category with only unconverted shares would read as zero. */
function hasCountedExpense({
  expenses,
}: {
  expenses: CountedExpense[];
}): boolean {
  return expenses.some(expense => !expense.unconvertedShare);
}

export function CategoryChart({
  view: { space, month, formatTotal },
}: {
  view: DashboardView;
}) {
  const navigation = useNavigation();
  const { colors, tones, textScale } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const slices = assignTones(
    useAppSelector(state =>
      selectCategoryTotals(state, space.id, month),
    ).filter(hasCountedExpense),
  );
  const totalText = formatTotal(sumAmounts(slices.map(slice => slice.amount)));
  const hasLongAmounts = totalText.length > MAX_MEDIUM_TOTAL_LENGTH;
  // Long amounts move the legend below the chart, where the names still fit.
  const legendWidth =
    MIN_LEGEND_WIDTH +
    Math.max(totalText.length - MAX_LARGE_TOTAL_LENGTH, 0) * DIGIT_WIDTH;
  const scaledLength = totalText.length * textScale;
  const overflowLength = Math.max(scaledLength - MAX_MEDIUM_TOTAL_LENGTH, 0);
  const radius = Math.min(
    CHART_RADIUS + (overflowLength * DIGIT_WIDTH) / 2,
    MAX_CHART_RADIUS,
  );
  const chartData = slices
    .filter(slice => slice.amount > 0)
    .map(slice => ({ value: slice.amount, color: tones[slice.tone].base }));

  function renderLegendRow({ category, amount, tone }: Slice) {
    const name = category?.name ?? NO_CATEGORY_NAME;
    return (
      <Touchable
        key={category?.id ?? name}
        label={`${name}, ${formatTotal(amount)} spent`}
        style={[styles.legendRow, hasLongAmounts && styles.wrappedRow]}
        onPress={() =>
          navigation.navigate('CategorySpending', {
            spaceId: space.id,
            month,
            categoryId: category?.id,
          })
        }
      >
        <View style={[styles.dot, { backgroundColor: tones[tone].base }]} />
        <Text
          variant="caption"
          color="muted"
          numberOfLines={2}
          style={hasLongAmounts ? styles.fullName : styles.name}
        >
          {name}
        </Text>
        <Text variant="button" isTabular>
          {formatTotal(amount)}
        </Text>
      </Touchable>
    );
  }

  if (slices.length === 0) {
    return null;
  }
  return (
    <>
      <Row wraps justify="center" gap={16}>
        <View style={styles.chart}>
          <View aria-hidden>
            <PieChart
              donut
              data={
                chartData.length > 0
                  ? chartData
                  : [{ value: 1, color: colors.inset }]
              }
              radius={radius}
              innerRadius={radius - RING_WIDTH}
              innerCircleColor={colors.surface}
            />
          </View>
          <Column gap={0} align="center" justify="center" style={styles.hole}>
            <Text
              variant={
                scaledLength > MAX_LARGE_TOTAL_LENGTH ? 'button' : 'section'
              }
              align="center"
              numberOfLines={2}
              adjustsFontSizeToFit
            >
              {allowLineBreak(totalText)}
            </Text>
            <Text variant="caption" color="muted">
              spent
            </Text>
          </Column>
        </View>
        <View style={[styles.legend, { flexBasis: legendWidth * textScale }]}>
          {slices
            .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
            .map(renderLegendRow)}
        </View>
      </Row>
      {slices.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          label={
            isExpanded ? 'Show fewer' : `Show all ${slices.length} categories`
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
