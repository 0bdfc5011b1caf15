import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Column, Row, Text, useSyncedScrollProps } from '@/components';
import { getTimeOfDayMs } from '@/domain/calendar/timelineLayout';
import { getLocalDate, HOUR_MS } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import type { CalendarDay } from '@/redux/calendar/calendarItems';
import { formatDatedInterval } from '@/text/planner/calendar';
import type { CalendarActions } from '../calendarActions';
import { layOutDay } from './dayLayout';
import { DraggedBlock } from './ItemBlock';
import { useStyles } from './Timeline.styles';
import { TimelineColumn } from './TimelineColumn';
import { CompactHourLabels, HourLabels } from './TimelineGrid';
import { getTimelineHeight, type TimelineScale } from './timelineScales';
import { useTimelineDrag } from './useTimelineDrag';

const EMPTY_DAY_START_MS = 8 * HOUR_MS;

interface TimelineProps {
  days: CalendarDay[];
  scale: TimelineScale;
  actions: CalendarActions;
}

/** The hours of consecutive days, side by side. */
export function Timeline({ days, scale, actions }: TimelineProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const scrollProps = useSyncedScrollProps();
  const now = useNow();
  const today = getLocalDate(now);
  const nowMs = getTimeOfDayMs(now, today);
  const firstDay = days[0]!;
  const { preview, dragHandlers, updateViewport } = useTimelineDrag({
    firstDate: firstDay.date,
    dayCount: days.length,
    hourHeight: scale.hourHeight,
    scrollRef,
    onDrop: actions.moveItem,
  });

  function getInitialTimeMs(): number {
    if (days.some(day => day.date === today)) {
      return nowMs;
    }
    const startTimes = days.flatMap(
      day => layOutDay(day, scale).blocks[0]?.startAt ?? [],
    );
    return startTimes.length > 0 ? Math.min(...startTimes) : EMPTY_DAY_START_MS;
  }

  function scrollToInitialTime(): void {
    const timeMs = Math.max(0, getInitialTimeMs() - scale.scrollMarginMs);
    scrollRef.current?.scrollTo({
      y: getTimelineHeight(timeMs, scale),
      animated: false,
    });
  }

  return (
    <Column flex={1} style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        {...scrollProps}
        onContentSizeChange={scrollToInitialTime}
        onLayout={event =>
          updateViewport({ height: event.nativeEvent.layout.height })
        }
        onScroll={event => {
          updateViewport({ scrollOffset: event.nativeEvent.contentOffset.y });
          scrollProps.onScroll(event);
        }}
      >
        <Row gap={0} align="flex-start" style={styles.content}>
          {scale.isCompact ? (
            <CompactHourLabels scale={scale} />
          ) : (
            <HourLabels day={firstDay} scale={scale} actions={actions} />
          )}
          <Row
            flex={1}
            gap={0}
            onLayout={event =>
              updateViewport({ daysWidth: event.nativeEvent.layout.width })
            }
          >
            {days.map(day => (
              <Column
                key={day.date}
                flex={1}
                gap={0}
                style={scale.isCompact && styles.dayColumn}
              >
                <TimelineColumn
                  day={day}
                  scale={scale}
                  actions={actions}
                  dragHandlers={dragHandlers}
                />
                {day.date === today && (
                  <View
                    style={[
                      styles.nowLine,
                      { top: getTimelineHeight(nowMs, scale) },
                    ]}
                  >
                    <View style={styles.nowDot} />
                  </View>
                )}
                {preview?.date === day.date && (
                  <DraggedBlock {...preview} scale={scale} />
                )}
              </Column>
            ))}
          </Row>
        </Row>
      </ScrollView>
      {preview && (
        <View style={styles.dragTime}>
          <Text isTabular variant="button" color="onStrong">
            {formatDatedInterval(preview.slot)}
          </Text>
        </View>
      )}
    </Column>
  );
}
