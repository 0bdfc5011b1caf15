import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinWithCommas } from '@/text/phrases';
import { GAP, useTheme } from '@/theme';
import { Chip, type ChipProps } from './Chip';
import { Icon } from './Icon';
import { Text, type ForegroundColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const MIN_TITLE_WIDTH = 110;

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'disabled'
> {
  /** Replaces the label that is built from the row's texts. */
  label?: string;
  title: string;
  /** Lifts the limit of two lines, for a title whose end matters. */
  showsFullTitle?: boolean;
  subtitle?: string | null;
  /** The current value of a setting, or an amount. */
  value?: string;
  valueColor?: ForegroundColor;
  leading?: ReactNode;
  /** A status in the position of `detail`. Unlike `detail`, it is announced with a row that has `onPress`. */
  chip?: ChipProps | false;
  /** Puts `chip` under the subtitle, so that the title keeps its width. */
  isChipBelow?: boolean;
  /** Wraps below the title when the row is too narrow. It must not be a control if the row has `onPress`. */
  detail?: ReactNode;
  /** Stays at the end of the row. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  showsFullTitle,
  subtitle,
  value,
  valueColor = 'accent',
  leading,
  chip,
  isChipBelow,
  detail,
  trailing,
  hasChevron,
  ...touchableProps
}: ListRowProps) {
  const { textScale } = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.content}>
        <View
          style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * textScale }]}
        >
          <Text variant="row" numberOfLines={showsFullTitle ? undefined : 2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
          {chip && isChipBelow && (
            <View style={styles.chipBelow}>
              <Chip {...chip} />
            </View>
          )}
        </View>
        {value ? (
          <Text variant="button" color={valueColor} style={styles.value}>
            {value}
          </Text>
        ) : null}
        {chip && !isChipBelow ? <Chip {...chip} /> : detail}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );
  if (!touchableProps.onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={joinWithCommas(title, subtitle, value)}
      accessibilityValue={chip ? { text: chip.label } : undefined}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 52,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 6,
  },
  titles: { flexGrow: 1, flexShrink: 1, gap: 1 },
  value: { flexShrink: 1 },
  chipBelow: { alignItems: 'flex-start', marginTop: 4 },
});
