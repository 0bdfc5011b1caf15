import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Card, Column, IconButton, Row, Text } from '@/components';
import {
  getMonthRange,
  getMonthStart,
  listWeeks,
} from '@/domain/calendar/dateRanges';
import { formatMonthAndYear } from '@/text/planner/calendar';
import { CARD_PADDING, styles } from './MonthGrid.styles';
import { SwipePager } from './SwipePager';
import { useWeekCardInsets } from './useWeekCardInsets';
import { WeekdayLabels } from './WeekdayLabels';

interface MonthGridProps {
  /** Any day of the month. */
  date: string;
  onChangeMonth(firstDate: string): void;
  renderDay(date: string): ReactElement;
}

export function MonthGrid({ date, onChangeMonth, renderDay }: MonthGridProps) {
  const month = getMonthRange(date);
  const moveMonth = (monthOffset: number) =>
    onChangeMonth(getMonthStart(date, monthOffset));
  const insets = useWeekCardInsets(CARD_PADDING);
  return (
    <SwipePager style={{ marginHorizontal: insets.margin }} onSwipe={moveMonth}>
      <Card style={[styles.card, { paddingHorizontal: insets.padding }]}>
        <Row gap={0} justify="space-between">
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label="Previous month"
            onPress={() => moveMonth(-1)}
          />
          <Text
            role="heading"
            variant="row"
            align="center"
            style={styles.title}
          >
            {formatMonthAndYear(date)}
          </Text>
          <IconButton
            icon={ChevronRight}
            variant="plain"
            label="Next month"
            onPress={() => moveMonth(1)}
          />
        </Row>
        <WeekdayLabels />
        {listWeeks(month).map(week => (
          <Row key={week[0]} gap={0}>
            {week.map(day =>
              day >= month.firstDate && day <= month.lastDate ? (
                renderDay(day)
              ) : (
                <Column key={day} flex={1} />
              ),
            )}
          </Row>
        ))}
      </Card>
    </SwipePager>
  );
}
