import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import type { CalendarDay } from '@/redux/calendar/calendarItems';
import { formatDayOfMonth } from '@/text/planner/calendar';
import type { DateSelection } from './calendarActions';
import { useStyles } from './DayCell.styles';
import { describeDay, summarizeDay } from './daySummary';

/** A date above a bar, whose length shows how full the day is. */
export function DayCell({
  day,
  selectedDate,
  today,
  onSelect,
}: DateSelection & { day: CalendarDay }) {
  const styles = useStyles();
  const summary = summarizeDay(day);
  const isSelected = day.date === selectedDate;
  const isToday = day.date === today;
  const unselectedColor = isToday ? 'accent' : 'text';
  const barStyle = [styles.bar, isSelected && styles.selectedBar];
  return (
    <Touchable
      role="radio"
      label={describeDay(summary, today)}
      aria-checked={isSelected}
      onPress={() => onSelect(day.date)}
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
        {formatDayOfMonth(day.date)}
      </Text>
      <View style={styles.meter}>
        {day.items.length > 0 && (
          <>
            <View style={[barStyle, styles.track]} />
            <View style={[barStyle, { width: `${100 * summary.load}%` }]} />
          </>
        )}
      </View>
      {summary.conflictCount > 0 && (
        <View style={styles.conflict}>
          <Icon
            icon={TriangleAlert}
            size={10}
            color={isSelected ? 'onStrong' : 'danger'}
          />
        </View>
      )}
    </Touchable>
  );
}
