import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { ChipButton } from '@/components';
import { getItemKey, type CalendarItem } from '@/redux/calendar/calendarItem';
import type { CalendarDay } from '@/redux/calendar/calendarItems';
import type { Conflict } from '@/domain/calendar/conflicts';
import { formatCount } from '@/text/phrases';
import { styles } from './DayChips.styles';

const MAX_CHIP_COUNT = 4;

export interface DayProps {
  day: CalendarDay;
  onOpenConflict(conflict: Conflict<CalendarItem>): void;
  /** Shows the items for which there is no room. */
  onListItems(items: CalendarItem[]): void;
}

/** Stays above the timeline: the day's conflicts, which can be scrolled out of view, and its all-day items. */
export function DayChips({ day, onOpenConflict, onListItems }: DayProps) {
  const navigation = useNavigation();
  const [firstConflict] = day.conflicts;
  const allDayItems = day.items.filter(item => item.isAllDay);
  const visibleItems = allDayItems
    .filter(item => !item.isDone)
    .slice(0, MAX_CHIP_COUNT);
  const hiddenItems = allDayItems.filter(item => !visibleItems.includes(item));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {firstConflict && (
        <ChipButton
          tone="danger"
          icon={TriangleAlert}
          label={formatCount(day.conflicts.length, 'overlap')}
          onPress={() => onOpenConflict(firstConflict)}
        />
      )}
      {visibleItems.map(item => (
        <ChipButton
          key={getItemKey(item)}
          tone={item.tone}
          icon={item.icon}
          label={item.title}
          onPress={() => item.open(navigation)}
        />
      ))}
      {hiddenItems.length > 0 && (
        <ChipButton
          label={`${hiddenItems.length} ${hiddenItems.every(item => item.isDone) ? 'done' : 'more'}`}
          onPress={() => onListItems(hiddenItems)}
        />
      )}
    </ScrollView>
  );
}
