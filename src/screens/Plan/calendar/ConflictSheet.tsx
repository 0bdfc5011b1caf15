import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Button, IconTile, ListRow, Row, Sheet, Text } from '@/components';
import { getItemKey, type CalendarItem } from '@/redux/calendar/calendarItem';
import {
  getOverlapMs,
  SUGGESTED_SLOT_COUNT,
  suggestSlots,
} from '@/domain/calendar/conflicts';
import {
  createDateRange,
  type DateRange,
  type Interval,
} from '@/domain/calendar/dateRanges';
import { MINUTE_MS } from '@/domain/time';
import { useCalendarItems } from '@/hooks/useCalendarItems';
import { useNow } from '@/hooks/useNow';
import { formatInterval } from '@/text/planner/calendar';
import { formatDuration } from '@/text/dates';
import { formatCount } from '@/text/phrases';
import type { CalendarActions } from './calendarActions';

export interface ConflictSelection {
  date: string;
  /** The two items. The sheet offers to move the first that is movable. */
  itemKeys: string[];
}

interface ConflictSheetProps {
  actions: CalendarActions;
  onClose(): void;
}

/** Closes when a sync resolves the conflict. */
export function ConflictSheet({
  date,
  itemKeys,
  actions,
  onClose,
}: ConflictSelection & ConflictSheetProps) {
  const day = createDateRange(date);
  const busyItems = useCalendarItems(day, { isOverview: true }).filter(
    item => item.isBusy,
  );
  const [first, second] = itemKeys.map(key =>
    busyItems.find(item => getItemKey(item) === key),
  );
  const isResolved = !first || !second || getOverlapMs(first, second) === 0;

  useEffect(() => {
    if (isResolved) {
      onClose();
    }
  }, [isResolved, onClose]);

  if (isResolved) {
    return null;
  }
  return (
    <SlotSheet
      item={first.isMovable ? first : second}
      otherItem={first.isMovable ? second : first}
      day={day}
      busyItems={busyItems}
      actions={actions}
      onClose={onClose}
    />
  );
}

interface SlotSheetProps extends ConflictSheetProps {
  item: CalendarItem;
  otherItem: CalendarItem;
  day: DateRange;
  busyItems: CalendarItem[];
}

function SlotSheet({
  item,
  otherItem,
  day,
  busyItems,
  actions,
  onClose,
}: SlotSheetProps) {
  const navigation = useNavigation();
  const now = useNow();
  const { occurrence } = item;
  const overlapMinutes = Math.ceil(getOverlapMs(item, otherItem) / MINUTE_MS);
  const slots = suggestSlots(
    item,
    busyItems.filter(other => other !== item),
    day,
    now,
  );
  const hasEarlierSlots = slots.some(slot => slot.startAt < item.startAt);

  function chooseSlot(slot: Interval): void {
    onClose();
    actions.moveItem(item, slot, { scope: 'one' });
  }

  function editItem(): void {
    onClose();
    if (occurrence) {
      navigation.navigate('EventEditor', {
        eventId: item.recordId,
        date: occurrence.date,
      });
    } else {
      item.open(navigation);
    }
  }

  return (
    <Sheet
      title={`Move ${item.title}?`}
      message={`It overlaps ${otherItem.title} by ${formatDuration(overlapMinutes)}.`}
      onClose={onClose}
    >
      <View>
        {hasEarlierSlots && (
          <Text color="muted">
            It doesn’t fit later that day, but it does earlier.
          </Text>
        )}
        {slots.map(slot => (
          <ListRow
            key={slot.startAt}
            title={formatInterval(slot)}
            value="Move here"
            leading={<IconTile icon={Clock} size={40} />}
            onPress={() => chooseSlot(slot)}
          />
        ))}
        {slots.length < SUGGESTED_SLOT_COUNT && (
          <Text color="muted">
            {slots.length === 0
              ? 'No free slot is left on this day.'
              : `Only ${formatCount(slots.length, 'free slot is', 'free slots are')} left ${hasEarlierSlots ? 'on this' : 'later that'} day.`}
          </Text>
        )}
      </View>
      <Row wraps>
        {otherItem.isMovable && (
          <Button
            isCompact
            grows
            variant="secondary"
            label="Move the other"
            onPress={() => actions.openConflict(day.firstDate, otherItem, item)}
          />
        )}
        <Button
          isCompact
          grows
          variant="secondary"
          label="Pick a time"
          onPress={editItem}
        />
      </Row>
    </Sheet>
  );
}
