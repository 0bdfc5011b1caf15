import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { ScrollView } from 'react-native';
import { countDaysBetween, type Interval } from '@/domain/calendar/dateRanges';
import { applyMoveOffset } from '@/domain/calendar/moves';
import { addDays, DAY_MS, HOUR_MS } from '@/domain/time';
import { useBottomInset } from '@/hooks/layout/useBottomInset';
import { useServices } from '@/hooks/useServices';
import { getItemKey, type CalendarItem } from '@/redux/calendar/calendarItem';

/** The timeline scrolls while a finger that has moved towards an edge is this near to it. */
const EDGE_HEIGHT = 36;
const MIN_SCROLL_TRANSLATION = 12;
const SCROLL_STEP = 5;
const SCROLL_INTERVAL_MS = 16;

interface Translation {
  translationX: number;
  translationY: number;
}

export interface DragHandlers {
  /** `touchY` is the finger's distance from midnight on the timeline of `date`. */
  startDrag(item: CalendarItem, date: string, touchY: number): void;
  updateDrag(translation: Translation): void;
  /** Does nothing unless the item with `itemKey` is being dragged. */
  endDrag(itemKey: string, isDropped: boolean): void;
}

export interface DragPreview {
  item: CalendarItem;
  /** The day under the finger. */
  date: string;
  slot: Interval;
}

interface Drag extends Translation {
  startDate: string;
  startTouchY: number;
  startScrollOffset: number;
  preview: DragPreview;
}

interface Viewport {
  height: number;
  daysWidth: number;
  scrollOffset: number;
}

interface DragOptions {
  firstDate: string;
  dayCount: number;
  hourHeight: number;
  scrollRef: RefObject<ScrollView | null>;
  onDrop(item: CalendarItem, slot: Interval): void;
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Turns a finger's movement into a slot. It renders only when that slot changes. */
export function useTimelineDrag({
  firstDate,
  dayCount,
  hourHeight,
  scrollRef,
  onDrop,
}: DragOptions) {
  const { haptics } = useServices().platform;
  const bottomInset = useBottomInset();
  const viewportRef = useRef<Viewport>({
    height: 0,
    daysWidth: 1,
    scrollOffset: 0,
  });
  const dragRef = useRef<Drag>(null);
  const [preview, setPreview] = useState<DragPreview | null>(null);
  const isDragging = preview !== null;

  const updatePreview = useCallback(
    (drag: Drag) => {
      const { daysWidth, scrollOffset } = viewportRef.current;
      const { item } = drag.preview;
      const startIndex = countDaysBetween(firstDate, drag.startDate);
      const dayOffset = clampNumber(
        Math.round((drag.translationX / daysWidth) * dayCount),
        -startIndex,
        dayCount - 1 - startIndex,
      );
      const distance =
        drag.translationY + scrollOffset - drag.startScrollOffset;
      const slot = applyMoveOffset(item, drag.startDate, {
        dayCount: dayOffset,
        timeMs: (distance / hourHeight) * HOUR_MS,
      });
      if (slot.startAt !== drag.preview.slot.startAt) {
        drag.preview = { item, slot, date: addDays(drag.startDate, dayOffset) };
        setPreview(drag.preview);
        haptics.playFeedback('selection');
      }
    },
    [firstDate, dayCount, hourHeight, haptics],
  );

  useEffect(() => {
    function scrollNearEdge(): void {
      const drag = dragRef.current;
      if (!drag || Math.abs(drag.translationY) < MIN_SCROLL_TRANSLATION) {
        return;
      }
      const viewport = viewportRef.current;
      const bottomEdge = viewport.height - bottomInset - EDGE_HEIGHT;
      const maxOffset = (DAY_MS / HOUR_MS) * hourHeight - bottomEdge;
      const fingerY =
        drag.startTouchY - drag.startScrollOffset + drag.translationY;
      const direction = Math.sign(drag.translationY);
      if (direction < 0 ? fingerY < EDGE_HEIGHT : fingerY > bottomEdge) {
        viewport.scrollOffset = clampNumber(
          viewport.scrollOffset + direction * SCROLL_STEP,
          0,
          Math.max(maxOffset, viewport.scrollOffset),
        );
        scrollRef.current?.scrollTo({
          y: viewport.scrollOffset,
          animated: false,
        });
        updatePreview(drag);
      }
    }

    if (isDragging) {
      const timer = setInterval(scrollNearEdge, SCROLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isDragging, bottomInset, hourHeight, scrollRef, updatePreview]);

  const dragHandlers = useMemo<DragHandlers>(
    () => ({
      startDrag(item, date, touchY) {
        dragRef.current = {
          startDate: date,
          startTouchY: touchY,
          startScrollOffset: viewportRef.current.scrollOffset,
          translationX: 0,
          translationY: 0,
          preview: { item, date, slot: item },
        };
        setPreview(dragRef.current.preview);
        haptics.playFeedback('swipe');
      },
      updateDrag({ translationX, translationY }) {
        if (dragRef.current) {
          dragRef.current = { ...dragRef.current, translationX, translationY };
          updatePreview(dragRef.current);
        }
      },
      endDrag(itemKey, isDropped) {
        const dropped = dragRef.current?.preview;
        if (!dropped || getItemKey(dropped.item) !== itemKey) {
          return;
        }
        dragRef.current = null;
        setPreview(null);
        if (isDropped) {
          onDrop(dropped.item, dropped.slot);
        }
      },
    }),
    [haptics, onDrop, updatePreview],
  );

  return {
    preview,
    dragHandlers,
    updateViewport(changes: Partial<Viewport>): void {
      Object.assign(viewportRef.current, changes);
    },
  };
}
