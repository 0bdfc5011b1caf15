import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Column, Row, useSyncedScrollProps } from '@/components';
import { getItemKey } from '@/redux/calendar/calendarItem';
import {
  getTimeOfDayMs,
  layOutTimeline,
} from '@/domain/calendar/timelineLayout';
import { HOUR_MS } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import type { DayProps } from './DayChips';
import { getTimelineHeight, useStyles } from './Timeline.styles';
import { HourLabels, SlotButtons } from './TimelineGrid';
import { TimelineItem } from './TimelineItem';

const MAX_COLUMN_COUNT = 3;
const EMPTY_DAY_START_MS = 8 * HOUR_MS;
const SCROLL_MARGIN_MS = HOUR_MS / 2;

interface TimelineProps extends DayProps {
  isToday: boolean;
  onPressSlot(startAt: number): void;
}

export function Timeline({
  day,
  isToday,
  onPressSlot,
  onOpenConflict,
  onListItems,
}: TimelineProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const nowMs = getTimeOfDayMs(useNow(), day.date);
  const { blocks, hiddenBlocks } = layOutTimeline(
    day.items.filter(item => !item.isAllDay),
    day.date,
    MAX_COLUMN_COUNT,
  );

  function scrollToInitialTime(): void {
    const timeMs = isToday ? nowMs : (blocks[0]?.startAt ?? EMPTY_DAY_START_MS);
    scrollRef.current?.scrollTo({
      y: getTimelineHeight(Math.max(0, timeMs - SCROLL_MARGIN_MS)),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToInitialTime}
      {...useSyncedScrollProps()}
    >
      <Row align="flex-start" style={styles.content}>
        <HourLabels hiddenBlocks={hiddenBlocks} onListItems={onListItems} />
        <Column flex={1} gap={0}>
          <SlotButtons date={day.date} onPress={onPressSlot} />
          {blocks.map(block => (
            <TimelineItem
              key={getItemKey(block.item)}
              {...block}
              conflict={day.conflicts.find(
                ({ laterItem }) => laterItem === block.item,
              )}
              onOpenConflict={onOpenConflict}
            />
          ))}
          {isToday && (
            <View style={[styles.nowLine, { top: getTimelineHeight(nowMs) }]}>
              <View style={styles.nowDot} />
            </View>
          )}
        </Column>
      </Row>
    </ScrollView>
  );
}
