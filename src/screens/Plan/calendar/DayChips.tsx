import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { ChipButton } from '@/components';
import { getItemKey } from '@/redux/calendar/calendarItem';
import type { CalendarDay } from '@/redux/calendar/calendarItems';
import { formatCount } from '@/text/phrases';
import type { CalendarActions } from './calendarActions';
import { styles } from './DayChips.styles';

const MAX_CHIP_COUNT = 4;

interface DayChipsProps {
  day: CalendarDay;
  actions: CalendarActions;
}

/** Stays above the timeline: the day's conflicts, which can be scrolled out of view, and its all-day items. */
export function DayChips({ day, actions }: DayChipsProps) {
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
          onPress={() =>
            actions.openConflict(
              day.date,
              firstConflict.laterItem,
              firstConflict.earlierItem,
            )
          }
        />
      )}
      {visibleItems.map(item => (
        <ChipButton
          key={getItemKey(item)}
          tone={item.tone}
          icon={item.hasReminder ? Bell : item.icon}
          label={item.title}
          onPress={() => item.open(navigation)}
        />
      ))}
      {hiddenItems.length > 0 && (
        <ChipButton
          label={`${hiddenItems.length} ${hiddenItems.every(item => item.isDone) ? 'done' : 'more'}`}
          onPress={() => actions.listItems(day.date, hiddenItems)}
        />
      )}
    </ScrollView>
  );
}
