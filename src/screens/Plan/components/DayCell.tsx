import { View } from 'react-native';
import { Row, Text, Touchable } from '@/components';
import { formatDayOfMonth, formatLongDate } from '@/text/calendar';
import { useTheme, type ToneName } from '@/theme';
import { useStyles } from './DayCell.styles';

export interface DateSelection {
  selectedDate: string;
  today: string;
  onSelect(date: string): void;
}

interface DayCellProps extends DateSelection {
  date: string;
  dotTones?: ToneName[];
}

export function DayCell({
  date,
  dotTones = [],
  selectedDate,
  today,
  onSelect,
}: DayCellProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const isSelected = date === selectedDate;
  const isToday = date === today;
  const unselectedColor = isToday ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      label={[
        formatLongDate(date),
        isToday && 'today',
        dotTones.length > 0 && 'has plans',
      ]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text
        isTabular
        variant="button"
        color={isSelected ? 'onStrong' : unselectedColor}
      >
        {formatDayOfMonth(date)}
      </Text>
      <Row gap={3} style={styles.dots}>
        {dotTones.map(tone => (
          <View
            key={tone}
            style={[
              styles.dot,
              {
                backgroundColor: isSelected
                  ? colors.onStrong
                  : tones[tone].base,
              },
            ]}
          />
        ))}
      </Row>
    </Touchable>
  );
}
