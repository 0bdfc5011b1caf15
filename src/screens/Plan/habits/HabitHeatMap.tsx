import { useMemo } from 'react';
import { View } from 'react-native';
import { Card, Column, Row, Text } from '@/components';
import {
  createDateRange,
  DAYS_PER_WEEK,
  listWeeks,
} from '@/domain/calendar/dateRanges';
import { getCheckInStatus, type Habit } from '@/domain/habits/habit';
import { addDays } from '@/domain/time';
import { formatDate } from '@/text/dates';
import { formatCount } from '@/text/phrases';
import { useStyles } from './HabitHeatMap.styles';

const WEEK_COUNT = 20;
const CELL_GAP = 3;

/** One column per week, with Monday at the top. */
export function HabitHeatMap({
  habit,
  today,
}: {
  habit: Habit;
  today: string;
}) {
  const styles = useStyles();
  const firstDate = addDays(today, (1 - WEEK_COUNT) * DAYS_PER_WEEK);
  const weeks = useMemo(
    () => listWeeks(createDateRange(firstDate, today)),
    [firstDate, today],
  );
  const doneCount = weeks
    .flat()
    .filter(date => getCheckInStatus(habit, date) === 'done').length;
  const getCellStyle = (date: string) =>
    styles[
      getCheckInStatus(habit, date) ?? (date > today ? 'future' : 'empty')
    ];
  return (
    <Card style={styles.card}>
      <Text variant="row">
        {formatCount(doneCount, 'check-in')} in {WEEK_COUNT} weeks
      </Text>
      <Row aria-hidden gap={CELL_GAP}>
        {weeks.map(week => (
          <Column key={week[0]} flex={1} gap={CELL_GAP}>
            {week.map(date => (
              <View key={date} style={[styles.cell, getCellStyle(date)]} />
            ))}
          </Column>
        ))}
      </Row>
      <Row aria-hidden justify="space-between">
        <Text variant="caption" color="muted">
          {formatDate(firstDate, { month: 'long' })}
        </Text>
        <Text variant="caption" color="muted">
          This week
        </Text>
      </Row>
    </Card>
  );
}
