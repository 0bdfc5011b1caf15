import { useWindowDimensions, View } from 'react-native';
import { createStyles, RADII, SHADOWS, TOUCH_TARGET, useTheme } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Below this width, in units of the text size, four labels fit only in the smaller variant. */
const MIN_REGULAR_WIDTH = 340;

interface SegmentedControlProps<Value extends string> {
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  labels,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow =
    width / (fontScale * useTheme().textScale) < MIN_REGULAR_WIDTH;
  return (
    <View role="tablist" style={styles.container}>
      {(Object.keys(labels) as Value[]).map(option => (
        <Touchable
          key={option}
          role="tab"
          label={labels[option]}
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text
            variant={isNarrow ? 'chip' : 'button'}
            color={option === value ? 'onStrong' : 'muted'}
          >
            {labels[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: 18,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 3,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: tones.accent.strong },
}));
