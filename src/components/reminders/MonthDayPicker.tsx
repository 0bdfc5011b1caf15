import { StyleSheet } from 'react-native';
import { ChipButton, Row } from '..';
import { LAST_MONTH_DAY } from '@/domain/repeatRules';
import { formatMonthDay } from '@/text/repeatRules';
import { DayToggle } from '../fields/DayToggle';

const MONTH_DAYS = Array.from({ length: 31 }, (_value, index) => index + 1);

interface MonthDayPickerProps {
  value: number[];
  onChange(days: number[]): void;
}

export function MonthDayPicker({ value, onChange }: MonthDayPickerProps) {
  const toggleDay = (toggledDay: number) =>
    onChange(
      [...MONTH_DAYS, LAST_MONTH_DAY].filter(
        day => value.includes(day) !== (day === toggledDay),
      ),
    );
  return (
    <Row wraps gap={0}>
      {MONTH_DAYS.map(day => (
        <DayToggle
          key={day}
          text={String(day)}
          label={formatMonthDay(day)}
          isSelected={value.includes(day)}
          onPress={() => toggleDay(day)}
          style={styles.day}
        />
      ))}
      <ChipButton
        label="Last day"
        isSelected={value.includes(LAST_MONTH_DAY)}
        onPress={() => toggleDay(LAST_MONTH_DAY)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { width: '14.28%' },
});
