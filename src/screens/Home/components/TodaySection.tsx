import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {
  Button,
  IconTile,
  ListRow,
  RowCard,
  SectionHeader,
} from '@/components';
import { addDays } from '@/domain/time';
import { useCalendarDay } from '@/hooks/useCalendarItems';
import { getItemKey, type CalendarItem } from '@/redux/calendar/calendarItem';
import type { CalendarDay } from '@/redux/calendar/calendarItems';
import { formatCount } from '@/text/phrases';
import { TodayRow } from './TodayRow';

const MAX_ROW_COUNT = 6;

interface TodaySectionProps {
  day: CalendarDay;
  /** The items of `day` to list. */
  items: CalendarItem[];
  onToggle(): void;
}

export function TodaySection({ day, items, onToggle }: TodaySectionProps) {
  const navigation = useNavigation();
  const hiddenCount = items.length - MAX_ROW_COUNT;
  const openTimeline = (date?: string) =>
    navigation.navigate('Tabs', {
      screen: 'Plan',
      params: { view: 'calendar', date },
    });
  return (
    <>
      <SectionHeader
        title="Today"
        action={{ label: 'Open timeline', onPress: () => openTimeline() }}
      />
      <RowCard>
        {items.slice(0, MAX_ROW_COUNT).map(item => (
          <TodayRow
            key={getItemKey(item)}
            item={item}
            today={day.date}
            hasConflict={day.conflictingItems.has(item)}
            onToggle={onToggle}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={`${hiddenCount} more today`}
            onPress={() => openTimeline()}
          />
        )}
        {items.length === 0 && (
          <EmptyDayRow day={day} onOpenDate={openTimeline} />
        )}
      </RowCard>
    </>
  );
}

function EmptyDayRow({
  day,
  onOpenDate,
}: {
  day: CalendarDay;
  onOpenDate(date: string): void;
}) {
  const tomorrow = useCalendarDay(addDays(day.date, 1));
  const itemCount = tomorrow.items.filter(item => !item.isDone).length;
  return (
    <ListRow
      title={day.items.length > 0 ? 'Nothing else today' : 'Nothing planned'}
      leading={<IconTile icon={CalendarCheck} tone="neutral" size={32} />}
      {...(itemCount > 0 && {
        subtitle: `${formatCount(itemCount, 'thing')} tomorrow`,
        hasChevron: true,
        onPress: () => onOpenDate(tomorrow.date),
      })}
    />
  );
}
