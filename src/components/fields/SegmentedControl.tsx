import { View } from 'react-native';
import { useRelativeWidth } from '@/hooks/layout/useRelativeWidth';
import { createStyles, RADII, SHADOWS, TOUCH_TARGET } from '@/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Below this width, in units of the text size, four labels fit only in the smaller variant. */
const MIN_REGULAR_WIDTH = 340;
/** Below this, four labels touch each other even in the smaller variant. */
const MIN_WIDTH_PER_CHARACTER = 10.5;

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
  const relativeWidth = useRelativeWidth();
  const characterCount = Object.values(labels).join('').length;
  const hasTwoRows =
    Object.keys(labels).length === 4 &&
    relativeWidth < characterCount * MIN_WIDTH_PER_CHARACTER;
  const isNarrow = !hasTwoRows && relativeWidth < MIN_REGULAR_WIDTH;
  return (
    <View role="tablist" style={styles.container}>
      {(Object.keys(labels) as Value[]).map(option => (
        <Touchable
          key={option}
          role="tab"
          label={labels[option]}
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            hasTwoRows && styles.halfRow,
            option === value && styles.selected,
          ]}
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
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 3,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halfRow: { flexBasis: '50%' },
  selected: { backgroundColor: tones.accent.strong },
}));
