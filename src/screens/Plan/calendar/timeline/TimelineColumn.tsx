import { memo } from 'react';
import { Text, Touchable } from '@/components';
import { getItemKey } from '@/redux/calendar/calendarItem';
import { formatLongDate } from '@/text/planner/calendar';
import { formatTime } from '@/text/dates';
import { layOutDay } from './dayLayout';
import { useStyles } from './Timeline.styles';
import { SlotButtons, type TimelineDayProps } from './TimelineGrid';
import { TimelineItem } from './TimelineItem';
import type { DragHandlers } from './useTimelineDrag';

/** One day's empty slots and blocks. */
export const TimelineColumn = memo(function TimelineColumn({
  day,
  scale,
  actions,
  dragHandlers,
}: TimelineDayProps & { dragHandlers: DragHandlers }) {
  return (
    <>
      <SlotButtons date={day.date} scale={scale} onPress={actions.addEvent} />
      {layOutDay(day, scale).blocks.map(block => (
        <TimelineItem
          key={getItemKey(block.item)}
          {...block}
          date={day.date}
          conflict={day.conflicts.find(
            ({ laterItem }) => laterItem === block.item,
          )}
          scale={scale}
          actions={actions}
          dragHandlers={dragHandlers}
        />
      ))}
      {scale.isCompact && (
        <HiddenItemBadges day={day} scale={scale} actions={actions} />
      )}
    </>
  );
});

/** The days of a week share the hour labels, so each counts its hidden items in its own column. */
function HiddenItemBadges({ day, scale, actions }: TimelineDayProps) {
  const styles = useStyles();
  return [...layOutDay(day, scale).hiddenBlocksByHour].map(([hour, blocks]) => {
    const items = blocks.map(block => block.item);
    return (
      <Touchable
        key={hour}
        label={`${items.length} more from ${formatTime(items[0]!.startAt)} on ${formatLongDate(day.date)}`}
        onPress={() => actions.listItems(day.date, items)}
        style={[styles.moreBadge, { top: (hour + 1) * scale.hourHeight }]}
      >
        <Text variant="micro">+{items.length}</Text>
      </Touchable>
    );
  });
}
