import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  getTouchInterval,
  layOutTimeline,
} from '@/domain/calendar/timelineLayout';
import { groupBy } from '@/domain/collections';
import { HOUR_MS } from '@/domain/time';
import type { CalendarDay } from '@/redux/calendar/calendarItems';
import { TOUCH_TARGET } from '@/theme';
import type { TimelineScale } from './timelineScales';

/** Returns the blocks of the day's timed items, and by hour those for which no column is left. */
export const layOutDay = weakMapMemoize(
  (day: CalendarDay, scale: TimelineScale) => {
    const { blocks, hiddenBlocks } = layOutTimeline(
      day.items.filter(item => !item.isAllDay && !item.isSummary),
      day.date,
      scale.maxColumnCount,
    );
    const minTouchMs = (TOUCH_TARGET / scale.hourHeight) * HOUR_MS;
    return {
      blocks: blocks.map(block => ({
        ...block,
        touchInterval: getTouchInterval(block, blocks, minTouchMs),
      })),
      hiddenBlocksByHour: groupBy(hiddenBlocks, block =>
        Math.floor(block.startAt / HOUR_MS),
      ),
    };
  },
);
