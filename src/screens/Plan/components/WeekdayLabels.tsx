import { Column, Row, Text } from '@/components';
import { ALL_WEEKDAYS } from '@/domain/habits/habit';
import { getWeekdayIndex } from '@/domain/time';
import { formatWeekday } from '@/text/dates';

/** The initials above a row of days. The weekday of `today` is emphasized. */
export function WeekdayLabels({ today }: { today?: string }) {
  const todayIndex = today && getWeekdayIndex(today);
  return (
    <Row aria-hidden gap={0}>
      {ALL_WEEKDAYS.map(index => (
        <Column key={index} flex={1}>
          <Text
            align="center"
            variant={index === todayIndex ? 'chip' : 'caption'}
            color={index === todayIndex ? 'accent' : 'muted'}
          >
            {formatWeekday(index, 'narrow')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
