import { memo } from 'react';
import { View } from 'react-native';
import { ChipButton, Text, Touchable } from '@/components';
import {
  combineDateAndTime,
  DAY_MS,
  getLocalTime,
  HOUR_MS,
} from '@/domain/time';
import type { CalendarDay } from '@/redux/calendar/calendarItems';
import { formatLongDate } from '@/text/planner/calendar';
import { formatClockTime, formatHour } from '@/text/dates';
import { joinWords } from '@/text/phrases';
import type { CalendarActions } from '../calendarActions';
import { layOutDay } from './dayLayout';
import { useStyles } from './Timeline.styles';
import { getTimelineHeight, type TimelineScale } from './timelineScales';

/** Returns the `HH:mm` times of a day that are `stepMs` apart. */
function listTimes(stepMs: number): string[] {
  return Array.from({ length: DAY_MS / stepMs }, (_, index) =>
    getLocalTime(index * stepMs, 'UTC'),
  );
}

export interface TimelineDayProps {
  day: CalendarDay;
  scale: TimelineScale;
  actions: CalendarActions;
}

/** Below each hour's label, a button counts the items of that hour that have no column. */
export const HourLabels = memo(function HourLabels({
  day,
  scale,
  actions,
}: TimelineDayProps) {
  const styles = useStyles();
  const { hiddenBlocksByHour } = layOutDay(day, scale);
  return (
    <View style={styles.labels}>
      {listTimes(HOUR_MS).map((time, hour) => {
        const label = formatClockTime(time);
        const items = hiddenBlocksByHour.get(hour)?.map(block => block.item);
        return (
          <View key={time} style={{ height: scale.hourHeight }}>
            <Text isTabular variant="caption" color="muted">
              {label}
            </Text>
            {items && (
              <ChipButton
                label={`+${items.length}`}
                accessibilityLabel={`${items.length} more from ${label}`}
                onPress={() => actions.listItems(day.date, items)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
});

export const CompactHourLabels = memo(function CompactHourLabels({
  scale,
}: {
  scale: TimelineScale;
}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.compactLabels}>
      {listTimes(HOUR_MS).map((time, hour) => (
        <Text
          key={time}
          isTabular
          variant="micro"
          color="muted"
          align="center"
          style={{ height: scale.hourHeight }}
        >
          {formatHour(hour)}
        </Text>
      ))}
    </View>
  );
});

export const SlotButtons = memo(function SlotButtons({
  date,
  scale,
  onPress,
}: {
  date: string;
  scale: TimelineScale;
  onPress(startAt: number): void;
}) {
  const styles = useStyles();
  const height = getTimelineHeight(scale.slotMs, scale);
  const dateText = scale.isCompact && `on ${formatLongDate(date)}`;
  return listTimes(scale.slotMs).map(time => (
    <Touchable
      key={time}
      label={joinWords(`Add an event at ${formatClockTime(time)}`, dateText)}
      onPress={() => onPress(combineDateAndTime(date, time))}
      style={[{ height }, time.endsWith(':00') && styles.fullHourSlot]}
    />
  ));
});
