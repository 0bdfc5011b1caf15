import Bell from 'lucide-react-native/icons/bell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Row, Text, useTextProps } from '@/components';
import { createBlock } from '@/domain/calendar/timelineLayout';
import { describeItem, type CalendarItem } from '@/redux/calendar/calendarItem';
import { joinDetails } from '@/text/phrases';
import { TOUCH_TARGET, useTheme, type ToneName } from '@/theme';
import { useStyles } from './TimelineItem.styles';
import { getTimelineHeight, type TimelineScale } from './timelineScales';
import type { DragPreview } from './useTimelineDrag';

/** The border and padding of a compact block. */
const COMPACT_INSET = 5;
/** The height that an icon must leave for a vertical title. */
const MIN_VERTICAL_TITLE_LINE_COUNT = 3;

interface ItemBlockProps {
  item: CalendarItem;
  height: number;
  columnCount: number;
  hasConflict: boolean;
}

function getItemTone(item: CalendarItem): ToneName {
  return item.isDone ? 'neutral' : item.tone;
}

export function getBlockCaption(item: CalendarItem): string {
  return joinDetails(item.chip?.label, describeItem(item));
}

export function WideBlock({
  item,
  height,
  columnCount,
  hasConflict,
}: ItemBlockProps) {
  const styles = useStyles();
  const { tones, textScale } = useTheme();
  const tone = getItemTone(item);
  const scaledSlotCount = height / (TOUCH_TARGET * textScale);
  return (
    <View
      style={[
        styles.block,
        { backgroundColor: tones[tone].tint },
        scaledSlotCount >= 1.5 && styles.tall,
        hasConflict && height < 2 * TOUCH_TARGET && styles.besideBadge,
      ]}
    >
      <Row gap={5}>
        {columnCount <= 2 && <Icon icon={item.icon} size={14} color={tone} />}
        <Text
          variant="caption"
          color={tone}
          numberOfLines={scaledSlotCount >= (hasConflict ? 3 : 2) ? 2 : 1}
          style={styles.title}
        >
          {item.title}
        </Text>
        {item.hasReminder && <Icon icon={Bell} size={12} color={tone} />}
      </Row>
      {scaledSlotCount >= 1 && (
        <Text
          variant="chip"
          color={tone}
          numberOfLines={1}
          style={styles.caption}
        >
          {getBlockCaption(item)}
        </Text>
      )}
    </View>
  );
}

/** Includes the app's text size and the system's font scale. */
function useCompactLineHeight(): number {
  const { fontScale } = useWindowDimensions();
  const { style, maxFontSizeMultiplier } = useTextProps('micro');
  return style.lineHeight! * Math.min(fontScale, maxFontSizeMultiplier);
}

export function CompactBlock({
  item,
  height,
  columnCount,
  hasConflict,
}: ItemBlockProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = getItemTone(item);
  const lineHeight = useCompactLineHeight();
  const lineCount = Math.max(
    1,
    Math.floor((height - COMPACT_INSET) / lineHeight),
  );
  const isShared = columnCount > 1;
  const showsIcon =
    (hasConflict || item.hasReminder) &&
    lineCount > (isShared ? MIN_VERTICAL_TITLE_LINE_COUNT : 1);
  return (
    <View
      style={[
        styles.block,
        styles.compact,
        isShared && styles.shared,
        { backgroundColor: tones[tone].tint },
      ]}
    >
      {isShared ? (
        <VerticalTitle
          item={item}
          height={height - COMPACT_INSET - (showsIcon ? lineHeight : 0)}
        />
      ) : (
        <Row gap={1}>
          {lineCount === 1 && item.hasReminder && (
            <Icon icon={Bell} size={9} color={tone} />
          )}
          <View style={styles.fill}>
            {splitTitle(item.title, showsIcon ? lineCount - 1 : lineCount).map(
              (line, index) => (
                <TitleLine key={index} item={item} text={line} />
              ),
            )}
          </View>
        </Row>
      )}
      {showsIcon && (
        <Icon
          icon={hasConflict ? TriangleAlert : Bell}
          size={11}
          color={hasConflict ? 'danger' : tone}
        />
      )}
    </View>
  );
}

/** Returns a word per line and the remainder on the last, because wrapping would break a long word. */
function splitTitle(title: string, lineCount: number): string[] {
  const words = title.split(/\s+/);
  return words.length > lineCount
    ? [...words.slice(0, lineCount - 1), words.slice(lineCount - 1).join(' ')]
    : words;
}

function TitleLine({ item, text }: { item: CalendarItem; text: string }) {
  const styles = useStyles();
  return (
    <Text
      variant="micro"
      color={getItemTone(item)}
      numberOfLines={1}
      style={item.isDone && styles.done}
    >
      {text}
    </Text>
  );
}

/** Most words are wider than a shared column, so the title runs from top to bottom. */
function VerticalTitle({
  item,
  height,
}: {
  item: CalendarItem;
  height: number;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.verticalTitleFrame, { height }]}>
      <View style={[styles.verticalTitle, { width: height }]}>
        <TitleLine item={item} text={item.title} />
      </View>
    </View>
  );
}

/** Shows where a dragged item would land. */
export function DraggedBlock({
  item,
  slot,
  date,
  scale,
}: DragPreview & { scale: TimelineScale }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { startAt, endAt } = createBlock(slot, date);
  const position = {
    top: getTimelineHeight(startAt, scale),
    height: getTimelineHeight(endAt - startAt, scale),
  };
  return (
    <View style={[styles.draggedFrame, position]}>
      <View
        style={[
          styles.block,
          scale.isCompact ? styles.compact : styles.tall,
          styles.dragged,
          { backgroundColor: tones[item.tone].strong },
        ]}
      >
        <Text
          variant={scale.isCompact ? 'micro' : 'caption'}
          color="onStrong"
          numberOfLines={1}
          style={styles.title}
        >
          {item.title}
        </Text>
      </View>
    </View>
  );
}
