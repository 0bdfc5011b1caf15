import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  IconTile,
  ListRow,
  Row,
  Sheet,
  showToast,
  Text,
} from '@/components';
import { MoveNoticeBanner } from '@/components/attendance/MoveNoticeBanner';
import { getItemKey, type CalendarItem } from '@/redux/calendar/calendarItem';
import {
  getOverlapMs,
  SUGGESTED_SLOT_COUNT,
  suggestSlots,
  type Conflict,
} from '@/domain/calendar/conflicts';
import { createDateRange, type Interval } from '@/domain/calendar/dateRanges';
import { MINUTE_MS } from '@/domain/time';
import { useCalendarItems } from '@/hooks/useCalendarItems';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsEventAnnounced } from '@/redux/teams/eventAnnouncements';
import type { UndoWrite } from '@/redux/sync/writeQueue';
import { formatInterval } from '@/text/calendar';
import { formatDuration, formatTime } from '@/text/dates';
import { formatCount } from '@/text/phrases';

interface ConflictSheetProps {
  date: string;
  conflict: Conflict<CalendarItem>;
  onClose(): void;
}

export function ConflictSheet({
  date,
  conflict: { earlierItem, laterItem },
  onClose,
}: ConflictSheetProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const day = createDateRange(date);
  const dayItems = useCalendarItems(day, { isOverview: true });
  const [item, setItem] = useState(laterItem.moveTo ? laterItem : earlierItem);
  const isAnnounced = useAppSelector(state =>
    selectIsEventAnnounced(state, item.recordId, now),
  );
  const otherItem = item === laterItem ? earlierItem : laterItem;
  const overlapMinutes = Math.ceil(getOverlapMs(item, otherItem) / MINUTE_MS);
  const busyItems = dayItems.filter(
    other => other.isBusy && getItemKey(other) !== getItemKey(item),
  );
  const slots = suggestSlots(item, busyItems, day, now);
  const hasEarlierSlots = slots.some(slot => slot.startAt < item.startAt);

  function moveItem(slot: Interval): UndoWrite | void {
    return item.moveTo && dispatch(item.moveTo(slot));
  }

  function moveItemBack(): void {
    moveItem(item);
  }

  function chooseSlot(slot: Interval): void {
    onClose();
    const undoMove = moveItem(slot) ?? moveItemBack;
    // The sheet has said that attendees are told at once, which no Undo can take back.
    showToast(
      `Moved to ${formatTime(slot.startAt)}`,
      isAnnounced ? undefined : undoMove,
    );
  }

  function editItem(): void {
    onClose();
    item.open(navigation);
  }

  return (
    <Sheet
      title={`Move ${item.title}?`}
      message={`It overlaps ${otherItem.title} by ${formatDuration(overlapMinutes)}.`}
      onClose={onClose}
    >
      {isAnnounced && <MoveNoticeBanner />}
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
              ? 'No free slot is'
              : `Only ${formatCount(slots.length, 'free slot is', 'free slots are')}`}{' '}
            left on this day.
          </Text>
        )}
      </View>
      <Row wraps>
        {otherItem.moveTo && (
          <Button
            isCompact
            grows
            variant="secondary"
            label="Move the other"
            onPress={() => setItem(otherItem)}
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
