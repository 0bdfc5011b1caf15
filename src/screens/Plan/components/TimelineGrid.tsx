import { memo } from 'react';
import { View } from 'react-native';
import { ChipButton, Text, Touchable } from '@/components';
import type { CalendarItem } from '@/redux/calendar/calendarItem';
import type { TimelineBlock } from '@/domain/calendar/timelineLayout';
import { groupBy } from '@/domain/collections';
import { combineDateAndTime, HOUR_MS } from '@/domain/time';
import { formatClockTime } from '@/text/dates';
import { useStyles } from './Timeline.styles';

const HOURS = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
);
const SLOT_TIMES = HOURS.flatMap(hour => [`${hour}:00`, `${hour}:30`]);

interface HourLabelsProps {
  hiddenBlocks: TimelineBlock<CalendarItem>[];
  onListItems(items: CalendarItem[]): void;
}

/** Below each hour's label, a button counts the items of that hour that have no column. */
export function HourLabels({ hiddenBlocks, onListItems }: HourLabelsProps) {
  const styles = useStyles();
  const blocksByHour = groupBy(hiddenBlocks, block =>
    Math.floor(block.startAt / HOUR_MS),
  );
  return (
    <View>
      {HOURS.map((hour, hourIndex) => {
        const label = formatClockTime(`${hour}:00`);
        const items = blocksByHour.get(hourIndex)?.map(block => block.item);
        return (
          <View key={hour} style={styles.hour}>
            <Text isTabular variant="caption" color="muted">
              {label}
            </Text>
            {items && (
              <ChipButton
                label={`+${items.length}`}
                accessibilityLabel={`${items.length} more from ${label}`}
                onPress={() => onListItems(items)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

export const SlotButtons = memo(function SlotButtons({
  date,
  onPress,
}: {
  date: string;
  onPress(startAt: number): void;
}) {
  const styles = useStyles();
  return SLOT_TIMES.map(time => (
    <Touchable
      key={time}
      label={`Add an event at ${formatClockTime(time)}`}
      onPress={() => onPress(combineDateAndTime(date, time))}
      style={[styles.slot, time.endsWith(':00') && styles.fullHourSlot]}
    />
  ));
});
