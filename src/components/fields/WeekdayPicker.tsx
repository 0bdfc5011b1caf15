import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { toggleItem } from '@/domain/collections';
import { WEEKDAY_CODES } from '@/domain/repeatRules';
import { formatWeekday } from '@/text/dates';
import { TOUCH_TARGET } from '@/theme';
import { DayToggle } from './DayToggle';
import { Row } from '../Layout';

const MIN_ROW_WIDTH = WEEKDAY_CODES.length * TOUCH_TARGET;

interface WeekdayPickerProps {
  /** Ascending weekday indexes, with 0 for Monday. */
  value: number[];
  onChange(weekdays: number[]): void;
}

/** Takes two rows if one is too narrow for seven touch targets. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const [isNarrow, setIsNarrow] = useState(false);
  return (
    <Row
      wraps
      gap={0}
      style={styles.row}
      onLayout={event =>
        setIsNarrow(event.nativeEvent.layout.width < MIN_ROW_WIDTH)
      }
    >
      {WEEKDAY_CODES.map((code, index) => (
        <DayToggle
          key={code}
          text={formatWeekday(index, 'narrow')}
          label={formatWeekday(index, 'long')}
          isSelected={value.includes(index)}
          onPress={() => onChange(toggleItem(value, index).sort())}
          style={isNarrow ? styles.wrappedDay : styles.day}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -10 },
  day: { flex: 1 },
  wrappedDay: { width: '25%' },
});
