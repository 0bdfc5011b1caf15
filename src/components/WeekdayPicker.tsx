import { StyleSheet } from 'react-native';
import { toggleItem } from '@/domain/collections';
import { WEEKDAY_CODES } from '@/domain/recurrence';
import { formatWeekday } from '@/text/dates';
import { DayToggle } from './DayToggle';
import { Row } from './Layout';

interface WeekdayPickerProps {
  /** Ascending weekday indexes, with 0 for Monday. */
  value: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  return (
    <Row gap={0}>
      {WEEKDAY_CODES.map((code, index) => (
        <DayToggle
          key={code}
          text={formatWeekday(index, 'narrow')}
          label={formatWeekday(index, 'long')}
          isSelected={value.includes(index)}
          onPress={() => onChange(toggleItem(value, index).sort())}
          style={styles.day}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1 },
});
