import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {
  Button,
  IconTile,
  ListRow,
  RowCard,
  SectionHeader,
} from '@/components';
import { getItemKey } from '@/redux/calendar/calendarItem';
import { CalendarItemRow } from '@/components/calendar/CalendarItemRow';
import { useCalendarDay } from '@/hooks/useCalendarItems';
import { sortByNumber } from '@/domain/collections';
import { getLocalDate } from '@/domain/time';

const MAX_ROW_COUNT = 6;

/** Lists what is left of today: the timed items, then those without a time. */
export function TodaySection({ now }: { now: number }) {
  const navigation = useNavigation();
  const { items, conflictingItems } = useCalendarDay(getLocalDate(now));
  const remainingItems = sortByNumber(
    items.filter(item => !(item.isDone ?? item.endAt <= now)),
    item => (item.isAllDay ? 1 : 0),
  );
  const hiddenCount = remainingItems.length - MAX_ROW_COUNT;
  const openTimeline = () =>
    navigation.navigate('Tabs', {
      screen: 'Plan',
      params: { view: 'calendar' },
    });
  return (
    <>
      <SectionHeader
        title="Today"
        action={{ label: 'Open timeline', onPress: openTimeline }}
      />
      <RowCard>
        {remainingItems.slice(0, MAX_ROW_COUNT).map(item => (
          <CalendarItemRow
            key={getItemKey(item)}
            item={item}
            hasConflict={conflictingItems.has(item)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={`${hiddenCount} more today`}
            onPress={openTimeline}
          />
        )}
        {remainingItems.length === 0 && (
          <ListRow
            title={items.length > 0 ? 'Nothing else today' : 'Nothing planned'}
            subtitle="Today’s events, tasks and reminders show up here."
            leading={<IconTile icon={CalendarCheck} tone="neutral" />}
          />
        )}
      </RowCard>
    </>
  );
}
