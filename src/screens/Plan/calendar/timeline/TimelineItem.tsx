import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useEffect, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Chip, IconTile, Touchable, type TouchableProps } from '@/components';
import type { Conflict } from '@/domain/calendar/conflicts';
import type { Interval } from '@/domain/calendar/dateRanges';
import { applyMoveOffset, MOVE_STEP_MS } from '@/domain/calendar/moves';
import type { TimelineBlock } from '@/domain/calendar/timelineLayout';
import { getItemKey, type CalendarItem } from '@/redux/calendar/calendarItem';
import { joinWithCommas } from '@/text/phrases';
import { formatLongDate } from '@/text/planner/calendar';
import { TOUCH_TARGET, useTheme } from '@/theme';
import type { CalendarActions } from '../calendarActions';
import { CompactBlock, getBlockCaption, WideBlock } from './ItemBlock';
import { useStyles } from './TimelineItem.styles';
import { getTimelineHeight, type TimelineScale } from './timelineScales';
import type { DragHandlers } from './useTimelineDrag';

const LONG_PRESS_MS = 350;

/** What a screen reader offers instead of the drag. */
const MOVE_ACTIONS = [
  {
    name: 'earlier',
    label: 'Move 15 minutes earlier',
    dayCount: 0,
    timeMs: -MOVE_STEP_MS,
  },
  {
    name: 'later',
    label: 'Move 15 minutes later',
    dayCount: 0,
    timeMs: MOVE_STEP_MS,
  },
  {
    name: 'previousDay',
    label: 'Move to the day before',
    dayCount: -1,
    timeMs: 0,
  },
  { name: 'nextDay', label: 'Move to the next day', dayCount: 1, timeMs: 0 },
];

interface TimelineItemProps extends TimelineBlock<CalendarItem> {
  /** The block with the free time around it that also responds to a touch. */
  touchInterval: Interval;
  date: string;
  conflict: Conflict<CalendarItem> | undefined;
  scale: TimelineScale;
  actions: CalendarActions;
  dragHandlers: DragHandlers;
}

export const TimelineItem = memo(function TimelineItem({
  item,
  startAt,
  endAt,
  columnIndex,
  columnCount,
  touchInterval,
  date,
  conflict,
  scale,
  actions,
  dragHandlers,
}: TimelineItemProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { textScale } = useTheme();
  const top = getTimelineHeight(touchInterval.startAt, scale);
  const height = getTimelineHeight(endAt - startAt, scale);
  const position: ViewStyle = {
    top,
    height: getTimelineHeight(touchInterval.endAt, scale) - top,
    left: `${(100 * columnIndex) / columnCount}%`,
    width: `${100 / columnCount}%`,
  };
  const blockFrame = { height, top: getTimelineHeight(startAt, scale) - top };
  const hasRoomForChip =
    height >= 2 * TOUCH_TARGET * textScale && columnCount <= 2;
  const Block = scale.isCompact ? CompactBlock : WideBlock;

  const itemKey = getItemKey(item);
  // A sync can remove the item during its drag, and then the gesture never ends.
  useEffect(
    () => () => dragHandlers.endDrag(itemKey, false),
    [dragHandlers, itemKey],
  );

  const [isDragged, setIsDragged] = useState(false);
  const { isMovable = false } = item;
  const drag = Gesture.Pan()
    .enabled(isMovable)
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ y }) => {
      setIsDragged(true);
      dragHandlers.startDrag(item, date, top + y);
    })
    .onUpdate(event => dragHandlers.updateDrag(event))
    .onEnd((_event, isDropped) => {
      setIsDragged(false);
      dragHandlers.endDrag(itemKey, isDropped);
    });
  const moveProps: Partial<TouchableProps> = {
    // With a long-press handler, the release that ends a drag is not also a press.
    onLongPress: () => {},
    delayLongPress: LONG_PRESS_MS,
    accessibilityActions: MOVE_ACTIONS.map(({ name, label }) => ({
      name,
      label,
    })),
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const offset = MOVE_ACTIONS.find(({ name }) => name === actionName);
      if (offset) {
        actions.moveItem(item, applyMoveOffset(item, date, offset));
      }
    },
  };

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={[styles.frame, position]}>
        <Touchable
          {...(isMovable && moveProps)}
          label={joinWithCommas(
            item.title,
            scale.isCompact && formatLongDate(date),
            getBlockCaption(item),
            item.hasReminder && 'has a reminder',
          )}
          onPress={() => item.open(navigation)}
          style={styles.fill}
        >
          {isDragged && <View style={[styles.outline, blockFrame]} />}
          <View style={[blockFrame, isDragged && styles.hidden]}>
            <Block
              item={item}
              height={height}
              columnCount={columnCount}
              hasConflict={conflict !== undefined}
            />
          </View>
        </Touchable>
        {conflict && !scale.isCompact && (
          <Touchable
            label={`Overlap, ${item.title} with ${conflict.earlierItem.title}`}
            onPress={() =>
              actions.openConflict(date, item, conflict.earlierItem)
            }
            style={styles.badge}
          >
            {hasRoomForChip ? (
              <Chip tone="danger" icon={TriangleAlert} label="Overlap" />
            ) : (
              <IconTile tone="danger" icon={TriangleAlert} size={28} />
            )}
          </Touchable>
        )}
      </View>
    </GestureDetector>
  );
});
