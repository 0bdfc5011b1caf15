import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Chip, Icon, IconTile, Row, Text, Touchable } from '@/components';
import { describeItem, type CalendarItem } from '@/redux/calendar/calendarItem';
import type { Conflict } from '@/domain/calendar/conflicts';
import type { TimelineBlock } from '@/domain/calendar/timelineLayout';
import { joinDetails } from '@/text/phrases';
import { useTheme } from '@/theme';
import { getTimelineHeight, SLOT_HEIGHT } from './Timeline.styles';
import { useStyles } from './TimelineItem.styles';

interface TimelineItemProps extends TimelineBlock<CalendarItem> {
  conflict: Conflict<CalendarItem> | undefined;
  onOpenConflict(conflict: Conflict<CalendarItem>): void;
}

export const TimelineItem = memo(function TimelineItem({
  item,
  startAt,
  endAt,
  columnIndex,
  columnCount,
  conflict,
  onOpenConflict,
}: TimelineItemProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { tones, textScale } = useTheme();
  const tone = item.isDone ? 'neutral' : item.tone;
  const caption = joinDetails(item.chip?.label, describeItem(item));
  const height = getTimelineHeight(endAt - startAt);
  const scaledSlotCount = height / (SLOT_HEIGHT * textScale);
  const hasRoomForChip = scaledSlotCount >= 2 && columnCount <= 2;
  const position: ViewStyle = {
    top: getTimelineHeight(startAt),
    height,
    left: `${(100 * columnIndex) / columnCount}%`,
    width: `${100 / columnCount}%`,
  };
  return (
    <View style={[styles.frame, position]}>
      <Touchable
        label={`${item.title}, ${caption}`}
        onPress={() => item.open(navigation)}
        style={[
          styles.block,
          { backgroundColor: tones[tone].tint },
          scaledSlotCount >= 1.5 && styles.tall,
          conflict && height < 2 * SLOT_HEIGHT && styles.besideBadge,
        ]}
      >
        <Row gap={5}>
          {columnCount <= 2 && <Icon icon={item.icon} size={14} color={tone} />}
          <Text
            variant="caption"
            color={tone}
            numberOfLines={scaledSlotCount >= (conflict ? 3 : 2) ? 2 : 1}
            style={styles.title}
          >
            {item.title}
          </Text>
        </Row>
        {scaledSlotCount >= 1 && (
          <Text
            variant="chip"
            color={tone}
            numberOfLines={1}
            style={styles.caption}
          >
            {caption}
          </Text>
        )}
      </Touchable>
      {conflict && (
        <Touchable
          label={`Overlap, ${item.title} with ${conflict.earlierItem.title}`}
          onPress={() => onOpenConflict(conflict)}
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
  );
});
