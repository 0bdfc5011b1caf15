import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '@/components';
import { sortByNumber } from '@/domain/collections';
import { getWeekdayIndex } from '@/domain/time';
import { getItemKey } from '@/redux/calendar/calendarItem';
import type { CalendarDay } from '@/redux/calendar/calendarItems';
import { formatDayOfMonth, formatLongDate } from '@/text/planner/calendar';
import { formatWeekday } from '@/text/dates';
import { formatNames } from '@/text/phrases';
import type { CalendarActions } from './calendarActions';
import { describeDay, summarizeDay } from './daySummary';
import { CompactBlock } from './timeline/ItemBlock';
import { useStyles } from './WeekView.styles';

const MAX_ALL_DAY_LINE_COUNT = 2;
const ALL_DAY_LINE_HEIGHT = 20;

interface WeekHeaderProps {
  days: CalendarDay[];
  today: string;
  actions: CalendarActions;
  onOpenDay(date: string): void;
}

/** The dates and their all-day items, which stay above the week's timeline. */
export function WeekHeader({
  days,
  today,
  actions,
  onOpenDay,
}: WeekHeaderProps) {
  const styles = useStyles();
  const hasAllDayItems = days.some(day =>
    day.items.some(item => item.isAllDay),
  );
  return (
    <View style={styles.header}>
      <Row gap={0} style={styles.dates}>
        {days.map(day => (
          <DateButton
            key={day.date}
            day={day}
            today={today}
            onPress={() => onOpenDay(day.date)}
          />
        ))}
      </Row>
      {hasAllDayItems && (
        <Row gap={0} align="flex-start">
          <Text
            aria-hidden
            variant="micro"
            color="muted"
            align="center"
            style={styles.allDayLabel}
          >
            All day
          </Text>
          {days.map(day => (
            <AllDayCell key={day.date} day={day} actions={actions} />
          ))}
        </Row>
      )}
    </View>
  );
}

function DateButton({
  day,
  today,
  onPress,
}: {
  day: CalendarDay;
  today: string;
  onPress(): void;
}) {
  const styles = useStyles();
  const summary = summarizeDay(day);
  const isToday = day.date === today;
  return (
    <Touchable
      label={describeDay(summary, today)}
      onPress={onPress}
      style={[styles.date, isToday && styles.today]}
    >
      <Text variant="caption" color={isToday ? 'accent' : 'muted'}>
        {formatWeekday(getWeekdayIndex(day.date), 'narrow')}
      </Text>
      <Text isTabular variant="button" color={isToday ? 'accent' : 'text'}>
        {formatDayOfMonth(day.date)}
      </Text>
      <Row gap={3} style={styles.markers}>
        {summary.hasRepeatingReminders && (
          <Icon icon={Bell} size={10} color="muted" />
        )}
        {summary.conflictCount > 0 && (
          <Icon icon={TriangleAlert} size={10} color="danger" />
        )}
      </Row>
    </Touchable>
  );
}

/** One touch target, because its lines are too small: it opens a single item, and lists several. */
function AllDayCell({
  day,
  actions,
}: {
  day: CalendarDay;
  actions: CalendarActions;
}) {
  const navigation = useNavigation();
  const styles = useStyles();
  const items = sortByNumber(
    day.items.filter(item => item.isAllDay),
    item => (item.isDone ? 1 : 0),
  );
  const [firstItem] = items;
  if (!firstItem) {
    return <Column flex={1} />;
  }
  const visibleItems =
    items.length > MAX_ALL_DAY_LINE_COUNT
      ? items.slice(0, MAX_ALL_DAY_LINE_COUNT - 1)
      : items;
  return (
    <Touchable
      label={`All day on ${formatLongDate(day.date)}: ${formatNames(items.map(item => item.title))}`}
      onPress={() =>
        items.length === 1
          ? firstItem.open(navigation)
          : actions.listItems(day.date, items)
      }
      style={styles.allDayCell}
    >
      {visibleItems.map(item => (
        <View key={getItemKey(item)} style={{ height: ALL_DAY_LINE_HEIGHT }}>
          <CompactBlock
            item={item}
            height={ALL_DAY_LINE_HEIGHT}
            columnCount={1}
            hasConflict={false}
          />
        </View>
      ))}
      {visibleItems.length < items.length && (
        <Text variant="micro" color="muted" align="center">
          +{items.length - visibleItems.length}
        </Text>
      )}
    </Touchable>
  );
}
