import { weakMapMemoize } from '@reduxjs/toolkit';
import { layOutTimeline } from '@/domain/calendar/timelineLayout';
import { groupBy } from '@/domain/collections';
import { HOUR_MS } from '@/domain/time';
import type { CalendarDay } from '@/redux/calendar/calendarItems';
import type { TimelineScale } from './timelineScales';

/** Returns the blocks of the day's timed items, and by hour those for which no column is left. */
export const layOutDay = weakMapMemoize(
  (day: CalendarDay, scale: TimelineScale) => {
    const { blocks, hiddenBlocks } = layOutTimeline(
      day.items.filter(item => !item.isAllDay && !item.isSummary),
      day.date,
      scale.maxColumnCount,
    );
    return {
      blocks,
      hiddenBlocksByHour: groupBy(hiddenBlocks, block =>
        Math.floor(block.startAt / HOUR_MS),
      ),
    };
  },
);
